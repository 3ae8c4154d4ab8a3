import { addDays, utcDate } from '../dates/calendar-date';
import type { PushContext } from '../sync/check-change';
import type { LockedBook } from '../sync/locked-book';
import { nextSavedAt } from '../sync/merge';
import { newRow } from '../sync/synced-table';
import type { BillOrder } from '../wire/bills';
import { ServiceError } from '../wire/errors';
import { billSeries, billsTable, type Bill } from './bill';
import { getEarliestBillDate, getNextSerial } from './bill-date';
import { billLinesTable, type BillLine } from './bill-line';
import { getSideKey, readBillingState, type BillingState } from './billing-state';
import { draftFingerprint, draftOrder, mayBill } from './draft';

type Context = Pick<PushContext, 'membership' | 'now' | 'newId'>;

/** The state as it is after the orders so far, with the rows that they have added. */
interface Batch extends BillingState {
  newBills: Bill[];
  newLines: BillLine[];
}

function requireBiller({ membership }: Pick<Context, 'membership'>): void {
  if (!mayBill(membership)) throw new ServiceError('not_allowed', 'Only a broker issues bills.');
}

function requireDateInRange({ billDate }: BillOrder, now: number): void {
  // The device's date may differ from the UTC date by one day.
  const earliest = getEarliestBillDate(addDays(utcDate(now), -1));
  const latest = addDays(utcDate(now), 1);
  if (billDate < earliest || billDate > latest) {
    throw new ServiceError('bad_request', `billDate must be from ${earliest} to ${latest}.`);
  }
}

/** Adds the order's bill to `batch` unless it exists. Returns its id, or null if it is outdated. */
function applyOrder(batch: Batch, order: BillOrder, context: Context): string | null {
  const { id, fingerprint, billDate } = order;
  const { membership, now, newId } = context;
  if (batch.bills.has(id)) return id;
  requireDateInRange(order, now);

  const draft = draftOrder(batch, order);
  if (!draft || draftFingerprint(draft) !== fingerprint) return null;
  const existing = draft.lines.map((line) => batch.billsBySide.get(getSideKey(line))).find(Boolean);
  if (existing) return existing.fingerprint === fingerprint ? existing.id : null;
  const serial = getNextSerial(billDate, batch.bills.values());
  if (serial === null) return null;

  const series = billSeries(billDate);
  const fields = { ...draft.head, series, serial, fingerprint, cancelledAt: null };
  if (!billsTable.schema.safeParse(fields).success) {
    throw new ServiceError('bad_request', 'The bill is empty, or its total is too large.');
  }
  const bill = { ...newRow(id, membership.userId, now), ...fields };
  batch.bills.set(id, bill);
  batch.newBills.push(bill);
  for (const line of draft.lines) {
    batch.billsBySide.set(getSideKey(line), bill);
    batch.newLines.push({ ...newRow(newId(), membership.userId, now), ...line, billId: id });
  }
  return id;
}

/**
 * Numbers the bills in the order given. Returns each order's bill id, which is another device's if
 * that one has issued the same bill, or null if the book has changed since the order's preview.
 */
export async function issueBills(
  book: LockedBook,
  orders: readonly BillOrder[],
  context: Context,
): Promise<(string | null)[]> {
  requireBiller(context);
  const state = await readBillingState(book, orders, context.membership.workspace.id);
  const batch: Batch = { ...state, newBills: [], newLines: [] };
  const billIds = orders.map((order) => applyOrder(batch, order, context));
  await book.save(
    billsTable,
    batch.newBills.map((row) => ({ row, stamps: {} })),
  );
  await book.save(
    billLinesTable,
    batch.newLines.map((row) => ({ row, stamps: {} })),
  );
  return billIds;
}

/** The bill keeps its number and its lines. Its deals are free because it no longer stands. */
export async function cancelBill(
  book: LockedBook,
  billId: string,
  context: Omit<Context, 'newId'>,
): Promise<void> {
  requireBiller(context);
  const { now } = context;
  const [kept] = await book.rows(billsTable, [billId]);
  if (!kept) throw new ServiceError('not_found', 'There is no such bill.');
  if (kept.row.cancelledAt !== null) return;
  const times = { cancelledAt: now, updatedAt: now, savedAt: nextSavedAt(kept.row, now) };
  await book.save(billsTable, [{ ...kept, row: { ...kept.row, ...times } }]);
}
