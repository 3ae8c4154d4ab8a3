import { inviteRedemptionSchema } from '@dealbook/domain/wire/workspaces';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form/form-fields';
import { useAction } from '../../ui/form/use-action';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { useSession } from '../session/session-context';
import { PersonFields, typedPerson } from './person-fields';

const formSchema = inviteRedemptionSchema.extend(typedPerson);

export function JoinScreen(): ReactNode {
  const { t } = useTranslation('onboarding');
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(formSchema),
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
      <FormTextField
        code
        autoFocus
        control={form.control}
        name="code"
        label={t('join.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <FormProvider {...form}>
        <PersonFields onSubmit={submit} />
      </FormProvider>
    </Screen>
  );
}
