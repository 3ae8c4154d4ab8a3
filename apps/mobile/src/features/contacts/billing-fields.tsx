import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Folded } from '../../ui/form/folded';
import { FormTextField } from '../../ui/form/form-fields';
import { leadsTo } from '../../ui/form/leads-to';
import type { ContactFormApi } from './use-contact-form';

/** Only a bill needs these, so they stay folded away until they are wanted. */
export function BillingFields({ form }: { form: ContactFormApi }): ReactNode {
  const { t } = useTranslation('contacts');
  const filled = form.getValues(['addressLine', 'taxId']).some(Boolean);
  return (
    <Folded label={t('addBilling')} filled={filled}>
      {(asked) => (
        <>
          <FormTextField
            control={form.control}
            name="addressLine"
            label={t('fields.addressLine')}
            autoFocus={asked}
            {...leadsTo(form, 'taxId')}
          />
          <FormTextField
            control={form.control}
            name="taxId"
            label={t('fields.taxId')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
    </Folded>
  );
}
