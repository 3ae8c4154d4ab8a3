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
  const erase = useAction(useDeleteMyData());

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: t('deletion.account.title'),
      message: t('deletion.account.message'),
      confirmLabel: t('deletion.account.confirm'),
      danger: true,
    });
    if (sure) erase.run();
  }

  return (
    <Button
      variant={leaving ? 'danger' : 'text'}
      label={t(leaving ? 'deletion.staff.submit' : 'deletion.account.offer')}
      busy={erase.busy}
      onPress={() => void ask()}
    />
  );
}
