import type { DateRange } from '@dealbook/domain/dates/calendar-date';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Columns } from '../../ui/columns';
import { Divider } from '../../ui/divider';
import { DateField } from '../../ui/fields/date-field';
import { Sheet } from '../../ui/overlays/sheet';
import { usePeriodName } from './use-period-name';
import { YearAndMonths, type PeriodProps } from './year-and-months';

/** A chip that names the period, and opens a choice of a month, a financial year or any dates. */
export function PeriodChooser({ period, onChange }: PeriodProps): ReactNode {
  const { t } = useTranslation('reports');
  const name = usePeriodName()(period);
  const [open, setOpen] = useState(false);
  function choose(chosen: DateRange): void {
    setOpen(false);
    onChange(chosen);
  }
  return (
    <>
      <Chip
        label={name}
        accessibilityLabel={`${t('period.title')}: ${name}`}
        trailingIcon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('period.title')} onClose={() => setOpen(false)}>
        <YearAndMonths period={period} onChange={choose} />
        <Divider />
        <AnyDates period={period} onChange={choose} />
      </Sheet>
    </>
  );
}

function AnyDates({ period, onChange }: PeriodProps): ReactNode {
  const { t } = useTranslation('reports');
  const [from, setFrom] = useState<string | null>(period.from);
  const [to, setTo] = useState<string | null>(period.to);
  const problem = from && to && to < from ? t('period.backwards') : null;
  return (
    <>
      <Columns>
        <DateField label={t('period.from')} value={from} onChange={setFrom} />
        <DateField label={t('period.to')} value={to} onChange={setTo} error={problem} />
      </Columns>
      <Button
        variant="secondary"
        label={t('period.useDates')}
        disabled={!from || !to || problem !== null}
        onPress={() => from && to && onChange({ from, to })}
      />
    </>
  );
}
