import type { SyncClient } from '@dealbook/book/ports/sync-client';
import {
  recoverWorkspace,
  rejoinWorkspace,
  type RecoveryTarget,
} from '@dealbook/book/session/recovery';
import { listMembers } from '@dealbook/book/workspace/members';
import { errorCode } from '@dealbook/domain/wire/errors';
import { personSchema, type Person } from '@dealbook/domain/wire/workspaces';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useAction, type Action } from '../../ui/form/use-action';
import { Text } from '../../ui/text';
import { InviteFields, inviteFormSchema } from '../onboarding/invite-fields';
import { PersonFields, typedPerson } from '../onboarding/person-fields';
import { useBook, useSync } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';

const ownerFormSchema = personSchema.extend(typedPerson);

/** Restores the membership that the server lost in a restore from backup. */
export function RecoveryCard(): ReactNode {
  const { t } = useTranslation('sync');
  const { role, userId } = useBook().membership;
  const { data: members } = useBookQuery(['members'], listMembers);
  if (!members) return null;
  const member = members.find((candidate) => candidate.userId === userId);
  const person = { displayName: member?.displayName ?? '', phone: member?.phone ?? '' };
  return (
    <Card gap="md">
      <Text variant="heading">{t(`recovery.${role}.title`)}</Text>
      <Text color="muted">{t(`recovery.${role}.lead`)}</Text>
      {role === 'owner' ? <OwnerForm person={person} /> : <StaffForm person={person} />}
    </Card>
  );
}

function OwnerForm({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation('sync');
  const form = useForm({
    resolver: zodResolver(ownerFormSchema),
    mode: 'onTouched',
    defaultValues: person,
  });
  const recover = useRecoveryAction(recoverWorkspace);
  const submitForm = (): void => void form.handleSubmit((owner) => recover.run(owner))();
  return (
    <FormProvider {...form}>
      <PersonFields onSubmit={submitForm} />
      <Banner tone="danger" message={recover.problem} />
      <Button label={t('recovery.owner.submit')} busy={recover.busy} onPress={submitForm} />
    </FormProvider>
  );
}

function StaffForm({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation('onboarding');
  const form = useForm({
    resolver: zodResolver(inviteFormSchema),
    mode: 'onTouched',
    defaultValues: { ...person, code: '' },
  });
  const rejoin = useRecoveryAction(rejoinWorkspace);
  const submitForm = (): void => void form.handleSubmit((invite) => rejoin.run(invite))();
  return (
    <FormProvider {...form}>
      <InviteFields onSubmit={submitForm} />
      <Banner tone="danger" message={rejoin.problem} />
      <Button label={t('join.submit')} busy={rejoin.busy} onPress={submitForm} />
    </FormProvider>
  );
}

function useRecoveryAction<Values>(
  recover: (target: RecoveryTarget, client: SyncClient, values: Values) => Promise<void>,
): Action<[Values]> {
  const { t } = useTranslation('sync');
  const { syncClient } = useServices();
  const target = { book: useBook(), sync: useSync() };
  return useAction((values: Values) => recover(target, syncClient, values), {
    inline: true,
    explain: (error) =>
      errorCode(error) === 'already_in_workspace' ? t('recovery.otherWorkspace') : undefined,
  });
}
