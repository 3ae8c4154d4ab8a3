import { openNotices } from '@dealbook/book/sync/notices';
import { expect, test } from 'vitest';
import { openOffice } from './office';

const YEAR = 365 * 86_400_000;

test.each([
  ['ahead', YEAR],
  ['behind', -YEAR],
])('fault 1: a clock a year %s neither wins nor loses by it', async (_, skew) => {
  const { clock, owner, record, meet, staffPhone } = await openOffice();
  const [first, second] = [await record(owner), await record(owner)];
  await owner.sync();
  const skewed = await staffPhone({ skew });
  owner.goOffline();
  skewed.goOffline();

  await clock.advance(1000);
  await skewed.editDeal(first, { notes: 'skewed, earlier' });
  await owner.editDeal(second, { notes: 'true, earlier' });
  await clock.advance(1000);
  await owner.editDeal(first, { notes: 'true, later' });
  await skewed.editDeal(second, { notes: 'skewed, later' });
  await meet(skewed, owner);

  expect(await owner.deal(first)).toMatchObject({ notes: 'true, later', updatedAt: clock.now() });
  expect(await owner.deal(second)).toMatchObject({
    notes: 'skewed, later',
    updatedAt: clock.now(),
  });
  expect(await openNotices(skewed.book)).toMatchObject([{ rowId: first }]);
  expect(await openNotices(owner.book)).toMatchObject([{ rowId: second }]);
});

test('fault 1: a slightly slow clock still corrects a value that it has seen', async () => {
  const { owner, record, meet, staffPhone } = await openOffice();
  const id = await record(owner);
  await owner.sync();
  const slow = await staffPhone({ skew: -50_000 });
  await slow.editDeal(id, { ratePaise: 590_000 });
  await meet(slow, owner);
  expect(await owner.deal(id)).toMatchObject({ ratePaise: 590_000 });
});
