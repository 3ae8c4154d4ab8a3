import type { DateRange } from '@dealbook/domain/dates/calendar-date';
import { contactsTable } from '@dealbook/domain/contacts/contact';
import type { Answers } from '@dealbook/domain/import/answers';
import { comparedFields } from '@dealbook/domain/import/known-deals';
import type { Layout } from '@dealbook/domain/import/layout';
import type { Plan } from '@dealbook/domain/import/plan';
import { planContacts } from '@dealbook/domain/import/plan-contacts';
import { planDeals, type BookedDeal } from '@dealbook/domain/import/plan-deals';
import type { Progress } from '@dealbook/domain/sheets/progress';
import type { Book } from '../book';
import { standingRows } from '../store/standing-rows';

function dealsIn({ db }: Book, { from, to }: DateRange): Promise<BookedDeal[]> {
  return db
    .selectFrom('deals')
    .select([...comparedFields, 'sellerId', 'buyerId', 'brokerId'])
    .where('deleted', '=', 0)
    .where('dealDate', '>=', from)
    .where('dealDate', '<=', to)
    .execute();
}

/** Works out what importing the sheet would do, and writes nothing. */
export async function planImport(
  book: Book,
  layout: Layout,
  answers: Partial<Answers>,
  progress: Progress,
): Promise<Plan> {
  const contacts = await standingRows(book.db, contactsTable);
  if (layout.kind === 'contacts') return planContacts(layout, answers, contacts, progress);
  const { ownerRole } = book.membership.workspace;
  return planDeals(
    layout,
    answers,
    { ownerRole, today: book.today(), contacts, dealsIn: (period) => dealsIn(book, period) },
    progress,
  );
}
