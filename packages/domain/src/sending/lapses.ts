import { dealsTable } from '../deals/deals-table';
import type { LockedBook, LogEntry } from '../sync/locked-book';
import { newRow } from '../sync/synced-table';
import { termFields } from './fingerprint';
import { readKeptCorrespondence } from './kept-correspondence';
import { standingSends } from './party-state';
import { responsesTable, type SendResponse } from './response';

function startsAfresh({ tableName, op, before, after }: LogEntry): boolean {
  if (tableName !== dealsTable.name || op !== 'update') return false;
  return (
    before.status === 'cancelled' || termFields.some((field) => before[field] !== after[field])
  );
}

/**
 * A fingerprint alone would revive an old link and its confirmation when the terms change back or
 * a cancelled deal is reopened. The server sees every change in order, so it marks those sends.
 */
export async function lapseRevivedSends(
  book: LockedBook,
  entries: readonly LogEntry[],
  { now, newId }: { now: number; newId: () => string },
): Promise<void> {
  const latestStart = new Map(
    entries.flatMap((entry, place) => (startsAfresh(entry) ? [[entry.rowId, place] as const] : [])),
  );
  const dealIds = [...latestStart.keys()];
  if (dealIds.length === 0) return;
  const places = new Map(entries.map(({ rowId }, place) => [rowId, place]));
  const { sends, responses } = await readKeptCorrespondence(book, dealIds);

  const lapses = (await book.rows(dealsTable, dealIds)).flatMap(({ row: deal }) => {
    const earlier = sends.filter(
      ({ id, dealId }) =>
        dealId === deal.id && (places.get(id) ?? -1) < (latestStart.get(dealId) ?? 0),
    );
    return standingSends(deal, { sends: earlier, responses }).map((send): SendResponse => ({
      ...newRow(newId(), send.createdBy, now),
      dealId: deal.id,
      sendId: send.id,
      answer: 'lapsed',
      remark: null,
    }));
  });
  await book.save(
    responsesTable,
    lapses.map((row) => ({ row, stamps: {} })),
  );
}
