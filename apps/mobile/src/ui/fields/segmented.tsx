import type { ReactNode } from 'react';
import { Text } from '../text';
import { radius, space } from '../theme/metrics';
import { themedStyles } from '../theme/themed-styles';
import type { ChoiceProps } from './option';
import { RadioGroup } from './radio-group';
import { RadioOptions } from './radio-options';

/** Two to four short options side by side. Its label is for screen readers only. */
export function Segmented<Value>({ label, ...choice }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <RadioGroup label={label} style={styles.track}>
      <RadioOptions
        {...choice}
        style={styles.segment}
        checkedStyle={styles.checked}
        renderOption={(option, isChecked) => (
          <Text variant="strong" color={isChecked ? 'accent' : 'muted'} align="center">
            {option.label}
          </Text>
        )}
      />
    </RadioGroup>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  segment: {
    flexGrow: 1,
    paddingHorizontal: space.sm,
    borderWidth: 3,
    borderRadius: radius.control,
    borderColor: colors.sunken,
  },
  checked: { backgroundColor: colors.surface },
}));
