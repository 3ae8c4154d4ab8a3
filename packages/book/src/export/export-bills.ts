import { billsTable, type Bill } from '@dealbook/domain/bills/bill';
import { billLinesTable } from '@dealbook/domain/bills/bill-line';
import type { DateRange } from '@dealbook/domain/dates/calendar-date';
import {
  billColumns,
  billLineColumns,
  openingBalanceColumns,
  receiptColumns,
} from '@dealbook/domain/export/bill-columns';
import { tableOf } from '@dealbook/domain/export/columns';
import { receiptsTable, type Receipt } from '@dealbook/domain/receipts/receipt';
import type { Progress } from '@dealbook/domain/sheets/progress';
import type { Table } from '@dealbook/domain/sheets/table';
import type { Book } from '../book';
import { listOpeningBalances } from '../receipts/accounts';
import { standingRows } from '../store/standing-rows';
import { fromStored } from '../store/stored-row';
import { workbookFile, type ExportFile } from './export-file';
import { partyNamer } from './party-namer';
import { createRowTables } from './row-tables';

const ALL_TIME: DateRange = { from: '0000-01-01', to: '9999-12-31' };

/** `limit` is for each of the two. SQLite takes -1 for none. */
async function readRegister(
  { db }: Book,
  { from, to }: DateRange,
  limit = -1,
): Promise<{ bills: Bill[]; receipts: Receipt[] }> {
  const bills = await db
    .selectFrom('bills')
    .selectAll()
    .where((eb) => eb.between('billDate', from, to))
    .orderBy('series')
    .orderBy('serial')
    .limit(limit)
    .execute();
  const receipts = await db
    .selectFrom('receipts')
    .selectAll()
    .where('deleted', '=', 0)
    .where((eb) => eb.between('receiptDate', from, to))
    .orderBy('receiptDate')
    .orderBy('id')
    .limit(limit)
    .execute();
  return {
    bills: bills.map((row) => fromStored(billsTable, row)),
    receipts: receipts.map((row) => fromStored(receiptsTable, row)),
  };
}

export async function isRegisterEmpty(book: Book, period: DateRange): Promise<boolean> {
  const { bills, receipts } = await readRegister(book, period, 1);
  return bills.length + receipts.length === 0;
}

export async function registerWorkbook(
  book: Book,
  period: DateRange,
  progress: Progress,
): Promise<ExportFile<Uint8Array>> {
  const { bills, receipts } = await readRegister(book, period);
  return workbookFile(
    `bills_${period.from}_${period.to}`,
    [
      tableOf('Bills', billColumns, bills),
      tableOf('Receipts', receiptColumns(await partyNamer(book)), receipts),
    ],
    progress,
  );
}

export async function createBillingTables(book: Book): Promise<Table[]> {
  const { bills } = await readRegister(book, ALL_TIME);
  const party = await partyNamer(book);
  return [
    tableOf('Bills', billColumns, bills),
    tableOf('Bill Lines', billLineColumns(bills), await standingRows(book.db, billLinesTable)),
    ...(await createRowTables(book, receiptsTable, {
      name: 'Receipts',
      columns: receiptColumns(party),
      sortField: 'receiptDate',
    })),
    tableOf('Opening Balances', openingBalanceColumns(party), await listOpeningBalances(book)),
  ];
}
