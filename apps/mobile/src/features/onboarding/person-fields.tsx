import { parsePhone, phoneSchema } from '@dealbook/domain/contacts/phone';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../ui/form/form-fields';

/** The wire's phone number, as a person types it. */
export const typedPerson = {
  phone: z
    .string()
    .transform((text) => parsePhone(text) ?? '')
    .pipe(phoneSchema),
};

export function PersonFields({ onSubmit }: { onSubmit: () => void }): ReactNode {
  const { t } = useTranslation('onboarding');
  const { control, setFocus } = useFormContext<{ displayName: string; phone: string }>();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('yourName')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('phone')}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
