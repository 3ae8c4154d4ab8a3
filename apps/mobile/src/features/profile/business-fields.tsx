import { parseGstin } from '@dealbook/domain/bills/gstin';
import { parsePhone } from '@dealbook/domain/contacts/phone';
import { businessLines } from '@dealbook/domain/templates/placeholders';
import type { TypedProfile } from '@dealbook/domain/workspaces/profile-form';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { languageOptions } from '../../i18n/language-options';
import { FormChoiceChips, FormTextField } from '../../ui/form/form-fields';
import { leadsTo } from '../../ui/form/leads-to';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MessageBubble } from '../sharing/message-bubble';

/** What `{business}` will read as. */
function SignOff(): ReactNode {
  const { t } = useTranslation('profile');
  const text = useWatch({
    compute: (typed: TypedProfile) =>
      businessLines({
        ...typed,
        phone: parsePhone(typed.phone),
        taxId: parseGstin(typed.taxId) ?? typed.taxId,
      }),
  });
  if (!text) return null;
  return (
    <Stack gap="xs">
      <Text variant="caption" color="muted">
        {t('preview')}
      </Text>
      <MessageBubble label={t('preview')} text={text} />
    </Stack>
  );
}

export function BusinessFields(): ReactNode {
  const { t } = useTranslation('profile');
  const form = useFormContext<TypedProfile>();
  const { control } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="firmName"
        label={t('firmName')}
        autoCapitalize="words"
        {...leadsTo(form, 'addressLine')}
      />
      <FormTextField
        control={control}
        name="addressLine"
        label={t('addressLine')}
        autoCapitalize="words"
        {...leadsTo(form, 'phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('phone')}
        inputMode="tel"
        {...leadsTo(form, 'taxId')}
      />
      <FormTextField
        control={control}
        name="taxId"
        label={t('taxId')}
        hint={t('taxIdHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...leadsTo(form, 'signature')}
      />
      <FormTextField control={control} name="signature" label={t('signature')} />
      <SignOff />
      <FormChoiceChips
        control={control}
        name="messageLanguage"
        label={t('messageLanguage')}
        hint={t('messageLanguageHint')}
        options={languageOptions}
      />
    </>
  );
}
