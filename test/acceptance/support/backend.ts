import { expect } from '@playwright/test';
import { startStack } from '../../../dev/stack/stack';
import { createTestDatabase } from '../../support/test-database';

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** The real server on a database of its own, serving the web export in `webRoot`. */
export async function startBackend(webRoot: string) {
  const unread = new Map<string, string>();
  const database = await createTestDatabase();
  const stack = await startStack({
    databaseUrl: database.url,
    webRoot,
    onCode: ({ email, code }) => unread.set(email, code),
  });

  return {
    ...stack,
    webRoot,
    databaseUrl: database.url,
    /** Waits for a code that was e-mailed to this address and has not been read yet. */
    async emailedCode(address: string) {
      const email = address.trim().toLowerCase();
      await expect.poll(() => unread.has(email), `a code is e-mailed to ${email}`).toBe(true);
      const code = String(unread.get(email));
      unread.delete(email);
      return code;
    },
    async stop() {
      await stack.stop();
      await database.drop();
    },
  };
}
