import type { OpeningEntry, ReceiptEntry } from '@dealbook/domain/receipts/forms';
import {
  openingBalancesTable,
  type OpeningBalance,
} from '@dealbook/domain/receipts/opening-balance';
import { receiptsTable, type Receipt } from '@dealbook/domain/receipts/receipt';
import type { Book } from '../book';

/** `shown` is null for a new one. */
export function saveReceipt(
  book: Book,
  partyId: string,
  shown: Receipt | null,
  entry: ReceiptEntry,
): Promise<void> {
  return book.write(async (writer) => {
    if (shown) await writer.update(receiptsTable, shown, entry);
    else await writer.create(receiptsTable, { ...entry, partyId });
  });
}

export function deleteReceipt(book: Book, shown: Receipt): Promise<void> {
  return book.write((writer) => writer.delete(receiptsTable, shown));
}

export function saveOpeningBalance(
  book: Book,
  partyId: string,
  shown: OpeningBalance | null,
  entry: OpeningEntry,
): Promise<void> {
  return book.write(async (writer) => {
    if (shown) await writer.update(openingBalancesTable, shown, entry);
    else await writer.create(openingBalancesTable, { ...entry, partyId });
  });
}
