import type { SyncedRow } from '@dealbook/domain/sync/synced-table';
import { findTable } from '@dealbook/domain/sync/tables';
import type { Values } from '@dealbook/domain/sync/values';
import type { Columns, Page } from '@dealbook/domain/wire/sync';
import { showPulled } from '../queue/overlay';
import { ROWS_AT_ONCE } from '../store/bulk-statement';
import type { BookTransaction } from '../store/derivation';

function rowsOf(columns: Columns, start: number): SyncedRow[] {
  const lists = Object.entries(columns);
  // Copies of one object share its layout, which is much faster than growing each field by field.
  const blank: Values = Object.fromEntries(lists.map(([field]) => [field, null]));
  return (columns.id ?? []).slice(start, start + ROWS_AT_ONCE).map((_, index) => {
    const row = { ...blank };
    for (const [field, list] of lists) row[field] = list[start + index];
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
    if (!table) continue;
    // A few at a time, so that memory stays low and the screen is never held up for long.
    for (let start = 0; start < (columns.id?.length ?? 0); start += ROWS_AT_ONCE) {
      await showPulled(transaction, table, rowsOf(columns, start));
    }
  }
}
