import { formatRupees } from '@dealbook/domain/numbers/money';
import { useTranslation } from 'react-i18next';

/** "₹480 due", "₹1,000 in advance" or "Settled". */
export function useBalanceWords(): (balance: bigint) => string {
  const { t } = useTranslation('receipts');
  return (balance) => {
    if (balance > 0n) return t('dueOf', { amount: formatRupees(balance) });
    return balance < 0n ? t('advanceOf', { amount: formatRupees(-balance) }) : t('settled');
  };
}
