import { beginDeal, type BegunDeal, type DealOrigin } from '@dealbook/book/entry/begin-deal';
import { recordDeal } from '@dealbook/book/entry/save-deal';
import type { DealEntry } from '@dealbook/domain/deals/deal-form';
import { anotherAfter } from '@dealbook/domain/deals/next-deal';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { useLeaveGuard } from '../../ui/form/use-leave-guard';
import { UnreadScreen } from '../../ui/screen/unread-screen';
import { useBook } from '../session/book-context';
import { useBookSnapshot } from '../session/use-book-snapshot';
import { DealForm } from './deal-form';
import { useDealForm } from './use-deal-form';
import { useDraft } from './use-draft';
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
      draftKey={begun.data.draftKey}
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

function NewDealForm({
  draftKey,
  fresh,
  unfinished,
  savedItem,
  onRestart,
}: NewDealFormProps): ReactNode {
  const { t } = useTranslation('dealForm');
  const book = useBook();
  const form = useDealForm(unfinished ?? fresh);
  const draft = useDraft(form, draftKey, fresh);
  const leave = useLeaveGuard(form.formState.isDirty || unfinished !== null, draft.end);
  const save = useSaveDeal(form, async (entry, next) => {
    const id = await recordDeal(book, entry, draftKey);
    draft.end();
    if (next === 'another') onRestart(entry);
    else leave(() => router.replace(`/deals/${id}`));
  });

  function startAfresh(): void {
    draft.end();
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
          action={{ label: t('draft.startAfresh'), onPress: startAfresh }}
        />
      )}
      {savedItem ? (
        <Banner tone="success" message={t('savedAnother', { item: savedItem })} />
      ) : null}
    </DealForm>
  );
}
