import { errorCode } from '@dealbook/domain/wire/errors';
import type { Membership } from '@dealbook/domain/workspaces/workspace';
import { Mutex } from 'async-mutex';
import { openBook, type Book } from '../book';
import { unsentDeals } from '../deals/named-deals';
import type { Account, AuthProvider } from '../ports/auth-provider';
import type { Clock } from '../ports/clock';
import type { RandomBytes } from '../ports/random';
import type { SqlDatabases } from '../ports/sql-database';
import type { SyncClient } from '../ports/sync-client';
import { startSync, type SyncEnding } from '../sync/sync';
import { watched, type Watched } from '../watched';
import { recoverAccount } from './recovery';
import type { OpenState, SessionState } from './session-state';
import { openShelf, type Removal, type Shelf } from './shelf';

export interface SessionOptions {
  auth: AuthProvider;
  syncClient: SyncClient;
  databases: SqlDatabases;
  clock: Clock;
  randomBytes: RandomBytes;
}

/** Opens, closes and wipes books so that the state always follows from the sign-in and the shelf. */
interface SessionKeeper {
  state: Watched<SessionState>;
  /** Runs one action at a time, and then works the state out afresh. */
  step: (action?: () => Promise<void>) => Promise<void>;
  /** For use within a step. */
  wipeBook: () => Promise<void>;
  close: () => Promise<void>;
}

export function createSessionKeeper(options: SessionOptions): SessionKeeper {
  const { auth, syncClient, databases, clock, randomBytes } = options;
  const state = watched<SessionState>({ name: 'starting' });
  const turn = new Mutex();
  let openedShelf: Shelf | undefined;
  let closed = false;

  async function shelf(): Promise<Shelf> {
    return (openedShelf ??= await openShelf(databases));
  }

  async function closeBook(): Promise<void> {
    const current = state.get();
    if (current.name !== 'open') return;
    state.set({ name: 'starting' });
    current.sync.stop();
    await current.book.close();
  }

  async function wipeBook(): Promise<void> {
    const current = state.get();
    await closeBook();
    if (current.name === 'open') await (await shelf()).wipe(current.book.membership);
    if (current.name === 'removed') await (await shelf()).wipe(current.membership);
  }

  async function bookOf(membership: Membership): Promise<Book> {
    const database = await (await shelf()).open(membership);
    return openBook({ database, membership, clock, randomBytes });
  }

  /** From a book that no screen holds, so that no save can come between this and the wipe. */
  async function lastUnsentDeals(membership: Membership): Promise<Removal['unsentDeals']> {
    const book = await bookOf(membership);
    return unsentDeals(book).finally(book.close);
  }

  async function endBook(book: Book, reason: SyncEnding): Promise<void> {
    const current = state.get();
    if (current.name !== 'open' || current.book !== book) return;
    const { membership } = book;
    await closeBook();
    if (reason === 'unauthenticated') {
      // The book and its queue are kept for when the same user signs in again.
      if ((await auth.account())?.userId === membership.userId) await auth.signOut();
    } else {
      const unsent = reason === 'member_removed' ? await lastUnsentDeals(membership) : [];
      await (await shelf()).wipe(membership, { reason, unsentDeals: unsent });
    }
    state.set(await presentState());
  }

  async function open(account: Account, membership: Membership): Promise<OpenState> {
    const book = await bookOf(membership);
    const sync = await startSync(book, syncClient, (ending) => {
      void turn.runExclusive(() => endBook(book, ending).catch(fail));
    });
    return { name: 'open', account, book, sync };
  }

  /** A deleted account's tokens are refused like lapsed ones, so its books have to ask which it is. */
  async function wipeIfDeleted(membership: Membership): Promise<void> {
    const { userId, workspace } = membership;
    if (!(await syncClient.isErased({ userId, workspaceId: workspace.id }))) return;
    await turn.runExclusive(async () => {
      const isInUse = (await auth.account())?.userId === userId;
      if (!closed && !isInUse) await (await shelf()).wipe(membership);
    });
  }

  async function presentState(): Promise<SessionState> {
    const account = await auth.account();
    const current = state.get();
    if (current.name === 'open' && current.account.userId === account?.userId) return current;
    await closeBook();

    const entries = await (await shelf()).entries();
    const own = entries.find(({ membership }) => membership.userId === account?.userId);
    for (const entry of entries) {
      // If the server cannot be reached, it is asked again at the next start.
      if (entry !== own) wipeIfDeleted(entry.membership).catch(() => undefined);
    }
    if (!account) return { name: 'signed_out' };
    if (own?.removal) return { name: 'removed', account, ...own, removal: own.removal };
    const membership = own?.membership ?? (await syncClient.membership(account.userId));
    if (membership) return open(account, membership);

    const storedUserIds = entries.map((entry) => entry.membership.userId);
    const isRecovered = await recoverAccount(syncClient, account.userId, storedUserIds);
    if (!isRecovered) return { name: 'onboarding', account };
    await auth.refresh();
    return presentState();
  }

  function fail(error: unknown): void {
    state.set(
      errorCode(error) === 'unauthenticated' ? { name: 'signed_out' } : { name: 'failed', error },
    );
  }

  function step(action?: () => Promise<void>): Promise<void> {
    return turn.runExclusive(async () => {
      if (closed) return;
      try {
        await action?.();
      } catch (error) {
        // A form that failed to reach the server stays on screen, with what was typed.
        const hasMoved = state.get().name === 'starting' || errorCode(error) === 'unauthenticated';
        if (hasMoved) await presentState().then(state.set, fail);
        throw error;
      }
      await presentState().then(state.set, fail);
    });
  }

  return {
    state,
    step,
    wipeBook,
    close: () =>
      turn.runExclusive(async () => {
        closed = true;
        await closeBook();
        await openedShelf?.close();
      }),
  };
}
