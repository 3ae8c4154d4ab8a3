import { readSyncState } from '@dealbook/book/sync/sync-state';
import { addDays } from '@dealbook/domain/dates/calendar-date';
import { expect, test } from 'vitest';
import { newEmail, WORKSPACE } from '../support/people';
import { openOffice } from './office';

const inPagesOf = (limit) => (request, forward) =>
  forward(request.call === 'restore' ? { ...request, body: { ...request.body, limit } } : request);

const dealIds = ({ book }) => book.db.selectFrom('deals').select('id').execute();

test('fault 9: a pull that ends after another account has signed in leaves nothing behind', async () => {
  const { owner, email, record, newPhone, meet } = await openOffice();
  const phone = await newPhone();
  await phone.signIn(email);
  await phone.sync();
  phone.goOffline();
  await record(owner);
  await owner.sync();
  const { scope } = phone.book;
  const release = await new Promise((held) => {
    phone.network.once('pull', async (request, forward) => {
      const reply = await forward(request);
      await new Promise(held);
      return reply;
    });
    void phone.goOnline();
  });

  await phone.session.signOut();
  await phone.signIn(newEmail());
  await phone.session.createWorkspace(WORKSPACE);
  release();
  await meet(phone);
  expect(await dealIds(phone)).toEqual([]);
  expect(phone.disk.bookFiles().join()).not.toContain(scope.workspaceId);
  await expect(
    phone.client.pull(scope, { head: null, cursor: 0, limit: 10 }),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(phone.state.name).toBe('open');
});

test('fault 10: a wiped phone restores the whole book', async () => {
  const { owner, email, recordMany, meet } = await openOffice();
  const ids = await recordMany(owner, 600);
  await owner.deleteDeal(ids[0]);
  await owner.sync();
  await owner.session.signOut();
  expect(owner.disk.bookFiles()).toEqual([]);

  await owner.signIn(email);
  expect(owner.status.restore).not.toBeNull();
  await meet(owner);
  expect(await dealIds(owner)).toHaveLength(600);
  expect(owner.status.restore).toBeNull();
});

test('a restore brings the newest deals first, sends new ones meanwhile, and misses no change', async () => {
  const { owner, email, record, recordMany, newPhone, meet } = await openOffice();
  const ids = await recordMany(owner, 30, (index) => ({ dealDate: addDays('2026-04-01', index) }));
  await owner.sync();
  const phone = await newPhone();
  phone.network.once('restore', (request, forward) => {
    phone.goOffline();
    return inPagesOf(10)(request, forward);
  });
  await phone.signIn(email);
  await phone.sync();
  expect(phone.status.restore).toEqual({ done: 10, total: 38 });
  expect((await dealIds(phone)).map(({ id }) => id).sort()).toEqual(ids.slice(-2));

  await owner.editDeal(ids.at(-1), { ratePaise: 590_000 });
  await owner.editDeal(ids[0], { dealDate: '2026-06-01' });
  const own = await record(phone);
  await meet(owner, phone);
  expect(await phone.deal(own)).toMatchObject({ dealNo: 31 });
});

test('fault 12: a restore that is killed at any statement goes on from its last page', async () => {
  const { owner, email, recordMany, newPhone, meet } = await openOffice();
  await recordMany(owner, 12);
  await owner.sync();
  const phone = await newPhone({ listen: () => () => undefined });
  phone.network.onRequest = inPagesOf(8);
  await phone.signIn(email);
  const resumedFrom = new Set();

  for (let step = 1, wasKilled = true; wasKilled; step += 1) {
    phone.kill();
    phone.disk.loseBooks();
    phone.goOffline();
    await phone.launch();
    await phone.sync();
    let statements = 0;
    const killed = new Promise((resolve) => {
      phone.disk.onStatement = () => ++statements === step && resolve(!phone.kill());
    });
    wasKilled = await Promise.race([killed, phone.goOnline()]);

    phone.disk.onStatement = null;
    phone.goOffline();
    await phone.restart();
    const { restore, cursor } = await readSyncState(phone.book.db);
    resumedFrom.add(restore?.done ?? (cursor === null ? 'the start' : 'the end'));
    await meet(phone);
  }
  expect([...resumedFrom]).toEqual(['the start', 8, 16, 'the end']);
});
