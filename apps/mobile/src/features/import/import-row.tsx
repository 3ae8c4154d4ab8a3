import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { useImportOffer } from './use-import-offer';

export function ImportRow(): ReactNode {
  const { t } = useTranslation('import');
  const { icon, onPress } = useImportOffer('deals');
  return <ListRow icon={icon} title={t('title')} subtitle={t('summary')} onPress={onPress} />;
}
