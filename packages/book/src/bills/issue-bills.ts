import { getBatchSize, MAX_BILL_BATCH_SIZE, type BillOrder } from '@dealbook/domain/wire/bills';
import { ServiceError } from '@dealbook/domain/wire/errors';
import type { Book } from '../book';
import type { SyncClient } from '../ports/sync-client';
import { nextToSend } from '../queue/pending-changes';
import { createPace } from '../sync/pace';
import { readSyncState } from '../sync/sync-state';
import { createOrder, createOrders, dequeueBatch, planBills } from './bill-orders';
import { getBillChoices, type BillTerms, type Preview } from './preview';
import type { UnbilledParty } from './unbilled';

/** About three seconds of upload at 50 kbit/s. */
const FIRST_BATCH_SIZE = 500;

/** A book with its way to the server, which alone numbers and cancels bills. */
export interface Billing {
  book: Book;
  client: SyncClient;
  syncNow: () => Promise<void>;
}

/** The server must first have all that this device knows, and the device afterwards the outcome. */
async function whileLevel<Result>(
  { book, syncNow }: Billing,
  work: () => Promise<Result>,
): Promise<Result> {
  await syncNow();
  const isRestoring = (await readSyncState(book.db)).cursor === null;
  const hasUnsent = (await nextToSend(book.db, 1)).length > 0;
  if (isRestoring || hasUnsent) throw new ServiceError('unreachable');
  try {
    return await work();
  } finally {
    await syncNow();
  }
}

async function sendOrders(
  { book, client }: Billing,
  orders: BillOrder[],
): Promise<(string | null)[]> {
  if (orders.length === 0) return [];
  const { head } = await readSyncState(book.db);
  return client.issueBills(book.scope, { head, orders });
}

/** Returns the bill's id. Fails with `bill_outdated` unless the bill would be as previewed. */
export function issuePreviewed(billing: Billing, preview: Preview): Promise<string> {
  return whileLevel(billing, async () => {
    const order = createOrder(billing.book, preview, preview.choices);
    const [billId] = await sendOrders(billing, [order]);
    if (!billId) throw new ServiceError('bill_outdated');
    return billId;
  });
}

/**
 * Bills `parties` in batches. If a request fails, the earlier batches stay issued. `issued` counts
 * bills, and `skipped` counts parties that have changed and so were not billed in full.
 */
export function issueAll(
  billing: Billing,
  parties: readonly UnbilledParty[],
  terms: BillTerms,
  onProgress: (partiesDone: number) => void,
): Promise<{ issued: number; skipped: number }> {
  const { book } = billing;
  return whileLevel(billing, async () => {
    const pace = createPace(book.clock, FIRST_BATCH_SIZE, MAX_BILL_BATCH_SIZE);
    const queue = await planBills(book, parties, terms);
    const billedOrders: BillOrder[] = [];
    while (queue.length > 0) {
      const batch = dequeueBatch(queue, pace.size());
      const orders = await createOrders(book, batch, getBillChoices(terms));
      const billIds = await pace.measure(
        () => sendOrders(billing, orders),
        () => getBatchSize(orders),
      );
      billedOrders.push(...orders.filter((_, index) => billIds[index]));
      onProgress(parties.length - new Set(queue.map(({ partyId }) => partyId)).size);
    }
    return { issued: billedOrders.length, skipped: countSkippedParties(parties, billedOrders) };
  });
}

function countSkippedParties(
  parties: readonly UnbilledParty[],
  billedOrders: readonly BillOrder[],
): number {
  const dealCounts = new Map<string, number>();
  for (const { partyId, dealIds } of billedOrders) {
    dealCounts.set(partyId, (dealCounts.get(partyId) ?? 0) + dealIds.length);
  }
  return parties.filter(({ partyId, deals }) => (dealCounts.get(partyId) ?? 0) < deals).length;
}

export function cancelIssued(billing: Billing, billId: string): Promise<void> {
  return whileLevel(billing, () => billing.client.cancelBill(billing.book.scope, billId));
}
