import { deleteDeal } from '@dealbook/book/deals/change-deal';
import type { Deal } from '@dealbook/domain/deals/deal';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { may } from '@dealbook/domain/sync/synced-table';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { useAction } from '../../../ui/form/use-action';
import { Stack } from '../../../ui/layout';
import { useConfirm } from '../../../ui/overlays/use-confirm';
import { useToast } from '../../../ui/overlays/use-toast';
import { goBack } from '../../../ui/screen/go-back';
import { Text } from '../../../ui/text';
import { useBook } from '../../session/book-context';

export function DeleteDeal({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation(['deals', 'common']);
  const book = useBook();
  const confirm = useConfirm();
  const toast = useToast();
  const allowed = may(book.membership.role, 'delete', dealsTable);
  const remove = useAction(async () => {
    const question = { title: t('delete.title'), message: t('delete.message') };
    if (!(await confirm({ ...question, confirmLabel: t('common:delete'), danger: true }))) return;
    await deleteDeal(book, deal);
    goBack('/');
    toast({ message: t('delete.done') });
  });
  return (
    <Stack gap="xs" align="center">
      <Button
        variant="danger"
        icon={Trash}
        label={t('delete.action')}
        disabled={!allowed}
        onPress={remove.run}
      />
      {!allowed && (
        <Text variant="caption" color="muted" align="center">
          {t('delete.ownerOnly')}
        </Text>
      )}
    </Stack>
  );
}
