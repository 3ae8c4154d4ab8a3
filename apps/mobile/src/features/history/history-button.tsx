import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';

export function HistoryButton({ dealId }: { dealId: string }): ReactNode {
  const { t } = useTranslation('history');
  return (
    <Button
      variant="text"
      label={t('title')}
      onPress={() => router.push(`/deals/${dealId}/history`)}
    />
  );
}
