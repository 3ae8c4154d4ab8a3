import { cellsOf, type Column } from '@dealbook/domain/export/columns';
import {
  csvColumns,
  workbookColumns,
  type ExportedDeal,
} from '@dealbook/domain/export/deal-columns';
import { stage, type Progress } from '@dealbook/domain/sheets/progress';
import type { Cell, Table } from '@dealbook/domain/sheets/table';
import type { Book } from '../book';
import { creatorNames } from '../deals/creators';
import type { DealFilter } from '../deals/deal-filter';
import { filteredDeals, type DealsQuery } from '../deals/filtered-deals';
import { pageOfDeals, type DealCursor, type DealPage } from '../deals/list-deals';
import { deliveriesByDeal } from '../deliveries/read-deliveries';
import { csvFile, workbookFile, type ExportFile } from './export-file';

const PAGE = 1000;

/** Oldest first, as a register is kept. */
export async function tableOfDeals(
  book: Book,
  query: DealsQuery,
  columns: readonly Column<ExportedDeal>[],
  progress: Progress,
): Promise<Table> {
  const creators = await creatorNames(book);
  const { total } = await query
    .select((eb) => eb.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  const rows: Cell[][] = [];
  let after: DealCursor | null = null;
  do {
    const { deals, next }: DealPage = await pageOfDeals(book, query, { after, limit: PAGE });
    const deliveries = await deliveriesByDeal(
      book.db,
      deals.map(({ id }) => id),
    );
    for (const deal of deals) {
      const creator = creators.get(deal.createdBy) ?? null;
      rows.push(cellsOf(columns, { ...deal, creator, loads: deliveries.get(deal.id) ?? [] }));
    }
    after = next;
    await progress(next ? rows.length / total : 1);
  } while (after);
  return { name: 'Deals', headings: columns, rows: rows.reverse() };
}

export async function dealsCsv(
  book: Book,
  filter: DealFilter,
  progress: Progress,
): Promise<ExportFile<string>> {
  const table = await tableOfDeals(
    book,
    await filteredDeals(book, filter),
    csvColumns,
    stage(progress, 0, 0.8),
  );
  return csvFile(`deals_${book.today()}`, table, stage(progress, 0.8, 1));
}

export async function dealsWorkbook(
  book: Book,
  filter: DealFilter,
  progress: Progress,
): Promise<ExportFile<Uint8Array>> {
  const columns = workbookColumns(book.membership);
  const table = await tableOfDeals(
    book,
    await filteredDeals(book, filter),
    columns,
    stage(progress, 0, 0.6),
  );
  return workbookFile(`deals_${book.today()}`, [table], stage(progress, 0.6, 1));
}
