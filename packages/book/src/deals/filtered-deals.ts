import { nameKey } from '@dealbook/domain/text/name-key';
import type { SelectQueryBuilder } from 'kysely';
import type { Book } from '../book';
import type { BookSchema } from '../store/schema';
import { hasParty, meetsAll, oneOf } from './criterion';
import type { DealFilter } from './deal-filter';
import { buildSearchCriteria } from './search-criteria';

export type DealsQuery = SelectQueryBuilder<BookSchema, 'deals', object>;

/** The deals that pass the filter, never deleted ones, with nothing selected or ordered yet. */
export async function filteredDeals(book: Book, filter: DealFilter): Promise<DealsQuery> {
  const { search = '', from, to, statuses = [], contactId, item, createdBy } = filter;
  const criteria = await buildSearchCriteria(book, search);
  if (contactId) criteria.push(hasParty([contactId]));
  if (item) criteria.push(oneOf('itemKey', [nameKey(item)]));
  if (statuses.length > 0) criteria.push(oneOf('status', statuses));
  if (createdBy) criteria.push(oneOf('createdBy', [createdBy]));

  let query = book.db.selectFrom('deals').where('deals.deleted', '=', 0);
  if (from) query = query.where('deals.dealDate', '>=', from);
  if (to) query = query.where('deals.dealDate', '<=', to);
  return query.where(await meetsAll(book.db, criteria));
}

/** Counting stops at `atMost`, which keeps it quick on any book. */
export async function countDeals(book: Book, filter: DealFilter, atMost?: number): Promise<number> {
  const all = (await filteredDeals(book, filter)).select('deals.deleted');
  const { count } = await book.db
    .selectFrom((atMost === undefined ? all : all.limit(atMost)).as('counted'))
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
