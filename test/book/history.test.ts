import { readDealHistory } from '@dealbook/book/history/deal-history';
import { findRow } from '@dealbook/book/store/read-rows';
import { deliveriesTable } from '@dealbook/domain/deliveries/delivery';
import { beforeEach, expect, test } from 'vitest';
import { addContact, addDeal, addParties } from '../support/entries';
import { amend, send } from '../support/sending';
import { testBook } from '../support/test-book';

let book, staff, parties, dealId;

beforeEach(async () => {
  book = await testBook();
  parties = await addParties(book);
  dealId = await addDeal(book, parties);
  await book.sync();
  staff = await book.staffBook();
});

async function history() {
  await book.sync();
  return readDealHistory(book, book.client, dealId);
}

test('a replaced party keeps its name and its message in the history', async () => {
  const { text } = await send(staff, parties.buyerId, dealId);
  await amend(staff, dealId, { buyerId: await addContact(staff, 'Patel') });
  await staff.sync();
  const { events, names } = await history();
  const [edit, sent, recorded] = events;
  expect([edit.userId, edit.before.buyerId, edit.after.buyerId].map((id) => names[id])).toEqual([
    'Staff',
    'Shree Ganesh Dal Mill',
    'Patel',
  ]);
  expect(sent.message).toMatchObject({ text, toName: 'Shree Ganesh Dal Mill' });
  expect(recorded).toMatchObject({ action: 'added', after: parties });
});

test.each(['first', 'last'])('a rate that lost is kept when it arrives %s', async (order) => {
  await amend(staff, dealId, { ratePaise: 580_000 });
  await book.clock.advance(1000);
  await amend(book, dealId, { ratePaise: 590_000 });
  if (order === 'last') await book.sync();
  await staff.sync();
  expect((await history()).events[0]).toMatchObject({
    action: 'edited',
    after: { ratePaise: 590_000 },
    lost: { ratePaise: 580_000 },
  });
});

test('a refused change is no part of the history', async () => {
  await amend(staff, dealId, { status: 'cancelled' });
  await amend(staff, dealId, { status: 'open' });
  await staff.sync();
  expect((await history()).events.map(({ after }) => after.status)).toEqual(['cancelled', 'open']);
});

test('a delivery shows as added, changed and removed', async () => {
  const load = { dealId, deliveryDate: '2027-01-07', quantityMilli: 300_000, quantityUnit: 'bag' };
  await book.write(async (writer) => {
    const blanks = { netWeightGrams: null, truckNo: null, billNo: null };
    const id = await writer.create(deliveriesTable, { ...load, ...blanks });
    const shown = await findRow(writer.db, deliveriesTable, id);
    await writer.update(deliveriesTable, shown, { truckNo: 'MP09' });
    await writer.delete(deliveriesTable, shown);
  });
  expect((await history()).events.slice(0, 3)).toMatchObject([
    { kind: 'delivery', action: 'deleted', after: { ...load, truckNo: 'MP09' } },
    { kind: 'delivery', action: 'edited', before: { truckNo: null }, after: { truckNo: 'MP09' } },
    { kind: 'delivery', action: 'added', after: load },
  ]);
});
