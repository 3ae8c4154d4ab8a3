import { contactsTable, partyName } from '@dealbook/domain/contacts/contact';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import type { NamedDeal } from '@dealbook/domain/deals/named-deal';
import { findTable } from '@dealbook/domain/sync/tables';
import type { Change } from '@dealbook/domain/wire/sync';
import type { Book } from '../book';
import { readNamedDeals } from '../deals/named-deals';
import { readRows } from '../store/read-rows';
import type { PendingChange } from './pending-changes';

/** A queued change with what the user knows it by. */
export interface ChangeWithSubject extends PendingChange {
  /** The deal that it changes, or on which its row hangs. */
  deal: NamedDeal | undefined;
  contactName: string | undefined;
}

function dealIdOf({ table, rowId, values }: Change): string {
  if (table === dealsTable.name) return rowId;
  const parentId = values[findTable(table)?.parentField ?? ''];
  return typeof parentId === 'string' ? parentId : '';
}

export async function withSubjects(
  book: Book,
  queued: readonly PendingChange[],
): Promise<ChangeWithSubject[]> {
  const deals = await readNamedDeals(
    book,
    queued.map(({ change }) => dealIdOf(change)),
  );
  const contacts = await readRows(
    book.db,
    contactsTable,
    queued.map(({ change }) => change.rowId),
  );
  const dealsById = new Map(deals.map((deal) => [deal.id, deal]));
  const namesById = new Map(contacts.map((contact) => [contact.id, partyName(contact)]));
  return queued.map((pending) => ({
    ...pending,
    deal: dealsById.get(dealIdOf(pending.change)),
    contactName: namesById.get(pending.change.rowId),
  }));
}
