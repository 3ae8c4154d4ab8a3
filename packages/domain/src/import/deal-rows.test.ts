import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatQuantity, rateUnitName, shortRateUnit } from '../deals/unit-words';
import { isCounted, quantityUnits, rateUnits } from '../deals/units';
import { dealValue } from '../deals/value';
import { formatRupees } from '../numbers/money';
import { languages } from '../text/language';
import { questioner } from './answers';
import { dealReader } from './deal-rows';
import { layOut } from './layout';
import { readRows } from './read-rows';

const NAMES = {
  Date: '5/4/26',
  Seller: 'Kisan Agro',
  Buyer: 'Om Mill',
  Item: 'Chana',
  Status: 'Open',
};
const GOODS = { Bags: '500', Bharti: '50', Rate: '5850', Per: 'Qtl' };

async function read(goods, answers = {}) {
  const row = { ...NAMES, ...goods };
  const sheet = [Object.keys(row), Object.values(row)].map((cells, at) => ({
    line: at + 1,
    cells,
  }));
  const layout = layOut('deals', sheet, 'csv', 'broker');
  const { ask, asked } = questioner(answers);
  const { entries, problems } = await readRows(
    layout,
    dealReader(layout, 'broker', '2027-01-07', ask),
    async () => {},
  );
  return { terms: entries[0]?.terms, problem: problems[0], asked: [...asked] };
}

it.each([
  [{ Bags: '500', Bharti: '50 Kg.', Rate: 'Rs. 5,850/- per qtl' }, 146250000],
  [{ Bags: '500.00', 'Bharti (Qtl)': '0.5', 'Rate (₹/Qtl)': '5850' }, 146250000],
  [{ Bales: '100', Packing: '170', Rate: '54,500', Unit: 'candy (355.62 kg)' }, 260530904],
  [{ 'Qty (M.T.)': '25.35', 'Rate PMT': '48000' }, 121680000],
  [{ Qty: '80', Unit: 'Qtls', Rate: '1480/20kg' }, 59200000],
  [{ Qty: '80 q', 'Rate per 20 kg': '1480' }, 59200000],
  [{ Qty: '10 tons', 'Rate/Qtl': '1350', Per: '10 Kg' }, 135000000],
  [{ Qty: '25.35 MT', Rate: '48000', Per: 'M.T.' }, 121680000],
  [{ ...GOODS, Amount: '#VALUE!' }, 146250000],
  [{ ...GOODS, Bharti: '0' }, null],
  [{ ...GOODS, Bharti: '-' }, null],
])('finds the units of %o without asking', async (goods, paise) => {
  const { terms, asked } = await read(goods);
  expect([dealValue(terms), asked]).toEqual([paise, []]);
});

it.each([
  [{ Qty: '500', Rate: '5850' }, ['quantityUnit', 'rateUnit']],
  [{ Bags: '500', 'Rate per 50 kg': '2900' }, ['rateUnit']],
  [{ Bales: '100', Rate: '54500', Per: 'Candy' }, ['candy']],
  [{ Bags: '100', 'भाव प्रति मन': '1480', Status: '' }, ['maund', 'status']],
  [{ "Qty ('000 kg)": '25', 'Rate/kg': '58' }, ['quantityUnit']],
])('asks what %o leaves out', async (goods, questions) => {
  expect((await read(goods)).asked).toEqual(questions);
});

it('counts a column headed "Bags (50 kg)" in bags', async () => {
  const { terms } = await read({ 'Bags (50 kg)': '500', 'Rate/Qtl': '5850' });
  expect(terms).toMatchObject({
    quantityMilli: 500_000,
    quantityUnit: 'bag',
    unitWeightGrams: 50_000,
  });
});

it.each([
  [{ Rate: '58,50' }, 'rate', 'number.unreadable'],
  [{ Rate: '5.850,50' }, 'rate', 'number.unreadable'],
  [{ Rate: '5850-5900' }, 'rate', 'number.unreadable'],
  [{ Rate: '5850/5900' }, 'rate', 'cell.rateUnit'],
  [{ Rate: '(5850)' }, 'rate', 'number.unreadable'],
  [{ Rate: '5850.125' }, 'rate', 'rate.decimals'],
  [{ Rate: '5850/bag' }, 'rate', 'cell.twoUnits'],
  [{ Rate: '' }, 'rate', 'cell.empty'],
  [{ Per: '50 kg' }, 'rateUnit', 'cell.rateUnit'],
  [{ Bags: '-500' }, 'quantity', 'quantity.whole'],
  [{ Bags: '500 x 50' }, 'quantity', 'cell.unit'],
  [{ Bharti: '#REF!' }, 'unitWeight', 'cell.error'],
  [{ Item: '???? ???' }, 'item', 'cell.lostLetters'],
  [{ Item: 'x'.repeat(61) }, 'item', 'text.tooLong'],
  [{ Buyer: 'N/A' }, 'buyer', 'cell.empty'],
  [{ Date: '7/2/27' }, 'date', 'date.tooFar'],
  [{ Status: 'half' }, 'status', 'cell.status'],
])('refuses the row for %o', async (cells, field, message) => {
  expect((await read({ ...GOODS, ...cells })).problem).toMatchObject({ line: 2, field, message });
});

it('reads back any goods as the app itself words them', async () => {
  const goods = fc
    .record({
      quantityMilli: fc.integer({ min: 1, max: 100_000 }),
      quantityUnit: fc.constantFrom(...quantityUnits),
      ratePaise: fc.integer({ min: 1, max: 1e9 }),
      rateUnit: fc.constantFrom(...rateUnits),
    })
    .map((some) => ({
      ...some,
      quantityMilli: some.quantityMilli * (isCounted(some.quantityUnit) ? 1000 : 1),
    }));
  await fc.assert(
    fc.asyncProperty(goods, fc.constantFrom(...languages), async (some, language) => {
      const [Qty, Rate] = [formatQuantity(some, language), formatRupees(some.ratePaise)];
      expect(
        (await read({ Qty, Rate, Unit: rateUnitName(some.rateUnit, language) })).terms,
      ).toMatchObject(some);
      expect(
        (await read({ Qty, Rate: Rate + shortRateUnit(some.rateUnit, language) })).terms,
      ).toMatchObject(some);
    }),
  );
});
