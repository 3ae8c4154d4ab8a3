import { commitImport } from '@dealbook/book/import/commit-import';
import type { ImportPlan } from '@dealbook/book/import/plan-import';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '../../ui/form/use-action';
import { useProgress } from '../../services/use-progress';
import { useBook } from '../session/book-context';

interface Commit extends Action<[ImportPlan]> {
  done: number;
  isSaved: boolean;
  /** Takes back all that has been written. Leaving the screen does the same. */
  stop: () => void;
}

export function useCommit(): Commit {
  const { t } = useTranslation('import');
  const book = useBook();
  const { done, begin } = useProgress();
  const writing = useRef<AbortController>(null);
  const [isSaved, setSaved] = useState(false);
  useEffect(() => () => writing.current?.abort(), []);
  const action = useAction(
    async (plan: ImportPlan) => {
      writing.current = new AbortController();
      await commitImport(book, plan, begin(writing.current.signal));
      setSaved(true);
    },
    { explain: () => t('working.unsaved') },
  );
  return { ...action, done, isSaved, stop: () => writing.current?.abort() };
}
