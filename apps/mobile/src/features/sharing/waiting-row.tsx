import type { WaitingDeal, WaitingMessage } from '@dealbook/book/sending/to-send';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { RowFrame } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useDealWords } from '../deals/use-deal-words';
import { openShare } from './open-share';

export function WaitingRow({ partyId, name, deals }: WaitingMessage): ReactNode {
  const { t } = useTranslation('sharing');
  return (
    <RowFrame onPress={() => openShare({ partyId, dealIds: deals.map(({ deal }) => deal.id) })}>
      <Stack gap="sm" paddingY="xs">
        <Row gap="xs">
          <Text variant="heading" grow>
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {t('toSend.deals', { count: deals.length })}
          </Text>
          <Icon icon={ChevronRight} color="muted" size={18} />
        </Row>
        {deals.map((waiting) => (
          <DealLine key={waiting.deal.id} {...waiting} />
        ))}
      </Stack>
    </RowFrame>
  );
}

function DealLine({ deal, changed }: WaitingDeal): ReactNode {
  const { t } = useTranslation('sharing');
  const { short } = useDates();
  const words = useDealWords();
  return (
    <Stack>
      <Row wrap>
        <Text>
          {words.goods(deal)}
          <Text variant="caption" color="muted">
            {`  ${words.number(deal)} · ${short(deal.dealDate)}`}
          </Text>
        </Text>
        {changed && <Badge tone="warning" label={t('toSend.changed')} />}
      </Row>
      <Text variant="caption" color="muted">
        {words.bargain(deal)}
      </Text>
    </Stack>
  );
}
