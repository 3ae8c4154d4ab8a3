import type { NamedDeal } from '@dealbook/domain/deals/named-deal';
import { formatKilograms, formatQuantity, rateUnitName } from '@dealbook/domain/deals/unit-words';
import { formatRupees } from '@dealbook/domain/numbers/money';
import { tradeRoles } from '@dealbook/domain/workspaces/workspace';
import type { TFunction } from 'i18next';
import type { Language } from '@dealbook/domain/text/language';

/** The terms of a deal, for the owner to enter it again from. */
export function unsentDealText(
  deal: NamedDeal,
  date: string,
  t: TFunction<'session'>,
  language: Language,
): string {
  const facts = [
    ['date', date],
    ...tradeRoles.map((role) => {
      const party = deal.parties[role];
      return [role, party?.contact && party.name] as const;
    }),
    ['item', deal.item],
    ['quality', deal.quality],
    ['quantity', formatQuantity(deal, language)],
    ['weight', deal.unitWeightGrams && formatKilograms(deal.unitWeightGrams, language)],
    ['rate', `${formatRupees(deal.ratePaise)} ${rateUnitName(deal.rateUnit, language)}`],
    ['delivery', deal.deliveryTerms],
    ['payment', deal.paymentTerms],
    ['notes', deal.notes],
  ] as const;
  return facts
    .flatMap(([name, value]) => (value ? [`${t(`facts.${name}`)}: ${value}`] : []))
    .join('\n');
}
