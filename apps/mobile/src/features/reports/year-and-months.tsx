import { addDays, financialYear, type DateRange } from '@dealbook/domain/dates/calendar-date';
import { isSamePeriod, splitPeriod } from '@dealbook/domain/reports/period';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDates } from '../../i18n/use-dates';
import { Chip } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { Row, Stack } from '../../ui/layout';
import { usePeriodName } from './use-period-name';

export interface PeriodProps {
  period: DateRange;
  onChange: (period: DateRange) => void;
}

export function YearAndMonths({ period, onChange }: PeriodProps): ReactNode {
  const { t } = useTranslation('reports');
  const dates = useDates();
  const nameOf = usePeriodName();
  const [year, setYear] = useState(financialYear(period.from));
  const choice = (range: DateRange, label: string): ReactNode => (
    <Chip
      label={label}
      accessibilityLabel={nameOf(range)}
      selected={isSamePeriod(range, period)}
      onPress={() => onChange(range)}
    />
  );
  return (
    <Stack>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('period.earlierYear')}
          onPress={() => setYear(financialYear(addDays(year.from, -1)))}
        />
        <Stack grow>{choice(year, nameOf(year))}</Stack>
        <IconButton
          icon={ChevronRight}
          label={t('period.laterYear')}
          disabled={year.from > dates.today()}
          onPress={() => setYear(financialYear(addDays(year.to, 1)))}
        />
      </Row>
      <Row wrap gap="none" justify="space-between">
        {splitPeriod(year, 'month').map((month) => (
          <Stack key={month.from} style={styles.month}>
            {choice(month, dates.month(month.from))}
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ month: { width: '31.5%' } });
