import { draftFingerprint } from '@dealbook/domain/bills/draft';
import { errorCode, ServiceError } from '@dealbook/domain/wire/errors';
import type { Book } from '../book';
import type { SyncClient } from '../ports/sync-client';
import { nextToSend } from '../queue/pending-changes';
import { readSyncState } from '../sync/sync-state';
import { previewBill, type BillTerms, type Preview } from './preview';
import { unbilledParties, type UnbilledParty } from './unbilled';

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

async function order({ book, client }: Billing, preview: Preview): Promise<string> {
  return client.issueBill(book.scope, {
    ...preview.choices,
    id: book.newId(),
    head: (await readSyncState(book.db)).head,
    partyId: preview.head.partyId,
    dealIds: preview.lines.map(({ dealId }) => dealId),
    fingerprint: draftFingerprint(preview),
  });
}

/** Returns the bill's id. Fails with `bill_outdated` unless the bill would be as previewed. */
export function issuePreviewed(billing: Billing, preview: Preview): Promise<string> {
  return whileLevel(billing, () => order(billing, preview));
}

/** How many bills it took. None if the party's deals changed under it. */
async function billParty(billing: Billing, partyId: string, terms: BillTerms): Promise<number> {
  const preview = await previewBill(billing.book, partyId, terms);
  if (!preview || preview.lines.length === 0) return 0;
  try {
    await order(billing, preview);
  } catch (error) {
    if (errorCode(error) === 'bill_outdated') return 0;
    throw error;
  }
  if (preview.overflow === 0) return 1;
  await billing.syncNow();
  return 1 + (await billParty(billing, partyId, terms));
}

/** Bills each party in turn. One whose amount is no longer the one shown is left unbilled. */
export function issueAll(
  billing: Billing,
  shown: readonly UnbilledParty[],
  terms: BillTerms,
  onProgress: (partiesDone: number) => void,
): Promise<{ issued: number; skipped: number }> {
  return whileLevel(billing, async () => {
    const present = await unbilledParties(billing.book, terms);
    const amounts = new Map(present.map(({ partyId, paise }) => [partyId, paise]));
    const outcome = { issued: 0, skipped: 0 };
    for (const [index, { partyId, paise }] of shown.entries()) {
      const bills = amounts.get(partyId) === paise ? await billParty(billing, partyId, terms) : 0;
      outcome.issued += bills;
      if (bills === 0) outcome.skipped += 1;
      onProgress(index + 1);
    }
    return outcome;
  });
}

export function cancelIssued(billing: Billing, billId: string): Promise<void> {
  return whileLevel(billing, () => billing.client.cancelBill(billing.book.scope, billId));
}
