import { findContact } from '@dealbook/book/contacts/find-contacts';
import { readAccount, type PartyAccount } from '@dealbook/book/receipts/accounts';
import type { Contact } from '@dealbook/domain/contacts/contact';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadScreen } from '../../ui/screen/unread-screen';
import { BillersOnly } from '../bills/billers-only';
import { useBookQuery } from '../session/use-book-query';

export interface AccountProps {
  contact: Contact;
  account: PartyAccount;
}

/** Reads the account of the party in the address, for each screen under it. */
export function WithAccount({
  screen: AccountView,
}: {
  screen: (props: AccountProps) => ReactNode;
}): ReactNode {
  const { t } = useTranslation('receipts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBookQuery(['contactWithAccount', id], async (book) => {
    const contact = await findContact(book, id);
    return contact && { contact, account: await readAccount(book, id) };
  });
  return (
    <BillersOnly>
      {query.data ? (
        <AccountView {...query.data} />
      ) : (
        <UnreadScreen title={t('account')} back="/collect" query={query} missing={t('gone')} />
      )}
    </BillersOnly>
  );
}
