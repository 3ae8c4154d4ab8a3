import { formatQuantity } from '@dealbook/domain/deals/unit-words';
import type { Quantity } from '@dealbook/domain/deals/value';
import { useLanguage } from '../../i18n/use-language';

/** Words for any part of a deal's quantity: "20 bags". */
export function useQuantityWords({ quantityUnit }: Quantity): (quantityMilli: number) => string {
  const language = useLanguage();
  return (quantityMilli) => formatQuantity({ quantityMilli, quantityUnit }, language);
}
