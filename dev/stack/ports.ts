import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Listens on loopback, on any free port unless one is named, and gives the port. */
export async function listen(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function closeHttp(server: HttpServer): Promise<void> {
  const closed = once(server.close(), 'close');
  server.closeAllConnections();
  await closed;
}

/** A port for a server that must know its address before it listens. Fails if `port` is taken. */
export async function freePort(port = 0): Promise<number> {
  const probe = createServer();
  const found = await listen(probe, port);
  await once(probe.close(), 'close');
  return found;
}
