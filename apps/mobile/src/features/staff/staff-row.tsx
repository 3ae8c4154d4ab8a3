import { formatNonBreakingPhone } from '@dealbook/domain/contacts/phone';
import { localDate } from '@dealbook/domain/dates/calendar-date';
import type { Member } from '@dealbook/domain/workspaces/member';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { useServices } from '../../services/services-context';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { useAction } from '../../ui/form/use-action';
import { Row } from '../../ui/layout';
import { RowFrame } from '../../ui/list-row';
import { useConfirm } from '../../ui/overlays/use-confirm';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { useBook, useSync } from '../session/book-context';

function RemoveButton({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('staff');
  const { syncClient } = useServices();
  const { scope } = useBook();
  const sync = useSync();
  const confirm = useConfirm();
  const name = member.displayName;
  const remove = useAction(() => syncClient.removeMember(scope, member.id).then(sync.syncNow));

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: t('remove.title', { name }),
      message: t('remove.message'),
      confirmLabel: t('remove.label'),
      danger: true,
    });
    if (sure) remove.run();
  }

  return (
    <Button
      variant="danger"
      label={t('remove.label')}
      accessibilityLabel={t('remove.named', { name })}
      busy={remove.busy}
      onPress={() => void ask()}
    />
  );
}

export function StaffRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('staff');
  const dates = useDates();
  const isActive = member.status === 'active';
  const joined = t('joined', { date: dates.short(localDate(member.joinedAt)) });
  return (
    <RowFrame>
      <SplitRow
        role="group"
        aria-label={member.displayName}
        gap="sm"
        trailing={isActive && <RemoveButton member={member} />}
      >
        <Row wrap>
          <Text variant="strong" color={isActive ? 'text' : 'muted'}>
            {member.displayName}
          </Text>
          <Badge label={t(`status.${member.status}`)} tone={isActive ? 'success' : 'neutral'} />
        </Row>
        <Text variant="caption" color="muted">
          {member.phone ? `${formatNonBreakingPhone(member.phone)} · ${joined}` : joined}
        </Text>
      </SplitRow>
    </RowFrame>
  );
}
