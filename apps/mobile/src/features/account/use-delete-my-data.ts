import { useTranslation } from 'react-i18next';
import { useToast } from '../../ui/overlays/use-toast';
import { useSession } from '../session/session-context';

/** It ends on Sign-in, as a sign-out does, so a toast says which of the two has happened. */
export function useDeleteMyData(): () => Promise<void> {
  const { t } = useTranslation('account');
  const session = useSession();
  const toast = useToast();
  return async () => {
    await session.deleteMyData();
    toast({ message: t('deletion.done') });
  };
}
