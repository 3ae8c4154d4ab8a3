import type { Deal } from '@dealbook/domain/deals/deal';
import type { NamedDeal } from '@dealbook/domain/deals/named-deal';
import { formatKilograms, formatQuantity, rateUnitName } from '@dealbook/domain/deals/unit-words';
import type { Load, Rate } from '@dealbook/domain/deals/value';
import { formatRupees } from '@dealbook/domain/numbers/money';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { useBook } from '../session/book-context';

interface DealWords {
  /** "#12", "Pending #" */
  number: (deal: Pick<Deal, 'dealNo'>) => string;
  /** "Chana · Desi" */
  goods: (deal: Pick<Deal, 'item' | 'quality'>) => string;
  /** "500 bags × 50 kg at ₹5,850 per quintal" */
  bargain: (deal: Load & Rate) => string;
  /** "Malwa Agro → Ganesh Dal Mill" for a broker, "To Ganesh Dal Mill · via Ramesh" for a seller */
  parties: (deal: NamedDeal) => string;
}

export function useDealWords(): DealWords {
  const { t } = useTranslation('deals');
  const language = useLanguage();
  const { ownerRole } = useBook().membership.workspace;
  return {
    number: ({ dealNo }) => (dealNo === null ? t('pendingNumber') : `#${dealNo}`),
    goods: ({ item, quality }) => (quality ? `${item} · ${quality}` : item),
    bargain(deal) {
      const each =
        deal.unitWeightGrams === null
          ? ''
          : ` × ${formatKilograms(deal.unitWeightGrams, language)}`;
      return t('detail.goods', {
        load: formatQuantity(deal, language) + each,
        rate: formatRupees(deal.ratePaise),
        rateUnit: rateUnitName(deal.rateUnit, language),
      });
    },
    parties({ parties: { seller, buyer, broker } }) {
      const parties = t(`parties.${ownerRole}`, {
        seller: seller?.name ?? '',
        buyer: buyer?.name ?? '',
      });
      return broker?.contact ? t('parties.via', { parties, broker: broker.name }) : parties;
    },
  };
}
