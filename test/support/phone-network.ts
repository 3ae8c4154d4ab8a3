import { WebSocket } from 'ws';

/**
 * A phone's way to the server. `onRequest(request, forward)` stands between the two: it may drop,
 * hold, repeat or answer a request. `request.call` is the last part of the path, such as `push`.
 */
export function phoneNetwork() {
  const sockets = new Set();
  const inFlight = new Set();

  function forward({ url, body, method, headers }) {
    const exchange = fetch(url, { method, headers, body: JSON.stringify(body) })
      .then(async (response) => ({ status: response.status, text: await response.text() }))
      .finally(() => inFlight.delete(exchange));
    inFlight.add(exchange);
    return exchange;
  }

  const network = {
    online: true,
    onRequest: null,
    async fetch(url, { method, headers, body }) {
      if (!network.online) throw new Error('Network request failed');
      const request = {
        url,
        method,
        headers,
        call: url.split('/').at(-1),
        body: body && JSON.parse(body),
      };
      const reply = await (network.onRequest ?? forward)(request, forward);
      return { status: reply.status, text: () => Promise.resolve(reply.text) };
    },
    WebSocket: class extends WebSocket {
      constructor(url) {
        super(url);
        sockets.add(this);
        this.on('error', () => undefined).on('close', () => sockets.delete(this));
        if (!network.online) this.terminate();
      }
    },
    /** Applies `handler` to the next request for `call`, and lets all others through. */
    once(call, handler) {
      network.onRequest = (request, next) => {
        if (request.call !== call) return next(request);
        network.onRequest = null;
        return handler(request, next);
      };
    },
    /** Resolves once the phone has nothing left to do but wait for its clock. */
    async settled() {
      do await Promise.allSettled([...inFlight]).then(() => new Promise(setImmediate));
      while (inFlight.size > 0);
    },
    /** The open sockets stay open and hear nothing more. */
    stallSockets() {
      for (const socket of sockets) socket.pause();
    },
    cut() {
      network.online = false;
      for (const socket of sockets) socket.terminate();
    },
  };
  return network;
}

/** The server acts on the request, and its reply never arrives. */
export async function loseReply(request, forward) {
  await forward(request);
  throw new Error('Network request failed');
}
