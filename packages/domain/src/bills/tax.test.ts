import { expect, it } from 'vitest';
import { gstOn, taxName } from './tax';

const shown = (taxes: ReturnType<typeof gstOn>) => taxes.map((tax) => [taxName(tax), tax.paise]);

it('splits 18% of 24,000 into 2,160 CGST and 2,160 SGST within one state', () => {
  expect(shown(gstOn(2_400_000, 18, true))).toEqual([
    ['CGST 9%', 216_000],
    ['SGST 9%', 216_000],
  ]);
});

it('charges IGST across states', () => {
  expect(shown(gstOn(2_400_000, 18, false))).toEqual([['IGST 18%', 432_000]]);
});

it('rounds each half up by itself, so that the two are equal', () => {
  expect(shown(gstOn(239_150, 18, true))).toEqual([
    ['CGST 9%', 21_524],
    ['SGST 9%', 21_524],
  ]);
  expect(shown(gstOn(100, 5, true))[0]).toEqual(['CGST 2.5%', 3]);
});
