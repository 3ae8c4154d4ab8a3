import { hasTypedRate } from '@dealbook/domain/brokerage/typed-rates';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Folded } from '../../ui/form/folded';
import type { ContactFormApi } from '../contacts/use-contact-form';
import { RateField } from './rate-field';
import { useBrokerageSlots, type PayerSlot } from './use-brokerage-slots';
import { usePresentRate } from './use-present-rate';

/** Most parties go by the usual rate, so their own stays folded away until it is wanted. */
export function ContactRateFields({ form }: { form: ContactFormApi }): ReactNode {
  const { t } = useTranslation('brokerage');
  const [categories, rates] = useWatch({
    control: form.control,
    name: ['categories', 'brokerage'],
  });
  const slots = useBrokerageSlots().filter(
    ({ side, field }) =>
      rates[side].rate !== '' || categories.some((each) => field === `${each}Id`),
  );
  if (slots.length === 0) return null;
  return (
    <Folded label={t('ownRate')} filled={hasTypedRate(rates)}>
      {() => (
        <FormProvider {...form}>
          {slots.map((slot) => (
            <OwnRate key={slot.side} {...slot} />
          ))}
        </FormProvider>
      )}
    </Folded>
  );
}

function OwnRate({ side, payer }: PayerSlot): ReactNode {
  const { t } = useTranslation('brokerage');
  const usual = usePresentRate(side, null);
  return <RateField side={side} label={t(`onContact.${payer}`)} usual={usual} />;
}
