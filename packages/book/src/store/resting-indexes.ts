import { sql } from 'kysely';
import { jsonList } from './json-list';
import type { BookDb } from './schema';

/**
 * Built from a full table, these take less than half the time that keeping them up row by row does.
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
export async function restIndexes(db: BookDb): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    insert into restingIndexes
    select name, sql from sqlite_schema where name in ${jsonList(MAY_REST)}
    returning name`.execute(db);
  for (const { name } of rows) await db.schema.dropIndex(name).execute();
}

/** Call in a transaction. */
export async function rebuildIndexes(db: BookDb): Promise<void> {
  const resting = await db.deleteFrom('restingIndexes').returning('definition').execute();
  for (const { definition } of resting) await sql.raw(definition).execute(db);
}

export async function areIndexesResting(db: BookDb): Promise<boolean> {
  return (await db.selectFrom('restingIndexes').select('name').execute()).length > 0;
}
