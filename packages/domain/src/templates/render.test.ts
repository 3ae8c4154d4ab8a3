import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { chanaDeal } from '../../../../test/support/entries';
import { languages } from '../text/language';
import { defaultBody } from './default-body';
import { placeholderValues } from './placeholders';
import { renderMessage, renderTemplate } from './render';
import { templateFormSchema, templateKinds } from './template';
import { templateWarnings } from './warnings';

const LINK = 'https://book.example/c/0123456789abcdef';
const party = (name) => ({ name, contact: null });
const parties = { seller: party('Malwa'), buyer: party('Ganesh'), broker: party('Sharma') };
const business = { firmName: 'Sharma', phone: '+919826012345', signature: 'Thank you' };

function values(fields = {}, messageLanguage = 'en') {
  const deal = chanaDeal({ dealNo: 12, parties, ...fields });
  return placeholderValues(deal, { ...business, messageLanguage }, LINK);
}

test.each([
  ['Item: {item}\nQuality: {quality}', {}, 'Item: Chana'],
  ['Item: {item}\r\nQuality: {quality}\r\nEnd', {}, 'Item: Chana\nEnd'],
  ['{item} {quality}\n{rate}', {}, '₹5,850'],
  ['A\n\n{notes}\n\nB\n\n\nC', {}, 'A\n\nB\n\n\nC'],
  ['{itme} {Item} {constructor} {} {{item}}', {}, '{itme} {Item} {constructor} {} {Chana}'],
  ['{total}', { unitWeightGrams: null }, ''],
  ['{total}', { rateUnit: 'per_bale' }, ''],
  ['{dealNo}', { dealNo: null }, 'Pending'],
  ['{bags}|{quantity}|{bagKg}', { quantityMilli: 1_200_000 }, '1200|1,200 bags|50'],
  [
    '{bags}|{quantity}',
    { quantityMilli: 25_350, quantityUnit: 'tonne' },
    '25.35 tonnes|25.35 tonnes',
  ],
])('%j with %j reads %j', (body, fields, text) => {
  expect(renderTemplate(body, values(fields))).toBe(text);
});

test('a value is never scanned for placeholders or patterns', () => {
  const piece = fc.constantFrom('{quality}', '{rate}', '$&', '$1', '\n\n\n', '{', '}', 'चना');
  fc.assert(
    fc.property(fc.string({ unit: piece, minLength: 1 }), (notes) => {
      expect(renderTemplate('<{notes}>', values({ notes }))).toBe(`<${notes}>`);
    }),
  );
});

test("a buyer's default message gives the terms, keeps the notes back and ends with the link", () => {
  const text = renderTemplate(defaultBody('buyer', 'en'), values({ notes: 'Slow payer' }));
  expect(text).toBe(`*Purchase confirmation*

Deal no.: 12
Date: 7 Jan 2027
Seller: Malwa
Buyer: Ganesh
Broker: Sharma
Item: Chana
Quantity: 500 bags
Packing: 50 kg
Rate: ₹5,850 per quintal
Total: ₹14,62,500

Sharma
+91 98260 12345
Thank you

Please check and confirm: ${LINK}`);
});

describe.each(languages)('the defaults in %s', (language) => {
  test.each(templateKinds)('for %s fit the limit and raise no warning', (kind) => {
    const body = defaultBody(kind, language);
    expect(templateFormSchema.parse({ body })).toEqual({ body });
    expect(templateWarnings(body)).toEqual([]);
    expect(renderTemplate(body, values({}, language)).endsWith(LINK)).toBe(kind !== 'general');
  });
});

test('a Hindi message words its units in Hindi', () => {
  expect(renderTemplate(defaultBody('seller', 'hi'), values({}, 'hi'))).toContain(
    'मात्रा: 500 बोरी\nभरती: 50 किलो\nभाव: ₹5,850 प्रति क्विंटल',
  );
});

test('several deals share their headings and one signature', () => {
  const part = (heading, item) => ({
    body: `${heading}\n\n{item}\n\nBye\n\n{rate}`,
    values: values({ item }),
  });
  expect(renderMessage([part('Bought', 'A'), part('Sold', 'B'), part('Bought', 'A')])).toBe(
    'Bought\n\nA\n₹5,850\n\nA\n₹5,850\n\nSold\n\nB\n₹5,850\n\nBye',
  );
});

test('the editor is warned once of each unknown name and each optional value in company', () => {
  expect(templateWarnings('{itme} {itme}\n{item} {quality}\n{rate} {rateUnit}\n{notes}')).toEqual([
    { kind: 'unknown', name: 'itme' },
    { kind: 'sharesLine', name: 'quality' },
  ]);
});
