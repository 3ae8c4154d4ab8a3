import type { SyncedTable } from '@dealbook/domain/sync/synced-table';
import { ServiceError } from '@dealbook/domain/wire/errors';
import type {
  Columns,
  RestorePlace,
  RestoreReply,
  RestoreRequest,
} from '@dealbook/domain/wire/sync';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import type { Scope } from '../workspaces/membership';
import { selectColumns, withSnapshot, type Snapshot, type TablePage } from './snapshot';
import { columnList } from './stored-rows';

export function restore(db: Db, scope: Scope, request: RestoreRequest): Promise<RestoreReply> {
  return withSnapshot(db, scope, request.head, async (snapshot) => ({
    head: snapshot.head,
    total: request.after ? null : await countRows(snapshot),
    ...(await fillPage(snapshot, request)),
  }));
}

async function countRows({ trx, workspaceId, tables }: Snapshot): Promise<number> {
  const counts = tables.map(
    ({ name }) => sql`(select count(*) from ${sql.id(name)} where "workspaceId" = ${workspaceId})`,
  );
  const sum = sql<number>`${sql.join(counts, sql` + `)}`;
  return (await trx.selectNoFrom(sum.as('total')).executeTakeFirstOrThrow()).total;
}

async function fillPage(
  { trx, workspaceId, tables }: Snapshot,
  { after, limit }: RestoreRequest,
): Promise<Pick<RestoreReply, 'tables' | 'next'>> {
  const start = after ? tables.findIndex(({ name }) => name === after.table) : 0;
  if (start < 0) throw new ServiceError('bad_request', 'A restore cannot go on from there.');

  const pages: TablePage[] = [];
  let room = limit;
  for (const table of tables.slice(start)) {
    const choice = newestFirst(table, after?.table === table.name ? after : null, room);
    const [columns] = (await selectColumns(workspaceId, table, choice).execute(trx)).rows;
    if (!columns) continue;
    pages.push({ name: table.name, columns });
    room -= columns.id?.length ?? 0;
    if (room === 0) return { tables: pages, next: lastPlace(table, columns) };
  }
  return { tables: pages, next: null };
}

function newestFirst(
  { dateField }: SyncedTable,
  after: RestorePlace | null,
  limit: number,
): RawBuilder<unknown> {
  const key = dateField ? [dateField, 'id'] : ['id'];
  const place = after && (dateField ? [after.date, after.id] : [after.id]);
  const isOlder = place ? sql`(${columnList(key)}) < (${sql.join(place)})` : sql`true`;
  const order = sql.join(key.map((field) => sql`${sql.id(field)} desc`));
  return sql`${isOlder} order by ${order} limit ${limit}`;
}

function lastPlace({ name, dateField }: SyncedTable, columns: Columns): RestorePlace {
  const last = (field: string): string => String(columns[field]?.at(-1));
  return { table: name, id: last('id'), date: dateField ? last(dateField) : null };
}
