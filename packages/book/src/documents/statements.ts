import type { Contact } from '@dealbook/domain/contacts/contact';
import type { DateRange } from '@dealbook/domain/dates/calendar-date';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { accountStatement } from '@dealbook/domain/documents/account-statement';
import { dealsStatement } from '@dealbook/domain/documents/deals-statement';
import type { Printable } from '@dealbook/domain/documents/parts';
import type { StatementHead } from '@dealbook/domain/documents/statement';
import type { Book } from '../book';
import { filteredDeals } from '../deals/filtered-deals';
import { nameDeals } from '../deals/named-deals';
import { deliveriesByDeal } from '../deliveries/read-deliveries';
import { readAccount } from '../receipts/accounts';
import { fromStored } from '../store/stored-row';
import { readProfile } from '../workspace/profile';

type StatementMaker = (book: Book, party: Contact, period: DateRange) => Promise<Printable>;

async function headOf(book: Book, party: Contact, period: DateRange): Promise<StatementHead> {
  const profile = await readProfile(book);
  if (!profile) throw new Error('The business profile has not arrived yet');
  return { profile, party, period };
}

export const statementOfAccount: StatementMaker = async (book, party, period) =>
  accountStatement(await headOf(book, party, period), await readAccount(book, party.id));

export const statementOfDeals: StatementMaker = async (book, party, period) => {
  const query = await filteredDeals(book, { ...period, contactId: party.id });
  const stored = await query
    .selectAll()
    .where('status', '!=', 'cancelled')
    .orderBy('dealDate')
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
  return dealsStatement(await headOf(book, party, period), deals, book.membership);
};
