import type { CalendarDate } from '@dealbook/domain/dates/calendar-date';
import { financialYearName } from '@dealbook/domain/reports/period';
import { formatAmount, type Measure } from '@dealbook/domain/reports/tally';
import type { Timeline } from '@dealbook/domain/reports/timeline';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../ui/chart/bar-chart';
import { ChartReadout } from '../../ui/chart/chart-readout';
import { openFigure } from './open-figure';
import { usePeriodName } from './use-period-name';

const MOST_YEAR_TICKS = 5;

interface TimelineChartProps {
  title: string;
  timeline: Timeline;
  measure: Measure;
}

export function TimelineChart({
  title,
  timeline: { grain, parts },
  measure,
}: TimelineChartProps): ReactNode {
  const { t } = useTranslation('reports');
  const nameOf = usePeriodName();
  const [chosen, onSelect] = useState<number | null>(null);
  const latest = parts.map(({ deals }) => deals > 0).lastIndexOf(true);
  const selected = Math.min(chosen ?? latest, parts.length - 1);
  const part = parts[selected];
  if (!part) return null;

  function tick(start: CalendarDate, index: number): string {
    switch (grain) {
      case 'day':
        return index % 7 === 0 ? String(Number(start.slice(8))) : '';
      case 'month':
        return t('monthInitials').split(' ')[Number(start.slice(5, 7)) - 1] ?? '';
      case 'year':
        return index % Math.ceil(parts.length / MOST_YEAR_TICKS) === 0
          ? financialYearName(start).slice(2)
          : '';
    }
  }

  const bars = parts.map((each, index) => ({
    value: Number(each[measure]),
    tick: tick(each.period.from, index),
  }));
  const chart = { label: t(`chart.${grain}`, { title }), selected, onSelect };
  return (
    <>
      <BarChart {...chart} bars={bars} />
      <ChartReadout
        {...chart}
        count={parts.length}
        value={formatAmount(part, measure)}
        caption={`${nameOf(part.period)} · ${t('deals', { count: part.deals })}`}
        onOpen={() => openFigure(part.period)}
      />
    </>
  );
}
