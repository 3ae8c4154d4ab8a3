import { getSortNo, type DealSortKey } from '@dealbook/domain/deals/deal-order';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import type { NamedDeal } from '@dealbook/domain/deals/named-deal';
import type { SendingMarks } from '@dealbook/domain/sending/marks';
import type { Book } from '../book';
import { fromStored } from '../store/stored-row';
import type { DealFilter } from './deal-filter';
import { filteredDeals, type DealsQuery } from './filtered-deals';
import { nameDeals } from './named-deals';

/** The last deal of a page. */
export type DealCursor = DealSortKey;

export interface DealPage {
  deals: (NamedDeal & SendingMarks)[];
  /** Null on the last page. */
  next: DealCursor | null;
}

interface Paging {
  after?: DealCursor | null;
  limit?: number;
}

/** Reads one page of `query`, in the reverse order of `compareDeals`. */
export async function pageOfDeals(
  book: Book,
  query: DealsQuery,
  { after, limit = 40 }: Paging = {},
): Promise<DealPage> {
  const remainingDeals = after
    ? query.where((eb) =>
        eb(
          eb.refTuple('deals.dealDate', 'deals.sortNo', 'deals.id'),
          '<',
          eb.tuple(after.dealDate, getSortNo(after), after.id),
        ),
      )
    : query;
  const rows = await remainingDeals
    .selectAll('deals')
    .orderBy('deals.dealDate', 'desc')
    .orderBy('deals.sortNo', 'desc')
    .orderBy('deals.id', 'desc')
    .limit(limit + 1)
    .execute();
  const deals = rows.slice(0, limit).map((row) => fromStored(dealsTable, row));
  const last = rows.length > limit ? deals.at(-1) : undefined;
  return {
    deals: (await nameDeals(book, deals)).map((deal, index) => ({
      ...deal,
      needsSending: rows[index]?.needsSending === 1,
      disputed: rows[index]?.disputed === 1,
    })),
    next: last ? { dealDate: last.dealDate, dealNo: last.dealNo, id: last.id } : null,
  };
}

export async function listDeals(
  book: Book,
  filter: DealFilter,
  paging?: Paging,
): Promise<DealPage> {
  return pageOfDeals(book, await filteredDeals(book, filter), paging);
}
