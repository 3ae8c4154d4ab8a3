import { addContact, editContact } from '@dealbook/book/contacts/change-contact';
import { findContact } from '@dealbook/book/contacts/find-contacts';
import type { Contact } from '@dealbook/domain/contacts/contact';
import {
  contactFromSearch,
  typedContact,
  type TypedContact,
} from '@dealbook/domain/contacts/contact-form';
import { fromAddressText } from '@dealbook/domain/text/address-text';
import { tradeRoles } from '@dealbook/domain/workspaces/workspace';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form/form-fields';
import { useAction } from '../../ui/form/use-action';
import { useLeaveGuard } from '../../ui/form/use-leave-guard';
import { goBack } from '../../ui/screen/go-back';
import { Screen } from '../../ui/screen/screen';
import { UnreadScreen } from '../../ui/screen/unread-screen';
import { ContactRateFields } from '../brokerage/contact-rate-fields';
import { useBook } from '../session/book-context';
import { useBookSnapshot } from '../session/use-book-snapshot';
import { BillingFields } from './billing-fields';
import { ContactFields } from './contact-fields';
import { useContactForm } from './use-contact-form';

export function NewContactScreen(): ReactNode {
  const { search, category } = useLocalSearchParams();
  const categories = tradeRoles.filter((role) => role === category);
  return <ContactForm typed={contactFromSearch(fromAddressText(search) ?? '', categories)} />;
}

export function EditContactScreen(): ReactNode {
  const { t } = useTranslation('contacts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const shown = useBookSnapshot([id], (book) => findContact(book, id));
  if (!shown.data) {
    return <UnreadScreen title={t('edit')} back="/contacts" query={shown} missing={t('gone')} />;
  }
  return <ContactForm typed={typedContact(shown.data)} shown={shown.data} />;
}

function ContactForm({ typed, shown }: { typed: TypedContact; shown?: Contact }): ReactNode {
  const { t } = useTranslation(['contacts', 'dealForm']);
  const book = useBook();
  const form = useContactForm(typed);
  const leave = useLeaveGuard(form.formState.isDirty);
  const parent = shown ? `/contacts/${shown.id}` : '/contacts';
  const save = useAction(
    () =>
      form.handleSubmit(async (entry) => {
        await (shown ? editContact(book, shown, entry) : addContact(book, entry));
        leave(() => goBack(parent));
      })(),
    { inline: true, explain: () => t('dealForm:saveFailed') },
  );
  const footer = (
    <>
      <Banner tone="danger" message={save.problem} />
      <Button label={t('saveContact')} busy={save.busy} onPress={save.run} />
    </>
  );
  return (
    <Screen title={t(shown ? 'edit' : 'new')} back={parent} footer={footer}>
      <ContactFields form={form} editedId={shown?.id} onDone={save.run} />
      <FormTextField
        control={form.control}
        name="notes"
        label={t('fields.notes')}
        multiline
        lines={2}
      />
      <BillingFields form={form} />
      <ContactRateFields form={form} />
    </Screen>
  );
}
