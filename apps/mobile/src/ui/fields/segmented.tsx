import type { ReactNode } from 'react';
import { Tappable } from '../tappable';
import { Text } from '../text';
import { radius, space } from '../theme/metrics';
import { themedStyles } from '../theme/themed-styles';
import type { ChoiceProps } from './option';
import { RadioGroup } from './radio-group';

/** Two to four short options side by side. Its label is for screen readers only. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <RadioGroup label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            disabled={option.disabled}
            feedback="dim"
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="strong" color={chosen ? 'accent' : 'muted'} align="center">
              {option.label}
            </Text>
          </Tappable>
        );
      })}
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
  chosen: { backgroundColor: colors.surface },
}));
