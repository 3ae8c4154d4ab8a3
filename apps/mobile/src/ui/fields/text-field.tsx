import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../text';
import { space } from '../theme/metrics';
import { Field, type FieldProps } from './field';
import { InputBox, type InputProps } from './input-box';

export interface TextFieldProps extends FieldProps, InputProps {
  prefix?: string;
  /** A unit in words, or a control such as a UnitChooser. */
  suffix?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  suffix,
  ...input
}: TextFieldProps): ReactNode {
  const noteId = useId();
  return (
    <Field label={label} error={error} hint={hint} noteId={noteId}>
      <InputBox
        aria-label={label}
        aria-describedby={error || hint ? noteId : undefined}
        invalid={Boolean(error)}
        before={
          prefix ? (
            <Text variant="input" color="muted" style={styles.prefix}>
              {prefix}
            </Text>
          ) : null
        }
        after={
          typeof suffix === 'string' ? (
            <Text color="muted" style={styles.suffix}>
              {suffix}
            </Text>
          ) : (
            suffix
          )
        }
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  prefix: { marginLeft: space.md, marginRight: -space.sm },
  suffix: { marginRight: space.md },
});
