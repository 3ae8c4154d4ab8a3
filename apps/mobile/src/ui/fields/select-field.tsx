import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../overlays/option-sheet';
import type { FieldProps } from './field';
import type { ChoiceProps } from './option';
import { PickerField } from './picker-field';

interface SelectFieldProps<Value> extends FieldProps, ChoiceProps<Value> {
  placeholder?: string;
  disabled?: boolean;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        value={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('choose')}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        open={open}
        title={field.label}
        options={options}
        value={value ?? null}
        onChoose={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
