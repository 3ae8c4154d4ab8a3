import type { Grant } from '@dealbook/domain/wire/auth';
import { FORMAT_HEADER, FORMAT_VERSION } from '@dealbook/domain/wire/format';
import type { CodeMessage } from '@dealbook/server/auth/code-delivery';
import { deriveKeys } from '@dealbook/server/auth/keys';
import { startSignIn } from '@dealbook/server/auth/sign-ins';
import { findOrCreateUser } from '@dealbook/server/auth/users';
import type { Clock } from '@dealbook/server/clock';
import { createLogger } from '@dealbook/server/operating/logger';
import type { ServerParts } from '@dealbook/server/server';
import { startServer, type RunningServer } from '@dealbook/server/start';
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

export interface TestServer extends RunningServer {
  /** Every code sent and every line logged so far. */
  codes: CodeMessage[];
  logs: string[];
  advanceClock: (ms: number) => void;
  /** Signs in without a code, so that no rate limit is spent. */
  signIn: (email: string) => Promise<Grant>;
  request: (method: string, path: string, sending?: Sending) => Promise<Answer>;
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
  const server = await startServer(
    {
      clock,
      logger,
      keys: deriveKeys('a secret for tests'),
      codeDelivery: { send: (message) => Promise.resolve(void codes.push(message)) },
      socialProviders: {},
      publicUrl: 'http://localhost',
      webOrigin: 'http://localhost',
      ...overrides,
      databaseUrl: database.url,
    },
    { host: '127.0.0.1', port },
  );

  return {
    ...server,
    codes,
    logs,
    advanceClock: (ms) => void (clockOffset += ms),
    signIn: async (email) => startSignIn(server, await findOrCreateUser(server, { email })),
    request: (method, path, sending = {}) => request(method, server.url + path, sending),
    stop: async () => {
      await server.stop();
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
  const isJson = response.headers.get('content-type')?.includes('json') && method !== 'HEAD';
  const answer = isJson
    ? ((await response.json()) as Answer['body'])
    : { text: await response.text() };
  return { status: response.status, body: answer };
}
