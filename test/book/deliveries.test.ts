import { applyCurrentRates } from '@dealbook/book/brokerage/apply-rates';
import { presentRates, setDefaultRates } from '@dealbook/book/brokerage/present-rates';
import {
  addDelivery,
  deleteDelivery,
  editDelivery,
} from '@dealbook/book/deliveries/change-delivery';
import { findSameConsignment } from '@dealbook/book/deliveries/consignments';
import { countToDeliver, pendingTotals } from '@dealbook/book/deliveries/to-deliver';
import { findRow } from '@dealbook/book/store/read-rows';
import { readProfile } from '@dealbook/book/workspace/profile';
import { consignmentKey } from '@dealbook/domain/deliveries/consignment-key';
import { deliveriesTable } from '@dealbook/domain/deliveries/delivery';
import { expect, it } from 'vitest';
import { addContact, addDeal } from '../support/entries';
import { testBook } from '../support/test-book';
import { storedDeal, truck, USUAL_BROKERAGE, withRatedDeal } from '../support/trucks';

it('follows a delivery that is edited and then deleted', async () => {
  const { book, id } = await withRatedDeal(await testBook());
  const shown = await findRow(book.db, deliveriesTable, await addDelivery(book, id, truck(300)));
  await editDelivery(book, shown, truck(500));
  expect(await countToDeliver(book, 100)).toBe(0);
  await deleteDelivery(book, shown);
  expect(await storedDeal(book, id)).toMatchObject({ pendingMilli: 500_000 });
});

it('finds the same truck and bill however they are spaced, but not a delivery itself', async () => {
  const { book, id } = await withRatedDeal(await testBook());
  const first = await addDelivery(
    book,
    id,
    truck(300, { truckNo: 'MP09 HG 4412', billNo: 'A/17' }),
  );
  const find = (truckNo, billNo, except) =>
    findSameConsignment(book.db, consignmentKey({ truckNo, billNo }), except);
  expect(await find('mp-09-hg-४४१२', 'a / 17')).toMatchObject({ dealNo: 1 });
  expect(await find('MP09 HG 4412', 'A/18')).toBeNull();
  expect(await find('MP09 HG 4412', null)).toBeNull();
  expect(await find('MP09 HG 4412', 'A/17', first)).toBeNull();
});

it('totals what is pending by item and by party, with units apart', async () => {
  const { book, parties, id } = await withRatedDeal(await testBook());
  await addDelivery(book, id, truck(300));
  await addDeal(book, { ...parties, item: 'CHANA', dealDate: '2027-01-01' });
  await addDeal(book, {
    ...parties,
    quantityMilli: 25_350,
    quantityUnit: 'tonne',
    unitWeightGrams: null,
  });
  await addDeal(book, { ...parties, status: 'cancelled' });
  const lots = [
    { item: 'Chana', quantityMilli: 700_000n, quantityUnit: 'bag' },
    { item: 'Chana', quantityMilli: 25_350n, quantityUnit: 'tonne' },
  ];
  expect(await pendingTotals(book, 'item')).toMatchObject([{ name: 'Chana', deals: 3, lots }]);
  expect(await pendingTotals(book, 'seller')).toMatchObject([
    { name: 'Malwa Agro', deals: 3, lots },
  ]);
  expect([await countToDeliver(book, 100), await countToDeliver(book, 2)]).toEqual([3, 2]);
});

it("applies a party's own rate before the default, to the side asked for alone", async () => {
  const { book, parties } = await withRatedDeal(await testBook());
  const own = { basis: 'flat', rateMilli: 0 };
  const sellerId = await addContact(book, 'Narmada Grains', {
    brokerage: { seller: own, buyer: null },
  });
  const dealId = await addDeal(book, { ...parties, sellerId });
  expect(await applyCurrentRates(book, [{ dealId, side: 'buyer', partyId: parties.buyerId }])).toBe(
    0,
  );

  await setDefaultRates(book, await readProfile(book), USUAL_BROKERAGE);
  expect(await presentRates(book, sellerId)).toEqual({ ...USUAL_BROKERAGE, seller: own });
  await applyCurrentRates(book, [{ dealId, side: 'seller', partyId: sellerId }]);
  expect(await storedDeal(book, dealId)).toMatchObject({
    sellerBrokeragePaise: 0,
    buyerBrokeragePaise: null,
  });
});

it('applies no rate to a side that has meanwhile been given one, or another party', async () => {
  const { book, parties, id: rated } = await withRatedDeal(await testBook());
  const others = await addDeal(book, { ...parties, sellerId: await addContact(book, 'Narmada') });
  const flat = { basis: 'flat', rateMilli: 100_000 };
  await setDefaultRates(book, await readProfile(book), { seller: flat, buyer: null });

  const sides = [rated, others].map((dealId) => ({
    dealId,
    side: 'seller',
    partyId: parties.sellerId,
  }));
  expect(await applyCurrentRates(book, sides)).toBe(0);
  expect(await storedDeal(book, rated)).toMatchObject({ sellerBrokeragePaise: 250_000 });
  expect(await storedDeal(book, others)).toMatchObject({ sellerBrokeragePaise: null });
});
