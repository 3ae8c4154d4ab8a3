import { listMembers } from '@dealbook/book/workspace/members';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { RowsCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen/screen';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { useBook } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';
import { InviteCard } from './invite-card';
import { StaffRow } from './staff-row';

function Staff(): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const members = useBookQuery(['members'], listMembers);
  if (members.isError) {
    const retry = { label: t('common:tryAgain'), onPress: () => void members.refetch() };
    return <Banner tone="danger" message={t('common:list.failed')} action={retry} />;
  }
  if (!members.data) return null;

  const staff = members.data.filter(({ role }) => role === 'staff');
  const active = staff.filter(({ status }) => status === 'active');
  const removed = staff.filter(({ status }) => status === 'removed');
  return (
    <>
      {/* A code works once, so the card starts afresh whenever someone joins. */}
      <InviteCard key={staff.at(-1)?.joinedAt} />
      <SectionHeader title={t('list')} />
      {staff.length === 0 ? (
        <Text color="muted">{t('none')}</Text>
      ) : (
        <RowsCard>
          {[...active, ...removed].map((member) => (
            <StaffRow key={member.id} member={member} />
          ))}
        </RowsCard>
      )}
    </>
  );
}

export function StaffScreen(): ReactNode {
  const { t } = useTranslation(['staff', 'problems']);
  const { role } = useBook().membership;
  return (
    <Screen title={t('title')} back="/settings">
      {role === 'owner' ? (
        <Staff />
      ) : (
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={t('problems:service.not_allowed')}
          message={t('ownerOnly')}
        />
      )}
    </Screen>
  );
}
