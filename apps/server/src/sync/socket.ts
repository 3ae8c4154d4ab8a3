import { once } from 'node:events';
import { readableTables } from '@dealbook/domain/sync/tables';
import { errorCode, ServiceError } from '@dealbook/domain/wire/errors';
import { HEARTBEAT_MS, socketHelloSchema, type SyncEvent } from '@dealbook/domain/wire/sync';
import { membersTable } from '@dealbook/domain/workspaces/member';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyBaseLogger } from 'fastify';
import type { z } from 'zod';
import { unauthenticated, verifySessionToken } from '../auth/session';
import type { ServerContext } from '../context';
import { checkFormat } from '../http/format';
import { requireMembership } from '../workspaces/membership';
import type { ChangeFeed, Commit } from './change-feed';

const HELLO_LIMIT_MS = 10_000;
const POLICY_VIOLATION = 1008;

type Hello = z.infer<typeof socketHelloSchema>;

interface Line {
  socket: WebSocket;
  /** Runs steps one after another. The first that fails closes the socket, and none follows it. */
  inTurn: (step: () => Promise<void>) => void;
}

/** Whatever closes the socket, the device pulls next, and acts on that reply alone. */
export function serveEvents(
  context: ServerContext,
  feed: ChangeFeed,
  socket: WebSocket,
  log: FastifyBaseLogger,
): void {
  let lastTurn = Promise.resolve();

  function inTurn(step: () => Promise<void>): void {
    lastTurn = lastTurn
      .then(() => (isOpen(socket) ? step() : undefined))
      .catch((error: unknown) => {
        if (!errorCode(error)) log.error({ err: error }, 'socket failed');
        socket.close(POLICY_VIOLATION, errorCode(error) ?? 'server_fault');
      });
  }

  const hello = readHello(socket);
  inTurn(async () => relay(context, feed, { socket, inTurn }, await hello));
}

function isOpen(socket: WebSocket): boolean {
  return socket.readyState === socket.OPEN;
}

async function readHello(socket: WebSocket): Promise<Hello | null> {
  try {
    const signal = AbortSignal.timeout(HELLO_LIMIT_MS);
    const message: unknown[] = await once(socket, 'message', { signal });
    return socketHelloSchema.parse(JSON.parse(String(message[0])));
  } catch {
    return null;
  }
}

async function relay(
  context: ServerContext,
  feed: ChangeFeed,
  { socket, inTurn }: Line,
  hello: Hello | null,
): Promise<void> {
  if (!hello) throw new ServiceError('bad_request');
  const { token, workspaceId, format } = hello;
  checkFormat(format);
  const { userId, expiresAt } = await verifySessionToken(context, token);
  if (!feed.isListening() || !isOpen(socket)) throw new ServiceError('unavailable');
  let readable: string[] = [];

  function send(event: SyncEvent): void {
    socket.send(JSON.stringify(event));
  }
  function end(reason: ServiceError): void {
    inTurn(() => Promise.reject(reason));
  }
  async function checkMembership(): Promise<void> {
    const { role } = await requireMembership(context.db, { userId, workspaceId });
    readable = readableTables(role).map(({ name }) => name);
  }
  async function pass(commit: Commit): Promise<void> {
    if (context.clock.now() >= expiresAt) throw unauthenticated();
    if (commit.tables.includes(membersTable.name)) await checkMembership();
    const tables = commit.tables.filter((name) => readable.includes(name));
    if (tables.length > 0) send({ type: 'change', tables, version: commit.version });
  }
  async function beat(): Promise<void> {
    await verifySessionToken(context, token);
    send({ type: 'heartbeat' });
  }

  // Subscribed before membership is read, so that no removal can fall between the two.
  const unsubscribe = feed.subscribe(
    workspaceId,
    (commit) => {
      inTurn(() => pass(commit));
    },
    () => {
      end(new ServiceError('unavailable'));
    },
  );
  const heartbeat = setInterval(inTurn, HEARTBEAT_MS, beat);
  const expiry = setTimeout(end, expiresAt - context.clock.now(), unauthenticated());
  socket.once('close', () => {
    unsubscribe();
    clearInterval(heartbeat);
    clearTimeout(expiry);
  });
  await checkMembership();
  send({ type: 'ready' });
}
