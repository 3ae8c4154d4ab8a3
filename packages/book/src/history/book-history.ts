import { dealsTable } from '@dealbook/domain/deals/deals-table';
import type { DealEvent } from '@dealbook/domain/export/history-table';
import { listMemberEvents } from '@dealbook/domain/history/timeline';
import type { SentMessage } from '@dealbook/domain/sending/send';
import type { Progress } from '@dealbook/domain/sheets/progress';
import { MAX_HISTORY_ROW_IDS, type LoggedChange } from '@dealbook/domain/wire/history';
import type { Book } from '../book';
import type { SyncClient } from '../ports/sync-client';
import { readRows } from '../store/read-rows';
import { createPace } from '../sync/pace';

/** In deals. Small enough to arrive within the request timeout at 50 kbit/s. */
const FIRST_BATCH_SIZE = 40;

export type HistoryClient = Pick<SyncClient, 'readHistory'>;

/** The data that only the server has. */
export interface BookHistory {
  /** By deal number, then oldest first. */
  events: DealEvent[];
  /** By the id of the send. */
  messages: Map<string, SentMessage>;
}

async function readEvents(
  book: Book,
  dealIds: readonly string[],
  changes: readonly LoggedChange[],
): Promise<DealEvent[]> {
  const deals = new Map(
    (await readRows(book.db, dealsTable, dealIds)).map((deal) => [deal.id, deal]),
  );
  const changesByDeal = new Map<string, LoggedChange[]>(dealIds.map((id) => [id, []]));
  for (const change of changes) changesByDeal.get(change.subjectId)?.push(change);
  return [...changesByDeal].flatMap(([dealId, dealChanges]) => {
    const deal = deals.get(dealId);
    return deal ? listMemberEvents(deal, dealChanges).map((event) => ({ ...event, dealId })) : [];
  });
}

/** Downloads the history of every deal in the book, including the deleted ones. */
export async function downloadBookHistory(
  book: Book,
  client: HistoryClient,
  progress: Progress,
): Promise<BookHistory> {
  const deals = await book.db.selectFrom('deals').select('id').orderBy('dealNo').execute();
  const queue = deals.map(({ id }) => id);
  const pace = createPace(book.clock, FIRST_BATCH_SIZE, MAX_HISTORY_ROW_IDS);
  const history: BookHistory = { events: [], messages: new Map() };
  while (queue.length > 0) {
    const dealIds = queue.splice(0, pace.size());
    const changes = await pace.measure(
      () => client.readHistory(book.scope, dealIds),
      () => dealIds.length,
    );
    for (const event of await readEvents(book, dealIds, changes)) {
      if (event.kind !== 'sent') history.events.push(event);
      else if (event.message) history.messages.set(event.sendId, event.message);
    }
    await progress(1 - queue.length / deals.length);
  }
  return history;
}
