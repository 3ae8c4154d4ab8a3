import type { SqlDatabases, SqlRow } from '@dealbook/book/ports/sql-database';
import type { SqliteCall, SqliteReply, SqliteRequest } from './sqlite-messages';

type Ask = (request: SqliteRequest) => Promise<SqlRow[]>;

function startWorker(): Ask {
  const worker = new Worker('/sqlite/sqlite-worker.js', { type: 'module' });
  const waiting = new Map<number, (reply: SqliteReply) => void>();
  let lastId = 0;
  let failure: string | null = null;

  function settle(reply: SqliteReply): void {
    waiting.get(reply.id)?.(reply);
    waiting.delete(reply.id);
  }

  worker.addEventListener('message', ({ data }: MessageEvent<SqliteReply>) => {
    settle(data);
  });
  worker.addEventListener('error', () => {
    failure = 'The database worker did not start';
    for (const id of waiting.keys()) settle({ id, error: failure });
  });

  return async (request) => {
    if (failure !== null) throw new Error(failure);
    const call: SqliteCall = { ...request, id: ++lastId };
    const reply = await new Promise<SqliteReply>((resolve) => {
      waiting.set(call.id, resolve);
      worker.postMessage(call);
    });
    if ('error' in reply) throw new Error(reply.error);
    return reply.rows;
  };
}

/** SQLite in a worker, on the origin's private file system. */
export function browserDatabases(): SqlDatabases {
  let worker: Ask | undefined;
  // Started on first use, so that a tab that waits for its turn touches no file.
  const ask: Ask = (request) => (worker ??= startWorker())(request);

  return {
    open: async (name) => {
      // Not awaited: Firefox answers only once the user has.
      void navigator.storage.persist();
      await ask({ action: 'open', name });
      return {
        execute: (sql, parameters) => ask({ action: 'execute', name, sql, parameters }),
        close: async () => {
          await ask({ action: 'close', name });
        },
      };
    },
    erase: async (name) => {
      await ask({ action: 'erase', name });
    },
  };
}
