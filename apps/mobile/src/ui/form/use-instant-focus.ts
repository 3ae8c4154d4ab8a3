import { useState, type RefCallback } from 'react';
import type { FieldPath, FieldValues, UseFormSetFocus } from 'react-hook-form';
import type { InputHandle } from '../fields/input-box';

export interface InstantFocus<Values extends FieldValues> {
  at: (name: FieldPath<Values>) => RefCallback<InputHandle>;
  setFocus: UseFormSetFocus<Values>;
}

/**
 * react-hook-form moves focus on a timer, and a browser handles keys before timers: a fast
 * typist's first digit of the rate would land at the end of the quantity.
 */
export function useInstantFocus<Values extends FieldValues>(): InstantFocus<Values> {
  const [inputs] = useState(() => new Map<string, InputHandle | null>());
  return {
    at: (name) => (input) => void inputs.set(name, input),
    setFocus: (name) => inputs.get(name)?.focus(),
  };
}
