import { contactsTable, partyName } from '../contacts/contact';
import { addDays, utcDate } from '../dates/calendar-date';
import { dealsTable } from '../deals/deals-table';
import { deliveriesTable, type Delivery } from '../deliveries/delivery';
import type { PushContext } from '../sync/check-change';
import type { LockedBook } from '../sync/locked-book';
import { nextSavedAt } from '../sync/merge';
import { newRow, type SyncedRow, type SyncedTable } from '../sync/synced-table';
import type { BillOrder } from '../wire/bills';
import { ServiceError } from '../wire/errors';
import { profilesTable } from '../workspaces/profile';
import { billSeries, billsTable, type Bill } from './bill';
import { billLinesTable, linesFor, type Line, type Trade } from './bill-line';
import { draftBill, draftFingerprint, lacksGstin, mayBill, type Draft } from './draft';

type Context = Pick<PushContext, 'membership' | 'now' | 'newId'>;

async function read<Row extends SyncedRow>(
  book: LockedBook,
  table: SyncedTable<Row, object>,
  ids: readonly string[],
  field?: keyof Row & string,
): Promise<Row[]> {
  const kept = await book.rows(table, [...new Set(ids)], field);
  return kept.map(({ row }) => row).filter(({ deleted }) => !deleted);
}

async function readTrade(book: LockedBook, dealIds: readonly string[]): Promise<Trade> {
  const deals = await read(book, dealsTable, dealIds);
  const partyIds = deals.flatMap(({ sellerId, buyerId }) => [sellerId ?? [], buyerId ?? []].flat());
  const contacts = await read(book, contactsTable, partyIds);
  const deliveries = new Map<string, Delivery[]>(dealIds.map((id) => [id, []]));
  for (const delivery of await read(book, deliveriesTable, dealIds, 'dealId')) {
    deliveries.get(delivery.dealId)?.push(delivery);
  }
  return { deals, deliveries, names: new Map(contacts.map((each) => [each.id, partyName(each)])) };
}

async function redraft(
  book: LockedBook,
  order: BillOrder,
  workspaceId: string,
): Promise<Draft | null> {
  const [profile] = await read(book, profilesTable, [workspaceId]);
  const [party] = await read(book, contactsTable, [order.partyId]);
  if (!profile || !party || lacksGstin(profile)) return null;
  const lines = linesFor(party.id, await readTrade(book, order.dealIds));
  return draftBill(profile, party, lines, order);
}

/** The bills, cancelled ones aside, that already hold any of these sides. */
async function billsHolding(book: LockedBook, lines: readonly Line[]): Promise<Bill[]> {
  const sides = new Map(lines.map(({ dealId, side }) => [dealId, side]));
  const billed = await read(book, billLinesTable, [...sides.keys()], 'dealId');
  const ids = billed.flatMap(({ dealId, side, billId }) =>
    sides.get(dealId) === side ? billId : [],
  );
  return (await read(book, billsTable, ids)).filter(({ cancelledAt }) => cancelledAt === null);
}

async function save(
  book: LockedBook,
  { id, fingerprint }: BillOrder,
  { head, lines }: Draft,
  { membership: { userId }, now, newId }: Context,
): Promise<void> {
  const series = billSeries(head.billDate);
  const earlier = await read(book, billsTable, [series], 'series');
  const serial = earlier.reduce((last, bill) => Math.max(last, bill.serial), 0) + 1;
  const issued = { ...head, series, serial, fingerprint, cancelledAt: null };
  if (!billsTable.schema.safeParse(issued).success) {
    throw new ServiceError('bad_request', 'The bill is empty, or its total is too large.');
  }
  await book.save(billsTable, [{ row: { ...newRow(id, userId, now), ...issued }, stamps: {} }]);
  const rows = lines.map((line) => ({ ...newRow(newId(), userId, now), ...line, billId: id }));
  await book.save(
    billLinesTable,
    rows.map((row) => ({ row, stamps: {} })),
  );
}

function requireBiller({ membership }: Pick<Context, 'membership'>): void {
  if (!mayBill(membership)) throw new ServiceError('not_allowed', 'Only a broker issues bills.');
}

/** Returns the bill's id, which is another device's if that one has just issued the same bill. */
export async function issueBill(
  book: LockedBook,
  order: BillOrder,
  context: Context,
): Promise<string> {
  requireBiller(context);
  if ((await read(book, billsTable, [order.id])).length > 0) return order.id;
  // The device's today may be a day ahead of ours.
  if (order.billDate > addDays(utcDate(context.now), 1)) {
    throw new ServiceError('bad_request', 'A bill cannot be dated in the future.');
  }
  const outdated = new ServiceError('bill_outdated', 'The book has changed since the preview.');
  const draft = await redraft(book, order, context.membership.workspace.id);
  if (!draft || draftFingerprint(draft) !== order.fingerprint) throw outdated;
  const [holder] = await billsHolding(book, draft.lines);
  if (holder?.fingerprint === order.fingerprint) return holder.id;
  if (holder) throw outdated;
  await save(book, order, draft, context);
  return order.id;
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
