import { unitName } from '../deals/unit-words';
import type { Language } from '../text/language';

/** What a party reads beside each of a deal's terms, in a message and on its confirmation page. */
const LABELS = {
  '{dealNo}': { en: 'Deal no.', hi: 'सौदा नं.', gu: 'સોદા નં.' },
  '{date}': { en: 'Date', hi: 'तारीख', gu: 'તારીખ' },
  '{seller}': { en: 'Seller', hi: 'विक्रेता', gu: 'વેચનાર' },
  '{buyer}': { en: 'Buyer', hi: 'खरीदार', gu: 'ખરીદનાર' },
  '{broker}': { en: 'Broker', hi: 'दलाल', gu: 'દલાલ' },
  '{item}': { en: 'Item', hi: 'माल', gu: 'માલ' },
  '{quality}': { en: 'Quality', hi: 'क्वालिटी', gu: 'ક્વોલિટી' },
  '{quantity}': { en: 'Quantity', hi: 'मात्रा', gu: 'જથ્થો' },
  '{bagKg} kg': { en: 'Packing', hi: 'भरती', gu: 'ભરતી' },
  '{rate} {rateUnit}': { en: 'Rate', hi: 'भाव', gu: 'ભાવ' },
  '{total}': { en: 'Total', hi: 'कुल रकम', gu: 'કુલ રકમ' },
  '{delivery}': { en: 'Delivery', hi: 'डिलीवरी', gu: 'ડિલિવરી' },
  '{payment}': { en: 'Payment', hi: 'भुगतान', gu: 'ચુકવણી' },
} satisfies Record<string, Record<Language, string>>;

interface TermLine {
  label: string;
  /** A template for the value. */
  body: string;
}

/** Everything that a party is told of a deal. Notes and brokerage are not among it. */
export function termLines(language: Language): TermLine[] {
  return Object.entries(LABELS).map(([body, labels]) => ({
    label: labels[language],
    body: body.replace(/kg$/, unitName('kg', language)),
  }));
}
