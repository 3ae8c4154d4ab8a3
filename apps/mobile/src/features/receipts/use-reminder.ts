import { lastUsedApp } from '@dealbook/book/sending/message';
import { readProfile } from '@dealbook/book/workspace/profile';
import { partyName, type Contact } from '@dealbook/domain/contacts/contact';
import type { Account } from '@dealbook/domain/receipts/account';
import { reminderMessage } from '@dealbook/domain/receipts/reminder';
import { useBookQuery } from '../session/use-book-query';
import { useTextHandOff } from '../sharing/use-hand-off';

/** All is read beforehand, because a browser opens WhatsApp only from inside the tap. */
export function useReminder(): (contact: Contact, account: Account) => void {
  const profile = useBookQuery(['profile'], readProfile).data;
  const app = useBookQuery(['lastUsedApp'], lastUsedApp).data;
  const handOff = useTextHandOff();
  return (recipient, account) => {
    if (!profile || !app) return;
    handOff.run({ text: reminderMessage(partyName(recipient), account, profile), recipient }, app);
  };
}
