import type { Preview } from '@dealbook/book/bills/preview';
import { applyCurrentRates } from '@dealbook/book/brokerage/apply-rates';
import { presentRates } from '@dealbook/book/brokerage/present-rates';
import { formatBrokerageRate } from '@dealbook/domain/brokerage/rate-words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Banner } from '../../ui/banner';
import type { Offer } from '../../ui/button';
import { useAction } from '../../ui/form/use-action';
import { ListRow } from '../../ui/list-row';
import { useToast } from '../../ui/overlays/use-toast';
import { useDealWords } from '../deals/use-deal-words';
import { useBook } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';
import { UnfoldingRows } from './unfolding-rows';

/** Only for sides with no rate: one that was agreed on a deal is never replaced from here. */
function useRateOffer({ head: { partyId }, unpriced }: Preview): Offer | undefined {
  const { t } = useTranslation('bills', { keyPrefix: 'unpriced' });
  const book = useBook();
  const toast = useToast();
  const { data: rates } = useBookQuery(['presentRates', partyId], () =>
    presentRates(book, partyId),
  );
  const unrated = unpriced
    .filter(({ deal, side }) => deal.brokerage[side] === null)
    .map(({ deal, side }) => ({ dealId: deal.id, side, partyId }));
  const apply = useAction(async () => {
    toast({ message: t('applied', { count: await applyCurrentRates(book, unrated) }) });
  });
  if (!rates || unrated.length === 0) return undefined;
  return unrated.some(({ side }) => rates[side] !== null)
    ? { label: t('apply'), onPress: apply.run, busy: apply.busy }
    : { label: t('setRate'), onPress: () => router.push(`/contacts/${partyId}/edit`) };
}

export function UnpricedDeals({ preview }: { preview: Preview }): ReactNode {
  const { t } = useTranslation('bills', { keyPrefix: 'unpriced' });
  const offer = useRateOffer(preview);
  const count = preview.unpriced.length;
  if (count === 0) return null;
  return (
    <>
      <Banner tone="warning" title={t('title', { count })} message={t('message')} action={offer} />
      <UnfoldingRows
        items={preview.unpriced}
        first={3}
        row={(unpriced) => <UnpricedRow key={unpriced.deal.id} {...unpriced} />}
      />
    </>
  );
}

function UnpricedRow({ deal, side }: Preview['unpriced'][number]): ReactNode {
  const { t } = useTranslation('bills', { keyPrefix: 'unpriced' });
  const language = useLanguage();
  const words = useDealWords();
  const agreed = deal.brokerage[side];
  const rate = agreed && formatBrokerageRate(agreed, deal.quantityUnit, language);
  return (
    <ListRow
      title={`${words.number(deal)} · ${words.goods(deal)}`}
      subtitle={rate ? t('notComputable', { rate }) : t('noRate')}
      onPress={() => router.push(`/deals/${deal.id}`)}
    />
  );
}
