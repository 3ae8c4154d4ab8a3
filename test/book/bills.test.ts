import { hasBegunBilling } from '@dealbook/book/bills/has-begun';
import { issueAll, issuePreviewed } from '@dealbook/book/bills/issue-bills';
import { readBill } from '@dealbook/book/bills/read-bills';
import { listUnbilledSides, unbilledParties } from '@dealbook/book/bills/unbilled';
import { applyCurrentRates } from '@dealbook/book/brokerage/apply-rates';
import { addDelivery } from '@dealbook/book/deliveries/change-delivery';
import { readAccount } from '@dealbook/book/receipts/accounts';
import { saveOpeningBalance, saveReceipt } from '@dealbook/book/receipts/change-account';
import { MAX_BILL_LINES } from '@dealbook/domain/bills/draft';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { ServiceError } from '@dealbook/domain/wire/errors';
import { expect, test, vi } from 'vitest';
import {
  billingOf,
  billNumbers,
  editProfile,
  issueTo,
  LARGE_LOT,
  previewFor,
  receiptOf,
  REGISTERED,
  TERMS,
} from '../support/billing';
import { addContact, addDeal, addParties, chanaDeal } from '../support/entries';
import { manualClock } from '../support/manual-clock';
import { amend } from '../support/sending';
import { testBook } from '../support/test-book';
import { TWO_TRUCKS, USUAL_BROKERAGE } from '../support/trucks';

async function brokersBook() {
  const book = await testBook();
  const parties = await addParties(book);
  const usual = { ...parties, brokerage: USUAL_BROKERAGE };
  return { book, usual, ...parties, deal: (fields) => addDeal(book, { ...usual, ...fields }) };
}

test('billing begins with the first rate, even one on a single deal', async () => {
  const { book, deal } = await brokersBook();
  await deal({ brokerage: { seller: null, buyer: null } });
  expect(await hasBegunBilling(book)).toBe(false);
  await deal();
  expect(await hasBegunBilling(book)).toBe(true);
});

test("a bill covers a party's buying and selling in the period, and nothing cancelled", async () => {
  const { book, deal, sellerId, buyerId } = await brokersBook();
  await deal({ status: 'delivered' });
  await deal({ sellerId: buyerId, buyerId: sellerId });
  await deal({ status: 'cancelled' });
  await deal({ dealDate: '2026-03-31' });
  expect((await previewFor(book, sellerId)).lines).toMatchObject([
    { side: 'seller', brokeragePaise: 250_000, counterparty: 'Shree Ganesh Dal Mill' },
    { side: 'buyer', brokeragePaise: 150_000 },
  ]);
  expect((await previewFor(book, sellerId, { withUndelivered: false })).head.totalPaise).toBe(
    250_000,
  );
});

test("a preview orders one day's deals by number, although a device synced late", async () => {
  const clock = manualClock();
  const book = await testBook({ clock });
  const parties = await addParties(book);
  await book.sync();
  const staffBook = await book.staffBook();
  for (const device of [staffBook, book]) {
    await addDeal(device, { ...parties, brokerage: USUAL_BROKERAGE });
    await addDeal(device, parties);
    await clock.advance(60_000);
  }
  for (const device of [book, staffBook, book]) await device.sync();
  expect(await previewFor(book, parties.sellerId)).toMatchObject({
    lines: [{ dealNo: 1 }, { dealNo: 3 }],
    unpriced: [{ deal: { dealNo: 2 } }, { deal: { dealNo: 4 } }],
  });
});

test('a side with no rate or no weight is listed, and one that does not pay is not', async () => {
  const { book, deal, sellerId } = await brokersBook();
  const unrated = await deal({ brokerage: { seller: null, buyer: null } });
  const unweighed = await deal({ unitWeightGrams: null });
  await deal({ brokerage: { seller: { basis: 'flat', rateMilli: 0 }, buyer: null } });
  expect(await previewFor(book, sellerId)).toMatchObject({
    lines: [],
    unpriced: [{ deal: { id: unrated } }, { deal: { id: unweighed } }],
  });
  await editProfile(book, { brokerage: USUAL_BROKERAGE });
  await applyCurrentRates(book, [{ dealId: unrated, side: 'seller', partyId: sellerId }]);
  expect((await issueTo(book, sellerId)).bill.totalPaise).toBe(250_000);
  expect((await unbilledParties(book, TERMS)).at(-1)).toMatchObject({
    partyId: sellerId,
    deals: 0,
    unpriced: 1,
  });
});

test('an issued bill is frozen, and flagged once its deal is closed short', async () => {
  const { book, deal, sellerId } = await brokersBook();
  const dealId = await deal({ status: 'confirmed' });
  const { bill, lines } = await issueTo(book, sellerId);
  await editProfile(book, { firmName: 'Another Name', ...REGISTERED });
  await amend(book, dealId, { notes: 'Call first' });
  for (const truck of TWO_TRUCKS) await addDelivery(book, dealId, truck);
  expect((await readBill(book, bill.id)).changed.size).toBe(0);
  await amend(book, dealId, { status: 'delivered' });
  await book.sync();
  const changed = new Map([[dealId, 239_150]]);
  expect(await readBill(book, bill.id)).toMatchObject({ bill, lines, changed });
});

