import type { Grant } from '@dealbook/domain/wire/auth';
import { FORMAT_HEADER, FORMAT_VERSION } from '@dealbook/domain/wire/format';
import type { CodeMessage } from '@dealbook/server/auth/code-delivery';
import { deriveKeys } from '@dealbook/server/auth/keys';
import { startSignIn } from '@dealbook/server/auth/sign-ins';
import { findOrCreateUser } from '@dealbook/server/auth/users';
import type { Clock } from '@dealbook/server/clock';
import type { ServerContext } from '@dealbook/server/context';
import { openDatabase } from '@dealbook/server/db/database';
import { migrate } from '@dealbook/server/db/migrate';
import { createLogger } from '@dealbook/server/operating/logger';
import { buildServer, type ServerParts } from '@dealbook/server/server';
import type { FastifyInstance } from 'fastify';
import { createTestDatabase } from './test-database';

interface Sending {
  body?: unknown;
  token?: string;
  headers?: Record<string, string>;
}

interface Answer {
  status: number;
  body: Record<string, unknown>;
}

export interface TestServer extends ServerContext {
  url: string;
  app: FastifyInstance;
  /** Every code sent and every line logged so far. */
  codes: CodeMessage[];
  logs: string[];
  advanceClock: (ms: number) => void;
  /** Signs in without a code, so that no rate limit is spent. */
  signIn: (email: string) => Promise<Grant>;
  request: (method: string, path: string, sending?: Sending) => Promise<Answer>;
  stop: () => Promise<void>;
}

/**
 * The real server, listening on loopback. It makes and drops a database of its own unless it is
 * given a `databaseUrl`, as a second instance or a restarted one is.
 */
export async function startTestServer({
  port = 0,
  clock: baseClock = Date,
  ...overrides
}: Partial<Omit<ServerParts, 'db'>> & { port?: number } = {}): Promise<TestServer> {
  const database = overrides.databaseUrl
    ? { url: overrides.databaseUrl, drop: () => Promise.resolve() }
    : await createTestDatabase();
  const codes: CodeMessage[] = [];
  const logs: string[] = [];
  const logger = createLogger('debug', { write: (line) => void logs.push(line) });
  let clockOffset = 0;
  const clock: Clock = { now: () => baseClock.now() + clockOffset };
  const db = openDatabase(database.url, (err) => {
    logger.warn({ err }, 'database connection lost');
  });
  const context = { db, databaseUrl: database.url, clock, keys: deriveKeys('a secret for tests') };

  await migrate(db);
  const codeDelivery = {
    send: (message: CodeMessage) => Promise.resolve(void codes.push(message)),
  };
  const app = await buildServer({ ...context, logger, codeDelivery, ...overrides });
  const url = await app.listen({ host: '127.0.0.1', port });

  return {
    ...context,
    url,
    app,
    codes,
    logs,
    advanceClock: (ms) => void (clockOffset += ms),
    signIn: async (email) => startSignIn(context, await findOrCreateUser(db, email, clock.now())),
    request: (method, path, sending = {}) => request(method, url + path, sending),
    stop: async () => {
      await app.close();
      await db.destroy();
      await database.drop();
    },
  };
}

async function request(
  method: string,
  url: string,
  { body, token, headers }: Sending,
): Promise<Answer> {
  const response = await fetch(url, {
    method,
    body: JSON.stringify(body),
    headers: {
      [FORMAT_HEADER]: String(FORMAT_VERSION),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token !== undefined && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  return { status: response.status, body: (await response.json()) as Answer['body'] };
}
