import { randomBytes } from 'node:crypto';
import { createHttpAuthProvider } from '@dealbook/api-client/auth-provider';
import { createHttpSyncClient } from '@dealbook/api-client/sync-client';
import { openBook } from '@dealbook/book/book';
import { startSync } from '@dealbook/book/sync/sync';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { systemClock } from '../../apps/mobile/platform/system-clock';
import { openSqlite } from '../../dev/sqlite/sqlite-databases';
import { asOwner, listenAs } from '../support/api-user';
import { addContact, addDeal } from '../support/entries';
import { memorySecrets } from '../../dev/stand-ins/memory-secrets';
import { createProductionSite, type Instance, type ProductionSite } from './production-site';

let site: ProductionSite;
let instances: Instance[];
beforeAll(async () => {
  site = await createProductionSite();
  instances = await Promise.all([site.startInstance(), site.startInstance()]);
});
afterAll(() => site.remove());

function deviceOn(instance) {
  const connection = { serverUrl: instance.url, fetch: site.fetch, clock: systemClock };
  const auth = createHttpAuthProvider({ ...connection, secrets: memorySecrets() });
  class TrustingSocket extends WebSocket {
    constructor(url) {
      super(url, { ca: site.certificate });
    }
  }
  return { auth, client: createHttpSyncClient({ ...connection, auth, WebSocket: TrustingSocket }) };
}

async function signedInOn(instance, email) {
  const { auth, client } = deviceOn(instance);
  await auth.requestCode(email);
  return { client, ...(await auth.verifyCode(email, site.mail.latestCode(email).code)) };
}

async function syncingBook({ client, userId }) {
  const membership = await client.membership(userId);
  const book = await openBook({
    database: openSqlite(':memory:'),
    membership,
    clock: systemClock,
    randomBytes,
  });
  const sync = await startSync(book, client, expect.unreachable);
  onTestFinished(sync.stop);
  await sync.syncNow();
  return book;
}

const untilDeals = (book, numbers) =>
  vi.waitFor(async () => {
    const deals = await book.db.selectFrom('deals').select('dealNo').orderBy('dealNo').execute();
    expect(deals.map(({ dealNo }) => dealNo)).toEqual(numbers);
  }, 20_000);

test('two instances that start together on an empty database both become ready', async () => {
  for (const { url } of instances) {
    expect(await (await site.fetch(`${url}/ready`, {})).text()).toBe('{"status":"ok"}');
  }
});

test('an instance with a certificate speaks only TLS, under that certificate', async () => {
  const url = `${instances[0].url}/health`;
  await expect(fetch(url.replace('https:', 'http:'))).rejects.toThrow();
  await expect(fetch(url)).rejects.toMatchObject({
    cause: { code: 'DEPTH_ZERO_SELF_SIGNED_CERT' },
  });
});

test('a code that one instance mailed over TLS signs in at the other', async () => {
  const [first, second] = instances.map(deviceOn);
  const email = 'across@example.com';
  await first.auth.requestCode(email);
  expect(await second.auth.verifyCode(email, site.mail.latestCode(email).code)).toMatchObject({
    email,
  });
});

test('devices on two instances get each other’s deals unprompted, over HTTPS and WSS', async () => {
  const phone = await asOwner(await signedInOn(instances[0], 'mill@example.com'));
  const desk = { ...phone, ...(await signedInOn(instances[1], 'mill@example.com')) };
  const [phoneBook, deskBook] = await Promise.all([phone, desk].map(syncingBook));
  const heard = await listenAs(desk);

  const buyerId = await addContact(phoneBook, 'Gupta Traders');
  await addDeal(phoneBook, { buyerId, dealDate: '2025-04-01' });
  await untilDeals(deskBook, [1]);
  await addDeal(deskBook, { buyerId, dealDate: '2025-04-01' });
  await untilDeals(phoneBook, [1, 2]);

  expect(heard.flatMap(({ tables }) => tables)).toContain('deals');
  expect(instances.flatMap(({ logs }) => logs).join()).not.toMatch(/Chana|Gupta|mill@|eyJ/);
});

test('SIGTERM ends an instance cleanly with a socket open, and all its log is JSON', async () => {
  const instance = await site.startInstance();
  const owner = await asOwner(await signedInOn(instance, 'stopped@example.com'));
  expect(await listenAs(owner)).toEqual([{ type: 'ready' }]);
  expect(await instance.stop()).toBe(0);
  expect(instance.logs.map((line) => JSON.parse(line).msg).at(-1)).toBe('stopped');
});
