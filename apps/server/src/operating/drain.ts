import type { FastifyInstance } from 'fastify';

/** How long requests and sockets get to finish. A phone with no signal never says goodbye. */
const DRAIN_MS = 8000;

/** Lets `app.close()` finish the requests under way without waiting on idle or dead peers. */
export function drainOnClose(app: FastifyInstance): void {
  let deadline: NodeJS.Timeout | undefined;

  app.addHook('preClose', (done) => {
    deadline = setTimeout(() => {
      for (const socket of app.websocketServer.clients) socket.terminate();
      app.server.closeAllConnections();
    }, DRAIN_MS);
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (deadline) void reply.header('connection', 'close');
    done();
  });
  app.addHook('onClose', (_app, done) => {
    clearTimeout(deadline);
    done();
  });
}
