import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { expectLevel } from '../support/agreement';
import { loseReply } from '../support/phone-network';
import { oneTo, openOffice, until } from './office';

const withoutSocket = { listen: () => () => undefined };

test('a change is tried again after 1, 5 and 30 seconds, then every 5 minutes, and at once when the network returns', async () => {
  const { clock, record, staffPhone } = await openOffice();
  const phone = await staffPhone(withoutSocket);
  const start = clock.now();
  const seconds = [];
  phone.network.onRequest = () => {
    seconds.push((clock.now() - start) / 1000);
    throw new Error('Network request failed');
  };
  await record(phone);
  await clock.advance(700_000, phone.network.settled);
  expect(seconds).toEqual([0, 1, 6, 36, 336, 636]);
  expect(phone.status).toMatchObject({ trouble: 'offline', pending: 1 });

  phone.network.onRequest = null;
  phone.state.sync.wake();
  await phone.network.settled();
  expect(phone.status).toMatchObject({ trouble: null, pending: 0 });
});

test('fault 7: parallel refreshes and a lost refresh reply sign nobody out', async () => {
  const { clock, record, staffPhone, meet, dealNumbers } = await openOffice();
  const phone = await staffPhone(withoutSocket);
  phone.goOffline();
  await record(phone);
  await clock.advance(20 * 60_000);
  phone.network.once('refresh', loseReply);
  phone.network.online = true;
  await phone.sync();
  expect(phone.status).toMatchObject({ trouble: 'offline', pending: 1 });

  const { userId } = phone.book.scope;
  await Promise.all([
    phone.auth.refresh(),
    phone.auth.refresh(),
    phone.client.membership(userId),
    phone.sync(),
  ]);
  await meet(phone);
  expect(await dealNumbers(phone)).toEqual([1]);
});

test('fault 13: a connection that stalls silently is given up, and heals by itself', async () => {
  const { clock, server, owner, record, staffPhone } = await openOffice();
  const phone = await staffPhone();
  const heard = await record(owner);
  await until(async () => expect(await phone.deal(heard)).not.toBeNull());
  await phone.sync();

  phone.network.stallSockets();
  phone.network.onRequest = () => new Promise(() => undefined);
  await record(phone);
  await clock.advance(9999);
  expect(phone.status.trouble).toBeNull();
  await clock.advance(1);
  expect(phone.status).toMatchObject({ trouble: 'offline', pending: 1 });
  phone.network.onRequest = null;
  await clock.advance(1000, phone.network.settled);
  expect(phone.status).toMatchObject({ trouble: null, pending: 0 });

  const unheard = await record(owner);
  await owner.sync();
  expect(await phone.deal(unheard)).toBeNull();
  await clock.advance(26_000, phone.network.settled);
  await expectLevel(server, phone.book);
  const heardAgain = await record(owner);
  await until(async () => expect(await phone.deal(heardAgain)).not.toBeNull());
});

test.each([200, 401, 403, 404, 410])(
  'fault 16: a portal that answers %i with HTML wipes, refuses and signs out nothing',
  async (status) => {
    const { clock, owner, record, meet, dealNumbers } = await openOffice();
    owner.network.onRequest = () => ({ status, text: '<html>Sign in to Mandi Wi-Fi</html>' });
    await record(owner);
    await clock.advance(20 * 60_000);
    await owner.restart();
    await owner.sync();
    expect(owner.status).toMatchObject({ trouble: 'offline', pending: 1, refused: 0 });

    owner.network.onRequest = null;
    await meet(owner);
    expect(await dealNumbers()).toEqual([1]);
  },
);

test('an app that is too old is told to update, and keeps its queue', async () => {
  const { owner, record } = await openOffice();
  owner.network.onRequest = (request, forward) =>
    forward({ ...request, headers: { ...request.headers, 'dealbook-format': '0' } });
  await record(owner);
  await owner.sync();
  expect(owner.status).toMatchObject({ trouble: 'update_required', pending: 1, refused: 0 });
});

/** Requests go up as they are and replies come down gzipped, with half a second's latency. */
function slowLink(clock, bitsPerSecond) {
  const carry = (bytes) =>
    new Promise((resolve) => clock.after(250 + Math.ceil((bytes * 8000) / bitsPerSecond), resolve));
  return async (request, forward) => {
    await carry(Buffer.byteLength(JSON.stringify(request)));
    const reply = await forward(request);
    await carry(gzipSync(reply.text).length);
    return reply;
  };
}

test('fault 17: a restore and a long queue both finish at 50 kbit/s', async () => {
  const { clock, server, owner, email, recordMany, newPhone, dealNumbers } = await openOffice();
  await recordMany(owner, 8000);
  await owner.sync();
  const phone = await newPhone(withoutSocket);
  phone.network.once('restore', () => {
    phone.network.onRequest = slowLink(clock, 50_000);
    throw new Error('Network request failed');
  });
  await phone.signIn(email);
  // The owner's batches have grown on the fast link, and must shrink again.
  owner.network.onRequest = slowLink(clock, 50_000);
  await recordMany(owner, 1000);

  const settled = () => owner.network.settled().then(phone.network.settled);
  await clock.advance(10 * 60_000, settled);
  expect(owner.status.pending).toBe(0);
  expect(phone.status.restore).toBeNull();
  expect(await dealNumbers()).toEqual(oneTo(9000));
  await expectLevel(server, phone.book);
});
