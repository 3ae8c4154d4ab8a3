import type { TypedDeal } from '@dealbook/domain/deals/deal-form';
import type { Book } from '../book';
import { discardDraft, keepDraft } from './drafts';

export interface DraftKeeper {
  /** Resolves once this, or something typed later, has been written. */
  keep: (typed: TypedDeal) => Promise<void>;
  /** Discards the draft and keeps nothing more. */
  end: () => void;
}

/** A draft is only a safety net: if the storage fails, it is Save that says so. */
function ignoreFailure(): void {}

/**
 * Writes at once, since Android stops timers during a call. Keystrokes that come during a write
 * share the next one, so that on slow storage they do not hold up the form's own reads.
 */
export function draftKeeper(book: Book, key: string, fresh: TypedDeal): DraftKeeper {
  const untouched = JSON.stringify(fresh);
  let waiting: TypedDeal | null = null;
  let writing = Promise.resolve();
  let ended = false;

  async function writeWaiting(): Promise<void> {
    const typed = waiting;
    waiting = null;
    if (!typed || ended) return;
    await (JSON.stringify(typed) === untouched
      ? discardDraft(book, key)
      : keepDraft(book, { key, typed }));
  }

  return {
    keep(typed) {
      waiting = typed;
      writing = writing.then(writeWaiting).catch(ignoreFailure);
      return writing;
    },
    end() {
      ended = true;
      discardDraft(book, key).catch(ignoreFailure);
    },
  };
}
