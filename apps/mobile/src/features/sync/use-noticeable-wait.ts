import { useLasting } from '../../ui/use-lasting';
import { useSyncStatus } from '../session/book-context';

const NOTICEABLE_MS = 3000;

/** False during the moment that an online save takes, so that nothing flickers. */
export function useNoticeableWait(): boolean {
  const { pending, trouble } = useSyncStatus();
  const lasting = useLasting(pending > 0, NOTICEABLE_MS);
  return lasting || (pending > 0 && trouble !== null);
}
