import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Tappable } from '../tappable';
import type { ChoiceProps, Option } from './option';

interface RadioOptionsProps<Value> extends Omit<ChoiceProps<Value>, 'label'> {
  style: ViewStyle;
  checkedStyle: ViewStyle;
  renderOption: (option: Option<Value>, isChecked: boolean) => ReactNode;
}

/** The children of a RadioGroup: one radio for each option, named by its own text. */
export function RadioOptions<Value>(props: RadioOptionsProps<Value>): ReactNode {
  const { options, value, onChange, style, checkedStyle, renderOption } = props;
  return options.map((option) => {
    const isChecked = option.value === value;
    return (
      <Tappable
        key={String(option.value)}
        role="radio"
        label={null}
        aria-checked={isChecked}
        disabled={option.disabled}
        feedback="dim"
        onPress={() => onChange(option.value)}
        style={[style, isChecked && checkedStyle]}
      >
        {renderOption(option, isChecked)}
      </Tappable>
    );
  });
}
