import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SectionProps } from '../deal-form/use-deal-form';
import { RateField } from './rate-field';
import { useBrokerageSlots, type PayerSlot } from './use-brokerage-slots';
import { usePresentRate } from './use-present-rate';

interface DealRateProps extends SectionProps {
  isEdit: boolean;
}

export function DealRateFields(props: DealRateProps): ReactNode {
  const slots = useBrokerageSlots();
  return (
    <FormProvider {...props.form}>
      {slots.map((slot) => (
        <SideRate key={slot.side} {...props} {...slot} />
      ))}
    </FormProvider>
  );
}

function SideRate({ form, isEdit, side, field, payer }: DealRateProps & PayerSlot): ReactNode {
  const { t } = useTranslation('brokerage');
  const [partyId, unit] = useWatch({ control: form.control, name: [field, 'quantityUnit'] });
  const usual = usePresentRate(side, partyId);
  const saved = form.formState.defaultValues;
  const staysUnrated = isEdit && saved?.[field] === partyId && !saved.brokerage?.[side]?.rate;
  if (payer === 'own' && partyId === null) return null;
  return (
    <RateField
      key={partyId}
      side={side}
      label={t(`onDeal.${payer}`)}
      usual={staysUnrated ? null : usual}
      unit={unit}
    />
  );
}
