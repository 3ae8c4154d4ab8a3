import type { Glyph } from '../icon';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: Glyph;
  disabled?: boolean;
  danger?: boolean;
}

/** What every control that picks one of a few options takes. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}
