import { enqueue, refusedChanges } from '@dealbook/book/queue/pending-changes';
import { discardRefused, retryRefused } from '@dealbook/book/queue/refusals';
import { openNotices } from '@dealbook/book/sync/notices';
import { addDays } from '@dealbook/domain/dates/calendar-date';
import { expect, test } from 'vitest';
import { loseReply } from '../support/phone-network';
import { openOffice } from './office';

test('fault 3: a refused and a malformed change hold up nothing, and wait for the user', async () => {
  const { owner, record, meet, staffPhone, dealNumbers } = await openOffice();
  const staff = await staffPhone();
  const { book } = staff;
  staff.goOffline();
  const first = await record(staff);
  await staff.deleteDeal(first);
  await enqueue(book.db, [
    {
      id: book.newId(),
      table: 'deals',
      rowId: first,
      op: 'shred',
      at: 'noon',
      values: { item: 7 },
    },
  ]);
  await record(staff);
  await staff.goOnline();

  expect(await dealNumbers()).toEqual([1, 2]);
  expect(await staff.deal(first)).toMatchObject({ item: 'Chana', deleted: false });
  await staff.restart();
  const refused = await refusedChanges(staff.book.db);
  expect(refused.map(({ refusal }) => refusal)).toEqual(['not_allowed', 'invalid']);
  expect(staff.status).toMatchObject({ pending: 0, refused: 2 });

  for (const { change } of refused) await discardRefused(staff.book, change.id);
  await meet(staff, owner);
  expect(staff.status.refused).toBe(0);
});

async function refusedDeal() {
  const office = await openOffice();
  const { owner } = office;
  const id = await office.record(owner, { dealDate: addDays(owner.book.today(), 35) });
  await owner.editDeal(id, { ratePaise: 590_000 });
  await owner.sync();
  const [created] = await refusedChanges(owner.book.db);
  return { ...office, id, changeId: created.change.id };
}

test('fault 3: a refused deal stays in view with its edits, and goes through on a retry', async () => {
  const { clock, owner, meet, id, changeId } = await refusedDeal();
  expect(await owner.deal(id)).toMatchObject({ dealNo: null, ratePaise: 590_000 });
  owner.kill();
  await clock.advance(7 * 86_400_000);
  await owner.launch();
  await retryRefused(owner.book, changeId);
  await meet(owner);
  expect(await owner.deal(id)).toMatchObject({ dealNo: 1, ratePaise: 590_000 });
  expect(owner.status).toMatchObject({ pending: 0, refused: 0 });
});

test('fault 3: discarding a refused deal takes its edits along', async () => {
  const { owner, meet, id, changeId } = await refusedDeal();
  await discardRefused(owner.book, changeId);
  await meet(owner);
  expect(await owner.deal(id)).toBeNull();
  expect(owner.status.refused).toBe(0);
});

test('fault 4: a push whose reply is lost applies once, and does not undo a later edit', async () => {
  const { owner, record, meet, staffPhone, dealNumbers } = await openOffice();
  const staff = await staffPhone();
  owner.network.once('push', (request, forward) => {
    owner.goOffline();
    return loseReply(request, forward);
  });
  const id = await record(owner);
  await owner.sync();
  expect(owner.status).toMatchObject({ pending: 1, trouble: 'offline' });

  await staff.sync();
  await staff.editDeal(id, { ratePaise: 590_000 });
  await meet(staff, owner);
  expect(await dealNumbers()).toEqual([1]);
  expect(await owner.deal(id)).toMatchObject({ dealNo: 1, ratePaise: 590_000 });
  expect(await openNotices(owner.book)).toEqual([]);
});

test('fault 5: an edit made while its create is in flight is never shown undone', async () => {
  const { owner, record, meet } = await openOffice();
  owner.network.once('push', async (request, forward) => {
    await owner.editDeal(request.body.changes[0].rowId, { ratePaise: 590_000 });
    owner.goOffline();
    return forward(request);
  });
  const id = await record(owner);
  await owner.sync();
  expect(await owner.deal(id)).toMatchObject({ dealNo: 1, ratePaise: 590_000 });
  expect(owner.status.pending).toBe(1);
  await meet(owner);
  expect(await owner.deal(id)).toMatchObject({ dealNo: 1, ratePaise: 590_000 });
  expect(await openNotices(owner.book)).toEqual([]);
});

test.each(['delete', 'edit'])(
  'fault 6: a delete beats an edit when the %s arrives first',
  async (first) => {
    const { clock, owner, record, meet, staffPhone } = await openOffice();
    const id = await record(owner);
    await owner.sync();
    const staff = await staffPhone();
    owner.goOffline();
    staff.goOffline();
    await owner.deleteDeal(id);
    await clock.advance(1000);
    await staff.editDeal(id, { ratePaise: 590_000 });
    await (first === 'delete' ? meet(owner, staff) : meet(staff, owner));
    expect(await staff.deal(id)).toMatchObject({ deleted: true });
    expect(await openNotices(staff.book)).toMatchObject([{ rowId: id, kind: 'lost_conflict' }]);
    expect(await openNotices(owner.book)).toEqual([]);
  },
);
