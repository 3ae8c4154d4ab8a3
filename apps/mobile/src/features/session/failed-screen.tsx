import { errorCode } from '@dealbook/domain/wire/errors';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblems } from '../../i18n/use-problems';
import { useAction } from '../../ui/form/use-action';
import { MessageScreen } from '../../ui/screen/message-screen';
import { useSession } from './session-context';

export function FailedScreen({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation(['session', 'common']);
  const problems = useProblems();
  const session = useSession();
  const retry = useAction(session.resume);
  const signOut = useAction(session.signOut);
  const isStorage = errorCode(error) === undefined;
  return (
    <MessageScreen
      icon={isStorage ? HardDrive : CloudOff}
      tone="warning"
      title={t('failed.title')}
      message={isStorage ? t('failed.storage') : problems.ofError(error)}
      action={{ label: t('common:tryAgain'), onPress: retry.run, busy: retry.busy }}
      secondaryAction={isStorage ? undefined : { label: t('signOut'), onPress: signOut.run }}
    />
  );
}
