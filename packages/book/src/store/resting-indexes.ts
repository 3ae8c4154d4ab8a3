import { sql } from 'kysely';
import { jsonList } from './json-list';
import type { BookDb } from './schema';

/**
 * Built from a full table, these take about half the time of keeping them up row by row.
 * They only speed up searches and filters, so every query is right without them.
 */
const MAY_REST = [
  'dealsByNumber',
  'dealsByItem',
  'dealsByQuality',
  'dealsByReference',
  'dealsByStatus',
  'dealsByCreator',
  'dealsByBuyer',
  'dealsBySeller',
  'dealsByBroker',
];

/** Call in a transaction: each index's definition is kept as it is dropped, so a kill loses none. */
export async function restIndexes(db: BookDb, tableName: string): Promise<void> {
  const { rows } = await sql<{ name: string; definition: string }>`
    select name, sql as definition from sqlite_schema
    where tbl_name = ${tableName} and name in ${jsonList(MAY_REST)}`.execute(db);
  for (const { name, definition } of rows) {
    await db.insertInto('restingIndexes').values({ tableName, definition }).execute();
    await db.schema.dropIndex(name).execute();
  }
}

/** Call in a transaction. Those of a table that is still being filled go on resting. */
export async function rebuildIndexes(db: BookDb, stillFilling = ''): Promise<void> {
  const rested = await db
    .deleteFrom('restingIndexes')
    .where('tableName', '!=', stillFilling)
    .returning('definition')
    .execute();
  for (const { definition } of rested) await sql.raw(definition).execute(db);
}

export async function areIndexesResting(db: BookDb): Promise<boolean> {
  return (await db.selectFrom('restingIndexes').select('tableName').execute()).length > 0;
}
