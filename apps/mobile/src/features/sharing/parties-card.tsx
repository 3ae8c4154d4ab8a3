import { readDealSending } from '@dealbook/book/sending/deal-sending';
import type { NamedDeal } from '@dealbook/domain/deals/named-deal';
import { partySlots } from '@dealbook/domain/deals/parties';
import { awaitsMessage } from '@dealbook/domain/sending/party-state';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { RowsCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { RowFrame } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useBook, useSyncStatus } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';
import { openShare } from './open-share';
import { PartyRow } from './party-row';

export function PartiesCard({ deal }: { deal: NamedDeal }): ReactNode {
  const { t } = useTranslation('sharing');
  const { ownerRole } = useBook().membership.workspace;
  const { moment } = useDates();
  const { restore } = useSyncStatus();
  const { data } = useBookQuery(['dealSending', deal.id], (book) => readDealSending(book, deal.id));
  const slots = partySlots(ownerRole).filter(({ field }) => deal[field] !== null);
  // A restore brings the deals before their sends, so "not sent" is not yet known.
  const states = data?.parties.filter(({ state }) => !restore || state !== 'not_sent') ?? [];
  const next = states.find((party) => awaitsMessage(deal, party));
  return (
    <RowsCard>
      {slots.map(({ side }) => (
        <PartyRow
          key={side}
          deal={deal}
          side={side}
          isNext={side === next?.side}
          state={states.find((party) => party.side === side)}
        />
      ))}
      <RowFrame onPress={() => openShare({ partyId: null, dealIds: [deal.id] })}>
        <Row>
          <Stack grow>
            <Text variant="strong" color="accent">
              {t('shareWithOther')}
            </Text>
            {data?.lastSharedAt ? (
              <Text variant="caption" color="muted">
                {t('lastShared', { when: moment(data.lastSharedAt) })}
              </Text>
            ) : null}
          </Stack>
          <Icon icon={Share2} color="accent" />
        </Row>
      </RowFrame>
    </RowsCard>
  );
}
