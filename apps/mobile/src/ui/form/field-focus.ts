import type { Control, FieldPath, FieldValues } from 'react-hook-form';

type Focusable = { focus: () => void } | null;

const fieldsOfForms = new WeakMap<object, Map<string, Focusable>>();

/** The ref by which `focusField` finds a form's field. */
export function fieldRef<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
): (field: Focusable) => void {
  return (field) => {
    const fields = fieldsOfForms.get(control) ?? new Map<string, Focusable>();
    fieldsOfForms.set(control, fields.set(name, field));
  };
}

/**
 * react-hook-form moves focus on a timer, and a browser handles keys before timers: a fast
 * typist's first digit of the rate would land at the end of the quantity.
 */
export function focusField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
): void {
  fieldsOfForms.get(control)?.get(name)?.focus();
}
