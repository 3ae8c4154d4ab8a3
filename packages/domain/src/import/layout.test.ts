import { expect, it } from 'vitest';
import { getDealFields } from './deal-headings';
import { reassign } from './fields';
import { layOut } from './layout';

function layoutOf(kind, lines, ownerRole = 'broker') {
  const rows = lines.map((line, index) => ({ line: index + 1, cells: line.split('|') }));
  return layOut(kind, rows, 'csv', ownerRole);
}

it.each([
  [
    "S.No|Dt.|Seller's Name|BUYER NAME|Qty (MT)|Rate/Qtl",
    'reference|date|seller|buyer|quantity|rate',
  ],
  [
    'Sr|Contract No|Date / दिनांक|विक्रेता का नाम|ख़रीदार|बोरी संख्या',
    '|reference|date|seller|buyer|quantity',
  ],
  ['Qty|Unit|Rate|Unit', 'quantity|quantityUnit|rate|rateUnit'],
  ['Bags|Unit|Rate|Bag Kg|Total|Total Kg', 'quantity|rateUnit|rate|unitWeight|total|'],
  ['Bags|Weight|Weight per bag (kg)|Rate per bag|Rate Per', 'quantity||unitWeight|rate|rateUnit'],
  ['Bags|Kg/Bag|Bhav (Rs per 20 kg)', 'quantity|unitWeight|rate'],
  ['Item|Weight (Qtl)|Rate per 50 kg|Brokerage Rate|Payment Date', 'item|quantity|rate||'],
])('knows the deal headings %s', (headings, fields) => {
  expect(layoutOf('deals', [headings]).columns.join('|')).toBe(fields);
});

it.each([
  [
    'Name|Given Name|Family Name|Phone 1 - Type|Phone 1 - Value|Address 1 - City|Organization 1 - Name',
    'name||||phone|city|firm',
  ],
  [
    'First Name|Middle Name|Last Name|Phonetic First Name|Organization Name|Phone 1 - Label|Phone 1 - Value|Phone 2 - Value',
    'name|name|name||firm||phone|phone',
  ],
  ['Party Name|Contact Person|Contact No.|Mobile 2|GST No', 'firm|name|phone|phone|taxId'],
  ['Party Name|Firm|Station|Type', 'name|firm|city|categories'],
])('knows the contact headings %s', (headings, fields) => {
  expect(layoutOf('contacts', [headings]).columns.join('|')).toBe(fields);
});

it("takes a mill's party for its buyer, and leaves out its own side", () => {
  expect(layoutOf('deals', ['Date|Party|Seller|Dalal'], 'seller').columns).toEqual([
    'date',
    'buyer',
    null,
    'broker',
  ]);
});

it('keeps every row of a list with no headings, though a cell reads like one', () => {
  expect(layoutOf('contacts', ['Hari|Dhar|Mandi board', 'Om|Satna|Customer']).rows).toHaveLength(2);
  expect(
    layoutOf('contacts', ['Om|9826011223|Customer', 'Hari|9425033445|Dalal']).rows,
  ).toHaveLength(2);
});

it('moves a field to its new column, but lets a name take several', () => {
  expect(reassign(['rate', null], 1, 'rate')).toEqual([null, 'rate']);
  expect(reassign(['name', null], 1, 'name')).toEqual(['name', 'name']);
});

it.each(['Lorry No', 'Truck', 'गाड़ी संख्या', 'Bale No.'])(
  'does not take a "%s" column before the bags for the quantity',
  (heading) => {
    expect(getDealFields([heading, 'Bags'], 'broker')).toEqual([null, 'quantity']);
  },
);

it('takes a column of trucks for the quantity when no other column is', () => {
  expect(getDealFields(['Trucks', 'Rate'], 'broker')).toEqual(['quantity', 'rate']);
});
