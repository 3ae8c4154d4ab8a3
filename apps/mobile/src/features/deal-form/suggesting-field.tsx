import { nameKey } from '@dealbook/domain/text/name-key';
import { matchesSearch, searchKey, searchWords } from '@dealbook/domain/text/search-key';
import { useMemo, useState, type KeyboardEvent, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../ui/chip';
import type { InputProps } from '../../ui/fields/input-box';
import { FormTextField } from '../../ui/form/form-fields';
import { arrowStep, KeyScope } from '../../ui/form/key-scope';
import { useIsWide } from '../../ui/use-is-wide';
import { AS_IF_TYPED, type SectionProps } from './use-deal-form';

const MOST_OFFERED = 6;

interface SuggestingFieldProps extends SectionProps, InputProps {
  name: 'item' | 'quality' | 'deliveryTerms' | 'paymentTerms';
  /** The likeliest first. */
  suggestions: readonly string[] | undefined;
  /** A suggestion was tapped. */
  onTaken?: () => void;
}

/** Only typing narrows the suggestions, so that taking one leaves the others in their places. */
function useOffered(suggestions: readonly string[] | undefined, typed: string): string[] {
  const keyed = useMemo(
    () => (suggestions ?? []).map((text) => ({ text, key: searchKey(text) })),
    [suggestions],
  );
  const words = searchWords(typed);
  return keyed
    .filter(({ key }) => matchesSearch(key, words))
    .slice(0, MOST_OFFERED)
    .map(({ text }) => text);
}

/** A text field with the book's own words under it, to tap or to step through with the arrow keys. */
export function SuggestingField({
  form,
  name,
  suggestions,
  onTaken,
  ...input
}: SuggestingFieldProps): ReactNode {
  const { t } = useTranslation('dealForm');
  const atDesk = useIsWide();
  const value = useWatch({ control: form.control, name }) ?? '';
  const [typed, setTyped] = useState('');
  const offered = useOffered(suggestions, typed);
  const current = offered.findIndex((text) => nameKey(text) === nameKey(value));

  function stepThrough(event: KeyboardEvent): boolean {
    const step = arrowStep(event);
    const text = offered[current + step];
    if (step !== 0 && text !== undefined) form.setValue(name, text, AS_IF_TYPED);
    return step !== 0;
  }

  function take(text: string): void {
    form.setValue(name, text, AS_IF_TYPED);
    onTaken?.();
  }

  const chips = offered.map((text, index) => (
    <Chip
      key={text}
      label={text}
      selected={index === current}
      tabIndex={atDesk ? -1 : 0}
      onPress={() => take(text)}
    />
  ));

  return (
    <KeyScope onKey={stepThrough}>
      <FormTextField
        control={form.control}
        name={name}
        label={t(`fields.${name}`)}
        placeholder={t(name === 'item' ? 'itemExamples' : 'optional')}
        autoCorrect={false}
        onChangeText={setTyped}
        {...input}
      />
      {chips.length > 0 && <ChipRow>{chips}</ChipRow>}
    </KeyScope>
  );
}
