import { signInLimits } from '@dealbook/server/auth/limits';
import { DAY, HOUR } from '@dealbook/server/clock';
import { keepHouse } from '@dealbook/server/operating/housekeeping';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dropDatabase } from '../../dev/stack/postgres';
import { startTestServer } from '../support/test-server';

async function start(parts = {}) {
  const server = await startTestServer(parts);
  onTestFinished(server.stop);
  return server;
}

const askCode = (server, email, headers = {}) =>
  server.request('POST', '/v1/auth/code', { body: { email }, headers });

test('without its database the server is alive but not ready, and signs nobody out', async () => {
  const server = await start();
  const { refreshToken } = await server.signIn('broker@example.com');
  expect((await server.request('GET', '/ready')).status).toBe(200);

  await dropDatabase(server.databaseUrl);
  expect((await server.request('GET', '/health')).status).toBe(200);
  expect((await server.request('GET', '/ready')).status).toBe(503);
  const { body } = await server.request('POST', '/v1/auth/refresh', { body: { refreshToken } });
  expect(body).toEqual({ error: 'server_fault', message: 'Something went wrong on the server.' });
});

test('a stop lets the request under way finish', async () => {
  const deliveries = [];
  const codeDelivery = { send: () => new Promise((finish) => deliveries.push(finish)) };
  const server = await startTestServer({ codeDelivery });
  const answer = askCode(server, 'broker@example.com');
  await vi.waitUntil(() => deliveries.length, 20_000);

  const stopped = server.stop();
  await vi.waitUntil(() => !server.app.server.listening, 20_000);
  deliveries[0]();
  expect((await answer).status).toBe(200);
  await stopped;
});

test('housekeeping removes what has expired and nothing else', async () => {
  const server = await start();
  await server.signIn('broker@example.com');
  await askCode(server, 'broker@example.com');
  async function leftAfter(ms) {
    server.advanceClock(ms);
    await keepHouse(server);
    const tables = ['signInCodes', 'rateLimits', 'signIns', 'refreshTokens'];
    return Promise.all(
      tables.map(async (table) => (await server.db.selectFrom(table).selectAll().execute()).length),
    );
  }
  expect(await leftAfter(0)).toEqual([1, 3, 1, 1]);
  expect(await leftAfter(HOUR)).toEqual([0, 1, 1, 1]);
  expect(await leftAfter(90 * DAY)).toEqual([0, 0, 0, 0]);
});

test.each([
  ['a trusted proxy', ['127.0.0.1'], 200],
  ['anyone else', undefined, 429],
])(
  'a new forwarded address from %s is answered as its limit says',
  async (_, trustedProxies, status) => {
    const server = await start({ trustedProxies });
    const from = (address) => ({ 'x-forwarded-for': address });
    await askCode(server, 'a@example.com', from('192.0.2.1'));
    await server.db
      .updateTable('rateLimits')
      .set({ attempts: signInLimits.startsByIp.attempts })
      .execute();

    expect((await askCode(server, 'b@example.com', from('192.0.2.1'))).status).toBe(429);
    expect((await askCode(server, 'c@example.com', from('192.0.2.2'))).status).toBe(status);
  },
);

test('logs name routes and faults, but no address, code, token or refused value', async () => {
  const server = await start();
  const email = 'private@example.com';
  await askCode(server, email);
  const [{ code }] = server.codes;
  const { body: grant } = await server.request('POST', '/v1/auth/verify', {
    body: { email, code },
  });
  await server.request('GET', `/auth/google/callback?code=${code}`, { token: grant.sessionToken });
  await server.request('GET', `/${grant.refreshToken}`);
  const refusal = await server.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', 'Chana\n    at ₹5,850')
    .execute()
    .catch((error) => error);
  expect(refusal.message).toContain('Chana');
  server.app.log.error({ err: refusal }, 'request failed');
  server.app.log.error({ err: refusal }, refusal.message);
  server.app.log.error(refusal);

  const lines = server.logs.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0, hostname: '' }));
  expect(lines).toContainEqual(expect.objectContaining({ route: '/v1/auth/verify', status: 200 }));
  expect(lines.at(-1).err).toMatchObject({ type: 'DatabaseError', code: '22P02' });
  for (const secret of [email, code, grant.sessionToken, grant.refreshToken, 'Chana', '₹5,850']) {
    expect(JSON.stringify(lines)).not.toContain(secret);
  }
});
