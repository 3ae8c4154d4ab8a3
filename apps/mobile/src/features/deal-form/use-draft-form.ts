import type { BegunDeal } from '@dealbook/book/entry/begin-deal';
import { createDraftWriter } from '@dealbook/book/entry/draft-writer';
import { useEffect, useState } from 'react';
import { useLeaveGuard } from '../../ui/form/use-leave-guard';
import { useBook } from '../session/book-context';
import { useDealForm, type DealFormApi } from './use-deal-form';

interface DraftForm {
  form: DealFormApi;
  discardDraft: () => void;
  /** Runs `navigate` without asking to discard the form. */
  leave: (navigate: () => void) => void;
}

/** A deal form whose unsaved changes are written to a draft, and which asks before it is left. */
export function useDraftForm(begun: BegunDeal): DraftForm {
  const book = useBook();
  const form = useDealForm(begun.unfinished ?? begun.fresh);
  const [draftWriter] = useState(() => createDraftWriter(book, begun));
  const { subscribe, formState } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void draftWriter.write(values),
      }),
    [subscribe, draftWriter],
  );
  const leave = useLeaveGuard(formState.isDirty || begun.unfinished !== null, draftWriter.discard);
  return { form, discardDraft: draftWriter.discard, leave };
}
