import AppWindow from 'lucide-react-native/icons/app-window';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createI18n } from '../../i18n/create-i18n';
import { MessageScreen } from '../../ui/screen/message-screen';
import { SystemTheme } from '../../ui/theme/system-theme';

/** Stands in the app's place while another tab holds the book, so it has none of its providers. */
export function OtherTabScreen({ languages }: { languages: readonly string[] }): ReactNode {
  const [i18n] = useState(() => createI18n(languages));
  const { t } = useTranslation('otherTab', { i18n });
  return (
    <>
      <SystemTheme />
      <MessageScreen icon={AppWindow} title={t('title')} message={t('message')} />
    </>
  );
}
