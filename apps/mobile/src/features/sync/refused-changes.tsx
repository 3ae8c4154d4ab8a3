import { refusedChanges } from '@dealbook/book/queue/pending-changes';
import { withSubjects, type ChangeWithSubject } from '@dealbook/book/queue/subjects';
import type { ReactNode } from 'react';
import { useBookQuery } from '../session/use-book-query';
import { RefusedChange } from './refused-change';

/** The next ones take their place as these are dealt with. */
const SHOWN_AT_ONCE = 30;

/** The refused changes, oldest first: all of them, or those of one deal. */
export function RefusedChanges({ dealId }: { dealId?: string }): ReactNode {
  const { data: refused = [] } = useBookQuery(
    ['refused'],
    async (book): Promise<ChangeWithSubject[]> => withSubjects(book, await refusedChanges(book.db)),
  );
  return refused
    .filter(({ deal }) => dealId === undefined || deal?.id === dealId)
    .slice(0, SHOWN_AT_ONCE)
    .map((entry) => <RefusedChange key={entry.change.id} {...entry} />);
}
