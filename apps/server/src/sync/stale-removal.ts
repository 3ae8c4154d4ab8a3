import { errorCode } from '@dealbook/domain/wire/errors';
import type { Head } from '@dealbook/domain/wire/sync';
import type { ServerContext } from '../context';
import { createNonMemberError, findRemovalTime, type Scope } from '../workspaces/membership';
import { findLostVersion, getIssueTime } from './heads';

/**
 * Returns the error to answer a failed sync request with. A device wipes its book on
 * `member_removed`, but a lost `head` that was issued after the removal shows that the member
 * rejoined and that a restore from backup undid it. That device is answered `not_member`.
 */
export async function replaceStaleRemovalError(
  { db, keys }: ServerContext,
  scope: Scope,
  head: Head | null,
  error: unknown,
): Promise<unknown> {
  if (errorCode(error) !== 'member_removed' || !head) return error;
  const removedAt = await findRemovalTime(db, scope);
  const isStale =
    removedAt !== null &&
    removedAt < getIssueTime(head) &&
    (await findLostVersion(db, keys, scope.workspaceId, head)) !== null;
  return isStale ? createNonMemberError(db, scope.workspaceId) : error;
}
