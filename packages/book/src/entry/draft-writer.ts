import type { TypedDeal } from '@dealbook/domain/deals/deal-form';
import type { Book } from '../book';
import type { BegunDeal } from './begin-deal';
import { discardDraft, saveDraft } from './drafts';

interface DraftWriter {
  /** Resolves once `values`, or later values, have been written. */
  write: (values: TypedDeal) => Promise<void>;
  /** Deletes the draft and ignores later writes. */
  discard: () => void;
}

/** Drafts are best-effort: a storage error is reported when the deal is saved. */
function ignoreFailure(): void {}

function getChangedFields(initialValues: TypedDeal, values: TypedDeal): Partial<TypedDeal> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(initialValues[name as keyof TypedDeal]),
    ),
  );
}

/**
 * Writes with no debounce, since Android stops timers during a call. Keystrokes that arrive during
 * a write are coalesced into the next one, so that slow storage does not delay the form's reads.
 */
export function createDraftWriter(book: Book, { draftKey, dealId, fresh }: BegunDeal): DraftWriter {
  let pendingValues: TypedDeal | null = null;
  let lastWrite = Promise.resolve();
  let isDiscarded = false;

  async function flushValues(): Promise<void> {
    const values = pendingValues;
    pendingValues = null;
    if (!values || isDiscarded) return;
    const changedFields = getChangedFields(fresh, values);
    if (Object.keys(changedFields).length === 0) return discardDraft(book, draftKey);
    // An edit stores only its changes, so that resuming it does not revert another device's.
    await saveDraft(book, { key: draftKey, dealId, typed: dealId ? changedFields : values });
  }

  return {
    write(values) {
      pendingValues = values;
      lastWrite = lastWrite.then(flushValues).catch(ignoreFailure);
      return lastWrite;
    },
    discard() {
      isDiscarded = true;
      discardDraft(book, draftKey).catch(ignoreFailure);
    },
  };
}
