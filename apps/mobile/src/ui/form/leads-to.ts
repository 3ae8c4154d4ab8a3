import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { InputProps } from '../fields/input-box';
import { focusField } from './field-focus';

/** A text field's props that make Enter, or the keyboard's Next, go on to another field. */
export function leadsTo<Values extends FieldValues, Output>(
  { control }: { control: Control<Values, unknown, Output> },
  next: FieldPath<Values>,
): InputProps {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => focusField(control, next),
  };
}
