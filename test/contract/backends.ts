import { afterAll, beforeAll, describe, expect } from 'vitest';
import { httpDevice } from '../../dev/http-device';
import { createLocalAuth } from '../../dev/stand-ins/local-auth';
import { createMemorySyncClient } from '../../dev/stand-ins/memory-sync-client';
import { manualClock } from '../support/manual-clock';
import { newEmail, PERSON, WORKSPACE } from '../support/people';
import { openTestBook } from '../support/test-book';
import { startTestServer } from '../support/test-server';

function standIns(clock) {
  const codes = [];
  const client = createMemorySyncClient(clock);
  return { codes, connect: () => ({ auth: createLocalAuth((sent) => codes.push(sent)), client }) };
}

async function realServer(clock) {
  const { url, codes, stop } = await startTestServer({ clock });
  return { codes, connect: () => httpDevice(url, clock), stop };
}

function describeBackend(start, tests) {
  const clock = manualClock();
  let backend;
  beforeAll(async () => void (backend = await start(clock)));
  afterAll(() => backend.stop?.());

  async function signIn(email = newEmail()) {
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
