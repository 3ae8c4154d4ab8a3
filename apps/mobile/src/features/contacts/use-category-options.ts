import type { TradeRole } from '@dealbook/domain/workspaces/workspace';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../ui/fields/option';

const CATEGORIES = ['buyer', 'seller', 'broker'] as const;

export function useCategoryOptions(): Option<TradeRole>[] {
  const { t } = useTranslation('contacts');
  return CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }));
}
