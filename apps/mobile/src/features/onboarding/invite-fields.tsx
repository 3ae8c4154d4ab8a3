import { inviteRedemptionSchema } from '@dealbook/domain/wire/workspaces';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../ui/form/form-fields';
import { PersonFields, typedPerson } from './person-fields';

export const inviteFormSchema = inviteRedemptionSchema.extend(typedPerson);

interface InviteFieldsProps {
  autoFocus?: boolean;
  onSubmit: () => void;
}

export function InviteFields({ autoFocus, onSubmit }: InviteFieldsProps): ReactNode {
  const { t } = useTranslation('onboarding');
  const { control, setFocus } = useFormContext<{ code: string; displayName: string }>();
  return (
    <>
      <FormTextField
        code
        autoFocus={autoFocus}
        control={control}
        name="code"
        label={t('join.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('displayName')}
      />
      <PersonFields onSubmit={onSubmit} />
    </>
  );
}
