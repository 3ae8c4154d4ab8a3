import { readDealSending } from '@dealbook/book/sending/deal-sending';
import { expect, test } from 'vitest';
import { addDeal, addParties } from '../support/entries';
import { amend, send } from '../support/sending';
import { describeContract } from './backends';

describeContract(({ ownerBook, staffBook }) => {
  test("a deal's history has its own changes and messages in order, but no refusal", async () => {
    const owner = await ownerBook();
    const staff = await staffBook(owner);
    const parties = await addParties(staff);
    const dealId = await addDeal(staff, parties);
    await addDeal(staff, parties);
    const { text } = await send(staff, parties.buyerId, dealId);
    await amend(staff, dealId, { status: 'cancelled' });
    await amend(staff, dealId, { status: 'open' });
    await staff.sync();

    expect(await owner.client.readHistory(owner.scope, [dealId])).toMatchObject([
      { tableName: 'deals', op: 'create', userId: staff.scope.userId },
      { tableName: 'sends', after: { text } },
      { before: { status: 'open' }, after: { status: 'cancelled' }, lost: {} },
    ]);
  });

  test('one request returns the history of several deals', async () => {
    const book = await ownerBook();
    const parties = await addParties(book);
    const dealIds = [await addDeal(book, parties), await addDeal(book, parties)];
    await send(book, parties.buyerId, dealIds[0]);
    await book.sync();

    expect(await book.client.readHistory(book.scope, dealIds)).toMatchObject([
      { tableName: 'deals', subjectId: dealIds[0] },
      { tableName: 'deals', subjectId: dealIds[1] },
      { tableName: 'sends', subjectId: dealIds[0] },
    ]);
  });

  test('terms that change back do not bring a send back with them', async () => {
    const book = await ownerBook();
    const parties = await addParties(book);
    const dealId = await addDeal(book, parties);
    await send(book, parties.buyerId, dealId);
    for (const ratePaise of [590_000, 585_000]) {
      await amend(book, dealId, { ratePaise });
      await book.sync();
    }
    expect((await readDealSending(book, dealId)).parties).toMatchObject([
      { side: 'seller', state: 'not_sent' },
      { side: 'buyer', state: 'changed' },
    ]);
  });
});