test('GST follows the setting and the two states, and is never inferred from a GSTIN', async () => {
  const { book, deal, sellerId } = await brokersBook();
  const inGujarat = await addContact(book, 'Patel Mills', { taxId: '24AAPFU0939F1Z1' });
  await deal({ buyerId: inGujarat });
  const taxes = async (partyId, terms) =>
    (await previewFor(book, partyId, terms)).head.taxes.map(
      ({ name, paise }) => `${name} ${paise}`,
    );
  await editProfile(book, { taxId: REGISTERED.taxId });
  expect(await taxes(sellerId)).toEqual([]);
  await editProfile(book, REGISTERED);
  expect(await taxes(sellerId)).toEqual(['CGST 22500', 'SGST 22500']);
  expect(await taxes(sellerId, { placeOfSupply: '23', gstRate: 5 })).toEqual(['IGST 12500']);
  expect(await taxes(inGujarat, { placeOfSupply: '27' })).toEqual(['IGST 27000']);
});

test('27,840 with 480 TDS settles a bill of 28,320', async () => {
  const { book, deal, sellerId } = await brokersBook();
  await editProfile(book, REGISTERED);
  await deal(LARGE_LOT);
  expect((await issueTo(book, sellerId)).duePaise).toBe(2_832_000);
  await saveReceipt(book, sellerId, null, receiptOf(2_784_000, { tdsPaise: 48_000 }));
  expect(await readAccount(book, sellerId)).toMatchObject({ dues: [], balance: 0n });
});

test('a receipt settles the oldest debt first, and its excess goes to the next bill', async () => {
  const { book, deal, sellerId } = await brokersBook();
  await deal();
  const { bill } = await issueTo(book, sellerId);
  await saveOpeningBalance(book, sellerId, null, {
    balanceDate: '2026-04-01',
    balancePaise: 100_000,
  });
  await saveReceipt(book, sellerId, null, receiptOf(140_000, { discountPaise: 10_000 }));
  expect((await readAccount(book, sellerId)).dues).toMatchObject([
    { id: bill.id, duePaise: 200_000 },
  ]);
  await saveReceipt(book, sellerId, null, receiptOf(230_000));
  expect((await readAccount(book, sellerId)).balance).toBe(-30_000n);
  await deal();
  expect((await issueTo(book, sellerId)).duePaise).toBe(220_000);
});

test('issuing again after a lost reply finds the same bill', async () => {
  const { book, deal, sellerId } = await brokersBook();
  await deal();
  const preview = await previewFor(book, sellerId);
  const issueBills = (...call) =>
    book.client.issueBills(...call).then(() => Promise.reject(new ServiceError('timeout')));
  await expect(
    issuePreviewed({ ...billingOf(book), client: { issueBills } }, preview),
  ).rejects.toThrow();
  await issuePreviewed(billingOf(book), preview);
  expect(await billNumbers(book)).toEqual(['26-27/0001']);
});

test('billing all leaves out a party whose amount changed, and continues a full bill', async () => {
  const { book, usual, deal, buyerId } = await brokersBook();
  await book.write((writer) =>
    writer.createAll(dealsTable, Array(MAX_BILL_LINES + 1).fill(chanaDeal(usual))),
  );
  const shown = await unbilledParties(book, TERMS);
  await deal({ brokerage: { ...USUAL_BROKERAGE, seller: { basis: 'flat', rateMilli: 0 } } });
  const progress = [];
  const outcome = await issueAll(billingOf(book), shown, TERMS, (done) => progress.push(done));
  expect({ ...outcome, progress }).toEqual({ issued: 2, skipped: 1, progress: [1, 2] });
  expect(await unbilledParties(book, TERMS)).toMatchObject([{ partyId: buyerId }]);
});

test('billing 200 parties takes two requests on a fast link', async () => {
  const { book, deal } = await brokersBook();
  for (let index = 1; index < 200; index++)
    await deal({ buyerId: await addContact(book, `Mill ${index}`) });
  const issueBills = vi.fn(book.client.issueBills);
  const billing = { ...billingOf(book), client: { issueBills } };
  const outcome = await issueAll(billing, await unbilledParties(book, TERMS), TERMS, vi.fn());
  expect(outcome).toEqual({ issued: 200, skipped: 0 });
  expect(issueBills).toHaveBeenCalledTimes(2);
});

test('current rates are applied to the unrated sides of all parties at once', async () => {
  const { book, deal } = await brokersBook();
  const flatRate = { basis: 'flat', rateMilli: 700_000 };
  const buyerId = await addContact(book, 'Om Mill', {
    brokerage: { seller: null, buyer: flatRate },
  });
  await deal({ brokerage: { seller: null, buyer: null } });
  await deal({ buyerId, brokerage: { seller: flatRate, buyer: null } });
  await book.sync();
  await editProfile(book, { brokerage: USUAL_BROKERAGE });

  expect(await applyCurrentRates(book, await listUnbilledSides(book, TERMS))).toBe(2);
  await book.sync();
  expect(await unbilledParties(book, TERMS)).toMatchObject([
    { name: 'Malwa Agro', paise: 320_000n, unpriced: 0 },
    { name: 'Shree Ganesh Dal Mill', paise: 150_000n, unpriced: 0 },
    { name: 'Om Mill', paise: 70_000n, unpriced: 0 },
  ]);
});

test('a bill is refused if its deal was marked as billed elsewhere after the preview', async () => {
  const { book, deal, sellerId } = await brokersBook();
  const dealId = await deal({ imported: true });
  const preview = await previewFor(book, sellerId);
  await amend(book, dealId, { billedElsewhere: true });
  await expect(issuePreviewed(billingOf(book), preview)).rejects.toMatchObject({
    code: 'bill_outdated',
  });
});
