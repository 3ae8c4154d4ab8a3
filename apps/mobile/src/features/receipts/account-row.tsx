import { readAccount } from '@dealbook/book/receipts/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { useBookQuery } from '../session/use-book-query';
import { useBalanceWords } from './use-balance-words';

export function AccountRow({ partyId }: { partyId: string }): ReactNode {
  const { t } = useTranslation('bills');
  const inWords = useBalanceWords();
  const account = useBookQuery(['partyAccount', partyId], (book) =>
    readAccount(book, partyId),
  ).data;
  return (
    <ListRow
      title={t('account')}
      value={account?.postings.length ? inWords(account.balance) : undefined}
      onPress={() => router.push(`/collect/${partyId}`)}
    />
  );
}
