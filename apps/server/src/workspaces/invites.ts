import { randomInt, randomUUID } from 'node:crypto';
import { westernDigits } from '@dealbook/domain/text/digits';
import { errorCode, ServiceError } from '@dealbook/domain/wire/errors';
import {
  INVITE_LIFETIME_MS,
  type Invite,
  type InviteRedemption,
} from '@dealbook/domain/wire/workspaces';
import { addStaff } from '@dealbook/domain/workspaces/founding';
import type { Membership } from '@dealbook/domain/workspaces/workspace';
import type { RateLimit } from '../auth/rate-limiter';
import { HOUR, MINUTE } from '../clock';
import type { ServerContext } from '../context';
import { withLockedBook } from '../sync/locked-book';
import {
  requireMembership,
  requireNoMembership,
  requireOwner,
  withLockedAccount,
  type Scope,
} from './membership';

/** Without 0, O, 1, I and L, which are mistaken for one another. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 6;

export const inviteLimits = {
  madeByUser: { name: 'invites by user', attempts: 100, windowMs: HOUR },
  guessesByUser: { name: 'invite guesses by user', attempts: 10, windowMs: 15 * MINUTE },
  guessesByIp: { name: 'invite guesses by IP', attempts: 1000, windowMs: HOUR },
} satisfies Record<string, RateLimit>;

function inviteNotValid(): ServiceError {
  return new ServiceError('invite_not_valid', 'Invite not valid.');
}

function randomCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

export async function createInvite(context: ServerContext, scope: Scope): Promise<Invite> {
  const { workspaceId, userId: createdBy } = scope;
  const expiresAt = context.clock.now() + INVITE_LIFETIME_MS;
  const { result } = await withLockedBook(context, workspaceId, async (_book, trx) => {
    requireOwner(await requireMembership(trx, scope));
    let invite: Invite | undefined;
    while (!invite) {
      invite = await trx
        .insertInto('invites')
        .values({ code: randomCode(), workspaceId, createdBy, expiresAt })
        .onConflict((conflict) => conflict.doNothing())
        .returning(['code', 'expiresAt'])
        .executeTakeFirst();
    }
    return invite;
  });
  return result;
}

export function redeemInvite(
  context: ServerContext,
  userId: string,
  { workspaceId: expectedWorkspaceId, ...redemption }: InviteRedemption,
): Promise<Membership> {
  const code = westernDigits(redemption.code).replace(/[\s-]/g, '').toUpperCase();
  return withLockedAccount(context, userId, async (locked) => {
    await requireNoMembership(locked.db, userId);
    const { workspaceId } = await locked.db
      .selectFrom('invites')
      .select('workspaceId')
      .where('code', '=', code)
      .executeTakeFirstOrThrow(() => inviteNotValid());
    if (expectedWorkspaceId && expectedWorkspaceId !== workspaceId) throw inviteNotValid();
    const scope = { userId, workspaceId };
    await joinWorkspace(locked, scope, { ...redemption, code }).catch((error: unknown) => {
      throw errorCode(error) === 'workspace_deleted' ? inviteNotValid() : error;
    });
    return requireMembership(locked.db, scope);
  });
}

async function joinWorkspace(
  context: ServerContext,
  { userId, workspaceId }: Scope,
  { code, ...person }: InviteRedemption,
): Promise<void> {
  await withLockedBook(context, workspaceId, async (book, trx) => {
    const now = context.clock.now();
    await trx
      .updateTable('invites')
      .set({ usedBy: userId, usedAt: now })
      .where('code', '=', code)
      .where('usedBy', 'is', null)
      .where('expiresAt', '>', now)
      .returning('code')
      .executeTakeFirstOrThrow(() => inviteNotValid());
    const former = await trx
      .selectFrom('members')
      .select('id')
      .where('workspaceId', '=', workspaceId)
      .where('userId', '=', userId)
      .executeTakeFirst();
    await addStaff(book, { ...person, userId, id: former?.id ?? randomUUID() }, now);
  });
}
