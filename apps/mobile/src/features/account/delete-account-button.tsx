import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { useAction } from '../../ui/form/use-action';
import { useConfirm } from '../../ui/overlays/use-confirm';
import { useDeleteMyData } from './use-delete-my-data';

/** For someone who owns no workspace: staff who are `leaving` theirs, or a user in onboarding. */
export function DeleteAccountButton({ leaving }: { leaving?: boolean }): ReactNode {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  const deleteMyData = useDeleteMyData();
  const erase = useAction(async () => {
    const sure = await confirm({
      title: t('deletion.account.title'),
      message: t('deletion.account.message'),
      confirmLabel: t('deletion.account.confirm'),
      danger: true,
    });
    if (sure) await deleteMyData();
  });
  return leaving ? (
    <Button variant="danger" label={t('deletion.staff.submit')} onPress={erase.run} />
  ) : (
    <Button variant="text" label={t('deletion.account.offer')} onPress={erase.run} />
  );
}
