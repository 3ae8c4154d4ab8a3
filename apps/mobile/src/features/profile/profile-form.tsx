import { editProfile } from '@dealbook/book/workspace/profile';
import type { Profile } from '@dealbook/domain/workspaces/profile';
import { profileFormSchema, typedProfile } from '@dealbook/domain/workspaces/profile-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useAction } from '../../ui/form/use-action';
import { useLeaveGuard } from '../../ui/form/use-leave-guard';
import { useToast } from '../../ui/overlays/use-toast';
import { goBack } from '../../ui/screen/go-back';
import { Screen } from '../../ui/screen/screen';
import { useBook } from '../session/book-context';
import { BillFields } from './bill-fields';
import { BusinessFields } from './business-fields';

export function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation(['profile', 'common', 'dealForm']);
  const book = useBook();
  const toast = useToast();
  // Edits are measured from what the form began with, whatever sync brings meanwhile.
  const [shown] = useState(profile);
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    mode: 'onTouched',
    defaultValues: typedProfile(shown),
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = useAction(
    () =>
      form.handleSubmit(async (entry) => {
        await editProfile(book, shown, entry);
        toast({ message: t('saved') });
        leave(() => goBack('/settings'));
      })(),
    { inline: true, explain: () => t('dealForm:saveFailed') },
  );
  const footer = (
    <>
      <Banner tone="danger" message={save.problem} />
      <Button label={t('common:save')} busy={save.busy} onPress={save.run} />
    </>
  );

  return (
    <Screen title={t('title')} back="/settings" footer={footer}>
      <FormProvider {...form}>
        <BusinessFields />
        {book.membership.workspace.ownerRole === 'broker' && <BillFields />}
      </FormProvider>
    </Screen>
  );
}
