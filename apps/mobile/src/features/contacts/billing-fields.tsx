import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form/form-fields';
import { leadsTo } from '../../ui/form/leads-to';
import { Row } from '../../ui/layout';
import type { ContactFormApi } from './use-contact-form';

/** Only a bill needs these, so they stay folded away until they are wanted. */
export function BillingFields({ form }: { form: ContactFormApi }): ReactNode {
  const { t } = useTranslation('contacts');
  const [wasFilled] = useState(() => form.getValues(['addressLine', 'taxId']).some(Boolean));
  const [asked, setAsked] = useState(false);
  if (!wasFilled && !asked) {
    return (
      <Row>
        <Button variant="text" icon={Plus} label={t('addBilling')} onPress={() => setAsked(true)} />
      </Row>
    );
  }
  return (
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
  );
}
