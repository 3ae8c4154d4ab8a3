import { errorCode, ServiceError } from '@dealbook/domain/wire/errors';
import type { InviteRedemption, NewWorkspace } from '@dealbook/domain/wire/workspaces';
import type { Watched } from '../watched';
import { createSessionKeeper, type SessionOptions } from './session-keeper';
import type { SessionState } from './session-state';

/** Who is using this device, and which book is open for them. */
export interface Session {
  state: Watched<SessionState>;
  /** Works the state out afresh: at the start, after a sign-in, and to retry after a failure. */
  resume: () => Promise<void>;
  createWorkspace: (workspace: NewWorkspace) => Promise<void>;
  joinWorkspace: (redemption: InviteRedemption) => Promise<void>;
  /** Forgets the unsent deals of a wiped book, and goes on to onboarding. */
  acknowledgeRemoval: () => Promise<void>;
  /** Wipes the book with any unsent changes, so ask first. */
  signOut: () => Promise<void>;
  /** An owner deletes the workspace and staff leave it. The account goes too. */
  deleteMyData: () => Promise<void>;
  /** Closes the databases and keeps everything. */
  close: () => Promise<void>;
}

export function createSession(options: SessionOptions): Session {
  const { auth, syncClient } = options;
  const { state, step, wipeBook, close } = createSessionKeeper(options);

  async function signedInUser(): Promise<string> {
    const account = await auth.account();
    if (!account) throw new ServiceError('unauthenticated');
    return account.userId;
  }

  function enterWorkspace(enter: (userId: string) => Promise<unknown>): Promise<void> {
    return step(async () => {
      try {
        await enter(await signedInUser());
      } catch (error) {
        // An earlier try got through and its reply was lost.
        if (errorCode(error) !== 'already_in_workspace') throw error;
      }
    });
  }

  async function leaveDevice(): Promise<void> {
    await wipeBook();
    await auth.signOut();
  }

  return {
    state,
    close,
    resume: () => step(),
    createWorkspace: (workspace) =>
      enterWorkspace((userId) => syncClient.createWorkspace(userId, workspace)),
    joinWorkspace: (redemption) =>
      enterWorkspace((userId) => syncClient.redeemInvite(userId, redemption)),
    acknowledgeRemoval: () =>
      step(() => (state.get().name === 'removed' ? wipeBook() : Promise.resolve())),
    signOut: () => step(leaveDevice),
    deleteMyData: () =>
      step(async () => {
        const current = state.get();
        if (current.name === 'open' && current.book.membership.role === 'owner') {
          await syncClient.deleteWorkspace(current.book.scope);
        } else {
          await syncClient.deleteAccount(await signedInUser());
        }
        await leaveDevice();
      }),
  };
}
