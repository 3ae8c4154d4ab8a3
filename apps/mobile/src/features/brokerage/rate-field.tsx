import type { PayingSide } from '@dealbook/domain/brokerage/brokerage';
import { brokerageBases, type BrokerageRate } from '@dealbook/domain/brokerage/brokerage-rate';
import { basisName, formatBrokerageRate } from '@dealbook/domain/brokerage/rate-words';
import type { TypedRates } from '@dealbook/domain/brokerage/typed-rates';
import type { QuantityUnit } from '@dealbook/domain/deals/units';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { UnitChooser } from '../../ui/fields/unit-chooser';
import { FormTextField } from '../../ui/form/form-fields';

interface RateFieldProps {
  side: PayingSide;
  label: string;
  /** The rate that applies while the field is empty. */
  usual?: BrokerageRate | null;
  unit?: QuantityUnit | null;
}

/** One side's rate, in any form that is provided around it and has `brokerage`. */
export function RateField({ side, label, usual, unit = null }: RateFieldProps): ReactNode {
  const { t } = useTranslation('brokerage');
  const language = useLanguage();
  const { control, setValue, trigger } = useFormContext<{ brokerage: TypedRates }>();
  const name = `brokerage.${side}` as const;
  const typed = useWatch({ control, name });
  const [isSettled, setSettled] = useState(typed.rate !== '');
  // Someone who types 4 over a usual 3 a bag means 4 a bag.
  const basis = usual && !isSettled ? usual.basis : typed.basis;

  function settle(chosen: BrokerageRate['basis']): void {
    setSettled(true);
    setValue(`${name}.basis`, chosen, { shouldDirty: true });
  }
  function choose(chosen: BrokerageRate['basis']): void {
    settle(chosen);
    void trigger(`${name}.rate`);
  }

  const bases = brokerageBases.map((value) => ({ value, label: basisName(value, unit, language) }));
  return (
    <FormTextField
      control={control}
      name={`${name}.rate`}
      label={label}
      inputMode="decimal"
      prefix={basis === 'percent' ? undefined : '₹'}
      hint={usual ? t('usual', { rate: formatBrokerageRate(usual, unit, language) }) : t('noUsual')}
      onChangeText={() => settle(basis)}
      suffix={
        <UnitChooser
          label={t('basis', { label })}
          options={bases}
          value={basis}
          onChange={choose}
        />
      }
    />
  );
}
