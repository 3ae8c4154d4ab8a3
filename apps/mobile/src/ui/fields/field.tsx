import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Stack } from '../layout';
import { Text } from '../text';
import { radius, TARGET } from '../theme/metrics';
import { themedStyles } from '../theme/themed-styles';

export interface FieldProps {
  label: string;
  /** Takes the hint's place. */
  error?: string | null;
  hint?: string | null;
}

/** The label above a control and the note below it. The control names itself to screen readers. */
export function Field({
  label,
  error,
  hint,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="xs">
      <Text aria-hidden variant="caption" color="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text id={noteId} role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

interface BoxState {
  focused?: boolean;
  invalid?: boolean;
  disabled?: boolean;
}

/** The outlined box that all fields share. */
export function useFieldBox({ focused, invalid, disabled }: BoxState): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [
    styles.box,
    invalid && styles.invalid,
    focused && (invalid ? styles.focusedInvalid : styles.focused),
    disabled && styles.disabled,
  ];
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.danger}` },
  disabled: { borderColor: colors.line, backgroundColor: colors.sunken },
}));
