import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconRow } from '../icon-row';
import { IconTile } from '../icon-tile';
import { Stack } from '../layout';
import { Text } from '../text';
import { radius, space } from '../theme/metrics';
import { themedStyles } from '../theme/themed-styles';
import { Field, type FieldProps } from './field';
import type { ChoiceProps } from './option';
import { RadioGroup } from './radio-group';
import { RadioOptions } from './radio-options';

/** For a choice that matters enough to explain each option. */
export function ChoiceCards<Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Field {...field}>
      <RadioGroup label={field.label} gap="sm">
        <RadioOptions
          options={options}
          value={value}
          onChange={onChange}
          style={styles.card}
          checkedStyle={styles.checkedCard}
          renderOption={(option, isChecked) => (
            <IconRow icon={option.icon && <IconTile icon={option.icon} size={40} />}>
              <Stack grow>
                <Text variant="strong">{option.label}</Text>
                <Text variant="caption" color="muted">
                  {option.hint}
                </Text>
              </Stack>
              <View style={[styles.ring, isChecked && styles.checkedRing]} />
            </IconRow>
          )}
        />
      </RadioGroup>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  checkedCard: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  ring: { width: 22, height: 22, borderWidth: 2, borderRadius: 11, borderColor: colors.outline },
  checkedRing: { borderWidth: 7, borderColor: colors.accent },
}));
