import { addDelivery } from '@dealbook/book/deliveries/change-delivery';
import { countQueue, refusedChanges } from '@dealbook/book/queue/pending-changes';
import { retryRefused } from '@dealbook/book/queue/refusals';
import { findRow } from '@dealbook/book/store/read-rows';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { deliveriesTable } from '@dealbook/domain/deliveries/delivery';
import { expect, test } from 'vitest';
import { issueTo } from '../support/billing';
import { addDeal, addParties } from '../support/entries';
import { testBook } from '../support/test-book';
import { TWO_TRUCKS, USUAL_BROKERAGE, withRatedDeal } from '../support/trucks';

/** The form of a phone whose calendar is a year ahead accepts this date. The server does not. */
async function misdatedDeal() {
  const book = await testBook();
  const id = await addDeal(book, { ...(await addParties(book)), dealDate: '2028-01-07' });
  const deal = () => findRow(book.db, dealsTable, id);
  async function edit(edits) {
    const shown = await deal();
    await book.write((writer) => writer.update(dealsTable, shown, edits));
  }
  return { book, id, deal, edit };
}

test('correcting a refused new deal sends it again, with what hangs on it', async () => {
  const { book, id, deal, edit } = await misdatedDeal();
  const deliveryId = await addDelivery(book, id, TWO_TRUCKS[0]);
  await book.sync();
  expect(await countQueue(book.db)).toEqual({ pending: 0, refused: 2 });

  await edit({ dealDate: '2027-01-07' });
  await book.sync();
  expect(await countQueue(book.db)).toEqual({ pending: 0, refused: 0 });
  expect(await deal()).toMatchObject({ dealNo: 1, dealDate: '2027-01-07' });
  expect(await findRow((await book.staffBook()).db, deliveriesTable, deliveryId)).not.toBeNull();
});

test('a new deal that was corrected before it was refused is retried as it now stands', async () => {
  const { book, deal, edit } = await misdatedDeal();
  await edit({ dealDate: '2027-01-07' });
  await edit({ status: 'confirmed' });
  await book.sync();

  await retryRefused(book, (await refusedChanges(book.db))[0].change.id);
  await book.sync();
  expect(await countQueue(book.db)).toEqual({ pending: 0, refused: 0 });
  expect(await deal()).toMatchObject({ dealNo: 1, dealDate: '2027-01-07', status: 'confirmed' });
});

test('an edit that does not cure a refused new deal is kept with it', async () => {
  const { book, deal, edit } = await misdatedDeal();
  await book.sync();
  await edit({ ratePaise: 590_000 });
  await book.sync();
  expect(await refusedChanges(book.db)).toMatchObject([{ refusal: 'invalid' }]);
  expect(await deal()).toMatchObject({ dealNo: null, ratePaise: 590_000 });
});

test("a refused new deal does not hold up its party's bill", async () => {
  const { book, parties, id } = await withRatedDeal(await testBook());
  await addDeal(book, { ...parties, brokerage: USUAL_BROKERAGE, dealDate: '2027-03-07' });
  await book.sync();
  expect((await issueTo(book, parties.sellerId)).lines).toMatchObject([{ dealId: id }]);
});
