import { linesFor, type Line } from '@dealbook/domain/bills/bill-line';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { referencesIn } from '@dealbook/domain/sync/values';
import type { Book } from '../book';
import { deliveriesByDeal } from '../deliveries/read-deliveries';
import { partyNames } from '../reports/group-names';
import { readRows } from '../store/read-rows';

/** The party's lines for these deals, as the book stands now. */
export async function presentLines(
  book: Book,
  partyId: string,
  sides: readonly { dealId: string }[],
): Promise<Line[]> {
  const dealIds = sides.map(({ dealId }) => dealId);
  const deals = await readRows(book.db, dealsTable, dealIds);
  const partyIds = deals.flatMap((deal) => referencesIn(dealsTable, deal).map(({ id }) => id));
  return linesFor(partyId, {
    deals,
    deliveries: await deliveriesByDeal(book.db, dealIds),
    names: await partyNames(book, partyIds),
  });
}
