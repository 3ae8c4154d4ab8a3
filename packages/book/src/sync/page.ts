import type { SyncedRow } from '@dealbook/domain/sync/synced-table';
import { findTable } from '@dealbook/domain/sync/tables';
import { createRowTemplate } from '@dealbook/domain/sync/values';
import type { Columns, Page } from '@dealbook/domain/wire/sync';
import { showPulled } from '../queue/overlay';
import { BATCH_ROW_COUNT } from '../store/bulk-statement';
import type { BookTransaction } from '../store/derivation';

function decodeBatch(columns: Columns, startIndex: number): SyncedRow[] {
  const lists = Object.entries(columns).map(([field, values]) => ({ field, values }));
  const template = createRowTemplate(Object.keys(columns));
  return (columns.id ?? []).slice(startIndex, startIndex + BATCH_ROW_COUNT).map((_, index) => {
    const row = { ...template };
    for (const { field, values } of lists) row[field] = values[startIndex + index];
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
    // Batches bound both memory and the time for which the UI thread is blocked.
    for (let start = 0; start < (columns.id?.length ?? 0); start += BATCH_ROW_COUNT) {
      await showPulled(transaction, table, decodeBatch(columns, start));
    }
  }
}
