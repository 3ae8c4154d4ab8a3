import { fieldsOf, type SyncedTable } from '@dealbook/domain/sync/synced-table';
import { readableTables } from '@dealbook/domain/sync/tables';
import type { Columns, Head, Page } from '@dealbook/domain/wire/sync';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { requireMembership, type Scope } from '../workspaces/membership';
import { requireKnownHead } from './heads';
import { columnList } from './stored-rows';

/** A workspace at one moment, as one member may see it. */
export interface Snapshot {
  trx: Db;
  workspaceId: string;
  head: Head;
  tables: SyncedTable[];
  tableVersions: Partial<Record<string, number>>;
}

export type TablePage = Page['tables'][number];

/** Membership, head and rows are all read at the same moment, and no writer is held up. */
export function withSnapshot<Result>(
  db: Db,
  scope: Scope,
  seen: Head | null,
  read: (snapshot: Snapshot) => Promise<Result>,
): Promise<Result> {
  const { workspaceId } = scope;
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      const { role } = await requireMembership(trx, scope);
      const { tableVersions, ...head } = await trx
        .selectFrom('counters')
        .select(['version', 'token', 'tableVersions'])
        .where('workspaceId', '=', workspaceId)
        .executeTakeFirstOrThrow();
      await requireKnownHead(trx, workspaceId, seen);
      return read({ trx, workspaceId, head, tableVersions, tables: readableTables(role) });
    });
}

/** The rows that `choice` picks, as one list for each field. It yields nothing if there are none. */
export function selectColumns(
  workspaceId: string,
  table: SyncedTable,
  choice: RawBuilder<unknown>,
): RawBuilder<Columns> {
  const fields = fieldsOf(table);
  const lists = fields.map((field) => sql`json_agg(${sql.id(field)}) as ${sql.id(field)}`);
  return sql`
    select ${sql.join(lists)}
    from (
      select ${columnList(fields)} from ${sql.id(table.name)}
      where "workspaceId" = ${workspaceId} and ${choice}
    ) chosen
    having count(*) > 0`;
}
