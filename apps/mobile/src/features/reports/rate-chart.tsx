import { rateUnitName } from '@dealbook/domain/deals/unit-words';
import { formatRupees } from '@dealbook/domain/numbers/money';
import type { RateTrend } from '@dealbook/domain/reports/rate-trend';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { useLanguage } from '../../i18n/use-language';
import { ChartReadout } from '../../ui/chart/chart-readout';
import { LineChart } from '../../ui/chart/line-chart';
import { Text } from '../../ui/text';
import { openFigure } from './open-figure';

export function RateChart({ item, trend }: { item: string; trend: RateTrend }): ReactNode {
  const { t } = useTranslation('reports');
  const dates = useDates();
  const unit = rateUnitName(trend.rateUnit, useLanguage());
  const { days, leftOut } = trend;
  const [chosen, onSelect] = useState(Infinity);
  const selected = Math.min(chosen, days.length - 1);
  const day = days[selected];
  if (!day) return null;

  const points = days.map(({ date, rate }) => ({
    x: Date.parse(date),
    y: Number(rate),
    tick: dates.short(date),
  }));
  const rates = points.map(({ y }) => y);
  const low = formatRupees(Math.min(...rates));
  const high = formatRupees(Math.max(...rates));
  const chart = { label: t('rates.chart', { item }), selected, onSelect };
  return (
    <>
      {low !== high && (
        <Text variant="caption" color="muted">
          {t('rates.range', { low, high })}
        </Text>
      )}
      {days.length > 1 && <LineChart {...chart} points={points} />}
      <ChartReadout
        {...chart}
        count={days.length}
        value={`${formatRupees(day.rate)} ${unit}`}
        caption={`${dates.short(day.date)} · ${t('rates.average', { count: day.deals })}`}
        onOpen={() => openFigure({ from: day.date, to: day.date, item })}
      />
      {leftOut > 0 && (
        <Text variant="caption" color="muted">
          {t('rates.leftOut', { count: leftOut, unit })}
        </Text>
      )}
    </>
  );
}
