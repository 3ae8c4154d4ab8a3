import type { IdSeed } from '@dealbook/domain/import/id-seed';
import type { SyncedRow, SyncedTable } from '@dealbook/domain/sync/synced-table';
import { hashValues } from '@dealbook/domain/text/fingerprint';
import { v7 as uuidV7 } from 'uuid';
import type { Writer } from '../queue/writer';
import { readRows } from '../store/read-rows';

/** Rehashes an id in `takenIds`, which belongs to an earlier import's deleted or edited row. */
function deriveId(seed: IdSeed, salt: string, takenIds: ReadonlySet<string>): string {
  const id = uuidV7({ msecs: seed.timestamp, random: hashValues([salt, ...seed.content]) });
  return takenIds.has(id) ? deriveId(seed, id, takenIds) : id;
}

/**
 * Creates `rows` under ids derived from their seeds, and returns the ids. Two devices that import
 * one file before syncing derive the same ids, so the server stores each row once.
 */
export async function createImportedRows<Row extends SyncedRow, Entry extends object>(
  writer: Writer,
  table: SyncedTable<Row, Entry>,
  rows: readonly { idSeed: IdSeed; entry: NoInfer<Entry> }[],
  takenIds: ReadonlySet<string>,
): Promise<string[]> {
  const workspaceId = writer.membership.workspace.id;
  const entries = rows.map(({ idSeed, entry }) => ({
    rowId: deriveId(idSeed, workspaceId, takenIds),
    entry,
  }));
  const rowIds = entries.map(({ rowId }) => rowId);
  // A pull may have brought another device's import of this file since the plan was made.
  const pulledIds = new Set((await readRows(writer.db, table, rowIds)).map(({ id }) => id));
  const newEntries = entries.filter(({ rowId }) => !pulledIds.has(rowId));
  await writer.createWithIds(table, newEntries);
  return rowIds;
}
