import type { TypedDeal } from '@dealbook/domain/deals/deal-form';
import { partySlots } from '@dealbook/domain/deals/parties';
import { useEffect, useEffectEvent, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { focusField } from '../../ui/form/field-focus';
import { KeyScope } from '../../ui/form/key-scope';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { useIsWide } from '../../ui/use-is-wide';
import { useBook } from '../session/book-context';
import { DateChip } from './date-chip';
import { DeskPair } from './desk-pair';
import { FoldedSection } from './folded-section';
import { ItemSection } from './item-section';
import { PartyField } from './party-field';
import { QuantitySection } from './quantity-section';
import { RateSection } from './rate-section';
import { SaveBar } from './save-bar';
import { TermsSection } from './terms-section';
import type { SectionProps } from './use-deal-form';
import type { SaveDeal } from './use-save-deal';

interface DealFormProps extends SectionProps {
  title: string;
  save: SaveDeal;
  /** Absent for a new deal. */
  editedId?: string;
  /** A repeat opens on its rate, which is what changes. */
  isRepeat?: boolean;
  /** Notices above the fields. */
  children?: ReactNode;
}

export function DealForm({
  title,
  form,
  save,
  editedId,
  isRepeat,
  children,
}: DealFormProps): ReactNode {
  const { t } = useTranslation('dealForm');
  const slots = partySlots(useBook().membership.workspace.ownerRole);
  const atDesk = useIsWide();

  /**
   * Focuses the first empty required party other than `chosenField`, or else the item. It does so
   * only in the wide layout, because a phone's keyboard would cover the suggestions.
   */
  function focusNextField(chosenField?: keyof TypedDeal): void {
    const emptySlot = slots.find(
      ({ field, required }) => required && field !== chosenField && form.getValues(field) === null,
    );
    if (atDesk) focusField(form.control, emptySlot?.field ?? 'item');
  }

  const focusFirst = useEffectEvent(() => {
    if (isRepeat) form.setFocus('rate');
    else if (!editedId) focusNextField();
  });
  useEffect(() => focusFirst(), []);

  function saveByKey({ key, ctrlKey, metaKey, shiftKey }: KeyboardEvent): boolean {
    if (key !== 'Enter' || !(ctrlKey || metaKey)) return false;
    save.run(shiftKey ? 'another' : 'show');
    return true;
  }

  return (
    <KeyScope grow onKey={saveByKey}>
      <Screen
        title={title}
        back={editedId ? `/deals/${editedId}` : '/'}
        actions={<DateChip form={form} />}
        footer={<SaveBar form={form} save={save} offersAnother={!editedId} />}
      >
        {children}
        <DeskPair>
          {slots.map((slot) => (
            <PartyField
              key={slot.side}
              form={form}
              slot={slot}
              onChosen={() => focusNextField(slot.field)}
            />
          ))}
        </DeskPair>
        <ItemSection form={form} editedId={editedId} />
        <QuantitySection form={form} />
        <RateSection form={form} editedId={editedId} />
        <TermsSection form={form} onDone={() => atDesk && save.run('show')} />
        <FoldedSection form={form} editedId={editedId} />
        {atDesk && (
          <Text variant="caption" color="muted">
            {t('keys')}
          </Text>
        )}
      </Screen>
    </KeyScope>
  );
}
