import { localDate } from '@dealbook/domain/dates/calendar-date';
import { httpDevice, signInByCode } from '../http-device';
import { nodeClock } from '../node-clock';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../test/support/test-database';
import { startStack } from '../stack/stack';
import { loadSampleIfEmpty } from './load-sample';
import { planSittings } from './sittings';

const NOW = new Date('2027-01-07T15:00').getTime();

async function emptyStack() {
  const database = await createTestDatabase();
  const stack = await startStack({ databaseUrl: database.url });
  onTestFinished(() => stack.stop().then(database.drop));
  const rows = (table) => stack.server.db.selectFrom(table).selectAll().execute();
  return { ...stack, rows };
}

test('the same seed gives the same year, and another seed another', () => {
  const plan = (seed) => planSittings({ size: 200, seed }, NOW);
  expect(plan(1)).toEqual(plan(1));
  expect(plan(1)).not.toEqual(plan(2));
});

test.each([
  [1, '2027-01-07T15:00'],
  [250, '2027-04-01T00:05'],
  [5000, '2027-01-10T23:50'],
])('a year of %i deals runs in order up to %s, and no further', (size, moment) => {
  const now = new Date(moment).getTime();
  const sittings = planSittings({ size, seed: 1 }, now);
  const bargains = sittings.flatMap((sitting) => sitting.bargains);
  const times = [...sittings.map(({ at }) => at), now];
  const trucks = bargains.flatMap((bargain) => bargain.trucks);

  expect(bargains).toHaveLength(size);
  expect(bargains.at(-1).terms.dealDate).toBe(localDate(now));
  expect(times).toEqual([...times].sort((one, other) => one - other));
  expect(trucks.filter(({ deliveryDate }) => deliveryDate > localDate(now))).toEqual([]);
});

test('an empty database gets the sample once, with each message naming its own deal', async () => {
  const stack = await emptyStack();
  expect(await loadSampleIfEmpty(stack, { size: 300, seed: 1 })).toBe(true);
  expect(await loadSampleIfEmpty(stack, { size: 300, seed: 1 })).toBe(true);

  const deals = (await stack.rows('deals')).sort((one, other) => one.dealNo - other.dealNo);
  const dates = deals.map(({ dealDate }) => dealDate);
  expect(deals).toHaveLength(300);
  expect(dates).toEqual([...dates].sort());
  expect(new Set(deals.map(({ createdBy }) => createdBy)).size).toBe(2);
  expect(await stack.rows('sends')).toHaveLength(597);
  const answers = (await stack.rows('responses')).map(({ answer }) => answer);
  expect(new Set(answers)).toEqual(new Set(['confirmed', 'disputed']));
  const [bills, receipts] = [await stack.rows('bills'), await stack.rows('receipts')];
  expect(receipts.length).toBeGreaterThan(bills.length / 2);
  expect(receipts.length).toBeLessThan(bills.length);
  const logged = (await stack.rows('changes')).filter((row) => row.subjectId === deals[249].id);
  expect(JSON.stringify(logged)).toContain('Deal no.: 250');
}, 60_000);

test('a database that has an account is left alone', async () => {
  const stack = await emptyStack();
  const email = 'someone@example.com';
  await signInByCode(
    httpDevice(stack.url, nodeClock),
    email,
    () => stack.mail.latestCode(email).code,
  );

  expect(await loadSampleIfEmpty(stack, { size: 10, seed: 1 })).toBe(false);
  expect(await stack.rows('workspaces')).toEqual([]);
});
