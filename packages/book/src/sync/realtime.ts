import { HEARTBEAT_MS } from '@dealbook/domain/wire/sync';
import { createBackoff } from './backoff';
import type { Link } from './link';

const SILENCE_MS = HEARTBEAT_MS + 10_000;

interface Realtime {
  /** Drops any present connection, which may have died unnoticed, and opens another. */
  reconnect: () => void;
  stop: () => void;
}

interface RealtimeHandlers {
  /** The server has, or may have, something new. */
  onNews: () => void;
  onLost: () => void;
}

/** Keeps a connection open for change events. They only prompt a pull, so a lost one loses nothing. */
export function startRealtime(
  { book, client }: Link,
  { onNews, onLost }: RealtimeHandlers,
): Realtime {
  const backoff = createBackoff(book.clock, connect);
  let close: (() => void) | undefined;
  let stopWaiting: (() => void) | undefined;

  function disconnect(): void {
    stopWaiting?.();
    close?.();
    close = undefined;
  }

  function lose(): void {
    disconnect();
    backoff.schedule();
    onLost();
  }

  function awaitHeartbeat(): void {
    stopWaiting?.();
    stopWaiting = book.clock.after(SILENCE_MS, lose);
  }

  function connect(): void {
    awaitHeartbeat();
    close = client.listen(book.scope, {
      onEvent({ type }) {
        awaitHeartbeat();
        if (type === 'ready') backoff.reset();
        if (type !== 'heartbeat') onNews();
      },
      onClose: lose,
    });
  }

  function stop(): void {
    disconnect();
    backoff.reset();
  }

  connect();
  return {
    stop,
    reconnect() {
      stop();
      connect();
    },
  };
}
