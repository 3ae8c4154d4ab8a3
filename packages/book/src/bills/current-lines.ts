import { linesFor, type Line, type Trade } from '@dealbook/domain/bills/bill-line';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { referencesIn } from '@dealbook/domain/sync/values';
import type { Book } from '../book';
import { deliveriesByDeal } from '../deliveries/read-deliveries';
import { partyNames } from '../reports/group-names';
import { readRows } from '../store/read-rows';

export async function readTrade(book: Book, dealIds: readonly string[]): Promise<Trade> {
  const deals = await readRows(book.db, dealsTable, dealIds);
  const partyIds = deals.flatMap((deal) => referencesIn(dealsTable, deal).map(({ id }) => id));
  return {
    deals,
    deliveries: await deliveriesByDeal(book.db, dealIds),
    names: await partyNames(book, partyIds),
  };
}

/** The party's lines for the deals of `sides`, computed from the current rows. */
export async function readCurrentLines(
  book: Book,
  partyId: string,
  sides: readonly { dealId: string }[],
): Promise<Line[]> {
  const dealIds = sides.map(({ dealId }) => dealId);
  return linesFor(partyId, await readTrade(book, dealIds));
}
