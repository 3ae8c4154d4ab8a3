import { rateUnitName } from '@dealbook/domain/deals/unit-words';
import { rateUnits } from '@dealbook/domain/deals/units';
import { formatRupees } from '@dealbook/domain/numbers/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { useLanguage } from '../../i18n/use-language';
import { FormTextField, FormUnitChooser } from '../../ui/form/form-fields';
import { leadsTo } from '../../ui/form/leads-to';
import { useItemHistory, type ItemProps } from './use-suggestions';

/** The last rate is shown and never filled in: a stale rate that slips through costs money. */
export function RateSection({ form, editedId }: ItemProps): ReactNode {
  const { t } = useTranslation('dealForm');
  const language = useLanguage();
  const dates = useDates();
  const last = useItemHistory({ form, editedId })?.deals[0];
  const hint =
    last &&
    t('lastRate', {
      rate: formatRupees(last.ratePaise),
      unit: rateUnitName(last.rateUnit, language),
      facts: [last.quality, dates.short(last.dealDate)].filter(Boolean).join(' · '),
    });
  return (
    <FormTextField
      control={form.control}
      name="rate"
      label={t('fields.rate')}
      prefix="₹"
      minInputWidth={84}
      hint={hint}
      inputMode="decimal"
      selectTextOnFocus
      {...leadsTo(form, 'deliveryTerms')}
      suffix={
        <FormUnitChooser
          control={form.control}
          name="rateUnit"
          label={t('fields.rateUnit')}
          options={rateUnits.map((value) => ({ value, label: rateUnitName(value, language) }))}
        />
      }
    />
  );
}
