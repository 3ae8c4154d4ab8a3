import { expect, it } from 'vitest';
import { openingFormSchema, receiptFormSchema, typedOpening, typedReceipt } from './forms';

const TODAY = '2027-01-07';
const read = (typed: object) =>
  receiptFormSchema(TODAY).safeParse({ ...typedReceipt(null, TODAY), ...typed });

it('reads amounts as people type them', () => {
  expect(read({ amount: 'Rs. 27,840/-', tds: '४८०' }).data).toMatchObject({
    amountPaise: 2_784_000,
    tdsPaise: 48_000,
    discountPaise: 0,
  });
});

it('takes a discount alone, to write off a remainder', () => {
  expect(read({ discount: '0.50' }).data).toMatchObject({ amountPaise: 0, discountPaise: 50 });
});

it.each([
  [{}, 'amount', 'amount.required'],
  [{ amount: '-5' }, 'amount', 'number.unreadable'],
  [{ amount: '5', tds: '1.234' }, 'tds', 'amount.decimals'],
  [{ amount: '9'.repeat(13) }, 'amount', 'amount.tooLarge'],
  [{ amount: '5', receiptDate: '2027-01-08' }, 'receiptDate', 'date.future'],
])('refuses %j', (typed, field, message) => {
  expect(read(typed).error?.issues).toMatchObject([{ path: [field], message }]);
});

it.each([150_050, -100, 0])('shows an opening balance of %i and reads it back', (balancePaise) => {
  const entry = { balanceDate: TODAY, balancePaise };
  expect(openingFormSchema(TODAY).parse(typedOpening(entry))).toEqual(entry);
});
