import { createHttpAuthProvider } from '@dealbook/api-client/auth-provider';
import { deleteUser } from '@dealbook/server/auth/users';
import { keepHouse } from '@dealbook/server/operating/housekeeping';
import { createLogger } from '@dealbook/server/operating/logger';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { systemClock } from '../../apps/mobile/platform/system-clock';
import { startStack, type Stack } from '../../dev/stack/stack';
import { memorySecrets } from '../../dev/stand-ins/memory-secrets';
import { createTestDatabase, type TestDatabase } from '../support/test-database';

const APP_RETURN = 'dealbook://social-return';

let database: TestDatabase;
let stack: Stack;
beforeAll(async () => {
  database = await createTestDatabase();
  stack = await startStack({ databaseUrl: database.url });
});
afterAll(async () => {
  await stack.stop();
  await database.drop();
});

const device = (secrets = memorySecrets(), send = fetch) =>
  createHttpAuthProvider({ serverUrl: stack.url, fetch: send, clock: systemClock, secrets });

/** Fills in the provider's page as a browser would, and gives the request that it leads to. */
async function answerProvider(url, fields) {
  const cookies = [];
  async function visit(address, init = {}) {
    const headers = { cookie: cookies.join('; ') };
    const response = await fetch(new URL(address, url), { ...init, headers, redirect: 'manual' });
    cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
    return response;
  }
  const page = (await visit(url)).headers.get('location');
  const filled = await visit(page, { method: 'POST', body: new URLSearchParams(fields) });
  const answer = await visit(filled.headers.get('location'));
  if (answer.headers.has('location')) return new Request(answer.headers.get('location'));

  const form = await answer.text();
  const inputs = [...form.matchAll(/name="(\w+)" value="([^"]*)"/g)].map((match) => match.slice(1));
  return new Request(/action="([^"]+)"/.exec(form)[1], {
    method: 'POST',
    body: new URLSearchParams(inputs),
  });
}

const wayBack = async (callback) =>
  new URL((await fetch(callback, { redirect: 'manual' })).headers.get('location'));

async function codeFrom(auth, provider, email) {
  const callback = await answerProvider(await auth.startSocial(provider, APP_RETURN), { email });
  expect(callback.method).toBe(provider === 'apple' ? 'POST' : 'GET');
  return (await wayBack(callback)).searchParams.get('code');
}

async function signInWith(provider, email) {
  const auth = device();
  return auth.finishSocial(await codeFrom(auth, provider, email));
}

async function signInByCode(email) {
  await device().requestCode(email);
  return device().verifyCode(email, stack.mail.latestCode(email).code);
}

test('both providers are offered once they are set up', async () => {
  expect(await device().socialProviders()).toEqual(['google', 'apple']);
});

test.each([
  ['google', 'broker@gmail.com'],
  ['apple', 'broker@icloud.com'],
])('%s leads to the account of %s, a mailbox that it runs', async (provider, email) => {
  const account = await signInByCode(email);
  expect(await signInWith(provider, email)).toEqual(account);
});

test.each([
  ['google', 'mill@example.com'],
  ['apple', 'mill@gmail.com'],
])(
  '%s gets a lasting account of its own for %s, which it does not run',
  async (provider, email) => {
    const byCode = await signInByCode(email);
    const social = await signInWith(provider, email);
    expect(social.userId).not.toBe(byCode.userId);
    expect(await signInWith(provider, email)).toEqual({ userId: social.userId, email: null });
  },
);

test('a return is finished once, though it is reported twice and the app was killed', async () => {
  const secrets = memorySecrets();
  const code = await codeFrom(device(secrets), 'google', 'twice@gmail.com');
  const restarted = device(secrets);
  const [first, second] = await Promise.all([
    restarted.finishSocial(code),
    restarted.finishSocial(code),
  ]);
  expect([second, await device(secrets).finishSocial(code)]).toEqual([first, first]);
});

test('a code is useless to another app, and cannot be replayed', async () => {
  let replay;
  const auth = device(memorySecrets(), (url, init) => (replay = () => fetch(url, init))());
  const code = await codeFrom(auth, 'google', 'held@gmail.com');
  const other = device();
  await other.startSocial('google', APP_RETURN);

  await expect(other.finishSocial(code)).rejects.toMatchObject({ code: 'code_not_valid' });
  expect((await auth.finishSocial(code)).email).toBe('held@gmail.com');
  expect((await replay()).status).toBe(400);
});

test('a provider’s answer is taken only once', async () => {
  const url = await device().startSocial('google', `${stack.url}/social-return`);
  const callback = await answerProvider(url, { email: 'again@gmail.com' });
  expect((await wayBack(callback)).href).toContain(`${stack.url}/social-return?code=`);
  expect(await (await fetch(callback)).text()).toContain('This sign-in has expired');
});

test('cancelling leads back to the app', async () => {
  const callback = await answerProvider(await device().startSocial('apple', APP_RETURN), {
    cancel: '',
  });
  expect((await wayBack(callback)).href).toBe(`${APP_RETURN}?error=cancelled`);
});

test.each(['https://elsewhere.test/social-return', `${APP_RETURN}.other`, `${APP_RETURN}?x=1`, ''])(
  'the return URL "%s" is refused',
  async (returnUrl) => {
    await expect(device().startSocial('google', returnUrl)).rejects.toMatchObject({
      code: 'bad_request',
    });
  },
);

test('deleting an account revokes its Apple token, after an outage if need be', async () => {
  const { server, oidc } = stack;
  await deleteUser(server.db, (await signInWith('apple', 'leaver@icloud.com')).userId);
  const apple = { ...oidc.socialProviders.apple, connect: () => Promise.reject(new Error('down')) };
  await keepHouse({ ...server, logger: createLogger('fatal'), socialProviders: { apple } });
  expect(oidc.revoked).toEqual([]);

  await keepHouse(server);
  expect(oidc.revoked).toEqual(['apple:leaver@icloud.com']);
  expect(await server.db.selectFrom('revocations').selectAll().execute()).toEqual([]);
});
