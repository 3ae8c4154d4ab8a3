import type { AuthProvider } from '@dealbook/book/ports/auth-provider';
import type { Scope, SyncListener } from '@dealbook/book/ports/sync-client';
import { FORMAT_VERSION } from '@dealbook/domain/wire/format';
import { syncEventSchema } from '@dealbook/domain/wire/sync';
import { parseJson } from './parse-json';

/** The part of a WebSocket that React Native, browsers and the `ws` package have in common. */
interface Socket {
  addEventListener: ((type: 'open' | 'close' | 'error', listener: () => void) => void) &
    ((type: 'message', listener: (event: { data?: unknown }) => void) => void);
  send: (text: string) => void;
  close: () => void;
}

export interface EventConnection {
  serverUrl: string;
  auth: AuthProvider;
  WebSocket: new (url: string) => Socket;
}

export function listenForEvents(
  { serverUrl, auth, WebSocket }: EventConnection,
  { userId, workspaceId }: Scope,
  listener: SyncListener,
): () => void {
  let socket: Socket | undefined;
  let ended = false;

  function close(): void {
    if (ended) return;
    ended = true;
    socket?.close();
  }

  function lose(): void {
    if (ended) return;
    close();
    listener.onClose();
  }

  function open(token: string): void {
    if (ended) return;
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/v1/events`);
    socket.addEventListener('error', lose);
    socket.addEventListener('close', lose);
    // The token goes in a message, because proxies log URLs.
    socket.addEventListener('open', () => {
      if (!ended) socket?.send(JSON.stringify({ token, workspaceId, format: FORMAT_VERSION }));
    });
    socket.addEventListener('message', ({ data }) => {
      const event = parseJson(syncEventSchema, data);
      if (event && !ended) listener.onEvent(event);
    });
  }

  auth.sessionToken(userId).then(open).catch(lose);
  return close;
}
