import { findDraft } from '@dealbook/book/entry/drafts';
import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Stack } from '../../ui/layout';
import { useBookQuery } from '../session/use-book-query';

/** After the app was killed, the user may believe that the deal he was typing is saved. */
export function DraftReminder(): ReactNode {
  const { t } = useTranslation('dealForm');
  const draft = useBookQuery(['draft'], (book) => findDraft(book));
  const action = { label: t('draft.finish'), onPress: () => router.push('/deals/new') };
  if (!draft.data) return null;
  return (
    <Stack paddingX="lg" paddingY="xs">
      <Banner icon={PencilLine} message={t('draft.waiting')} action={action} />
    </Stack>
  );
}
