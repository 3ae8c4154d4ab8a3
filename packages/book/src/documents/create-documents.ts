import type { Contact } from '@dealbook/domain/contacts/contact';
import type { DateRange } from '@dealbook/domain/dates/calendar-date';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { buildAccountStatement } from '@dealbook/domain/documents/account-statement';
import { buildBillDocument } from '@dealbook/domain/documents/bill-document';
import { buildDealsStatement } from '@dealbook/domain/documents/deals-statement';
import type { Printable } from '@dealbook/domain/documents/parts';
import type { Profile } from '@dealbook/domain/workspaces/profile';
import type { IssuedBill } from '../bills/read-bills';
import type { Book } from '../book';
import { filteredDeals } from '../deals/filtered-deals';
import { nameDeals } from '../deals/named-deals';
import { deliveriesByDeal } from '../deliveries/read-deliveries';
import { readAccount } from '../receipts/accounts';
import { fromStored } from '../store/stored-row';
import { readProfile } from '../workspace/profile';

async function requireProfile(book: Book): Promise<Profile> {
  const profile = await readProfile(book);
  if (!profile) throw new Error('The profiles row has not been restored yet');
  return profile;
}

export async function createBillDocument(
  book: Book,
  { bill, lines }: Pick<IssuedBill, 'bill' | 'lines'>,
): Promise<Printable> {
  const { messageLanguage } = await requireProfile(book);
  return buildBillDocument(bill, lines, messageLanguage);
}

export async function createAccountStatement(
  book: Book,
  party: Contact,
  period: DateRange,
): Promise<Printable> {
  const profile = await requireProfile(book);
  return buildAccountStatement({ profile, party, period }, await readAccount(book, party.id));
}

export async function createDealsStatement(
  book: Book,
  party: Contact,
  period: DateRange,
): Promise<Printable> {
  const query = await filteredDeals(book, { ...period, contactId: party.id });
  const stored = await query
    .selectAll()
    .where('status', '!=', 'cancelled')
    .orderBy('dealDate')
    .orderBy('sortNo')
    .orderBy('id')
    .execute();
  const named = await nameDeals(
    book,
    stored.map((row) => fromStored(dealsTable, row)),
  );
  const deliveries = await deliveriesByDeal(
    book.db,
    stored.map(({ id }) => id),
  );
  const deals = named.map((deal) => ({ ...deal, loads: deliveries.get(deal.id) ?? [] }));
  const profile = await requireProfile(book);
  return buildDealsStatement({ profile, party, period }, deals, book.membership);
}
