import { createHttpAuthProvider } from '@dealbook/api-client/auth-provider';
import { createHttpSyncClient } from '@dealbook/api-client/sync-client';
import type { AuthProvider } from '@dealbook/book/ports/auth-provider';
import type { Clock } from '@dealbook/book/ports/clock';
import type { SyncClient } from '@dealbook/book/ports/sync-client';
import { WebSocket } from 'ws';
import { memorySecrets } from './stand-ins/memory-secrets';

interface Clients {
  auth: AuthProvider;
  client: SyncClient;
}

/** The app's own clients under Node, with their tokens in memory. */
export function httpDevice(serverUrl: string, clock: Clock): Clients {
  const connection = { serverUrl, fetch, clock };
  const auth = createHttpAuthProvider({ ...connection, secrets: memorySecrets() });
  return { auth, client: createHttpSyncClient({ ...connection, auth, WebSocket }) };
}

export async function signInByCode(
  { auth, client }: Clients,
  email: string,
  codeSentTo: (email: string) => Promise<string> | string | undefined,
): Promise<{ userId: string; client: SyncClient }> {
  await auth.requestCode(email);
  const { userId } = await auth.verifyCode(email, (await codeSentTo(email)) ?? '');
  return { userId, client };
}
