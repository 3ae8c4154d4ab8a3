import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../icon';
import { Row, Stack } from '../layout';
import { Tappable } from '../tappable';
import { Text } from '../text';
import { radius } from '../theme/metrics';
import { themedStyles } from '../theme/themed-styles';
import type { ToggleProps } from './toggle';

interface CheckboxRowProps extends ToggleProps {
  trailing?: ReactNode;
  /** Brings a row's surface and margins, for a List or a RowsCard. */
  inset?: boolean;
}

export function CheckboxRow({
  label,
  hint,
  value,
  onChange,
  disabled,
  trailing,
  inset,
}: CheckboxRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      label={null}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      feedback={inset ? 'fill' : 'dim'}
      style={inset && styles.inset}
    >
      <Row gap="md" paddingY="sm" paddingX={inset ? 'lg' : 'none'}>
        <View style={[styles.box, value && styles.checked, disabled && styles.disabled]}>
          {value && <Icon icon={Check} color="onAccent" size={16} />}
        </View>
        <Stack grow>
          <Text color={disabled ? 'muted' : 'text'}>{label}</Text>
          {hint ? (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          ) : null}
        </Stack>
        {trailing}
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  inset: { minHeight: 56, backgroundColor: colors.surface },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.badge,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
}));
