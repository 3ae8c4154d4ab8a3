import BookUser from 'lucide-react-native/icons/book-user';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, ScrollView } from 'react-native';
import { useServices } from '../../services/services-context';
import { EmptyState } from '../../ui/empty-state';
import { useAction } from '../../ui/form/use-action';

interface PhonebookDeniedProps {
  onBackFromSettings: () => void;
  onNewContact: () => void;
}

export function PhonebookDenied({
  onBackFromSettings,
  onNewContact,
}: PhonebookDeniedProps): ReactNode {
  const { t } = useTranslation('contacts');
  const { phonebook } = useServices();
  const [inSettings, setInSettings] = useState(false);
  const openSettings = useAction(async () => {
    setInSettings(true);
    await phonebook?.openSettings();
  });

  useEffect(() => {
    if (!inSettings) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      setInSettings(false);
      onBackFromSettings();
    });
    return () => subscription.remove();
  }, [inSettings, onBackFromSettings]);

  return (
    <ScrollView>
      <EmptyState
        icon={BookUser}
        tone="warning"
        title={t('phonebook.deniedTitle')}
        message={t('phonebook.denied')}
        action={{ label: t('phonebook.openSettings'), onPress: openSettings.run }}
        secondaryAction={{ label: t('new'), onPress: onNewContact }}
      />
    </ScrollView>
  );
}
