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

export type ImportPlan<Rows extends Plan = Plan> = Rows & {
  /** The ids of the contacts and imported deals that the book had when the plan was made. */
  takenIds: ReadonlySet<string>;
};

async function readTakenIds({ db }: Book): Promise<Set<string>> {
  const importedDeals = db.selectFrom('deals').select('id').where('imported', '=', 1);
  const rows = await db.selectFrom('contacts').select('id').unionAll(importedDeals).execute();
  return new Set(rows.map(({ id }) => id));
}

/** Computes what importing `layout` would do. Writes nothing. */
export async function planImport(
  book: Book,
  layout: Layout,
  answers: Partial<Answers>,
  progress: Progress,
): Promise<ImportPlan> {
  const takenIds = await readTakenIds(book);
  const contacts = await standingRows(book.db, contactsTable);
  const destination = {
    ownerRole: book.membership.workspace.ownerRole,
    today: book.today(),
    contacts,
    dealsIn: (period: DateRange) => dealsIn(book, period),
  };
  const plan =
    layout.kind === 'contacts'
      ? await planContacts(layout, answers, contacts, progress)
      : await planDeals(layout, answers, destination, progress);
  return { ...plan, takenIds };
}
