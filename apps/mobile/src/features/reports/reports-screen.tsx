import { financialYear } from '@dealbook/domain/dates/calendar-date';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '../../ui/card';
import { Screen } from '../../ui/screen/screen';
import { SetUpBillingRow, ToBillRow } from '../bills/bill-links';
import { useBillingStatus } from '../bills/use-billing-status';
import { ToDeliverRow } from '../deliveries/to-deliver-links';
import { ToCollectRow } from '../receipts/to-collect-row';
import { useBook } from '../session/book-context';
import { AfterRestore } from '../sync/after-restore';
import { PeriodChooser } from './period-chooser';
import { Report } from './report';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const book = useBook();
  const billingStatus = useBillingStatus();
  const [period, setPeriod] = useState(() => financialYear(book.today()));
  return (
    <Screen
      title={t('tabs.reports')}
      actions={<PeriodChooser period={period} onChange={setPeriod} />}
    >
      <AfterRestore>
        <Report period={period}>
          <RowsCard>
            {billingStatus === 'unconfigured' && <SetUpBillingRow />}
            {billingStatus === 'ready' && <ToBillRow period={period} />}
            {billingStatus === 'ready' && <ToCollectRow />}
            <ToDeliverRow />
          </RowsCard>
        </Report>
      </AfterRestore>
    </Screen>
  );
}
