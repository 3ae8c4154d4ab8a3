import { deliveriesOf } from '@dealbook/book/deliveries/read-deliveries';
import { findRow } from '@dealbook/book/store/read-rows';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadScreen } from '../../ui/screen/unread-screen';
import { useBookSnapshot } from '../session/use-book-snapshot';
import { DeliveryForm } from './delivery-form';

export function DeliveryScreen(): ReactNode {
  const { t } = useTranslation('deliveries');
  const { id, edit } = useLocalSearchParams<{ id: string; edit?: string }>();
  const query = useBookSnapshot([id, edit], async ({ db }) => {
    const deal = await findRow(db, dealsTable, id);
    const shown = (await deliveriesOf(db, id)).find((delivery) => delivery.id === edit);
    return !deal || deal.deleted || (edit && !shown) ? null : { deal, shown };
  });
  if (query.data) return <DeliveryForm {...query.data} />;
  return (
    <UnreadScreen
      title={t(edit ? 'edit' : 'add')}
      back={`/deals/${id}`}
      query={query}
      missing={t('gone')}
    />
  );
}
