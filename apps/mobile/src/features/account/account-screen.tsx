import { listMembers } from '@dealbook/book/workspace/members';
import { readProfile } from '@dealbook/book/workspace/profile';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import User from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RowsCard } from '../../ui/card';
import { IconRow } from '../../ui/icon-row';
import { IconTile } from '../../ui/icon-tile';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { AllDataRow } from '../export/all-data-row';
import { useAccount, useBook } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';
import { useSyncCondition } from '../sync/sync-condition';
import { useSignOut } from './use-sign-out';

function SignedIn(): ReactNode {
  const { t } = useTranslation('account');
  const { userId, email } = useAccount();
  const { role, workspace } = useBook().membership;
  const firm = useBookQuery(['profile'], readProfile).data?.firmName ?? workspace.name;
  const members = useBookQuery(['members'], listMembers).data;
  return (
    <Card>
      <IconRow icon={<IconTile icon={User} size={56} />}>
        <Stack grow>
          <Text variant="title">
            {members?.find((member) => member.userId === userId)?.displayName}
          </Text>
          {email ? <Text selectable>{email}</Text> : null}
          <Text variant="caption" color="muted">
            {t(`role.${role}`, { firm })}
          </Text>
        </Stack>
      </IconRow>
    </Card>
  );
}

export function AccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { role } = useBook().membership;
  const condition = useSyncCondition();
  const signOut = useSignOut();
  return (
    <Screen title={t('title')} back="/settings">
      <SignedIn />
      <RowsCard>
        <ListRow
          icon={condition.icon}
          tone={condition.tone}
          title={t('syncStatus')}
          subtitle={condition.line}
          onPress={() => router.push('/sync')}
        />
        {role === 'owner' && <AllDataRow />}
        <ListRow
          icon={LogOut}
          title={t('signOut.label')}
          subtitle={t('signOut.summary')}
          trailing={null}
          onPress={signOut.run}
        />
      </RowsCard>
      <RowsCard>
        <ListRow
          danger
          icon={Trash}
          title={t('deletion.title')}
          subtitle={t(`deletion.${role}.summary`)}
          onPress={() => router.push('/settings/delete-data')}
        />
      </RowsCard>
    </Screen>
  );
}
