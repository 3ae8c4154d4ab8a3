import type { QuantityUnit } from '../deals/units';
import type { TradeRole } from '../workspaces/workspace';
import type { DealField } from './fields';
import { headingReader } from './heading-reader';
import { readQuantityUnit, readRateUnit } from './unit-cells';
import { wordsOf } from './vocabulary';

/** A meaning that is not a field is resolved from the other columns. */
type Meaning = DealField | 'unit' | 'party' | 'weight' | 'trucks' | 'serial';

const readName = headingReader<Exclude<Meaning, 'trucks'>>({
  date: 'date, dt, dated, deal date, sauda date, date of sauda, contract date, bargain date, order date, booking date, trade date, tarikh, tareekh, dinank, दिनांक, तारीख, तिथि, सौदा दिनांक, सौदा तारीख, તારીખ, સોદા તારીખ, સોદાની તારીખ',
  seller:
    'seller, sellers, seller party, selling party, seller firm, supplier, vendor, sold by, bechwal, bikwal, vikreta, विक्रेता, बेचवाल, बिकवाल, बेचने वाला, सेलर, વેચનાર, વેચનારનું નામ, વેચવાલ',
  buyer:
    'buyer, buyers, buyer party, buying party, buyer firm, purchaser, customer, sold to, kharidar, khariddar, lewal, leval, kreta, खरीदार, खरीददार, क्रेता, लेवाल, लिवाल, खरीदने वाला, ग्राहक, ખરીદનાર, ખરીદનારનું નામ, લેનાર, લેવાલ',
  broker: 'broker, broker firm, dalal, agent, through, दलाल, ब्रोकर, દલાલ',
  item: 'item, items, commodity, product, goods, material, crop, maal, mal, jins, माल, जिंस, जिन्स, वस्तु, आइटम, उपज, फसल, માલ, જણસ, જણસી',
  quality:
    'quality, variety, grade, qlty, marka, brand, kism, क्वालिटी, गुणवत्ता, किस्म, मार्का, ગુણવત્તા, ક્વોલિટી, જાત',
  quantity:
    'quantity, qty, qnty, total qty, total quantity, nag, matra, मात्रा, नग, तादाद, જથ્થો, નંગ',
  quantityUnit: 'quantity unit, qty unit, मात्रा इकाई, જથ્થાનો એકમ',
  unitWeight:
    'bag kg, bag weight, bag wt, bag size, weight per bag, wt per bag, kg per bag, weight/bag, wt/bag, kg/bag, kgs/bag, weight per bale, bale weight, unit weight, packing, pack size, bharti, bharati, भरती, भर्ती, पैकिंग, बोरी वजन, वजन प्रति बोरी, ભરતી',
  rate: 'rate, price, unit price, sauda rate, bhav, bhaav, bhao, dar, भाव, दर, रेट, मूल्य, कीमत, ભાવ',
  rateUnit: 'per, rate unit, rate per, price unit, rate basis, प्रति, भाव इकाई, दर इकाई, ભાવનો એકમ',
  total:
    'total, amount, amt, value, total amount, total value, rakam, रकम, राशि, कुल, कुल राशि, कुल रकम, રકમ, કુલ, કુલ રકમ',
  deliveryTerms:
    'delivery, delivery terms, delivery term, delivery condition, delivery period, delivery date, डिलीवरी, डिलिवरी, डिलीवरी शर्त, डिलीवरी शर्तें, ડિલિવરી, ડિલિવરીની શરત',
  paymentTerms:
    'payment, payment terms, payment term, payment condition, payment days, भुगतान, पेमेंट, भुगतान शर्त, भुगतान शर्तें, ચુકવણી, ચુકવણીની શરત, પેમેન્ટ',
  status: 'status, deal status, sauda status, स्थिति, स्टेटस, સ્થિતિ',
  notes:
    'notes, note, remarks, remark, comments, comment, narration, टिप्पणी, नोट, रिमार्क, विवरण, નોંધ',
  reference:
    'deal no, deal #, deal, deal id, sauda, contract, bargain, order, ref, reference, voucher, vch, सौदा, सौदा क्रमांक, સોદા, સોદો',
  sellerCity: 'seller city, seller station, seller place, विक्रेता शहर, વેચનારનું ગામ',
  buyerCity: 'buyer city, buyer station, buyer place, खरीदार शहर, ખરીદનારનું ગામ',
  brokerCity: 'broker city, broker station, दलाल शहर, દલાલનું ગામ',
  unit: 'unit, units, uom, ikai, इकाई, यूनिट, એકમ',
  party: 'party, firm, पार्टी, फर्म, પાર્ટી, પાર્ટીનું નામ, પેઢી',
  weight: 'weight, wt, net weight, net wt, total weight, vajan, wajan, वजन, વજન',
  serial: '#, no, sr, s no, sl, serial, क्र, क्र सं, क्रम, क्रमांक, ક્રમ',
});

