import { openNotices } from '@dealbook/book/sync/notices';
import { expect, test } from 'vitest';
import { addContact } from '../support/entries';
import { backUp } from './back-up';
import { oneTo, openOffice } from './office';

test.each(['owner', 'staff'])(
  'fault 8: a server put back on a backup gets everything again, %s first',
  async (first) => {
    const office = await openOffice();
    const { clock, owner, record, meet, staffPhone, dealNumbers } = office;
    const staff = await staffPhone();
    const [edited, deleted] = [await record(owner), await record(owner)];
    await meet(owner, staff);
    const putBack = await backUp(office);

    await clock.advance(1000);
    const lost = await record(staff, { buyerId: await addContact(staff.book, 'Mehta Traders') });
    await staff.editDeal(edited, { ratePaise: 590_000, status: 'confirmed' });
    await meet(staff, owner);
    staff.goOffline();
    await owner.editDeal(edited, { ratePaise: 595_000, status: 'delivered' });
    await owner.deleteDeal(deleted);
    await owner.sync();
    owner.goOffline();
    await owner.editDeal(lost, { notes: 'still in the queue' });

    await putBack();
    await (first === 'owner' ? meet(owner, staff) : meet(staff, owner));
    expect(await dealNumbers()).toEqual([1, 2, 3]);
    expect(await staff.deal(edited)).toMatchObject({ ratePaise: 595_000, status: 'delivered' });
    expect(await staff.deal(deleted)).toMatchObject({ deleted: true });
    expect(await staff.deal(lost)).toMatchObject({
      dealNo: 3,
      notes: 'still in the queue',
      createdBy: staff.book.scope.userId,
    });
    expect([owner.status.refused, staff.status.refused]).toEqual([0, 0]);
  },
);

test('fault 8: only a deal whose number was taken meanwhile is renumbered, and its user is told', async () => {
  const office = await openOffice();
  const { clock, owner, record, recordMany, meet, staffPhone, dealNumbers } = office;
  const old = await record(owner);
  await owner.sync();
  const staff = await staffPhone();
  staff.goOffline();
  const putBack = await backUp(office);
  const lost = await recordMany(owner, 100);
  await owner.editDeal(old, { paymentTerms: '7 days' });
  await meet(owner);
  owner.goOffline();
  await owner.restart();

  await putBack();
  await clock.advance(1000);
  await record(staff);
  await staff.editDeal(old, { ratePaise: 590_000 });
  await meet(staff, owner);

  expect(await dealNumbers()).toEqual(oneTo(102));
  expect(await owner.deal(lost[0])).toMatchObject({ dealNo: 102 });
  expect(await owner.deal(lost[1])).toMatchObject({ dealNo: 3 });
  expect(await owner.deal(old)).toMatchObject({ ratePaise: 590_000, paymentTerms: '7 days' });
  const notices = await openNotices(owner.book);
  expect(notices.filter(({ kind }) => kind === 'renumbered')).toMatchObject([{ rowId: lost[0] }]);
});

test('fault 8: offering goes on after the app is killed half-way', async () => {
  const office = await openOffice();
  const { owner, recordMany, meet, dealNumbers } = office;
  const putBack = await backUp(office);
  const ids = await recordMany(owner, 100);
  await meet(owner);
  owner.kill();
  await putBack();

  await new Promise((resolve) => {
    owner.network.onRequest = async (request, forward) => {
      const reply = await forward(request);
      if (request.body?.changes?.[0].table === 'deals') resolve(owner.kill());
      return reply;
    };
    void owner.launch();
  });
  owner.network.onRequest = null;
  await owner.launch();
  await meet(owner);
  expect(await dealNumbers()).toEqual(oneTo(100));
  expect(await owner.deal(ids[0])).toMatchObject({ dealNo: 1 });
});
