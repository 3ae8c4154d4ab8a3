import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContext, Route, WebSocketRoute } from '@playwright/test';

/** A device's airplane mode. Chromium's own offline switch leaves open sockets working. */
export async function switchableConnection(context: BrowserContext, webRoot: string) {
  const sockets: WebSocketRoute[] = [];
  let offline = false;

  await context.routeWebSocket(/./, async (socket) => {
    if (offline) return socket.close();
    const server = socket.connectToServer();
    sockets.push(socket, server);
    // A message under way when the network goes is lost, not sent into a closed socket.
    socket.onMessage((message) => offline || server.send(message));
  });

  /** A phone has the app installed, so its own files need no network. */
  function serveInstalledApp(route: Route) {
    const request = route.request();
    const name = request.isNavigationRequest() ? 'index.html' : new URL(request.url()).pathname;
    const file = path.join(webRoot, decodeURIComponent(name));
    return existsSync(file) ? route.fulfill({ path: file }) : route.abort('internetdisconnected');
  }

  return {
    async goOffline() {
      offline = true;
      await context.route(/^http/, serveInstalledApp);
      await context.setOffline(true);
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
    async goOnline() {
      await context.unroute(/^http/, serveInstalledApp);
      offline = false;
      await context.setOffline(false);
    },
  };
}
