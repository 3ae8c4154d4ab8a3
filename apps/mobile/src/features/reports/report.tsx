import { readReport } from '@dealbook/book/reports/report';
import type { DateRange } from '@dealbook/domain/dates/calendar-date';
import { showsBrokerage, type Measure } from '@dealbook/domain/reports/tally';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Columns } from '../../ui/columns';
import { EmptyState } from '../../ui/empty-state';
import { Segmented } from '../../ui/fields/segmented';
import { useBook } from '../session/book-context';
import { BrokersCard, TopItemsCard, TopPartiesCard } from './ranking-cards';
import { RatesCard } from './rates-card';
import { TotalCard } from './total-card';
import { useTotalsQuery } from './use-totals-query';

const MEASURES = ['brokerage', 'value'] as const;

interface ReportProps {
  period: DateRange;
  /** What is outstanding whatever the period. It follows the period's total. */
  children: ReactNode;
}

export function Report({ period, children }: ReportProps): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const { membership } = useBook();
  const [chosen, setChosen] = useState<Measure>('brokerage');
  const {
    data: report,
    isError,
    refetch,
  } = useTotalsQuery(['report', period], (book) => readReport(book, period));
  if (isError) {
    const retry = { label: t('common:tryAgain'), onPress: () => void refetch() };
    return <Banner tone="danger" message={t('failed')} action={retry} />;
  }
  if (!report) return null;
  if (report.total.deals === 0) {
    return (
      <>
        <Card padding="none">
          <EmptyState icon={ChartColumn} title={t('empty.title')} message={t('empty.message')} />
        </Card>
        {children}
      </>
    );
  }

  const hasBrokerage = showsBrokerage(membership.role, report.total);
  const earnsBrokerage = hasBrokerage && membership.workspace.ownerRole === 'broker';
  const measure = earnsBrokerage ? chosen : 'value';
  const measures = MEASURES.map((value) => ({ value, label: t(`measure.${value}`) }));
  return (
    <Fragment key={report.period.from + report.period.to}>
      {earnsBrokerage && (
        <Segmented
          label={t('measure.title')}
          options={measures}
          value={measure}
          onChange={setChosen}
        />
      )}
      <TotalCard report={report} measure={measure} />
      {children}
      <BrokersCard report={report} measure={hasBrokerage ? 'brokerage' : 'value'} />
      <RatesCard report={report} />
      <Columns minWidth={320}>
        <TopPartiesCard report={report} measure={measure} />
        <TopItemsCard report={report} measure={measure} />
      </Columns>
    </Fragment>
  );
}
