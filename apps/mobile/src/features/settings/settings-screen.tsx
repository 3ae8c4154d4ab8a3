import { readProfile } from '@dealbook/book/workspace/profile';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import CircleUser from 'lucide-react-native/icons/circle-user-round';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Percent from 'lucide-react-native/icons/percent';
import UserPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen/screen';
import { SectionHeader } from '../../ui/section-header';
import { LanguageRow } from '../language/language-row';
import { ImportRow } from '../import/import-row';
import { useBook } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation([
    'settings',
    'common',
    'templates',
    'brokerage',
    'profile',
    'staff',
    'account',
  ]);
  const { role, workspace } = useBook().membership;
  const profile = useBookQuery(['profile'], readProfile).data;
  const isOwner = role === 'owner';

  return (
    <Screen title={t('common:tabs.settings')}>
      <SectionHeader title={t('business')} />
      <RowsCard>
        <ListRow
          icon={Building}
          title={t('profile:title')}
          subtitle={profile?.firmName ?? workspace.name}
          onPress={() => router.push('/settings/profile')}
        />
        <ListRow
          icon={MessageSquareText}
          title={t('templates:title')}
          subtitle={t('templates:summary')}
          onPress={() => router.push('/settings/templates')}
        />
        <ListRow
          icon={Percent}
          title={t('brokerage:title')}
          subtitle={t('brokerage:summary')}
          onPress={() => router.push('/settings/brokerage')}
        />
        {isOwner && (
          <ListRow
            icon={UserPlus}
            title={t('staff:title')}
            subtitle={t('staff:summary')}
            onPress={() => router.push('/settings/staff')}
          />
        )}
      </RowsCard>
      <SectionHeader title={t('yours')} />
      <RowsCard>
        <ImportRow />
        <LanguageRow />
        <ListRow
          icon={CircleUser}
          title={t('account:title')}
          subtitle={t('account:summary')}
          onPress={() => router.push('/settings/account')}
        />
      </RowsCard>
    </Screen>
  );
}
