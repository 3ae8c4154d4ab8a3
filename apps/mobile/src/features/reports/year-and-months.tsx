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
import { useMinTextWidth } from '../../ui/theme/text-size';
import { usePeriodName } from './use-period-name';

export interface PeriodProps {
  period: DateRange;
  onChange: (period: DateRange) => void;
}

export function YearAndMonths({ period, onChange }: PeriodProps): ReactNode {
  const { t } = useTranslation('reports');
  const dates = useDates();
  const formatPeriod = usePeriodName();
  const [year, setYear] = useState(financialYear(period.from));
  const minTextWidth = useMinTextWidth(66);
  const renderChip = (range: DateRange, label: string): ReactNode => (
    <Chip
      label={label}
      accessibilityLabel={formatPeriod(range)}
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
        <Stack grow>{renderChip(year, formatPeriod(year))}</Stack>
        <IconButton
          icon={ChevronRight}
          label={t('period.laterYear')}
          disabled={year.from > dates.today()}
          onPress={() => setYear(financialYear(addDays(year.to, 1)))}
        />
      </Row>
      <Row wrap style={styles.grid}>
        {splitPeriod(year, 'month').map((month) => (
          <Stack key={month.from} style={[styles.month, minTextWidth]}>
            {renderChip(month, dates.month(month.from))}
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ grid: { rowGap: 0 }, month: { minWidth: '30%' } });
