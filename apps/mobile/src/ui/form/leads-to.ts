import type { FieldPath, FieldValues, UseFormSetFocus } from 'react-hook-form';
import type { InputProps } from '../fields/input-box';

/** A text field's props that make Enter, or the keyboard's Next, go on to another field. */
export function leadsTo<Values extends FieldValues>(
  form: { setFocus: UseFormSetFocus<Values> },
  next: FieldPath<Values>,
): InputProps {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(next),
  };
}
