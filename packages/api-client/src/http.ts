import type { AuthProvider } from '@dealbook/book/ports/auth-provider';
import type { Clock } from '@dealbook/book/ports/clock';
import {
  errorCode,
  errorReplySchema,
  errorStatus,
  ServiceError,
} from '@dealbook/domain/wire/errors';
import { FORMAT_HEADER, FORMAT_VERSION } from '@dealbook/domain/wire/format';
import type { z } from 'zod';

const TIME_LIMIT_MS = 10_000;

/** The part of `fetch` that Hermes, browsers and Node have in common. */
export type Fetch = (
  url: string,
  init: { method: string; headers: Record<string, string>; body?: string; signal: AbortSignal },
) => Promise<{ status: number; text: () => Promise<string> }>;

export interface Connection {
  serverUrl: string;
  fetch: Fetch;
  clock: Clock;
}

interface Call<Reply> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: unknown;
  reply: z.ZodType<Reply>;
  token?: string;
}

/** Makes one call to the server. Every failure is a `ServiceError`. */
export type Http = <Reply>(call: Call<Reply>) => Promise<Reply>;

interface Answer {
  status: number;
  json: unknown;
}

export function createHttp(connection: Connection): Http {
  return async (call) => readAnswer(await exchangeInTime(connection, call), call.reply);
}

/** Calls as this user. A refused session token is renewed and tried once more. */
export function authorised(http: Http, auth: AuthProvider, userId: string): Http {
  return async (call) => {
    const token = await auth.sessionToken(userId);
    try {
      return await http({ ...call, token });
    } catch (error) {
      if (errorCode(error) !== 'unauthenticated') throw error;
      await auth.refresh();
      return http({ ...call, token: await auth.sessionToken(userId) });
    }
  };
}

// The timer itself rejects, since Expo's fetch reports an abort as it does a network failure.
function exchangeInTime(connection: Connection, call: Call<unknown>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const cancelTimer = connection.clock.after(TIME_LIMIT_MS, () => {
      reject(new ServiceError('timeout'));
      controller.abort();
    });
    exchange(connection, call, controller.signal)
      .finally(cancelTimer)
      .then(resolve, () => {
        reject(new ServiceError('unreachable'));
      });
  });
}

async function exchange(
  { serverUrl, fetch }: Connection,
  { method, path, body, token }: Call<unknown>,
  signal: AbortSignal,
): Promise<Answer> {
  const headers: Record<string, string> = { [FORMAT_HEADER]: String(FORMAT_VERSION) };
  if (body !== undefined) headers['content-type'] = 'application/json';
  if (token !== undefined) headers.authorization = `Bearer ${token}`;
  const url = serverUrl.replace(/\/$/, '') + path;
  const response = await fetch(url, { method, headers, body: JSON.stringify(body), signal });
  return { status: response.status, json: JSON.parse(await response.text()) };
}

/** A status alone proves nothing: captive portals and proxies answer 200, 401 and 403 too. */
function readAnswer<Reply>({ status, json }: Answer, schema: z.ZodType<Reply>): Reply {
  if (status >= 200 && status < 300) {
    const reply = schema.safeParse(json);
    if (reply.success) return reply.data;
  }
  const refusal = errorReplySchema.safeParse(json).data;
  if (refusal && errorStatus[refusal.error] === status) {
    throw new ServiceError(refusal.error, refusal.message);
  }
  throw new ServiceError('unreachable');
}
