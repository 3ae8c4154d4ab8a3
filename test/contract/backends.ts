import { randomUUID } from 'node:crypto';
import { createHttpAuthProvider } from '@dealbook/api-client/auth-provider';
import { createHttpSyncClient } from '@dealbook/api-client/sync-client';
import { afterAll, beforeAll, describe, expect } from 'vitest';
import { WebSocket } from 'ws';
import { createLocalAuth } from '../../dev/stand-ins/local-auth';
import { createMemorySyncClient } from '../../dev/stand-ins/memory-sync-client';
import { manualClock } from '../support/manual-clock';
import { memorySecrets } from '../../dev/stand-ins/memory-secrets';
import { openTestBook } from '../support/test-book';
import { startTestServer } from '../support/test-server';

export const PERSON = { displayName: 'Member', phone: '+919800000001' };
export const WORKSPACE = { ...PERSON, name: 'Indore Pulses Brokers', ownerRole: 'broker' };

function standIns(clock) {
  const codes = [];
  const client = createMemorySyncClient(clock);
  return { codes, connect: () => ({ auth: createLocalAuth((sent) => codes.push(sent)), client }) };
}

async function realServer(clock) {
  const { url: serverUrl, codes, stop } = await startTestServer({ clock });
  function connect() {
    const auth = createHttpAuthProvider({ serverUrl, fetch, clock, secrets: memorySecrets() });
    return { auth, client: createHttpSyncClient({ serverUrl, fetch, clock, auth, WebSocket }) };
  }
  return { codes, connect, stop };
}

function describeBackend(start, tests) {
  const clock = manualClock();
  let backend;
  beforeAll(async () => void (backend = await start(clock)));
  afterAll(() => backend.stop?.());

  async function signIn(email = `${randomUUID()}@example.com`) {
    const { auth, client } = backend.connect();
    await auth.requestCode(email);
    const { code } = backend.codes.at(-1);
    return { auth, client, code, ...(await auth.verifyCode(email, code)) };
  }

  tests({
    clock,
    signIn,
    async ownerBook(fields) {
      const { client, userId } = await signIn();
      return openTestBook(
        client,
        await client.createWorkspace(userId, { ...WORKSPACE, ...fields }),
        clock,
      );
    },
    async staffBook(owner) {
      const { client, userId } = await signIn();
      const { code } = await owner.client.createInvite(owner.scope);
      return openTestBook(client, await client.redeemInvite(userId, { ...PERSON, code }), clock);
    },
  });
}

/** Runs the same tests against the stand-ins and against the real server. */
export function describeContract(tests) {
  describe('the stand-ins', () => describeBackend(standIns, tests));
  describe('the real server', () => describeBackend(realServer, tests));
}

export const expectRefusal = (call, code) => expect(call).rejects.toMatchObject({ code });
