import { editDeal } from '@dealbook/book/entry/save-deal';
import { findRow } from '@dealbook/book/store/read-rows';
import type { Deal } from '@dealbook/domain/deals/deal';
import { typedDeal } from '@dealbook/domain/deals/deal-form';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../ui/form/use-leave-guard';
import { goBack } from '../../ui/screen/go-back';
import { UnreadScreen } from '../../ui/screen/unread-screen';
import { useBook } from '../session/book-context';
import { useBookSnapshot } from '../session/use-book-snapshot';
import { DealForm } from './deal-form';
import { useDealForm } from './use-deal-form';
import { useSaveDeal } from './use-save-deal';

export function EditDealScreen(): ReactNode {
  const { t } = useTranslation('dealForm');
  const { id } = useLocalSearchParams<{ id: string }>();
  const shown = useBookSnapshot([id], (book) => findRow(book.db, dealsTable, id));
  if (!shown.data || shown.data.deleted) {
    return <UnreadScreen title={t('editTitle')} back="/" query={shown} missing={t('gone')} />;
  }
  return <EditDealForm shown={shown.data} />;
}

function EditDealForm({ shown }: { shown: Deal }): ReactNode {
  const { t } = useTranslation('dealForm');
  const book = useBook();
  const form = useDealForm(typedDeal(shown));
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = useSaveDeal(
    form,
    async (entry) => {
      await editDeal(book, shown, entry);
      leave(() => goBack(`/deals/${shown.id}`));
    },
    shown,
  );
  return <DealForm title={t('editTitle')} form={form} save={save} editedId={shown.id} />;
}
