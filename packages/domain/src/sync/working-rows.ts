import type { CheckedChange } from './check-change';
import type { KeptRow, LockedBook } from './locked-book';
import type { SyncedTable } from './synced-table';
import { syncedTables } from './tables';
import { referencesIn } from './values';

/** The rows that a push touches, so that each table is read once and written once. */
export interface WorkingRows {
  get: (table: SyncedTable, id: string) => KeptRow | undefined;
  set: (table: SyncedTable, kept: KeptRow) => void;
  /** Afterwards `get` gives rows with their new versions and numbers. */
  save: () => Promise<void>;
}

export async function loadWorkingRows(
  book: LockedBook,
  changes: readonly CheckedChange[],
): Promise<WorkingRows> {
  const rows = new Map<string, KeptRow>();
  const unsaved = new Map<SyncedTable, Map<string, KeptRow>>();
  const keyOf = (table: SyncedTable, id: string): string => `${table.name} ${id}`;

  const wanted = changes.flatMap(({ table, rowId, values }) => [
    { table: table.name, id: rowId },
    ...referencesIn(table, values),
  ]);
  for (const table of syncedTables) {
    const ids = new Set(wanted.filter((row) => row.table === table.name).map(({ id }) => id));
    if (ids.size === 0) continue;
    for (const kept of await book.rows(table, [...ids])) rows.set(keyOf(table, kept.row.id), kept);
  }

  return {
    get: (table, id) => rows.get(keyOf(table, id)),
    set(table, kept) {
      rows.set(keyOf(table, kept.row.id), kept);
      unsaved.set(table, (unsaved.get(table) ?? new Map<string, KeptRow>()).set(kept.row.id, kept));
    },
    async save() {
      for (const table of syncedTables) {
        const changed = unsaved.get(table);
        if (!changed) continue;
        for (const row of await book.save(table, [...changed.values()])) {
          rows.set(keyOf(table, row.id), { row, stamps: changed.get(row.id)?.stamps ?? {} });
        }
      }
      unsaved.clear();
    },
  };
}
