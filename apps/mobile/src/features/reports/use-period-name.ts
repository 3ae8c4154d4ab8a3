import type { DateRange } from '@dealbook/domain/dates/calendar-date';
import { financialYearName, grainOf } from '@dealbook/domain/reports/period';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';

/** "Year 2026–27", "Jan 2027", "7 Jan 2027" or "15 Oct 2026 – 7 Jan 2027". */
export function usePeriodName(): (period: DateRange) => string {
  const { t } = useTranslation('reports');
  const dates = useDates();
  return ({ from, to }) => {
    switch (grainOf({ from, to })) {
      case 'year':
        return t('period.year', { year: financialYearName(from) });
      case 'month':
        return `${dates.month(from)} ${from.slice(0, 4)}`;
      case 'day':
        return dates.full(from);
      case null:
        return `${dates.short(from)} – ${dates.full(to)}`;
    }
  };
}
