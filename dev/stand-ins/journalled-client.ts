import type { Clock } from '@dealbook/book/ports/clock';
import type { SyncClient } from '@dealbook/book/ports/sync-client';
import { Mutex } from 'async-mutex';
import { v4 as uuidV4, v5 as uuidV5 } from 'uuid';
import { createMemorySyncClient } from './memory-sync-client';

type RequestName = Exclude<keyof SyncClient, 'listen'>;

/** With its time and the seed of its ids, a call has the same effect whenever it is made again. */
export interface Call {
  name: RequestName;
  args: unknown[];
  at: number;
  seed: string;
}

export interface Journal {
  read: () => Promise<Call[]>;
  append: (call: Call) => Promise<unknown>;
}

const READS: RequestName[] = ['membership', 'isErased', 'pull', 'restore', 'readHistory'];

/**
 * The in-memory server, made to outlast its page: the calls that change it are journalled, and
 * are made again before the first request of the next page.
 */
export function createJournalledClient(clock: Clock, journal: Journal): SyncClient {
  const turn = new Mutex();
  let replayed: Promise<void> | undefined;
  let making = { at: 0, seed: uuidV4(), ids: 0 };
  const server = createMemorySyncClient({ ...clock, now: () => making.at }, () =>
    uuidV5(String(making.ids++), making.seed),
  );

  function make({ name, args, at, seed }: Call): Promise<unknown> {
    making = { at, seed, ids: 0 };
    return (server[name] as (...args: unknown[]) => Promise<unknown>)(...args);
  }

  async function replay(): Promise<void> {
    // A call that was refused then is refused again.
    for (const call of await journal.read()) await make(call).catch(() => undefined);
  }

  const caughtUp = (): Promise<void> => (replayed ??= replay());

  function request(name: RequestName, ...args: unknown[]): Promise<unknown> {
    return turn.runExclusive(async () => {
      await caughtUp();
      const call = { name, args, at: clock.now(), seed: uuidV4() };
      if (!READS.includes(name)) await journal.append(call);
      return make(call);
    });
  }

  const names = Object.keys(server) as RequestName[];
  return {
    ...server,
    ...Object.fromEntries(names.map((name) => [name, request.bind(null, name)])),
    listen(scope, listener) {
      const opened = caughtUp().then(() => server.listen(scope, listener));
      return () =>
        void opened.then((close) => {
          close();
        });
    },
  };
}
