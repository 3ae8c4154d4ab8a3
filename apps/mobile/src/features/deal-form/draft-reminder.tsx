import { listDrafts } from '@dealbook/book/entry/drafts';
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
  const draft = useBookQuery(['drafts'], listDrafts).data?.[0];
  if (!draft) return null;
  const message = t(draft.dealId ? 'draft.editWaiting' : 'draft.waiting');
  const href = draft.dealId ? `/deals/${draft.dealId}/edit` : '/deals/new';
  const action = { label: t('draft.finish'), onPress: () => router.push(href) };
  return (
    <Stack paddingX="lg" paddingY="xs">
      <Banner icon={PencilLine} message={message} action={action} />
    </Stack>
  );
}
