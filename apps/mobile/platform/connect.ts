import { createHttpAuthProvider } from '@dealbook/api-client/auth-provider';
import type { Connection } from '@dealbook/api-client/http';
import { createHttpSyncClient } from '@dealbook/api-client/sync-client';
import type { Services } from '../src/services/services';
import type { Device } from './device';

/** Points a device at the server at `address`. */
export function connect({ secrets, ...device }: Device, address: string): Services {
  const serverUrl = address.replace(/\/+$/, '');
  const connection: Connection = {
    serverUrl,
    clock: device.clock,
    fetch: (url, init) => fetch(url, init),
  };
  const auth = createHttpAuthProvider({ ...connection, secrets });
  const syncClient = createHttpSyncClient({ ...connection, auth, WebSocket });
  return { ...device, serverUrl, auth, syncClient };
}
