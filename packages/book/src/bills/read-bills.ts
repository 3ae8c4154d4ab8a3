import { billsTable, type Bill } from '@dealbook/domain/bills/bill';
import {
  billLinesTable,
  changedLines,
  compareLines,
  type Line,
} from '@dealbook/domain/bills/bill-line';
import type { CalendarDate } from '@dealbook/domain/dates/calendar-date';
import { sql } from 'kysely';
import type { Book } from '../book';
import { readAccount } from '../receipts/accounts';
import { findRow, readRows } from '../store/read-rows';
import { fromStored } from '../store/stored-row';
import { readCurrentLines } from './current-lines';

const PAGE = 15;

export interface IssuedBill {
  bill: Bill;
  /** Fewer than the bill's count while the rest are still on their way. */
  lines: Line[];
  duePaise: number;
  /** What each deal that has changed since would be charged now. */
  changed: Map<string, number>;
  /** Another bill took its number or its deals while a restored server lacked this one. */
  clashes: boolean;
}

async function hasClash({ db }: Book, { id, series, serial }: Bill): Promise<boolean> {
  const { rows } = await sql`
    select 1 from bills where cancelledAt is null and id != ${id} and (
      (series = ${series} and serial = ${serial}) or id in (
        select other.billId from billLines own join billLines other using (dealId, side)
        where own.billId = ${id}
      )
    ) limit 1`.execute(db);
  return rows.length > 0;
}

async function examine(book: Book, bill: Bill): Promise<IssuedBill> {
  const lines = (await readRows(book.db, billLinesTable, [bill.id], 'billId')).sort(compareLines);
  if (bill.cancelledAt !== null) {
    return { bill, lines, duePaise: 0, changed: new Map(), clashes: false };
  }
  const { dues } = await readAccount(book, bill.partyId);
  return {
    bill,
    lines,
    duePaise: dues.find(({ id }) => id === bill.id)?.duePaise ?? 0,
    changed: changedLines(lines, await readCurrentLines(book, bill.partyId, lines)),
    clashes: await hasClash(book, bill),
  };
}

export async function readBill(book: Book, id: string): Promise<IssuedBill | null> {
  const bill = await findRow(book.db, billsTable, id);
  return bill && examine(book, bill);
}

/** The date of the latest uncancelled bill in the financial year `series`, if there is one. */
export async function findLastBillDate({ db }: Book, series: string): Promise<CalendarDate | null> {
  const { billDate } = await db
    .selectFrom('bills')
    .select((eb) => eb.fn.max<CalendarDate | null>('billDate').as('billDate'))
    .where('series', '=', series)
    .where('cancelledAt', 'is', null)
    .executeTakeFirstOrThrow();
  return billDate;
}

/** The highest number first. */
export async function listBills(
  book: Book,
  after: Bill | null,
): Promise<{ rows: IssuedBill[]; next: Bill | null }> {
  const isAfter =
    after && sql<boolean>`(series, serial, id) < (${after.series}, ${after.serial}, ${after.id})`;
  const stored = await book.db
    .selectFrom('bills')
    .selectAll()
    .where(isAfter ?? sql.lit(true))
    .orderBy('series', 'desc')
    .orderBy('serial', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE)
    .execute();
  const bills = stored.map((row) => fromStored(billsTable, row));
  const rows = await Promise.all(bills.map((bill) => examine(book, bill)));
  return { rows, next: bills[PAGE - 1] ?? null };
}
