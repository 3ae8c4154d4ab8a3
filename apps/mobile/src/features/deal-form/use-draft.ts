import { discardDraft, keepDraft } from '@dealbook/book/entry/drafts';
import type { TypedDeal } from '@dealbook/domain/deals/deal-form';
import { useEffect, useRef } from 'react';
import { useBook } from '../session/book-context';
import type { DealFormApi } from './use-deal-form';

/** A draft is only a safety net: if the storage fails, it is Save that says so. */
function ignoreFailure(): void {}

/** Keeps the form on disk until `end`. There is no delay, since Android stops timers during a call. */
export function useDraft(
  { subscribe }: DealFormApi,
  key: string,
  fresh: TypedDeal,
): { end: () => void } {
  const book = useBook();
  const ended = useRef(false);
  const untouched = JSON.stringify(fresh);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (ended.current) return;
          const isWorthKeeping = JSON.stringify(values) !== untouched;
          const write = isWorthKeeping
            ? keepDraft(book, { key, typed: values })
            : discardDraft(book, key);
          write.catch(ignoreFailure);
        },
      }),
    [book, subscribe, key, untouched],
  );

  function end(): void {
    ended.current = true;
    discardDraft(book, key).catch(ignoreFailure);
  }

  return { end };
}
