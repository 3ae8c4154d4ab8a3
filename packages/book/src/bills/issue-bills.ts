import { draftFingerprint } from '@dealbook/domain/bills/draft';
import { errorCode, ServiceError } from '@dealbook/domain/wire/errors';
import type { Book } from '../book';
import type { SyncClient } from '../ports/sync-client';
import { nextToSend } from '../queue/pending-changes';
import { readSyncState } from '../sync/sync-state';
import { previewBill, type BillTerms, type Preview } from './preview';
import type { UnbilledParty } from './unbilled';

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

/** Returns how many bills it took. None if the party's amount is no longer the one shown. */
async function billParty(
  billing: Billing,
  { partyId, paise }: Pick<UnbilledParty, 'partyId' | 'paise'>,
  terms: BillTerms,
): Promise<number> {
  const preview = await previewBill(billing.book, partyId, terms);
  if (preview?.unbilledPaise !== paise || paise === 0n) return 0;
  try {
    await order(billing, preview);
  } catch (error) {
    if (errorCode(error) === 'bill_outdated') return 0;
    throw error;
  }
  if (preview.overflow === 0) return 1;
  await billing.syncNow();
  const rest = { partyId, paise: paise - BigInt(preview.head.brokeragePaise) };
  return 1 + (await billParty(billing, rest, terms));
}

/** Bills each party in turn. If it is cut off, the bills issued so far stand. */
export function issueAll(
  billing: Billing,
  shown: readonly UnbilledParty[],
  terms: BillTerms,
  onProgress: (partiesDone: number) => void,
): Promise<{ issued: number; skipped: number }> {
  return whileLevel(billing, async () => {
    const outcome = { issued: 0, skipped: 0 };
    for (const [index, party] of shown.entries()) {
      const bills = await billParty(billing, party, terms);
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
