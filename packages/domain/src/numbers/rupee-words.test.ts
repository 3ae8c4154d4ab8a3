import { expect, it } from 'vitest';
import { languages } from '../text/language';
import { NUMBER_NAMES } from './number-names';
import { formatRupeesInWords } from './rupee-words';

it.each([
  [2_832_000, 'Twenty-Eight Thousand Three Hundred Twenty'],
  [239_150, 'Two Thousand Three Hundred Ninety-One and Paise Fifty'],
  [260_530_904, 'Twenty-Six Lakh Five Thousand Three Hundred Nine and Paise Four'],
  [1_000_001_900, 'One Crore Nineteen'],
  [125_000_000_000, 'One Hundred Twenty-Five Crore'],
  [5, 'Zero and Paise Five'],
])('writes %i paise in lakhs and crores', (paise, words) => {
  expect(formatRupeesInWords(paise, 'en')).toBe(`Rupees ${words} Only`);
});

it.each([
  [239_150, 'रुपये दो हज़ार तीन सौ इक्यानवे और पैसे पचास मात्र'],
  [1_267_920_000, 'रुपये एक करोड़ छब्बीस लाख उन्यासी हज़ार दो सौ मात्र'],
])('writes %i paise in Hindi', (paise, expected) => {
  expect(formatRupeesInWords(paise, 'hi')).toBe(expected);
});

it.each([
  [239_150, 'અંકે રૂપિયા બે હજાર ત્રણસો એકાણું અને પૈસા પચાસ પૂરા'],
  [1_267_920_000, 'અંકે રૂપિયા એક કરોડ છવ્વીસ લાખ ઓગણાએંસી હજાર બસો પૂરા'],
])('writes %i paise in Gujarati', (paise, expected) => {
  expect(formatRupeesInWords(paise, 'gu')).toBe(expected);
});

it.each(languages)('has a distinct name for each number below 100 in %s', (language) => {
  expect(NUMBER_NAMES[language]).toHaveLength(100);
  expect(new Set(NUMBER_NAMES[language]).size).toBe(100);
});
