import type { Deal } from '@dealbook/domain/deals/deal';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import type { DealStatus } from '@dealbook/domain/deals/status';
import type { Book } from '../book';

/** An open deal that is marked delivered steps through confirmed, as the server requires. */
export function setDealStatus(book: Book, deal: Deal, status: DealStatus): Promise<void> {
  const from = deal.status === 'open' && status === 'delivered' ? 'confirmed' : deal.status;
  return book.write(async (writer) => {
    await writer.update(dealsTable, deal, { status: from });
    await writer.update(dealsTable, { ...deal, status: from }, { status });
  });
}

export function setBilledElsewhere(
  book: Book,
  deal: Deal,
  billedElsewhere: boolean,
): Promise<void> {
  return book.write((writer) => writer.update(dealsTable, deal, { billedElsewhere }));
}

export function deleteDeal(book: Book, deal: Deal): Promise<void> {
  return book.write((writer) => writer.delete(dealsTable, deal));
}
