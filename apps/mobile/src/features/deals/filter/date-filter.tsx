import { financialYearName } from '@dealbook/domain/reports/period';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../../i18n/use-dates';
import { Columns } from '../../../ui/columns';
import { ChoiceChips } from '../../../ui/fields/choice-chips';
import { DateField } from '../../../ui/fields/date-field';
import { Stack } from '../../../ui/layout';
import type { FilterProps } from './filter-props';
import { periodOf, periodRanges, periods } from './periods';

export function DateFilter({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation('deals');
  const today = useDates().today();
  const year = financialYearName(today);
  const { from = null, to = null } = filter;
  return (
    <Stack gap="xs">
      <ChoiceChips
        label={t('filter.dates')}
        options={periods.map((value) => ({ value, label: t(`filter.period.${value}`, { year }) }))}
        value={periodOf(filter, today)}
        onChange={(period) => onChange({ ...filter, ...periodRanges(today)[period] })}
      />
      <Columns>
        <DateField
          label={t('filter.from')}
          value={from}
          onChange={(date) => onChange({ ...filter, from: date ?? undefined })}
        />
        <DateField
          label={t('filter.to')}
          value={to}
          error={from && to && to < from ? t('filter.backwards') : null}
          onChange={(date) => onChange({ ...filter, to: date ?? undefined })}
        />
      </Columns>
    </Stack>
  );
}
