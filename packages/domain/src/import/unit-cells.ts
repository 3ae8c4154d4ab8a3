import type { QuantityUnit, RateUnit } from '../deals/units';
import { westernDigits } from '../text/digits';
import { vocabulary, wordsOf } from './vocabulary';

export const readQuantityUnit = vocabulary<QuantityUnit>({
  bag: 'bag, bags, bg, bgs, bori, boris, bora, bore, boriya, katta, katte, kattas, guni, बोरी, बोरा, बोरे, बोरियां, कट्टा, कट्टे, बैग, ગુણી, બોરી',
  bale: 'bale, bales, gaanth, ganth, gansdi, गांठ, गांठें, गठान, ગાંસડી',
  tin: 'tin, tins, dabba, dabbe, टिन, टीन, डिब्बा, डिब्बे, ડબ્બા',
  truck: 'truck, trucks, lorry, lorries, gadi, gaadi, गाड़ी, ट्रक, ગાડી',
  kg: 'kg, kgs, kilo, kilos, kilogram, kilograms, किलो, किग्रा, किलोग्राम, કિલો',
  quintal:
    'quintal, quintals, q, qt, qtl, qtls, ql, qntl, qnt, quintel, kwintal, क्विंटल, क्विन्टल, कुंतल, कुन्तल, कुंटल, क्वि, ક્વિન્ટલ',
  tonne: 'tonne, tonnes, ton, tons, t, mt, mts, metric ton, metric tons, metric tonne, टन, ટન',
});

const RATE_UNITS = new Map<string, RateUnit>([
  ['quintal', 'per_quintal'],
  ['100 kg', 'per_quintal'],
  ['bag', 'per_bag'],
  ['kg', 'per_kg'],
  ['1 kg', 'per_kg'],
  ['tonne', 'per_tonne'],
  ['pmt', 'per_tonne'],
  ['1000 kg', 'per_tonne'],
  ['bale', 'per_bale'],
  ['tin', 'per_tin'],
  ['10 kg', 'per_10kg'],
  ['20 kg', 'per_20kg'],
  ['40 kg', 'per_40kg'],
  ['355.62 kg', 'per_candy_355'],
  ['356 kg', 'per_candy_356'],
]);

const FILLERS = new Set([
  'per',
  'prati',
  'in',
  'rs',
  'inr',
  'rupees',
  'प्रति',
  'रु',
  'रुपये',
  'પ્રતિ',
  'દીઠ',
  'રૂ',
]);

const readRegionalUnit = vocabulary({
  candy: 'candy, khandi, खंडी, कैंडी, ખાંડી',
  maund: 'maund, mann, man, मन, મણ',
});

/** Markets disagree on a candy and a maund, so without their kilograms they are not yet a unit. */
export function readRateUnit(text: string): RateUnit | 'candy' | 'maund' | 'unstated' | undefined {
  const words = wordsOf(text).filter((word) => !FILLERS.has(word));
  if (words.length === 0) return 'unstated';
  const measure = words.filter((word) => !readRegionalUnit(word));
  if (measure.length === 0) return readRegionalUnit(words.join(' '));
  const spelt = measure.map((word) => readQuantityUnit(word) ?? word).join(' ');
  return RATE_UNITS.get(readQuantityUnit(measure.join(' ')) ?? spelt);
}

/** `Rs. 1,480/- per 20 kg` is `Rs. 1,480` and `per 20 kg`. A unit begins with a word or a slash. */
export function splitAmount(cell: string): { number: string; unit: string } {
  const text = westernDigits(cell);
  const [amount = '', number = ''] = /^(\D*\d[\d,.]*)(?:\s?\/[-=])?/.exec(text) ?? [];
  const unit = text.slice(amount.length).trim();
  return amount && /^($|[\p{L}/(₹])/u.test(unit) ? { number, unit } : { number: text, unit: '' };
}
