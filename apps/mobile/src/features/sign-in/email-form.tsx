import { codeRequestSchema } from '@dealbook/domain/wire/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form/form-fields';
import { Stack } from '../../ui/layout';
import { useIsWide } from '../../ui/use-is-wide';
import { useSignInAction } from './use-sign-in-action';

interface EmailFormProps {
  email: string;
  sendCode: (email: string) => Promise<void>;
}

export function EmailForm({ email, sendCode }: EmailFormProps): ReactNode {
  const { t } = useTranslation('signIn');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email },
  });
  const isWide = useIsWide();
  const send = useSignInAction(sendCode);
  const submit = (): void => void handleSubmit((request) => send.run(request.email))();
  return (
    <Stack gap="md">
      <FormTextField
        control={control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        autoFocus={isWide}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Banner tone="danger" message={send.problem} />
      <Button label={t('email.submit')} busy={send.busy} onPress={submit} />
    </Stack>
  );
}
