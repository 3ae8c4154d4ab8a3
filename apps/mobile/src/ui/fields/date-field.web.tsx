import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDates } from '../../i18n/use-dates';
import { space, TARGET } from '../theme/metrics';
import { useColors } from '../theme/themed-styles';
import { typography } from '../theme/typography';
import type { DateFieldProps } from './date-field-props';
import { Field, useFieldBox } from './field';

// While a year is typed the input passes through 0002, 0020 and 0202.
const WHOLE_DATE = /^[1-9]\d{3}-\d\d-\d\d$/;

const inputStyle = {
  ...typography.input,
  flex: 1,
  minWidth: 0,
  height: TARGET,
  padding: `0 ${space.md}px`,
  border: 0,
  background: 'none',
};

export function DateField({
  value,
  onChange,
  min,
  max = '9999-12-31',
  ...field
}: DateFieldProps): ReactNode {
  const colors = useColors();
  const dates = useDates();
  const [focused, setFocused] = useState(false);
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const box = useFieldBox({ focused, invalid: Boolean(field.error) });

  function type(text: string): void {
    const whole = WHOLE_DATE.test(text);
    setUnfinished(whole ? null : text);
    if (whole) onChange(text);
  }
  function leave(): void {
    setFocused(false);
    setUnfinished(null);
  }

  // The browser orders day and month by its own language, so the date is also said in words.
  const hint = [value && dates.full(value), field.hint].filter(Boolean).join(' · ');
  return (
    <Field {...field} hint={hint}>
      <View style={box}>
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={unfinished ?? value ?? ''}
          min={min}
          max={max}
          onChange={(event) => type(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={leave}
          style={{ ...inputStyle, color: value ? colors.text : colors.muted }}
        />
      </View>
    </Field>
  );
}
