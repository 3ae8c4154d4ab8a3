import type { Clock } from '@dealbook/book/ports/clock';
import type { SqlDatabase } from '@dealbook/book/ports/sql-database';
import type { SyncClient } from '@dealbook/book/ports/sync-client';
import { Mutex } from 'async-mutex';
import { v4 as uuidV4, v5 as uuidV5 } from 'uuid';
import { createMemorySyncClient } from '../stand-ins/memory-sync-client';

type RequestName = Exclude<keyof SyncClient, 'listen'>;

/** With its time and the seed of its ids, a call has the same effect whenever it is made again. */
interface Call {
  name: RequestName;
  args: unknown[];
  at: number;
  seed: string;
}

const READS: RequestName[] = ['membership', 'isWorkspaceDeleted', 'pull', 'restore', 'history'];

export function ask(client: SyncClient, name: RequestName, args: unknown[]): Promise<unknown> {
  return (client[name] as (...args: unknown[]) => Promise<unknown>)(...args);
}

/** A client whose every request goes to `handle`. */
export function intercepted(
  client: SyncClient,
  handle: (name: RequestName, args: unknown[]) => Promise<unknown>,
): SyncClient {
  const requests = (Object.keys(client) as RequestName[]).map(
    (name) => [name, (...args: unknown[]) => handle(name, args)] as const,
  );
  return { ...client, ...Object.fromEntries(requests), listen: client.listen };
}

interface JournalledClient {
  client: SyncClient;
  /** Brings the server back to where the journal ends, and adds to that journal from then on. */
  resumeFrom: (journal: SqlDatabase) => Promise<void>;
}

/** The in-memory server dies with the page, so the calls that changed it are kept to be replayed. */
export function journalledClient(clock: Clock): JournalledClient {
  const turn = new Mutex();
  let kept: SqlDatabase | undefined;
  let making = { at: 0, seed: uuidV4(), ids: 0 };
  const server = createMemorySyncClient({ ...clock, now: () => making.at }, () =>
    uuidV5(String(making.ids++), making.seed),
  );

  function make({ name, args, at, seed }: Call): Promise<unknown> {
    making = { at, seed, ids: 0 };
    return ask(server, name, args);
  }

  return {
    client: intercepted(server, (name, args) =>
      turn.runExclusive(async () => {
        const call = { name, args, at: clock.now(), seed: uuidV4() };
        if (!READS.includes(name)) {
          await kept?.execute('insert into calls values (?)', [JSON.stringify(call)]);
        }
        return make(call);
      }),
    ),
    async resumeFrom(journal) {
      await journal.execute('create table if not exists calls (call text not null)', []);
      for (const { call } of await journal.execute('select call from calls order by rowid', [])) {
        // A call that was refused then is refused again.
        await make(JSON.parse(String(call)) as Call).catch(() => undefined);
      }
      kept = journal;
    },
  };
}
