import type { Deal } from '@dealbook/domain/deals/deal';
import {
  deliveredGoods,
  deliveredQuantity,
  pendingQuantity,
} from '@dealbook/domain/deliveries/goods';
import { formatRupees } from '@dealbook/domain/numbers/money';
import { useTranslation } from 'react-i18next';
import { useDeliveries } from './use-deliveries';
import { useQuantityWords } from './use-quantity-words';

/** Sentences on what marking the deal delivered would settle. None while it has no deliveries. */
export function useClosingWords(deal: Deal): string[] {
  const { t } = useTranslation('deliveries', { keyPrefix: 'closing' });
  const inWords = useQuantityWords(deal);
  const deliveries = useDeliveries(deal.id);
  if (!deliveries?.length) return [];
  const pending = pendingQuantity(deal, deliveries);
  const quantity = inWords(deliveredQuantity(deal, deliveries));
  const { valuePaise } = deliveredGoods(deal, deliveries);
  const counts = t('counts', {
    goods: valuePaise === null ? quantity : `${quantity}, ${formatRupees(valuePaise)}`,
  });
  return pending > 0 ? [t('short', { pending: inWords(pending) }), counts] : [counts];
}
