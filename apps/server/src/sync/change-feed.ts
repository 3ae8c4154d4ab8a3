import { EventEmitter } from 'node:events';
import { HEARTBEAT_MS } from '@dealbook/domain/wire/sync';
import type { FastifyBaseLogger } from 'fastify';
import { sql, type RawBuilder } from 'kysely';
import pg from 'pg';

const CHANNEL = 'book_changes';
const RECONNECT_MS = 500;
const ANSWER_LIMIT_MS = 8000;

export interface Commit {
  workspaceId: string;
  tables: string[];
  version: number;
}

/** Every instance's commits, as PostgreSQL passes them on. */
export interface ChangeFeed {
  isListening: () => boolean;
  /** `onGap` means that commits may go unheard from now on. Returns the function that ends it. */
  subscribe: (
    workspaceId: string,
    onCommit: (commit: Commit) => void,
    onGap: () => void,
  ) => () => void;
  stop: () => Promise<void>;
}

/** PostgreSQL delivers it only if, and when, the transaction commits. */
export function announcement(commit: Commit): RawBuilder<unknown> {
  return sql`pg_notify(${CHANNEL}, ${JSON.stringify(commit)})`;
}

export async function startChangeFeed(
  databaseUrl: string,
  log: FastifyBaseLogger,
): Promise<ChangeFeed> {
  const events = new EventEmitter().setMaxListeners(0);
  let listener: pg.Client | null = null;
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;
  let checking = check();

  /** Listening again does no harm, and shows whether a quiet connection is still alive. */
  async function check(): Promise<void> {
    const client = listener ?? newListener(databaseUrl, events);
    try {
      if (!listener)
        await client
          .on('error', () => {
            checkAfter(0);
          })
          .connect();
      await client.query(`listen ${CHANNEL}`);
      listener = client;
      checkAfter(HEARTBEAT_MS);
    } catch (error) {
      if (listener) log.warn({ err: error }, 'database connection lost');
      listener = null;
      events.emit('gap');
      void client.end();
      checkAfter(RECONNECT_MS);
    }
  }

  function checkAfter(ms: number): void {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(() => void (checking = checking.then(check)), ms);
  }

  await checking;
  return {
    isListening: () => listener !== null,
    subscribe(workspaceId, onCommit, onGap) {
      events.on(workspaceId, onCommit).on('gap', onGap);
      return () => void events.off(workspaceId, onCommit).off('gap', onGap);
    },
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await checking;
      await listener?.end();
    },
  };
}

function newListener(connectionString: string, events: EventEmitter): pg.Client {
  const limits = { connectionTimeoutMillis: ANSWER_LIMIT_MS, query_timeout: ANSWER_LIMIT_MS };
  return new pg.Client({ connectionString, ...limits }).on('notification', ({ payload }) => {
    if (!payload) return;
    const commit = JSON.parse(payload) as Commit;
    events.emit(commit.workspaceId, commit);
  });
}
