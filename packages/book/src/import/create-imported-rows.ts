import type { IdSeed } from '@dealbook/domain/import/id-seed';
import type { SyncedRow, SyncedTable } from '@dealbook/domain/sync/synced-table';
import { hashValues } from '@dealbook/domain/text/fingerprint';
import { v7 as uuidV7 } from 'uuid';
import type { Writer } from '../queue/writer';
import { readRows } from '../store/read-rows';

function deriveId({ timestamp, content }: IdSeed, salt: string): string {
  return uuidV7({ msecs: timestamp, random: hashValues([salt, ...content]) });
}

/**
 * Creates `rows` under ids derived from their seeds, and returns the ids. Two devices that import
 * one file before syncing derive the same ids, so the server stores each row once.
 */
export async function createImportedRows<Row extends SyncedRow, Entry extends object>(
  writer: Writer,
  table: SyncedTable<Row, Entry>,
  rows: readonly { idSeed: IdSeed; entry: NoInfer<Entry> }[],
): Promise<string[]> {
  const workspaceId = writer.membership.workspace.id;
  const identified = rows.map((row) => ({ ...row, rowId: deriveId(row.idSeed, workspaceId) }));

  // An id is taken if an earlier import's row was deleted or edited. Rehash until it is free.
  let unchecked = identified;
  while (unchecked.length > 0) {
    const candidateIds = unchecked.map(({ rowId }) => rowId);
    const takenIds = (await readRows(writer.db, table, candidateIds)).map(({ id }) => id);
    unchecked = unchecked.filter(({ rowId }) => takenIds.includes(rowId));
    for (const row of unchecked) row.rowId = deriveId(row.idSeed, row.rowId);
  }

  await writer.createWithIds(table, identified);
  return identified.map(({ rowId }) => rowId);
}
