import type { NamedDeal } from '@dealbook/domain/deals/named-deal';
import { awaitsMessage, type PartyState } from '@dealbook/domain/sending/party-state';
import type { TradeRole } from '@dealbook/domain/workspaces/workspace';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDates } from '../../i18n/use-dates';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { RowFrame } from '../../ui/list-row';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/metrics';
import { openShare } from './open-share';

const LOOKS = {
  not_sent: { icon: Clock, ink: 'muted' },
  sent: { icon: Check, ink: 'muted' },
  changed: { icon: PencilLine, ink: 'muted' },
  confirmed: { icon: CheckCheck, ink: 'accent' },
  disputed: { icon: TriangleAlert, ink: 'danger' },
} as const;

interface PartyRowProps {
  deal: NamedDeal;
  side: TradeRole;
  /** Undefined while it is not known. */
  state: PartyState | undefined;
  /** The party to send to next has the screen's main button. */
  isNext: boolean;
}

export function PartyRow({ deal, side, state, isNext }: PartyRowProps): ReactNode {
  const { t } = useTranslation(['sharing', 'deals']);
  const { name = '', contact } = deal.parties[side] ?? {};
  if (!contact) return null;
  return (
    <SplitRow
      style={styles.row}
      justify="flex-end"
      trailing={
        <Stack style={styles.action}>
          <Button
            variant={isNext ? 'primary' : 'secondary'}
            label={t('share')}
            accessibilityLabel={t('shareWith', { name })}
            onPress={() => openShare({ partyId: contact.id, dealIds: [deal.id] })}
          />
        </Stack>
      }
    >
      <RowFrame onPress={() => router.push(`/contacts/${contact.id}`)}>
        <Text variant="caption" color="muted">
          {t(`deals:side.${side}`)}
        </Text>
        <Text variant="strong">{name}</Text>
        {state && <StateLine party={state} isDue={awaitsMessage(deal, state)} />}
      </RowFrame>
    </SplitRow>
  );
}

function StateLine({ party, isDue }: { party: PartyState; isDue: boolean }): ReactNode {
  const { t } = useTranslation('sharing');
  const { moment } = useDates();
  const { state, at, remark } = party;
  const ink = isDue ? 'warning' : LOOKS[state].ink;
  return (
    <>
      <Row gap="xs">
        <Icon icon={LOOKS[state].icon} color={ink} size={14} />
        <Text variant="caption" color={ink} grow>
          {t(`state.${state}`, { when: at === null ? '' : moment(at) })}
        </Text>
      </Row>
      {remark !== null && <Text color={ink}>{t('remark', { remark })}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 0 },
  action: { paddingRight: space.lg, paddingVertical: space.sm },
});
