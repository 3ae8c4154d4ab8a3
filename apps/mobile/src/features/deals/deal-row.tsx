import type { NamedDeal } from '@dealbook/domain/deals/named-deal';
import { formatQuantity, shortRateUnit } from '@dealbook/domain/deals/unit-words';
import { formatRupees } from '@dealbook/domain/numbers/money';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { Row, Stack } from '../../ui/layout';
import { RowFrame } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useMinTextWidth } from '../../ui/theme/text-size';
import { SendingMark } from '../sharing/sending-mark';
import { QueueMark } from '../sync/queue-mark';
import { StatusBadge } from './status-badge';
import { useDealWords } from './use-deal-words';

export interface DealRowProps {
  deal: NamedDeal;
  /** One more line under the deal. */
  note?: ReactNode;
  selected?: boolean;
  /** Takes the place of opening the deal. */
  onOpen?: (deal: NamedDeal) => void;
}

function openDeal({ id }: NamedDeal): void {
  router.push(`/deals/${id}`);
}

export const DealRow = memo(function DealRow({
  deal,
  note,
  selected,
  onOpen = openDeal,
}: DealRowProps): ReactNode {
  const language = useLanguage();
  const words = useDealWords();
  const minTextWidth = useMinTextWidth(120);
  const ink = deal.status === 'cancelled' ? 'muted' : 'text';
  return (
    <RowFrame selected={selected} onPress={() => onOpen(deal)}>
      <Stack style={styles.lines}>
        <Row wrap align="baseline" style={styles.wrapping}>
          <Text variant="heading" color={ink} numberOfLines={2} style={minTextWidth}>
            {words.goods(deal)}
          </Text>
          <Text variant="heading" color={ink}>
            {formatRupees(deal.ratePaise)}
            <Text
              variant="caption"
              color="muted"
            >{` ${shortRateUnit(deal.rateUnit, language)}`}</Text>
          </Text>
        </Row>
        <Text color={ink} numberOfLines={3}>
          {words.parties(deal)}
        </Text>
        <Row wrap style={styles.wrapping}>
          <Text variant="caption" color="muted" style={styles.facts}>
            {`${words.number(deal)} · ${formatQuantity(deal, language)}`}
          </Text>
          <Row wrap style={[styles.wrapping, styles.badges]}>
            <QueueMark rowId={deal.id} />
            <SendingMark deal={deal} />
            <StatusBadge status={deal.status} />
          </Row>
        </Row>
        {note}
      </Stack>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  lines: { gap: 2 },
  wrapping: { rowGap: 0 },
  facts: { flexGrow: 1 },
  badges: { flexShrink: 1 },
});
