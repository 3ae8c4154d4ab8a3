import { findSameConsignment } from '@dealbook/book/deliveries/consignments';
import type { Deal } from '@dealbook/domain/deals/deal';
import { consignmentKey } from '@dealbook/domain/deliveries/consignment-key';
import type { DeliveryEntry } from '@dealbook/domain/deliveries/delivery-form';
import { excessQuantity, type Truckload } from '@dealbook/domain/deliveries/goods';
import { expectedInsteadOfNet, formatWeight } from '@dealbook/domain/deliveries/weighing';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { useLanguage } from '../../i18n/use-language';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useDealWords } from '../deals/use-deal-words';
import { useBookQuery } from '../session/use-book-query';
import { useQuantityWords } from './use-quantity-words';

interface DeliveryWarningsProps {
  deal: Deal;
  entry: DeliveryEntry;
  others: readonly Truckload[];
  editedId: string | undefined;
}

/** What looks like a slip and may still be true, so that none of it stops a save. */
export function DeliveryWarnings({
  deal,
  entry,
  others,
  editedId,
}: DeliveryWarningsProps): ReactNode {
  const { t } = useTranslation('deliveries', { keyPrefix: 'warn' });
  const language = useLanguage();
  const dates = useDates();
  const words = useDealWords();
  const inWords = useQuantityWords(deal);
  const key = consignmentKey(entry);
  const same = useBookQuery(['sameConsignment', key, editedId], ({ db }) =>
    findSameConsignment(db, key, editedId),
  ).data;
  const excess = excessQuantity(deal, [...others, entry]);
  const expected = expectedInsteadOfNet(deal, entry);
  const warnings = [
    excess > 0 && t('excess', { excess: inWords(excess) }),
    expected !== null &&
      t('weight', {
        quantity: inWords(entry.quantityMilli),
        expected: formatWeight(expected, deal, language),
      }),
    same &&
      t(same.dealId === deal.id ? 'repeated' : 'repeatedElsewhere', {
        deal: words.number(same),
        date: dates.short(same.deliveryDate),
      }),
  ];
  return warnings.filter(Boolean).map((warning, index) => (
    <Row key={index} role="status" aria-live="polite" align="flex-start">
      <Icon icon={TriangleAlert} color="warning" size={18} />
      <Text grow variant="label" color="warning">
        {warning}
      </Text>
    </Row>
  ));
}
