import { readProfile } from '@dealbook/book/workspace/profile';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadScreen } from '../../ui/screen/unread-screen';
import { useBook } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';
import { ProfileFacts } from './profile-facts';
import { ProfileForm } from './profile-form';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const { role } = useBook().membership;
  // Under a key of its own, so that the form never starts from a cached profile.
  const query = useBookQuery(['profile', useId()], readProfile);
  if (!query.data) {
    return <UnreadScreen title={t('title')} back="/settings" query={query} missing={t('coming')} />;
  }
  const View = role === 'owner' ? ProfileForm : ProfileFacts;
  return <View profile={query.data} />;
}
