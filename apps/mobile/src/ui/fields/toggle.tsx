import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Switch } from 'react-native';
import { Row } from '../layout';
import { Text } from '../text';
import { TARGET } from '../theme/metrics';
import { useColors } from '../theme/themed-styles';

export interface ToggleProps {
  label: string;
  hint?: string | null;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, hint, value, onChange, disabled }: ToggleProps): ReactNode {
  const colors = useColors();
  const thumb = Platform.select<object>({
    android: { thumbColor: value ? colors.accent : colors.sunken },
    web: { activeThumbColor: colors.accent },
  });
  return (
    <Row gap="md">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Text aria-hidden color={disabled ? 'muted' : 'text'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.accentMid }}
        {...thumb}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
});
