import { useRef, type KeyboardEvent } from 'react';
import { typedLetter } from '../form/key-scope';
import type { ChoiceProps } from './option';

/** After a pause this long, a letter starts a new word. */
const PAUSE_MS = 1500;

/** A key handler that chooses the first option with a word that begins as typed: "to" for tonnes. */
export function useTypeAhead<Value>({
  options,
  onChange,
}: Pick<ChoiceProps<Value>, 'options' | 'onChange'>): (event: KeyboardEvent) => boolean {
  const last = useRef({ typed: '', at: 0 });
  return (event) => {
    const letter = typedLetter(event).toLowerCase();
    if (!letter) return false;
    const typed = (event.timeStamp - last.current.at < PAUSE_MS ? last.current.typed : '') + letter;
    last.current = { typed, at: event.timeStamp };
    const match = options.find(({ label }) => ` ${label.toLowerCase()}`.includes(` ${typed}`));
    if (match) onChange(match.value);
    return true;
  };
}
