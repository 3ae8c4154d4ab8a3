import type { SyncedRow } from '@dealbook/domain/sync/synced-table';
import { findTable } from '@dealbook/domain/sync/tables';
import type { Values } from '@dealbook/domain/sync/values';
import type { Columns, Page } from '@dealbook/domain/wire/sync';
import { showPulled } from '../queue/overlay';
import type { BookTransaction } from '../store/derivation';

function rowsOf(columns: Columns): SyncedRow[] {
  const lists = Object.entries(columns);
  // Copies of one object share its layout, which is much faster than growing each field by field.
  const blank: Values = Object.fromEntries(lists.map(([field]) => [field, null]));
  return (columns.id ?? []).map((_, index) => {
    const row = { ...blank };
    for (const [field, list] of lists) row[field] = list[index];
    return row as unknown as SyncedRow;
  });
}

export function rowCount(page: Page): number {
  return page.tables.reduce((count, { columns }) => count + (columns.id?.length ?? 0), 0);
}

export async function storePage(transaction: BookTransaction, page: Page): Promise<void> {
  for (const { name, columns } of page.tables) {
    // A newer server may have more tables. The app that knows them will pull afresh.
    const table = findTable(name);
    if (table) await showPulled(transaction, table, rowsOf(columns));
  }
}
