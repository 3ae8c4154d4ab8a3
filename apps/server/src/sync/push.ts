import { randomUUID } from 'node:crypto';
import { applyPush } from '@dealbook/domain/sync/apply-push';
import type { PushReply, PushRequest } from '@dealbook/domain/wire/sync';
import type { ServerContext } from '../context';
import { requireMembership, type Scope } from '../workspaces/membership';
import { findLostVersion, requireKnownHead } from './heads';
import { withLockedBook } from './locked-book';

export async function push(
  context: ServerContext,
  scope: Scope,
  request: PushRequest,
): Promise<PushReply> {
  const { clock, keys } = context;
  const { workspaceId } = scope;
  const { result, head } = await withLockedBook(context, workspaceId, async (book, trx) => {
    const membership = await requireMembership(trx, scope);
    await requireKnownHead(trx, workspaceId, request.head);
    const rewoundFrom = await findLostVersion(trx, keys, workspaceId, request.lostHead);
    return applyPush(book, request, {
      membership,
      rewoundFrom,
      now: clock.now(),
      newId: randomUUID,
    });
  });
  return { head, results: result };
}
