import { unitName, unitPlural } from '@dealbook/domain/deals/unit-words';
import { isCounted, quantityUnits } from '@dealbook/domain/deals/units';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Columns } from '../../ui/columns';
import { FormTextField, FormUnitChooser } from '../../ui/form/form-fields';
import { leadsTo } from '../../ui/form/leads-to';
import { useIsWide } from '../../ui/use-is-wide';
import type { SectionProps } from './use-deal-form';

export function QuantitySection({ form }: SectionProps): ReactNode {
  const { t } = useTranslation('dealForm');
  const language = useLanguage();
  const { control } = form;
  const [unit, weight] = useWatch({ control, name: ['quantityUnit', 'unitWeight'] });
  const counted = isCounted(unit);
  // At a desk people type without looking, so there Enter always takes the same path.
  const stopsAtWeight = (useIsWide() || weight === '') && counted;
  return (
    <Columns>
      <FormTextField
        control={control}
        name="quantity"
        label={t('fields.quantity')}
        inputMode={counted ? 'numeric' : 'decimal'}
        selectTextOnFocus
        {...leadsTo(form, stopsAtWeight ? 'unitWeight' : 'rate')}
        suffix={
          <FormUnitChooser
            control={control}
            name="quantityUnit"
            label={t('fields.quantityUnit')}
            options={quantityUnits.map((value) => ({ value, label: unitPlural(value, language) }))}
          />
        }
      />
      {counted && (
        <FormTextField
          control={control}
          name="unitWeight"
          label={t('weightPer', { unit: unitName(unit, language) })}
          placeholder={t('optional')}
          suffix={unitName('kg', language)}
          inputMode="decimal"
          selectTextOnFocus
          {...leadsTo(form, 'rate')}
        />
      )}
    </Columns>
  );
}
