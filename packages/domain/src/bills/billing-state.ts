import { contactsTable, partyName } from '../contacts/contact';
import { dealsTable } from '../deals/deals-table';
import { deliveriesTable, type Delivery } from '../deliveries/delivery';
import type { LockedBook } from '../sync/locked-book';
import type { SyncedRow, SyncedTable } from '../sync/synced-table';
import type { BillOrder } from '../wire/bills';
import { profilesTable } from '../workspaces/profile';
import { billSeries, billsTable, type Bill } from './bill';
import { billLinesTable, type Line, type Trade } from './bill-line';
import type { DraftSource } from './draft';

/** The server's rows that decide a batch of orders. */
export interface BillingState extends DraftSource {
  /** By id: the bills of the orders' financial years, and any others that the orders refer to. */
  bills: Map<string, Bill>;
  /** By `getSideKey`: the uncancelled bill that includes that side of a deal. */
  billsBySide: Map<string, Bill>;
}

export function getSideKey({ dealId, side }: Line): string {
  return `${dealId} ${side}`;
}

async function readUndeletedRows<Row extends SyncedRow>(
  book: LockedBook,
  table: SyncedTable<Row, object>,
  ids: readonly string[],
  field?: keyof Row & string,
): Promise<Row[]> {
  const stored = await book.rows(table, [...new Set(ids)], field);
  return stored.map(({ row }) => row).filter(({ deleted }) => !deleted);
}

async function readTrade(book: LockedBook, dealIds: readonly string[]): Promise<Trade> {
  const deals = await readUndeletedRows(book, dealsTable, dealIds);
  const partyIds = deals.flatMap(({ sellerId, buyerId }) => [sellerId ?? [], buyerId ?? []].flat());
  const contacts = await readUndeletedRows(book, contactsTable, partyIds);
  const deliveries = new Map<string, Delivery[]>(dealIds.map((id) => [id, []]));
  for (const delivery of await readUndeletedRows(book, deliveriesTable, dealIds, 'dealId')) {
    deliveries.get(delivery.dealId)?.push(delivery);
  }
  const names = new Map(contacts.map((contact) => [contact.id, partyName(contact)]));
  return { deals, deliveries, names };
}

/** Makes a fixed number of queries, whatever the number of `orders`. */
export async function readBillingState(
  book: LockedBook,
  orders: readonly BillOrder[],
  workspaceId: string,
): Promise<BillingState> {
  const dealIds = orders.flatMap((order) => order.dealIds);
  const partyIds = orders.map(({ partyId }) => partyId);
  const series = orders.map(({ billDate }) => billSeries(billDate));

  const billedLines = await readUndeletedRows(book, billLinesTable, dealIds, 'dealId');
  const billIds = [...orders.map(({ id }) => id), ...billedLines.map(({ billId }) => billId)];
  const billRows = [
    ...(await readUndeletedRows(book, billsTable, series, 'series')),
    ...(await readUndeletedRows(book, billsTable, billIds)),
  ];
  const bills = new Map(billRows.map((bill) => [bill.id, bill]));
  const billsBySide = new Map<string, Bill>();
  for (const line of billedLines) {
    const bill = bills.get(line.billId);
    if (bill?.cancelledAt === null) billsBySide.set(getSideKey(line), bill);
  }

  const [profile = null] = await readUndeletedRows(book, profilesTable, [workspaceId]);
  const parties = await readUndeletedRows(book, contactsTable, partyIds);
  return { profile, parties, trade: await readTrade(book, dealIds), bills, billsBySide };
}
