import { formatRupees } from '@dealbook/domain/numbers/money';
import type { Posting } from '@dealbook/domain/receipts/account';
import type { Receipt } from '@dealbook/domain/receipts/receipt';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { ListRow } from '../../ui/list-row';
import { useBalanceWords } from './use-balance-words';

const PARTS = ['amountPaise', 'tdsPaise', 'discountPaise'] as const;

interface PostingRowProps {
  partyId: string;
  posting: Posting;
  duePaise: number;
}

export function PostingRow({ partyId, posting, duePaise }: PostingRowProps): ReactNode {
  const { t } = useTranslation('receipts');
  const dates = useDates();
  const inWords = useBalanceWords();
  const { id, kind, date, paise } = posting;
  const addresses = {
    bill: `/bills/${id}`,
    receipt: `/collect/${partyId}/receipt?edit=${id}`,
    opening: `/collect/${partyId}/opening`,
  };

  function partsOf(receipt: Receipt): (string | null)[] {
    const parts = PARTS.filter((part) => receipt[part] > 0);
    return [
      ...parts.map((part) => t(`receipt.parts.${part}`, { amount: formatRupees(receipt[part]) })),
      receipt.reference,
    ];
  }

  const state = duePaise === paise ? t('unpaid') : inWords(BigInt(Math.min(duePaise, paise)));
  const details = posting.kind === 'receipt' ? partsOf(posting.receipt) : [state];
  return (
    <ListRow
      title={
        posting.kind === 'bill' ? t('bill', { number: posting.number }) : t(`${posting.kind}.title`)
      }
      subtitle={[dates.short(date), ...details].filter(Boolean).join(' · ')}
      value={formatRupees(paise)}
      onPress={() => router.push(addresses[kind])}
    />
  );
}
