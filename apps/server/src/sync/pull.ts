import type { PullReply, PullRequest } from '@dealbook/domain/wire/sync';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { Scope } from '../workspaces/membership';
import { selectColumns, withSnapshot, type TablePage } from './snapshot';

export function pull(db: Db, scope: Scope, request: PullRequest): Promise<PullReply> {
  return withSnapshot(db, scope, request.head, async (snapshot) => {
    const { trx, workspaceId, head, tableVersions } = snapshot;
    const tables = snapshot.tables.filter(
      ({ name }) => (tableVersions[name] ?? 0) > request.cursor,
    );
    // No two rows share a version, so a range of `limit` versions holds at most that many rows.
    const cursor = Math.min(head.version, request.cursor + request.limit);
    if (tables.length === 0) return { head, cursor, tables: [] };
    const inRange = sql`version > ${request.cursor} and version <= ${cursor}`;
    const selects = tables.map(
      (table) => sql`
        select ${sql.lit(table.name)} as name, to_json(lists) as columns
        from (${selectColumns(workspaceId, table, inRange)}) lists`,
    );
    const { rows } = await sql<TablePage>`${sql.join(selects, sql` union all `)}`.execute(trx);
    return {
      head,
      cursor,
      tables: tables.flatMap(({ name }) => rows.filter((page) => page.name === name)),
    };
  });
}
