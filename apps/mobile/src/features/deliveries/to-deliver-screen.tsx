import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../../ui/fields/segmented';
import { Screen } from '../../ui/screen/screen';
import { FigureDeals } from '../reports/figure-deals';
import { useBook } from '../session/book-context';
import { AfterRestore } from '../sync/after-restore';
import { PendingTotals } from './pending-totals';

const VIEWS = ['deals', 'items', 'parties'] as const;

export function ToDeliverScreen(): ReactNode {
  const { t } = useTranslation('deliveries', { keyPrefix: 'toDeliver' });
  const { ownerRole } = useBook().membership.workspace;
  const [view, setView] = useState<(typeof VIEWS)[number]>('deals');
  const options = VIEWS.map((value) => ({ value, label: t(`views.${value}`) }));
  const sides = (['seller', 'buyer'] as const).filter((side) => side !== ownerRole);
  const empty = { icon: Truck, title: t('empty.title'), message: t('empty.message') };
  return (
    <Screen
      title={t('title')}
      back="/"
      body="fixed"
      toolbar={
        <Segmented label={t('views.title')} options={options} value={view} onChange={setView} />
      }
    >
      <AfterRestore>
        {view === 'deals' && <FigureDeals filter={{ only: 'pending' }} empty={empty} />}
        {view === 'items' && <PendingTotals groups={['item']} empty={empty} />}
        {view === 'parties' && <PendingTotals groups={sides} empty={empty} />}
      </AfterRestore>
    </Screen>
  );
}