/** The ways to cut a heading into a name and the unit after it, the longest unit first. */
function cuts(heading: string): { name: string; unit: string }[] {
  const words = wordsOf(heading).slice(0, 10);
  return words.map((_, at) => ({
    name: words.slice(0, at).join(' '),
    unit: words.slice(at).join(' '),
  }));
}

/** From `Bags (50 kg)`, `No. of bales` or `Qty (M.T.)`. A unit after a number is not the column's. */
export function headingQuantityUnit(heading: string): QuantityUnit | undefined {
  const words = wordsOf(heading.replace(/\d[^]*/, ''));
  return words
    .map((word, at) => readQuantityUnit(words.slice(at).join(' ')) ?? readQuantityUnit(word))
    .find(Boolean);
}

/** From `Rate/Qtl` or `Bhav (Rs per 20 kg)`. Not from `Rate per 50 kg`, though it ends in kg. */
export function headingRateUnit(heading: string): ReturnType<typeof readRateUnit> {
  return cuts(heading)
    .map(({ name, unit }) => (/\d/.test(name) ? undefined : readRateUnit(unit)))
    .find(Boolean);
}

/** Matches `Bags`, `Bags Qty` and `बोरी संख्या`. Not `Bale No`, which holds an identifier. */
function isCountHeading([first = '', ...rest]: readonly string[]): boolean {
  const unit = readQuantityUnit(first);
  return (
    unit !== undefined &&
    rest.every((word) => /^(qty|nos|की|संख्या)$/.test(word) || readQuantityUnit(word) === unit)
  );
}

function getMeaning(heading: string): Meaning | undefined {
  const words = wordsOf(heading.replace(/\([^]*/, ''));
  if (isCountHeading(words) && readQuantityUnit(words[0] ?? '') === 'truck') return 'trucks';
  for (const { name, unit } of cuts(heading).reverse()) {
    const named = readName(name);
    if (named === 'rate' && readName(heading) !== 'rateUnit' && readRateUnit(unit)) return named;
    if (!readQuantityUnit(unit)) continue;
    if (named === 'unitWeight') return named;
    if (named === 'quantity' || named === 'weight') return readName(heading) ?? named;
    if (/^(|total|(no|nos|number)( of)?)$/.test(name)) return 'quantity';
  }
  return readName(heading) ?? (isCountHeading(words) ? 'quantity' : undefined);
}

const COUNTERPARTY = { seller: 'buyer', buyer: 'seller', broker: null } as const;

export function getDealFields(
  headings: readonly string[],
  ownerRole: TradeRole,
): (DealField | null)[] {
  const meanings = headings.map(getMeaning);
  return meanings.map((meaning, column) => {
    switch (meaning) {
      case 'party':
        return COUNTERPARTY[ownerRole];
      case 'serial':
        return meanings.includes('reference') ? null : 'reference';
      case 'weight':
        // Beside a count of bags it may be the weight of one or of all.
        return meanings.includes('quantity') ? null : 'quantity';
      case 'trucks':
        // Beside another quantity column, it usually holds registration numbers.
        return meanings.includes('quantity') || meanings.includes('weight') ? null : 'quantity';
      case 'unit': {
        const before = meanings[column - 1];
        const followsBareQuantity =
          (before === 'quantity' || before === 'weight') &&
          !headingQuantityUnit(headings[column - 1] ?? '');
        return followsBareQuantity || meanings.includes('rateUnit') ? 'quantityUnit' : 'rateUnit';
      }
      default:
        return meaning ?? null;
    }
  });
}
