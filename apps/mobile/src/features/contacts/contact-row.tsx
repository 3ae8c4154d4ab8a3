import { partyName, type Contact } from '@dealbook/domain/contacts/contact';
import { formatNonBreakingPhone } from '@dealbook/domain/contacts/phone';
import type { ComponentProps, ReactNode } from 'react';
import { ListRow } from '../../ui/list-row';

interface ContactRowProps extends Omit<ComponentProps<typeof ListRow>, 'title' | 'subtitle'> {
  contact: Contact;
  /** Takes the place of the person, city and number. */
  note?: string;
}

export function ContactRow({ contact, note, ...row }: ContactRowProps): ReactNode {
  const { name, city, phone } = contact;
  const title = partyName(contact);
  const details = [name !== title && name, city, phone && formatNonBreakingPhone(phone)];
  return <ListRow title={title} subtitle={note ?? details.filter(Boolean).join(' · ')} {...row} />;
}
