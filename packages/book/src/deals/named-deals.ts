import { contactsTable } from '@dealbook/domain/contacts/contact';
import type { Deal } from '@dealbook/domain/deals/deal';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { dealNamer, type NamedDeal } from '@dealbook/domain/deals/named-deal';
import { referencesIn } from '@dealbook/domain/sync/values';
import type { Book } from '../book';
import { readRows } from '../store/read-rows';
import { readProfile } from '../workspace/profile';

export async function nameDeals(book: Book, deals: readonly Deal[]): Promise<NamedDeal[]> {
  const { workspace } = book.membership;
  const ids = new Set(deals.flatMap((deal) => referencesIn(dealsTable, deal).map(({ id }) => id)));
  const contacts = await readRows(book.db, contactsTable, [...ids]);
  const firmName = (await readProfile(book))?.firmName ?? workspace.name;
  return deals.map(dealNamer(workspace.ownerRole, firmName, contacts));
}

/** Deleted deals too. */
export async function readNamedDeals(book: Book, ids: readonly string[]): Promise<NamedDeal[]> {
  return nameDeals(book, await readRows(book.db, dealsTable, ids));
}

/** The deals that were recorded on this device and have never reached the server. */
export async function unsentDeals(book: Book): Promise<NamedDeal[]> {
  const rows = await book.db
    .selectFrom('deals')
    .select('id')
    .where('version', '=', 0)
    .where('deleted', '=', 0)
    .execute();
  return readNamedDeals(
    book,
    rows.map(({ id }) => id),
  );
}
