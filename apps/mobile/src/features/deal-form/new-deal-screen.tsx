import { beginDeal, type BegunDeal, type DealOrigin } from '@dealbook/book/entry/begin-deal';
import { recordDeal } from '@dealbook/book/entry/save-deal';
import type { DealEntry } from '@dealbook/domain/deals/deal-form';
import { anotherAfter } from '@dealbook/domain/deals/next-deal';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { UnreadScreen } from '../../ui/screen/unread-screen';
import { useBook } from '../session/book-context';
import { useBookSnapshot } from '../session/use-book-snapshot';
import { DealForm } from './deal-form';
import { useDraftForm } from './use-draft-form';
import { useSaveDeal } from './use-save-deal';

export function NewDealScreen(): ReactNode {
  const { t } = useTranslation('dealForm');
  const origin = useLocalSearchParams<DealOrigin>();
  const begun = useBookSnapshot([origin], (book) => beginDeal(book, origin));
  const [round, setRound] = useState<{ count: number; saved?: DealEntry }>({ count: 0 });
  if (!begun.data) {
    return <UnreadScreen title={t('newTitle')} back="/" query={begun} missing={t('gone')} />;
  }
  const { count, saved } = round;
  return (
    <NewDealForm
      key={count}
      {...begun.data}
      fresh={saved ? anotherAfter(saved) : begun.data.fresh}
      unfinished={count === 0 ? begun.data.unfinished : null}
      savedItem={saved?.item}
      onRestart={(entry) => setRound({ count: count + 1, saved: entry })}
    />
  );
}

interface NewDealFormProps extends BegunDeal {
  /** The item of the deal that was saved just before this one. */
  savedItem: string | undefined;
  onRestart: (saved?: DealEntry) => void;
}

function NewDealForm({ savedItem, onRestart, ...begun }: NewDealFormProps): ReactNode {
  const { t } = useTranslation('dealForm');
  const book = useBook();
  const { draftKey, fresh, unfinished } = begun;
  const { form, discardDraft, leave } = useDraftForm(begun);
  const save = useSaveDeal(form, async (entry, next) => {
    const id = await recordDeal(book, entry, draftKey);
    discardDraft();
    if (next === 'another') onRestart(entry);
    else leave(() => router.replace(`/deals/${id}`));
  });

  function resetForm(): void {
    discardDraft();
    onRestart();
  }

  return (
    <DealForm
      title={t('newTitle')}
      form={form}
      save={save}
      isRepeat={!unfinished && fresh.rate !== ''}
    >
      {unfinished && (
        <Banner
          message={t('draft.resumed')}
          action={{ label: t('draft.startAfresh'), onPress: resetForm }}
        />
      )}
      {savedItem ? (
        <Banner tone="success" message={t('savedAnother', { item: savedItem })} />
      ) : null}
    </DealForm>
  );
}
