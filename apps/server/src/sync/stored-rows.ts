import type { KeptRow } from '@dealbook/domain/sync/locked-book';
import { fieldsOf, type SyncedRow, type SyncedTable } from '@dealbook/domain/sync/synced-table';
import { syncedTables } from '@dealbook/domain/sync/tables';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';

export function columnList(names: readonly string[]): RawBuilder<unknown> {
  return sql.join(names.map((name) => sql.id(name)));
}

export async function readRows<Row extends SyncedRow>(
  db: Db,
  workspaceId: string,
  table: SyncedTable<Row, object>,
  ids: readonly string[],
  field = 'id',
): Promise<KeptRow<Row>[]> {
  const { rows } = await sql<KeptRow<Row>>`
    select (select to_json(fields) from (select ${columnList(fieldsOf(table))}) fields) as row, stamps
    from ${sql.id(table.name)}
    where "workspaceId" = ${workspaceId} and ${sql.id(field)} = any(${ids})`.execute(db);
  return rows;
}

/** One statement, in the order given. The rows come back with the numbers that they were given. */
export async function writeRows<Row extends SyncedRow>(
  db: Db,
  workspaceId: string,
  table: SyncedTable<Row, object>,
  kept: readonly KeptRow<Row>[],
): Promise<Row[]> {
  const name = sql.id(table.name);
  const fields = ['workspaceId', 'stamps', ...fieldsOf(table)];
  const records = JSON.stringify(kept.map(({ row, stamps }) => ({ workspaceId, stamps, ...row })));
  const { rows } = await sql<{ id: string }>`
    insert into ${name} (${columnList(fields)})
    select ${columnList(fields)} from jsonb_populate_recordset(null::${name}, ${records})
    on conflict ("workspaceId", id) do update
    set (${columnList(fields)}) = (${sql.join(fields.map((field) => sql.id('excluded', field)))})
    returning ${columnList(table.numberField ? ['id', table.numberField] : ['id'])}`.execute(db);
  const assigned = new Map(rows.map((row) => [row.id, row]));
  return kept.map(({ row }) => ({ ...row, ...assigned.get(row.id) }));
}

export async function isReferenced(
  db: Db,
  workspaceId: string,
  target: SyncedTable,
  id: string,
): Promise<boolean> {
  for (const { name, references = {} } of syncedTables) {
    const fields = Object.keys(references).filter((field) => references[field] === target.name);
    if (fields.length === 0) continue;
    const { rows } = await sql`
      select 1 from ${sql.id(name)}
      where "workspaceId" = ${workspaceId} and ${id}::uuid in (${columnList(fields)})
      limit 1`.execute(db);
    if (rows.length > 0) return true;
  }
  return false;
}
