import { addDeal, addParties } from './entries';

/** Seller 10 a quintal, buyer 3 a bag. */
export const USUAL_BROKERAGE = {
  seller: { basis: 'per_quintal', rateMilli: 10_000 },
  buyer: { basis: 'per_unit', rateMilli: 3000 },
};

export function truck(bags, fields = {}) {
  return {
    deliveryDate: '2027-01-07',
    quantityMilli: bags * 1000,
    quantityUnit: 'bag',
    netWeightGrams: null,
    truckNo: null,
    billNo: null,
    ...fields,
  };
}

/** They leave 20 of the chana deal's 500 bags pending. */
export const TWO_TRUCKS = [
  truck(300, { netWeightGrams: 14_940_000 }),
  truck(180, { netWeightGrams: 8_975_000 }),
];

/** The deal's row, with the columns that its deliveries decide. */
export function storedDeal(book, id) {
  return book.db.selectFrom('deals').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function withRatedDeal(book) {
  const parties = await addParties(book);
  const id = await addDeal(book, { ...parties, brokerage: USUAL_BROKERAGE });
  await book.sync();
  return { book, parties, id };
}
