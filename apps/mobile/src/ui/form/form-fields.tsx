import type { ReactNode } from 'react';
import { useImperativeHandle, useRef } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useProblems } from '../../i18n/use-problems';
import {
  ChoiceChips,
  MultiChoiceChips,
  type ChoiceChipsProps,
  type MultiChoiceChipsProps,
} from '../fields/choice-chips';
import { DateField } from '../fields/date-field';
import type { DateFieldProps } from '../fields/date-field-props';
import type { InputHandle } from '../fields/input-box';
import type { ChoiceProps } from '../fields/option';
import { TextField, type TextFieldProps } from '../fields/text-field';
import { Toggle, type ToggleProps } from '../fields/toggle';
import { UnitChooser } from '../fields/unit-chooser';
import { fieldRef } from './field-focus';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A field's props, with a place in a react-hook-form form instead of a value and its setter. */
type Bound<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange'>;

function useBinding<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): ControllerRenderProps<Values> & { error: string | undefined } {
  const { field, fieldState } = useController(binding);
  const problems = useProblems();
  return { ...field, error: fieldState.error && problems.ofKey(fieldState.error.message) };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ref,
  onBlur,
  onChangeText,
  ...props
}: Bound<TextFieldProps, Values, Output>): ReactNode {
  const { ref: register, ...field } = useBinding({ control, name });
  const input = useRef<InputHandle>(null);
  useImperativeHandle<InputHandle | null, InputHandle | null>(ref, () => input.current);
  useImperativeHandle(register, () => input.current);
  useImperativeHandle<InputHandle | null, InputHandle | null>(
    fieldRef(control, name),
    () => input.current,
  );
  return (
    <TextField
      error={field.error}
      {...props}
      ref={input}
      value={field.value ?? ''}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}

export function FormUnitChooser<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: Bound<ChoiceProps<Value>, Values, Output>): ReactNode {
  const { value, onChange } = useBinding({ control, name });
  return <UnitChooser<Value> {...props} value={value} onChange={onChange} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<DateFieldProps, Values, Output>): ReactNode {
  const { value, onChange, onBlur, error } = useBinding({ control, name });
  function choose(date: string | null): void {
    onChange(date ?? '');
    onBlur();
  }
  return <DateField error={error} {...props} value={value} onChange={choose} />;
}

export function FormChoiceChips<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: Bound<ChoiceChipsProps<Value>, Values, Output>): ReactNode {
  const { value, onChange, error } = useBinding({ control, name });
  return <ChoiceChips<Value> error={error} {...props} value={value} onChange={onChange} />;
}

export function FormMultiChoiceChips<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: Bound<MultiChoiceChipsProps<Value>, Values, Output>): ReactNode {
  const { value, onChange, onBlur, error } = useBinding({ control, name });
  function choose(values: Value[]): void {
    onChange(values);
    onBlur();
  }
  return <MultiChoiceChips<Value> error={error} {...props} value={value} onChange={choose} />;
}

export function FormToggle<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<ToggleProps, Values, Output>): ReactNode {
  const { value, onChange } = useBinding({ control, name });
  return <Toggle {...props} value={value} onChange={onChange} />;
}
