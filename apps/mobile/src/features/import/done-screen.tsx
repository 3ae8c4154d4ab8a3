import { countChanges, type Plan } from '@dealbook/domain/import/plan';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { counted } from '../../i18n/counted';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen/screen';

const LISTS = { deals: '/', contacts: '/contacts' } as const;

export function DoneScreen({ plan, onAnother }: { plan: Plan; onAnother: () => void }): ReactNode {
  const { t } = useTranslation('import');
  const { kind } = plan;
  return (
    <Screen title={t(`titles.${kind}`)} back={LISTS[kind]}>
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t(`done.${kind}`, counted(countChanges(plan)))}
        message={t('done.message')}
        action={{ label: t(`done.see.${kind}`), onPress: () => router.dismissTo(LISTS[kind]) }}
        secondaryAction={{ label: t('done.another'), onPress: onAnother }}
      />
    </Screen>
  );
}
