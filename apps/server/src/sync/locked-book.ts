import type { LockedBook } from '@dealbook/domain/sync/locked-book';
import type { Head } from '@dealbook/domain/wire/sync';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import { createNonMemberError } from '../workspaces/membership';
import { announcement } from './change-feed';
import { appendToLog, readVerdicts } from './change-log';
import { createHead } from './heads';
import { isReferenced, readRows, writeRows } from './stored-rows';

interface Written {
  version: number;
  tables: Set<string>;
}

/**
 * Runs `work` as the workspace's only writer, so that version order is commit order. `work` must
 * check membership itself, on `trx`: a check made before the lock may be out of date. If the
 * context's `db` is already a transaction, that one is used.
 */
export async function withLockedBook<Result>(
  context: ServerContext,
  workspaceId: string,
  work: (book: LockedBook, trx: Db) => Promise<Result>,
): Promise<{ result: Result; head: Head }> {
  const { db } = context;
  if (!db.isTransaction) {
    return db
      .transaction()
      .execute((trx) => withLockedBook({ ...context, db: trx }, workspaceId, work));
  }
  const before = await db
    .selectFrom('counters')
    .select(['version', 'token'])
    .where('workspaceId', '=', workspaceId)
    .forUpdate()
    .executeTakeFirst();
  if (!before) throw await createNonMemberError(db, workspaceId);

  const written: Written = { version: before.version, tables: new Set() };
  const result = await work(bookOn(db, workspaceId, written), db);
  if (written.tables.size === 0) return { result, head: before };

  const head = createHead(context, workspaceId, written.version);
  await recordCommit(db, workspaceId, head, [...written.tables]);
  return { result, head };
}

async function recordCommit(
  trx: Db,
  workspaceId: string,
  head: Head,
  tables: string[],
): Promise<void> {
  const { version, token } = head;
  const versions = JSON.stringify(Object.fromEntries(tables.map((name) => [name, version])));
  await sql`
    with counted as (
      update counters
      set version = ${version}, token = ${token}, "tableVersions" = "tableVersions" || ${versions}
      where "workspaceId" = ${workspaceId}
    ), remembered as (
      insert into heads ("workspaceId", version, token) values (${workspaceId}, ${version}, ${token})
    )
    select ${announcement({ workspaceId, tables, version })}`.execute(trx);
}

function bookOn(trx: Db, workspaceId: string, written: Written): LockedBook {
  return {
    rows: (table, ids, field) => readRows(trx, workspaceId, table, ids, field),
    isReferenced: (table, id) => isReferenced(trx, workspaceId, table, id),
    verdicts: (changeIds) => readVerdicts(trx, workspaceId, changeIds),
    log: (entries) => appendToLog(trx, workspaceId, written.version, entries),
    async save(table, kept) {
      if (kept.length === 0) return [];
      written.tables.add(table.name);
      const versioned = kept.map(({ row, stamps }) => ({
        row: { ...row, version: ++written.version },
        stamps,
      }));
      return writeRows(trx, workspaceId, table, versioned);
    },
  };
}
