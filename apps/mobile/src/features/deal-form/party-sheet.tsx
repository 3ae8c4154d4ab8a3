import { addContact, addPeople } from '@dealbook/book/contacts/change-contact';
import { contactFromSearch } from '@dealbook/domain/contacts/contact-form';
import type { Person } from '@dealbook/domain/contacts/phonebook';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../ui/form/use-action';
import { useDiscardQuestion } from '../../ui/form/use-leave-guard';
import { Sheet } from '../../ui/overlays/sheet';
import { PhonebookList } from '../contacts/phonebook-list';
import { useContactForm } from '../contacts/use-contact-form';
import { useBook } from '../session/book-context';
import { NewParty } from './new-party';
import { PartyList, type PartyChoiceProps } from './party-list';

interface PartySheetProps extends PartyChoiceProps {
  /** False while a new party is being saved. The sheet stays mounted, in case the save fails. */
  open: boolean;
  /** Chooses the contact whose id `saveContact` resolves to. Rejects if `saveContact` does. */
  onCreate: (saveContact: () => Promise<string | null>) => Promise<void>;
  onClose: () => void;
}

/** One sheet with three steps, because iOS cannot open a sheet while another is closing. */
export function PartySheet({ open, onCreate, onClose, ...choice }: PartySheetProps): ReactNode {
  const { t } = useTranslation(['dealForm', 'contacts']);
  const { slot, search, onChoose } = choice;
  const book = useBook();
  const confirmDiscard = useDiscardQuestion();
  const [step, setStep] = useState<'list' | 'new' | 'phonebook'>('list');
  const form = useContactForm(contactFromSearch('', [slot.side]));
  const { isDirty } = form.formState;

  const saveContact = useAction(() =>
    form.handleSubmit((entry) => onCreate(() => addContact(book, entry)))(),
  );
  const importPerson = useAction((person: Person) =>
    onCreate(async () => (await addPeople(book, [person], [slot.side]))[0] ?? null),
  );

  function beginContact(): void {
    form.reset(contactFromSearch(search, [slot.side]));
    setStep('new');
  }

  async function stepBack(): Promise<void> {
    if (step === 'list') onClose();
    else if (step === 'phonebook' || !isDirty || (await confirmDiscard())) setStep('list');
  }

  const titles = {
    list: t(`choose.${slot.side}`),
    new: t('contacts:new'),
    phonebook: t('contacts:phonebook.title'),
  };
  return (
    <Sheet open={open} body="fixed" title={titles[step]} onClose={() => void stepBack()}>
      {step === 'list' && (
        <PartyList {...choice} onNew={beginContact} onPhonebook={() => setStep('phonebook')} />
      )}
      {step === 'new' && <NewParty form={form} save={saveContact} onChoose={onChoose} />}
      {step === 'phonebook' && (
        <PhonebookList firstSearch={search} onPick={importPerson.run} onNewContact={beginContact} />
      )}
    </Sheet>
  );
}
