import type { DealHistory } from '@dealbook/book/history/deal-history';
import { formatBrokerageRate } from '@dealbook/domain/brokerage/rate-words';
import type { NewDeal } from '@dealbook/domain/deals/deal';
import { formatKilograms, formatQuantity, rateUnitName } from '@dealbook/domain/deals/unit-words';
import type { NewDelivery } from '@dealbook/domain/deliveries/delivery';
import { formatRupees } from '@dealbook/domain/numbers/money';
import { useTranslation } from 'react-i18next';
import type { history } from '../../i18n/en/history';
import { useDates } from '../../i18n/use-dates';
import { useLanguage } from '../../i18n/use-language';

/** A row in the user's words: always the same facts in the same order, empty ones as null. */
export type Facts = [name: keyof typeof history.fact, value: string | null][];

interface FactWords {
  ofDeal: (deal: NewDeal) => Facts;
  ofDelivery: (delivery: NewDelivery) => Facts;
}

export function useFacts(names: DealHistory['names']): FactWords {
  const { t } = useTranslation('deals');
  const language = useLanguage();
  const { full } = useDates();
  const party = (id: string | null): string | null => names[id ?? ''] ?? null;
  const weight = (grams: number | null): string | null =>
    grams === null ? null : formatKilograms(grams, language);
  const brokerage = (deal: NewDeal, side: 'seller' | 'buyer'): string | null => {
    const rate = deal.brokerage[side];
    return rate && formatBrokerageRate(rate, deal.quantityUnit, language);
  };

  return {
    ofDeal: (deal) => [
      ['date', full(deal.dealDate)],
      ['seller', party(deal.sellerId)],
      ['buyer', party(deal.buyerId)],
      ['broker', party(deal.brokerId)],
      ['item', deal.item],
      ['quality', deal.quality],
      ['quantity', formatQuantity(deal, language)],
      ['weight', weight(deal.unitWeightGrams)],
      ['rate', `${formatRupees(deal.ratePaise)} ${rateUnitName(deal.rateUnit, language)}`],
      ['delivery', deal.deliveryTerms],
      ['payment', deal.paymentTerms],
      ['notes', deal.notes],
      ['sellerBrokerage', brokerage(deal, 'seller')],
      ['buyerBrokerage', brokerage(deal, 'buyer')],
      ['status', t(`status.${deal.status}`)],
      ['reference', deal.reference],
    ],
    ofDelivery: (delivery) => [
      ['date', full(delivery.deliveryDate)],
      ['quantity', formatQuantity(delivery, language)],
      ['netWeight', weight(delivery.netWeightGrams)],
      ['truck', delivery.truckNo],
      ['bill', delivery.billNo],
    ],
  };
}
