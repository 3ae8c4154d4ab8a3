import type { Deal } from '@dealbook/domain/deals/deal';
import type { DealEntry } from '@dealbook/domain/deals/deal-form';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { nameKey } from '@dealbook/domain/text/name-key';
import type { Book } from '../book';
import { withPresentRates } from '../brokerage/present-rates';
import type { Writer } from '../queue/writer';
import { removeDraft } from './drafts';
import { itemHistory } from './item-history';

async function inBookSpelling(writer: Writer, entry: DealEntry): Promise<DealEntry> {
  const { spelling, qualities } = await itemHistory(writer, entry.item);
  const quality = qualities.find((known) => nameKey(known) === nameKey(entry.quality ?? ''));
  return { ...entry, item: spelling ?? entry.item, quality: quality ?? entry.quality };
}

/** Returns the deal's id. Its draft goes in the same commit, so that it cannot be saved twice. */
export function recordDeal(book: Book, entry: DealEntry, draftKey?: string): Promise<string> {
  return book.write(async (writer) => {
    if (draftKey !== undefined) await removeDraft(writer, draftKey);
    const deal = await withPresentRates(writer, await inBookSpelling(writer, entry));
    return writer.create(dealsTable, {
      ...deal,
      status: 'open',
      imported: false,
      reference: null,
      billedElsewhere: false,
    });
  });
}

/** `original` is the deal as the form first showed it. An edit may correct its own item's spelling. */
export function editDeal(
  book: Book,
  original: Deal,
  entry: DealEntry,
  draftKey?: string,
): Promise<void> {
  return book.write(async (writer) => {
    if (draftKey !== undefined) await removeDraft(writer, draftKey);
    const isSameItem = nameKey(entry.item) === nameKey(original.item);
    const edits = isSameItem ? entry : await inBookSpelling(writer, entry);
    await writer.update(dealsTable, original, await withPresentRates(writer, edits, original));
  });
}
