import { errorCode, ServiceError } from '@dealbook/domain/wire/errors';
import type { Book } from '../book';
import type { SyncClient } from '../ports/sync-client';
import { watched, type Watched } from '../watched';
import { createBackoff } from './backoff';
import { createLink } from './link';
import { startRealtime } from './realtime';
import { syncOnce } from './sync-once';
import { classifySyncError, readStoredStatus, type SyncStatus } from './sync-status';

const ENDINGS = ['unauthenticated', 'member_removed', 'workspace_deleted'] as const;

/** The server's explicit word that this book can sync no more. */
export type SyncEnding = (typeof ENDINGS)[number];

export interface Sync {
  status: Watched<SyncStatus>;
  /** Resolves when the attempt is over. How it went is in the status. */
  syncNow: () => Promise<void>;
  /** The network is back, or the app is in front again: waits no longer. */
  wake: () => void;
  networkLost: () => void;
  stop: () => void;
}

/** Keeps a book level with the server until it is stopped or ended. */
export async function startSync(
  book: Book,
  client: SyncClient,
  onEnding: (ending: SyncEnding) => void,
): Promise<Sync> {
  const link = createLink(book, client);
  const status = watched<SyncStatus>({
    ...(await readStoredStatus(book.db)),
    trouble: null,
    syncedAt: null,
  });
  const backoff = createBackoff(book.clock, prompt);
  let running: Promise<void> = Promise.resolve();
  let waiting: Promise<void> | null = null;
  let stopped = false;

  function report(changed: Partial<SyncStatus>): void {
    if (!stopped) status.set({ ...status.get(), ...changed });
  }

  function fail(error: unknown): void {
    if (stopped) return;
    const ending = ENDINGS.find((code) => code === errorCode(error));
    if (ending) {
      stop();
      onEnding(ending);
    } else {
      report({ trouble: classifySyncError(error) });
      backoff.schedule();
    }
  }

  async function attempt(): Promise<void> {
    waiting = null;
    if (stopped) return;
    await syncOnce(link);
    backoff.reset();
    report({ ...(await readStoredStatus(book.db)), trouble: null, syncedAt: book.clock.now() });
  }

  /** One attempt runs at a time, and all who ask meanwhile share the next. */
  function syncNow(): Promise<void> {
    waiting ??= running = running.then(attempt).catch(fail);
    return waiting;
  }

  function prompt(): void {
    void syncNow();
  }

  const realtime = startRealtime(link, {
    onNews: prompt,
    onLost() {
      if (status.get().trouble === null) prompt();
    },
  });
  const subscriptions = [
    book.writes.subscribe(prompt),
    book.revision.subscribe(() => void readStoredStatus(book.db).then(report, fail)),
  ];

  function stop(): void {
    stopped = true;
    for (const end of [...subscriptions, realtime.stop, backoff.reset]) end();
  }

  prompt();
  return {
    status,
    syncNow,
    stop,
    wake() {
      if (stopped) return;
      backoff.reset();
      realtime.reconnect();
      prompt();
    },
    networkLost() {
      // Phones are sometimes wrong about this, so the tries go on.
      fail(new ServiceError('unreachable'));
    },
  };
}
