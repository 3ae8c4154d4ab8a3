import type { ImportKind } from '@dealbook/domain/import/fields';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import type { Offer } from '../../ui/button';

/** For a list that is still empty. */
export function useImportOffer(kind: ImportKind): Offer {
  const { t } = useTranslation('import');
  return {
    icon: FileUp,
    label: t('offer'),
    onPress: () => router.push({ pathname: '/import', params: { kind } }),
  };
}
