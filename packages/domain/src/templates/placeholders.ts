import { formatPhone } from '../contacts/phone';
import { formatDate } from '../dates/date-words';
import type { NamedDeal } from '../deals/named-deal';
import { formatQuantity, rateUnitName } from '../deals/unit-words';
import { dealValue } from '../deals/value';
import { plainDecimal } from '../numbers/decimal';
import { formatRupees } from '../numbers/money';
import type { Language } from '../text/language';
import type { Profile } from '../workspaces/profile';

export const placeholders = [
  'dealNo',
  'date',
  'item',
  'quality',
  'quantity',
  'bags',
  'bagKg',
  'rate',
  'rateUnit',
  'total',
  'delivery',
  'payment',
  'buyer',
  'seller',
  'broker',
  'business',
  'notes',
  'confirmLink',
] as const;

export type Placeholder = (typeof placeholders)[number];

/** Null is an empty value. */
export type PlaceholderValues = Record<Placeholder, string | null>;

export type Business = Pick<
  Profile,
  'firmName' | 'addressLine' | 'phone' | 'taxId' | 'signature' | 'messageLanguage'
>;

/** Anything that looks like a placeholder, known or not. */
export const BRACED = /\{([^{}\n]+)\}/g;

const PENDING: Record<Language, string> = { en: 'Pending', hi: 'मिलना बाकी', gu: 'મળવાનો બાકી' };

export function isPlaceholder(name: string): name is Placeholder {
  return placeholders.some((known) => known === name);
}

export function bracedNames(text: string): string[] {
  return (text.match(BRACED) ?? []).map((braced) => braced.slice(1, -1));
}

export function placeholdersIn(text: string): Placeholder[] {
  return bracedNames(text).filter(isPlaceholder);
}

export function businessLines({
  firmName,
  addressLine,
  phone,
  taxId,
  signature,
}: Business): string {
  return [firmName, addressLine, phone && formatPhone(phone), taxId, signature]
    .filter(Boolean)
    .join('\n');
}

export function placeholderValues(
  deal: NamedDeal,
  business: Business,
  confirmLink: string | null,
): PlaceholderValues {
  const language = business.messageLanguage;
  const quantity = formatQuantity(deal, language);
  const total = dealValue(deal);
  return {
    dealNo: deal.dealNo === null ? PENDING[language] : String(deal.dealNo),
    date: formatDate(deal.dealDate, language),
    item: deal.item,
    quality: deal.quality,
    quantity,
    bags: deal.quantityUnit === 'bag' ? plainDecimal(deal.quantityMilli, 3) : quantity,
    bagKg: deal.unitWeightGrams === null ? null : plainDecimal(deal.unitWeightGrams, 3),
    rate: formatRupees(deal.ratePaise),
    rateUnit: rateUnitName(deal.rateUnit, language),
    total: total === null ? null : formatRupees(total),
    delivery: deal.deliveryTerms,
    payment: deal.paymentTerms,
    buyer: deal.parties.buyer?.name ?? null,
    seller: deal.parties.seller?.name ?? null,
    broker: deal.parties.broker?.name ?? null,
    business: businessLines(business),
    notes: deal.notes,
    confirmLink,
  };
}
