import { beginEdit, type BegunEdit } from '@dealbook/book/entry/begin-deal';
import { editDeal } from '@dealbook/book/entry/save-deal';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { goBack } from '../../ui/screen/go-back';
import { UnreadScreen } from '../../ui/screen/unread-screen';
import { useBook } from '../session/book-context';
import { useBookSnapshot } from '../session/use-book-snapshot';
import { DealForm } from './deal-form';
import { useDraftForm } from './use-draft-form';
import { useSaveDeal } from './use-save-deal';

export function EditDealScreen(): ReactNode {
  const { t } = useTranslation('dealForm');
  const { id } = useLocalSearchParams<{ id: string }>();
  const begun = useBookSnapshot([id], (book) => beginEdit(book, id));
  const [isReset, setIsReset] = useState(false);
  if (!begun.data) {
    return <UnreadScreen title={t('editTitle')} back="/" query={begun} missing={t('gone')} />;
  }
  return (
    <EditDealForm
      key={String(isReset)}
      {...begun.data}
      unfinished={isReset ? null : begun.data.unfinished}
      onReset={() => setIsReset(true)}
    />
  );
}

function EditDealForm({ onReset, ...begun }: BegunEdit & { onReset: () => void }): ReactNode {
  const { t } = useTranslation('dealForm');
  const book = useBook();
  const { draftKey, original, unfinished } = begun;
  const { form, discardDraft, leave } = useDraftForm(begun);
  const save = useSaveDeal(
    form,
    async (entry) => {
      await editDeal(book, original, entry, draftKey);
      discardDraft();
      leave(() => goBack(`/deals/${original.id}`));
    },
    original,
  );

  function resetForm(): void {
    discardDraft();
    onReset();
  }

  return (
    <DealForm title={t('editTitle')} form={form} save={save} editedId={original.id}>
      {unfinished && (
        <Banner
          message={t('draft.editResumed')}
          action={{ label: t('draft.discardEdit'), onPress: resetForm }}
        />
      )}
    </DealForm>
  );
}
