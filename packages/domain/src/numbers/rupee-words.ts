import type { Language } from '../text/language';
import { NUMBER_NAMES } from './number-names';

const SCALES: readonly { size: bigint; names: Record<Language, string> }[] = [
  { size: 10_000_000n, names: { en: 'Crore', hi: 'करोड़', gu: 'કરોડ' } },
  { size: 100_000n, names: { en: 'Lakh', hi: 'लाख', gu: 'લાખ' } },
  { size: 1000n, names: { en: 'Thousand', hi: 'हज़ार', gu: 'હજાર' } },
  { size: 100n, names: { en: 'Hundred', hi: 'सौ', gu: 'સો' } },
];

/** `paise` is null for a whole number of rupees. */
const AMOUNT_FORMATS: Record<Language, (rupees: string, paise: string | null) => string> = {
  en: (rupees, paise) => `Rupees ${rupees}${paise ? ` and Paise ${paise}` : ''} Only`,
  hi: (rupees, paise) => `रुपये ${rupees}${paise ? ` और पैसे ${paise}` : ''} मात्र`,
  gu: (rupees, paise) => `અંકે રૂપિયા ${rupees}${paise ? ` અને પૈસા ${paise}` : ''} પૂરા`,
};

/** Gujarati writes a multiple of 100 as one word, and 200 is irregular. */
function spellGujaratiHundreds(multiplier: bigint): string {
  return multiplier === 2n ? 'બસો' : `${spellNumber(multiplier, 'gu')}સો`;
}

function spellNumber(value: bigint, language: Language): string {
  const scale = SCALES.find(({ size }) => value >= size);
  if (!scale) return NUMBER_NAMES[language][Number(value)] ?? '';
  const multiplier = value / scale.size;
  const remainder = value % scale.size;
  const leadingWords =
    language === 'gu' && scale.size === 100n
      ? spellGujaratiHundreds(multiplier)
      : `${spellNumber(multiplier, language)} ${scale.names[language]}`;
  return remainder === 0n ? leadingWords : `${leadingWords} ${spellNumber(remainder, language)}`;
}

/** `Rupees Two Lakh Five Hundred and Paise Fifty Only`, which cannot be misread as 550. */
export function formatRupeesInWords(totalPaise: number | bigint, language: Language): string {
  const rupees = BigInt(totalPaise) / 100n;
  const paise = BigInt(totalPaise) % 100n;
  return AMOUNT_FORMATS[language](
    spellNumber(rupees, language),
    paise === 0n ? null : spellNumber(paise, language),
  );
}
