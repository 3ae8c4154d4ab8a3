import { draftKeeper, type DraftKeeper } from '@dealbook/book/entry/draft-keeper';
import type { TypedDeal } from '@dealbook/domain/deals/deal-form';
import { useEffect, useState } from 'react';
import { useBook } from '../session/book-context';
import type { DealFormApi } from './use-deal-form';

/** Keeps the form on disk for as long as it differs from a `fresh` one. */
export function useDraft({ subscribe }: DealFormApi, key: string, fresh: TypedDeal): DraftKeeper {
  const book = useBook();
  const [keeper] = useState(() => draftKeeper(book, key, fresh));
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void keeper.keep(values),
      }),
    [subscribe, keeper],
  );
  return keeper;
}
