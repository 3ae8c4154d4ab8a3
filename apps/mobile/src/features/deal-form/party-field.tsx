import { findContact } from '@dealbook/book/contacts/find-contacts';
import { partyFinder } from '@dealbook/book/entry/party-choices';
import { partyName } from '@dealbook/domain/contacts/contact';
import type { PartySlot } from '@dealbook/domain/deals/parties';
import { useEffect, useEffectEvent, useState, type KeyboardEvent, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useProblems } from '../../i18n/use-problems';
import { PickerField } from '../../ui/fields/picker-field';
import { fieldRef, focusField } from '../../ui/form/field-focus';
import { KeyScope, typedLetter } from '../../ui/form/key-scope';
import { useIsWide } from '../../ui/use-is-wide';
import { useBrokerageSlots } from '../brokerage/use-brokerage-slots';
import { useBookQuery } from '../session/use-book-query';
import { PartySheet } from './party-sheet';
import { AS_IF_TYPED, type SectionProps } from './use-deal-form';

type FocusTarget = 'picker' | 'nextField';

interface PartyFieldProps extends SectionProps {
  slot: PartySlot;
  /** Moves the focus on, once a party has been chosen. */
  onChosen: () => void;
}

export function PartyField({ form, slot, onChosen }: PartyFieldProps): ReactNode {
  const { t } = useTranslation('dealForm');
  const problems = useProblems();
  const paying = useBrokerageSlots().find(({ field }) => field === slot.field);
  const { control } = form;
  const {
    field: { value: id, onChange },
    fieldState,
  } = useController({ control, name: slot.field });
  const parties = useWatch({ control, name: ['sellerId', 'buyerId', 'brokerId'] });
  const contact = useBookQuery(['contact', id], (book) => findContact(book, id ?? '')).data;
  const finder = useBookQuery(['partyFinder', slot.side], (book) => partyFinder(book, slot.side), {
    enabled: useIsWide(),
  });
  /** Null while the sheet is closed. */
  const [search, setSearch] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [focusRequest, setFocusRequest] = useState<{ target: FocusTarget }>();

  function openByTyping(event: KeyboardEvent): boolean {
    const letter = typedLetter(event);
    if (!letter && event.key !== 'ArrowDown') return false;
    setSearch((typed) => (typed ?? '') + letter);
    return true;
  }

  function setParty(contactId: string | null): void {
    // The rate was the former party's. Left empty, the side takes the new party's when it is saved.
    if (paying && id !== null && contactId !== id)
      form.setValue(`brokerage.${paying.side}.rate`, '', AS_IF_TYPED);
    onChange(contactId);
  }

  function closeSheet(target: FocusTarget): void {
    setSearch(null);
    setFocusRequest({ target });
  }

  function chooseParty(contactId: string | null): void {
    setParty(contactId);
    closeSheet('nextField');
  }

  async function createParty(saveContact: () => Promise<string | null>): Promise<void> {
    // iOS could not reopen the closing sheet after a failure.
    if (Platform.OS !== 'web') {
      chooseParty(await saveContact());
      return;
    }

    // The focus moves before the commit, so that keys typed during it reach the next field.
    setIsSaving(true);
    setFocusRequest({ target: 'nextField' });
    try {
      setParty(await saveContact());
      setSearch(null);
    } finally {
      setIsSaving(false);
    }
  }

  // A sheet traps the focus, so the focus moves in an effect, after the sheet has closed.
  const moveFocus = useEffectEvent((target: FocusTarget) =>
    target === 'nextField' ? onChosen() : focusField(control, slot.field),
  );
  useEffect(() => {
    if (focusRequest) moveFocus(focusRequest.target);
  }, [focusRequest]);

  return (
    <>
      <KeyScope onKey={openByTyping}>
        <PickerField
          ref={fieldRef(control, slot.field)}
          label={t(`fields.${slot.field}`)}
          value={contact && partyName(contact)}
          detail={contact?.city}
          placeholder={slot.required ? t(`choose.${slot.side}`) : t('noBroker')}
          error={fieldState.error && problems.ofKey(fieldState.error.message)}
          onPress={() => setSearch('')}
        />
      </KeyScope>
      {search !== null && (
        <PartySheet
          open={!isSaving}
          slot={slot}
          chosenId={id}
          takenIds={parties.filter((other) => other !== id)}
          finder={finder.data}
          search={search}
          onSearch={setSearch}
          onChoose={chooseParty}
          onCreate={createParty}
          onClose={() => closeSheet('picker')}
        />
      )}
    </>
  );
}
