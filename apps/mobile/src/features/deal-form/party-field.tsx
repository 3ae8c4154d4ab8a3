import { findContact } from '@dealbook/book/contacts/find-contacts';
import { partyFinder } from '@dealbook/book/entry/party-choices';
import { partyName } from '@dealbook/domain/contacts/contact';
import type { PartySlot } from '@dealbook/domain/deals/parties';
import { useEffect, useEffectEvent, useState, type KeyboardEvent, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProblems } from '../../i18n/use-problems';
import { PickerField } from '../../ui/fields/picker-field';
import { fieldRef, focusField } from '../../ui/form/field-focus';
import { KeyScope, typedLetter } from '../../ui/form/key-scope';
import { useIsWide } from '../../ui/use-is-wide';
import { useBrokerageSlots } from '../brokerage/use-brokerage-slots';
import { useBookQuery } from '../session/use-book-query';
import { PartySheet } from './party-sheet';
import { AS_IF_TYPED, type SectionProps } from './use-deal-form';

interface PartyFieldProps extends SectionProps {
  slot: PartySlot;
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
  const [closed, setClosed] = useState<{ chosen: boolean }>();

  function openByTyping(event: KeyboardEvent): boolean {
    const letter = typedLetter(event);
    if (!letter && event.key !== 'ArrowDown') return false;
    setSearch((typed) => (typed ?? '') + letter);
    return true;
  }

  function choose(chosen: string | null): void {
    // The rate was the former party's. Left empty, the side takes the new party's when it is saved.
    if (paying && id !== null && chosen !== id)
      form.setValue(`brokerage.${paying.side}.rate`, '', AS_IF_TYPED);
    onChange(chosen);
    close({ chosen: true });
  }

  function close(how: { chosen: boolean }): void {
    setSearch(null);
    setClosed(how);
  }

  // A sheet holds on to the focus for as long as it is there.
  const moveOn = useEffectEvent((chosen: boolean) =>
    chosen ? onChosen() : focusField(control, slot.field),
  );
  useEffect(() => {
    if (closed) moveOn(closed.chosen);
  }, [closed]);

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
          slot={slot}
          chosenId={id}
          takenIds={parties.filter((other) => other !== id)}
          finder={finder.data}
          search={search}
          onSearch={setSearch}
          onChoose={choose}
          onClose={() => close({ chosen: false })}
        />
      )}
    </>
  );
}
