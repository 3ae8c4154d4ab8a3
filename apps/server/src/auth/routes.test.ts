import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import { DAY, MINUTE } from '../clock';
import { verifySessionToken } from './session';
import { deleteUser } from './users';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const post = (path, body) => server.request('POST', `/v1/auth/${path}`, { body });
const refresh = ({ refreshToken }) => post('refresh', { refreshToken });
const inParallel = (count, call) => Promise.all(Array.from({ length: count }, (_, n) => call(n)));
const wrong = (code, n = 0) => String((Number(code) + n + 1) % 1e6).padStart(6, '0');
const refused = { code: 'unauthenticated' };

async function codeFor(email) {
  await post('code', { email });
  return server.codes.at(-1).code;
}

describe('a sign-in code', () => {
  test('works once, even when sent twice at the same moment', async () => {
    const email = 'once@example.com';
    const code = await codeFor(email);
    const answers = await inParallel(3, () => post('verify', { email, code }));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('leads to the same account however the address and the code are typed', async () => {
    const { account } = await server.signIn('typed@example.com');
    const code = await codeFor(' Typed@Example.com ');
    const typed = [...code].map((digit) => '०१२३४५६७८९'[digit]).join(' ');
    const { body } = await post('verify', { email: 'TYPED@example.com', code: typed });
    expect(body.account).toEqual(account);
  });

  test('is no good for another address', async () => {
    const code = await codeFor('mine@example.com');
    const { body } = await post('verify', { email: 'theirs@example.com', code });
    expect(body.error).toBe('code_not_valid');
  });

  test('lapses after ten minutes', async () => {
    const email = 'late@example.com';
    const code = await codeFor(email);
    server.advanceClock(10 * MINUTE);
    expect((await post('verify', { email, code })).body.error).toBe('code_not_valid');
  });

  test.each([
    [4, 200],
    [5, 400],
    [40, 400],
  ])('after %i parallel wrong guesses is answered %i', async (guesses, status) => {
    const email = `guessed${guesses}@example.com`;
    const code = await codeFor(email);
    await inParallel(guesses, (n) => post('verify', { email, code: wrong(code, n) }));
    const overTried = server.db.selectFrom('signInCodes').selectAll().where('tries', '>', 5);
    expect(await overTried.execute()).toEqual([]);
    expect((await post('verify', { email, code })).status).toBe(status);
  });

  test('goes to one address five times in ten minutes, however many ask at once', async () => {
    const email = 'flooded@example.com';
    const answers = await inParallel(30, () => post('code', { email }));
    expect(answers.filter(({ body }) => body.error === 'rate_limited')).toHaveLength(25);
    expect(server.codes.filter((sent) => sent.email === email)).toHaveLength(5);
    server.advanceClock(10 * MINUTE);
    expect((await post('code', { email })).status).toBe(200);
  });

  test('is promised alike to addresses with and without an account', async () => {
    await server.signIn('known@example.com');
    expect(await post('code', { email: 'known@example.com' })).toEqual(
      await post('code', { email: 'unknown@example.com' }),
    );
  });
});

describe('a session token', () => {
  test('names its user for fifteen minutes', async () => {
    const { account, sessionToken } = await server.signIn('session@example.com');
    server.advanceClock(14 * MINUTE);
    expect((await verifySessionToken(server, sessionToken)).userId).toBe(account.userId);
    server.advanceClock(MINUTE);
    await expect(verifySessionToken(server, sessionToken)).rejects.toMatchObject(refused);
  });

  test('ends with a sign-out, which leaves other devices signed in', async () => {
    const phone = await server.signIn('two@example.com');
    const desk = await server.signIn('two@example.com');
    await post('sign-out', { refreshToken: phone.refreshToken });
    await expect(verifySessionToken(server, phone.sessionToken)).rejects.toMatchObject(refused);
    expect((await refresh(phone)).status).toBe(401);
    expect((await refresh(desk)).status).toBe(200);
  });

  test('ends with its account, whose address then starts afresh', async () => {
    const grant = await server.signIn('gone@example.com');
    await deleteUser(server.db, grant.account.userId);
    await expect(verifySessionToken(server, grant.sessionToken)).rejects.toMatchObject(refused);
    expect((await refresh(grant)).status).toBe(401);
    expect((await server.signIn('gone@example.com')).account).not.toEqual(grant.account);
  });
});

describe('a refresh token', () => {
  test('gives parallel refreshes one and the same successor', async () => {
    const grant = await server.signIn('parallel@example.com');
    const answers = await inParallel(12, () => refresh(grant));
    expect(new Set(answers.map(({ body }) => body.refreshToken)).size).toBe(1);
    expect(answers[0].body.refreshToken).not.toBe(grant.refreshToken);
    expect((await refresh(answers[0].body)).status).toBe(200);
  });

  test('still works a week after its reply was lost', async () => {
    const grant = await server.signIn('lost@example.com');
    const lost = await refresh(grant);
    server.advanceClock(7 * DAY);
    expect(await refresh(grant)).toMatchObject({
      status: 200,
      body: { refreshToken: lost.body.refreshToken },
    });
  });

  test('ends the sign-in only when used minutes after its successor was', async () => {
    const first = await server.signIn('stolen@example.com');
    const third = (await refresh((await refresh(first)).body)).body;
    server.advanceClock(4 * MINUTE);
    expect((await refresh(first)).status).toBe(200);
    server.advanceClock(2 * MINUTE);
    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(third)).status).toBe(401);
  });

  test('lapses after 90 days without use', async () => {
    const grant = await server.signIn('idle@example.com');
    server.advanceClock(89 * DAY);
    const renewed = await refresh(grant);
    expect(renewed.status).toBe(200);
    server.advanceClock(90 * DAY);
    expect((await refresh(renewed.body)).status).toBe(401);
  });
});
