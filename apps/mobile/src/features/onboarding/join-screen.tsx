import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useAction } from '../../ui/form/use-action';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { useSession } from '../session/session-context';
import { InviteFields, inviteFormSchema } from './invite-fields';

export function JoinScreen(): ReactNode {
  const { t } = useTranslation('onboarding');
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(inviteFormSchema),
    mode: 'onTouched',
    defaultValues: { code: '', displayName: '', phone: '' },
  });
  const join = useAction(session.joinWorkspace, { inline: true });
  const submit = (): void => void form.handleSubmit((redemption) => join.run(redemption))();

  return (
    <Screen
      title={t('join.title')}
      back="/onboarding"
      width="narrow"
      footer={
        <>
          <Banner tone="danger" message={join.problem} />
          <Button label={t('join.submit')} busy={join.busy} onPress={submit} />
        </>
      }
    >
      <Text color="muted">{t('join.lead')}</Text>
      <FormProvider {...form}>
        <InviteFields autoFocus onSubmit={submit} />
      </FormProvider>
    </Screen>
  );
}
