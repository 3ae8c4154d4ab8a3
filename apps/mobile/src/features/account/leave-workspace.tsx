import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { useBook, useSyncStatus } from '../session/book-context';
import { DeleteAccountButton } from './delete-account-button';

export function LeaveWorkspace(): ReactNode {
  const { t } = useTranslation('account');
  const { name } = useBook().membership.workspace;
  const { pending, refused, trouble } = useSyncStatus();
  const count = pending + refused;
  return (
    <Screen
      title={t('deletion.title')}
      back="/settings/account"
      footer={<DeleteAccountButton leaving />}
    >
      <Card>
        <Text>{t('deletion.staff.effect', { name })}</Text>
        <Text color="muted">{t('deletion.staff.kept')}</Text>
      </Card>
      {trouble === 'not_member' && (
        <Banner tone="danger" title={t('signOut.lost.title')} message={t('signOut.lost.message')} />
      )}
      {count > 0 && (
        <Banner
          tone="warning"
          title={t('signOut.unsent.title', { count })}
          message={t('deletion.staff.unsent')}
          action={{ label: t('syncStatus'), onPress: () => router.push('/sync') }}
        />
      )}
    </Screen>
  );
}
