import { createHttpAuthProvider } from '@dealbook/api-client/auth-provider';
import { authorised } from '@dealbook/api-client/http';
import { verifySessionToken } from '@dealbook/server/auth/session';
import { deleteUser } from '@dealbook/server/auth/users';
import { DAY, MINUTE } from '@dealbook/server/clock';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { systemClock } from '../../apps/mobile/platform/system-clock';
import { memorySecrets } from '../../dev/stand-ins/memory-secrets';
import { newEmail } from '../support/people';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const refused = { code: 'unauthenticated' };

/** A signed-in device. `onRefresh` stands between the server's reply and the device. */
async function signedInDevice(skew = 0) {
  const link = { skew, refreshes: 0, onRefresh: async (reply) => reply };
  const parts = {
    serverUrl: server.url,
    secrets: memorySecrets(),
    clock: { ...systemClock, now: () => server.clock.now() + link.skew },
    fetch: async (url, init) => {
      if (!url.endsWith('/refresh')) return fetch(url, init);
      link.refreshes += 1;
      return link.onRefresh(await fetch(url, init));
    },
  };
  const auth = createHttpAuthProvider(parts);
  return { link, parts, auth, ...(await signIn(auth)) };
}

async function signIn(auth) {
  const email = newEmail();
  await auth.requestCode(email);
  return auth.verifyCode(email, server.codes.at(-1).code);
}

/** Resolves, once a refresh has been answered, with the function that lets the reply through. */
const holdReply = (link) =>
  new Promise<() => void>((held) => {
    link.onRefresh = (reply) => new Promise((release) => held(() => release(reply)));
  });

const userOf = async (token) => (await verifySessionToken(server, token)).userId;

test.each([0, 365, -365])(
  'with its clock off by %i days, a device renews once, just before expiry',
  async (days) => {
    const { auth, link, userId } = await signedInDevice(days * DAY);
    await auth.sessionToken(userId);
    expect(link.refreshes).toBe(0);

    server.advanceClock(14.5 * MINUTE);
    const tokens = await Promise.all([1, 2, 3, 4].map(() => auth.sessionToken(userId)));
    server.advanceClock(5 * MINUTE);
    expect(await Promise.all(tokens.map(userOf))).toEqual([userId, userId, userId, userId]);
    expect(link.refreshes).toBe(1);
  },
);

test('a clock that is set back does not keep an expired token in use', async () => {
  const { auth, link, userId } = await signedInDevice();
  server.advanceClock(20 * MINUTE);
  link.skew = -DAY;
  expect(await userOf(await auth.sessionToken(userId))).toBe(userId);
});

test('a call whose token is refused is renewed and repeated', async () => {
  const { auth, link, userId } = await signedInDevice();
  server.advanceClock(20 * MINUTE);
  link.skew = -20 * MINUTE;
  expect(await authorised(({ token }) => userOf(token), auth, userId)({})).toBe(userId);
  expect(link.refreshes).toBe(1);
});

test.each([
  ['lost', () => Promise.reject(new Error('lost'))],
  ['replaced by a portal’s 401', async () => new Response('<html>', { status: 401 })],
])('a refresh reply that is %s signs nobody out, even after a restart', async (_, onRefresh) => {
  const { auth, link, parts, userId } = await signedInDevice();
  link.onRefresh = onRefresh;
  await expect(auth.refresh()).rejects.toMatchObject({ code: 'unreachable' });

  server.advanceClock(2 * DAY);
  const restarted = createHttpAuthProvider({ ...parts, fetch });
  expect(await userOf(await restarted.sessionToken(userId))).toBe(userId);
});

test('a refused refresh forgets the tokens', async () => {
  const { auth, userId } = await signedInDevice();
  await deleteUser(server.db, userId);
  await expect(auth.refresh()).rejects.toMatchObject(refused);
  expect(await auth.account()).toBeNull();
});

test.each(['renewal', 'refusal'])(
  'a late %s leaves the next account’s tokens alone',
  async (kind) => {
    const { auth, link, userId } = await signedInDevice();
    if (kind === 'refusal') await deleteUser(server.db, userId);
    server.advanceClock(20 * MINUTE);
    const held = holdReply(link);
    const late = auth.sessionToken(userId);
    const release = await held;

    const next = await signIn(auth);
    release();
    await expect(late).rejects.toMatchObject(refused);
    expect(await auth.account()).toEqual(next);
    expect(await userOf(await auth.sessionToken(next.userId))).toBe(next.userId);
  },
);

test('a sign-out reaches the server, and a late renewal does not undo it', async () => {
  const { auth, link, userId } = await signedInDevice();
  const token = await auth.sessionToken(userId);
  const held = holdReply(link);
  const late = auth.refresh();
  const release = await held;

  await auth.signOut();
  release();
  await late;
  expect(await auth.account()).toBeNull();
  await vi.waitFor(() => expect(userOf(token)).rejects.toMatchObject(refused), 20_000);
});
