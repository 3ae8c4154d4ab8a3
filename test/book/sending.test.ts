import { readDealSending } from '@dealbook/book/sending/deal-sending';
import { lastUsedApp } from '@dealbook/book/sending/message';
import { countMarked, dealsOfSameDays, listToSend } from '@dealbook/book/sending/to-send';
import { findRow } from '@dealbook/book/store/read-rows';
import { readStationery, saveTemplate } from '@dealbook/book/templates/templates';
import { readProfile } from '@dealbook/book/workspace/profile';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { defaultBody } from '@dealbook/domain/templates/default-body';
import { profilesTable } from '@dealbook/domain/workspaces/profile';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { addContact, addDeal, addParties, chanaDeal } from '../support/entries';
import { amend, compose, recordSend, send } from '../support/sending';
import { testBook } from '../support/test-book';

let book, parties, buyerId, dealId;

beforeEach(async () => {
  book = await testBook();
  parties = await addParties(book);
  buyerId = parties.buyerId;
  dealId = await addDeal(book, parties);
  await book.sync();
});

async function buyerState(of = book) {
  return (await readDealSending(of, dealId)).parties.find(({ side }) => side === 'buyer').state;
}

const waiting = async () => (await listToSend(book)).map(({ name, deals }) => [name, deals.length]);

test('a deal leaves To send once both parties have it, without being edited', async () => {
  const before = await findRow(book.db, dealsTable, dealId);
  await send(book, buyerId, dealId);
  expect(await waiting()).toEqual([['Malwa Agro', 1]]);
  await send(book, parties.sellerId, dealId);
  await book.sync();

  const staff = await book.staffBook();
  expect(await countMarked(staff)).toEqual({ needsSending: 0, disputed: 0 });
  expect(await findRow(staff.db, dealsTable, dealId)).toEqual(before);
  expect((await readDealSending(staff, dealId)).lastSharedAt).toBe(book.clock.now());
});

test('a send is committed while every timer stands still', async () => {
  const message = await compose(book, buyerId, dealId);
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  await recordSend(book, message, 'business');
  expect(await buyerState()).toBe('sent');
});

test('copying the text does not replace the app used last', async () => {
  await recordSend(book, await compose(book, buyerId, dealId), 'business');
  await recordSend(book, await compose(book, buyerId, dealId), 'clipboard');
  expect(await lastUsedApp(book)).toBe('business');
});

test('a send stands for the terms in its text, not for those that arrived meanwhile', async () => {
  const message = await compose(book, buyerId, dealId);
  await amend(book, dealId, { ratePaise: 590_000 });
  await recordSend(book, message, 'whatsapp');
  expect(await buyerState()).toBe('changed');
});

test('a link that was edited out of the message is never made', async () => {
  const message = await compose(book, buyerId, dealId);
  await recordSend(book, { ...message, text: 'Done' }, 'whatsapp');
  expect(await book.db.selectFrom('sends').select('token').execute()).toEqual([{ token: null }]);
});

test('nobody is sent a deal that is not theirs, and a general message has no link', async () => {
  expect(await compose(book, await addContact(book, 'Stranger'), dealId)).toBeNull();
  expect((await send(book, null, dealId)).text).not.toContain('https');
  expect(await buyerState()).toBe('not_sent');
});

test('the message for a cancelled deal says so first, and has no link', async () => {
  await amend(book, dealId, { status: 'cancelled' });
  const { text } = await compose(book, buyerId, dealId);
  expect(text).toMatch(/^\*This deal is cancelled\*\n/);
  expect(text).not.toContain('https');
});

test.each([
  ['the terms change back', { ratePaise: 590_000 }, { ratePaise: 585_000 }],
  ['a cancelled deal is reopened', { status: 'cancelled' }, { status: 'open' }],
])('an earlier send stays void when %s, and a later one stands', async (_name, away, back) => {
  await send(book, buyerId, dealId);
  await amend(book, dealId, away);
  await amend(book, dealId, back);
  await send(book, parties.sellerId, dealId);
  await book.sync();
  expect(await buyerState(await book.staffBook())).toBe('changed');
  expect(await waiting()).toEqual([['Shree Ganesh Dal Mill', 1]]);
});

test('notes, brokerage and confirming the deal leave a send standing', async () => {
  await send(book, buyerId, dealId);
  const brokerage = { buyer: { basis: 'flat', rateMilli: 5000 }, seller: null };
  await amend(book, dealId, { notes: 'Call', brokerage, status: 'confirmed' });
  await book.sync();
  expect(await buyerState()).toBe('sent');
});

test('imported, delivered and cancelled deals are not waiting to be sent', async () => {
  await amend(book, dealId, { status: 'cancelled' });
  await addDeal(book, { ...parties, status: 'delivered' });
  const imported = await addDeal(book, { ...parties, imported: true });
  expect(await waiting()).toEqual([]);

  await send(book, buyerId, imported);
  await amend(book, imported, { ratePaise: 590_000 });
  expect(await waiting()).toEqual([['Shree Ganesh Dal Mill', 1]]);
});

test('a long backlog is counted to a bound and split into messages that fit', async () => {
  const deals = Array.from({ length: 120 }, () => chanaDeal(parties));
  await book.write((writer) => writer.createAll(dealsTable, deals));
  expect((await countMarked(book)).needsSending).toBe(100);
  expect((await waiting()).map(([, count]) => count)).toEqual(Array(20).fill(10));
});

test("a message can take the party's other deals of that day, on either side", async () => {
  const sold = await addDeal(book, { sellerId: buyerId, buyerId: parties.sellerId });
  await addDeal(book, { ...parties, dealDate: '2027-01-06' });
  await addDeal(book, { ...parties, status: 'cancelled' });
  await addDeal(book, { ...parties, buyerId: await addContact(book, 'Other') });
  const ids = (await dealsOfSameDays(book, buyerId, [dealId])).map(({ id }) => id);
  expect(ids).toEqual([sold, dealId]);
  expect((await compose(book, buyerId, ...ids)).text.match(/\*.+\*/g)).toEqual([
    '*Purchase confirmation*',
    '*Sale confirmation*',
  ]);
});

test('a template saved as the default goes on following the message language', async () => {
  const template = (await readStationery(book)).templates.find(({ kind }) => kind === 'buyer');
  await saveTemplate(book, template, 'Mine');
  await saveTemplate(book, { ...template, body: 'Mine' }, defaultBody('buyer', 'en'));
  const profile = await readProfile(book);
  await book.write((writer) => writer.update(profilesTable, profile, { messageLanguage: 'gu' }));
  expect((await compose(book, buyerId, dealId)).text).toContain('ભાવ: ₹5,850');
});
