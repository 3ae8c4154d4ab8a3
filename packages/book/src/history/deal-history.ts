import { contactsTable, partyName } from '@dealbook/domain/contacts/contact';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { dealTimeline, type TimelineEvent } from '@dealbook/domain/history/timeline';
import { referencesIn } from '@dealbook/domain/sync/values';
import type { Book } from '../book';
import type { SyncClient } from '../ports/sync-client';
import { readCorrespondence } from '../sending/correspondence';
import { findRow, readRows } from '../store/read-rows';
import { listMembers } from '../workspace/members';

export interface DealHistory {
  dealNo: number | null;
  events: TimelineEvent[];
  /** Of every member and party in the events, by user id or contact id. */
  names: Record<string, string>;
}

/** Joins the server's log of a deal with what this book knows: the answers and the names. */
export async function readDealHistory(
  book: Book,
  client: Pick<SyncClient, 'readHistory'>,
  dealId: string,
): Promise<DealHistory | null> {
  const deal = await findRow(book.db, dealsTable, dealId);
  if (!deal) return null;
  const changes = await client.readHistory(book.scope, [dealId]);
  const correspondence = (await readCorrespondence(book.db, [deal]))(dealId);
  const partyIds = [deal, ...changes.flatMap(({ before, after, lost }) => [before, after, lost])]
    .flatMap((values) => referencesIn(dealsTable, values))
    .map(({ id }) => id);

  const names: DealHistory['names'] = {};
  for (const member of await listMembers(book)) names[member.userId] = member.displayName;
  for (const party of await readRows(book.db, contactsTable, partyIds)) {
    names[party.id] = partyName(party);
  }
  return { dealNo: deal.dealNo, events: dealTimeline(deal, changes, correspondence), names };
}
