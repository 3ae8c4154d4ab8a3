import { readDealSending } from '@dealbook/book/sending/deal-sending';
import type { NamedDeal } from '@dealbook/domain/deals/named-deal';
import { partySlots } from '@dealbook/domain/deals/parties';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { RowsCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { RowFrame } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useBook } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';
import { openShare } from './open-share';
import { PartyRow } from './party-row';

export function PartiesCard({ deal }: { deal: NamedDeal }): ReactNode {
  const { t } = useTranslation('sharing');
  const { ownerRole } = useBook().membership.workspace;
  const { moment } = useDates();
  const { data } = useBookQuery(['dealSending', deal.id], (book) => readDealSending(book, deal.id));
  const slots = partySlots(ownerRole).filter(({ field }) => deal[field] !== null);
  return (
    <RowsCard>
      {slots.map(({ side }) => (
        <PartyRow
          key={side}
          deal={deal}
          side={side}
          state={data?.parties.find((party) => party.side === side)}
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
