import { newWorkspaceSchema } from '@dealbook/domain/wire/workspaces';
import { tradeRoles } from '@dealbook/domain/workspaces/workspace';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Factory from 'lucide-react-native/icons/factory';
import Handshake from 'lucide-react-native/icons/handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowsCard } from '../../ui/card';
import { ChoiceCards } from '../../ui/fields/choice-cards';
import { FormTextField } from '../../ui/form/form-fields';
import { useAction } from '../../ui/form/use-action';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen/screen';
import { DeleteAccountButton } from '../account/delete-account-button';
import { LanguageRow } from '../language/language-row';
import { useSession, useSessionState } from '../session/session-context';
import { PersonFields, typedPerson } from './person-fields';

const formSchema = newWorkspaceSchema.extend(typedPerson);
const roleIcons = { broker: Handshake, seller: Factory, buyer: Store };

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation('onboarding');
  const session = useSession();
  const state = useSessionState();
  const messageLanguage = useLanguage();
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: { name: '', displayName: '', phone: '' },
  });
  const create = useAction(session.createWorkspace, { inline: true });
  const signOut = useAction(session.signOut);
  const submit = (): void =>
    void form.handleSubmit((workspace) => create.run({ ...workspace, messageLanguage }))();
  const roles = tradeRoles.map((value) => ({
    value,
    label: t(`roles.${value}.label`),
    hint: t(`roles.${value}.hint`),
    icon: roleIcons[value],
  }));

  return (
    <Screen
      title={t('title')}
      subtitle={state.name === 'onboarding' ? state.account.email : null}
      width="narrow"
      actions={<Button variant="text" label={t('signOut')} onPress={signOut.run} />}
      footer={
        <>
          <Banner tone="danger" message={create.problem} />
          <Button label={t('create')} busy={create.busy} onPress={submit} />
        </>
      }
    >
      <RowsCard>
        <ListRow
          icon={KeyRound}
          title={t('join.title')}
          subtitle={t('join.offer')}
          onPress={() => router.navigate('/join')}
        />
      </RowsCard>
      <Controller
        control={form.control}
        name="ownerRole"
        render={({ field, fieldState }) => (
          <ChoiceCards
            label={t('role')}
            options={roles}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error && t('roleRequired')}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('businessName')}
        hint={t('businessHint')}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <FormProvider {...form}>
        <PersonFields onSubmit={submit} />
      </FormProvider>
      <RowsCard>
        <LanguageRow />
      </RowsCard>
      <DeleteAccountButton />
    </Screen>
  );
}
