import { describe, expect, it } from 'vitest';
import { NO_BROKERAGE } from '../brokerage/brokerage-rate';
import { blankDeal, type DealEntry } from './deal-form';
import { anotherAfter, dealWith, repeatOf, unitsFollowing } from './next-deal';

const today = '2027-01-07';
const blank = blankDeal(today);
const cotton: DealEntry = {
  ...blankDeal('2027-01-02'),
  item: 'Cotton',
  quantityMilli: 100_000,
  quantityUnit: 'bale',
  unitWeightGrams: 170_000,
  ratePaise: 5_450_000,
  rateUnit: 'per_candy_355',
  paymentTerms: '7 days',
  notes: 'Truck on Monday',
  buyerId: 'kaveri',
  brokerage: NO_BROKERAGE,
};

describe('the next deal', () => {
  it('repeats everything but the date and the notes', () => {
    expect(repeatOf(cotton, today)).toMatchObject({
      dealDate: today,
      notes: '',
      item: 'Cotton',
      rate: '54500',
      buyerId: 'kaveri',
    });
  });

  it('keeps only the date, parties and terms for another item', () => {
    expect(anotherAfter(cotton)).toEqual({
      ...blankDeal('2027-01-02'),
      buyerId: 'kaveri',
      paymentTerms: '7 days',
    });
  });

  it("never puts a contact on the business's own side", () => {
    const deal = dealWith(
      { id: 'malwa', categories: ['seller'] },
      { ownerRole: 'seller', today, side: 'seller' },
    );
    expect(deal).toMatchObject({ sellerId: null, buyerId: 'malwa' });
  });

  it("takes the item's last units and weight", () => {
    expect(unitsFollowing(cotton, blank)).toEqual({
      quantityUnit: 'bale',
      unitWeight: '170',
      rateUnit: 'per_candy_355',
    });
  });

  it('never changes the unit of a number that is already typed', () => {
    expect(unitsFollowing(cotton, { ...blank, quantity: '500', rate: '7000' })).toEqual({
      quantityUnit: 'bag',
      unitWeight: '',
      rateUnit: 'per_quintal',
    });
  });
});
