import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../chip';
import { space } from '../theme/metrics';
import { Field, type FieldProps } from './field';
import type { ChoiceProps, Option } from './option';
import { RadioGroup } from './radio-group';

export type ChoiceChipsProps<Value> = FieldProps & ChoiceProps<Value>;

export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <RadioGroup label={field.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            disabled={option.disabled}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RadioGroup>
    </Field>
  );
}

export interface MultiChoiceChipsProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiChoiceChips<Value>({
  options,
  value,
  onChange,
  ...field
}: MultiChoiceChipsProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={styles.chips}>
        {options.map((option) => {
          const chosen = value.includes(option.value);
          const others = value.filter((other) => other !== option.value);
          return (
            <Chip
              key={String(option.value)}
              role="checkbox"
              label={option.label}
              icon={chosen ? Check : option.icon}
              disabled={option.disabled}
              selected={chosen}
              onPress={() => onChange(chosen ? others : [...others, option.value])}
            />
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
