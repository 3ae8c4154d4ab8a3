import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../../ui/fields/segmented';
import { Screen } from '../../ui/screen/screen';
import { PeriodChooser } from '../reports/period-chooser';
import { useBook } from '../session/book-context';
import { BillersOnly } from './billers-only';
import { IssuedList } from './issued-list';
import { scopeFrom, type ScopeParams } from './preview-address';
import { UnbilledList } from './unbilled-list';

const LISTS = ['toBill', 'issued'] as const;

export function BillsScreen(): ReactNode {
  const { t } = useTranslation('bills');
  const book = useBook();
  const params = useLocalSearchParams<ScopeParams>();
  const [scope, setScope] = useState(() => scopeFrom(params, book.today()));
  const [list, setList] = useState<(typeof LISTS)[number]>('toBill');
  const lists = LISTS.map((value) => ({ value, label: t(value) }));
  const chooser = (
    <PeriodChooser period={scope.period} onChange={(period) => setScope({ ...scope, period })} />
  );
  return (
    <BillersOnly>
      <Screen
        title={t('title')}
        back="/reports"
        body="fixed"
        actions={list === 'toBill' && chooser}
        toolbar={<Segmented label={t('title')} options={lists} value={list} onChange={setList} />}
      >
        {list === 'toBill' ? (
          <UnbilledList scope={scope} onScope={setScope} onAllIssued={() => setList('issued')} />
        ) : (
          <IssuedList />
        )}
      </Screen>
    </BillersOnly>
  );
}
