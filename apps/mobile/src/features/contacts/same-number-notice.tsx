import { contactsWithPhone } from '@dealbook/book/contacts/find-contacts';
import { partyName } from '@dealbook/domain/contacts/contact';
import { parsePhone } from '@dealbook/domain/contacts/phone';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { useBookQuery } from '../session/use-book-query';
import type { ContactFormApi } from './use-contact-form';

export interface SameNumberProps {
  form: ContactFormApi;
  editedId?: string;
  /** Offers the contact that has the number in place of a new one. */
  onUseExisting?: (id: string) => void;
}

/** It points out and does not forbid: one person often speaks for several firms. */
export function SameNumberNotice({ form, editedId, onUseExisting }: SameNumberProps): ReactNode {
  const { t } = useTranslation('contacts');
  const phone = parsePhone(useWatch({ control: form.control, name: 'phone' })) ?? '';
  const holders = useBookQuery(['contactsWithPhone', phone], (book) =>
    contactsWithPhone(book, phone),
  );
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const other = holders.data?.find(({ id }) => id !== editedId);
  // Once it is being saved, the new contact would find itself.
  if (!other || isSubmitting || isSubmitSuccessful) return null;
  return (
    <Banner
      tone="warning"
      message={t('sameNumber', { name: partyName(other) })}
      action={onUseExisting && { label: t('useExisting'), onPress: () => onUseExisting(other.id) }}
    />
  );
}
