import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { space, TARGET } from '../theme/metrics';
import { getTextSize, useMinTextWidth } from '../theme/text-size';
import { themedStyles, useColors } from '../theme/themed-styles';
import { typography } from '../theme/typography';
import { useFieldBox } from './field';

/** What a field's `ref` holds: it has `focus()` and `blur()`. */
export type InputHandle = TextInput;

export interface InputProps extends Omit<TextInputProps, 'style' | 'onChange' | 'editable'> {
  ref?: Ref<InputHandle>;
  /** Large, spaced and centred, for a short code. */
  code?: boolean;
  /** The least height of a multiline field, in lines. */
  lines?: number;
  /** The suffix wraps below the input rather than leave it narrower than this, at font scale 1. */
  minInputWidth?: number;
}

interface InputBoxProps extends InputProps {
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

const LINE_HEIGHT = 24;

export function InputBox({
  invalid,
  before,
  after,
  code,
  lines = 3,
  minInputWidth = 0,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...input
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({ focused, invalid, disabled: input.readOnly });
  const minTextWidth = useMinTextWidth(minInputWidth);
  return (
    <View style={[box, minInputWidth > 0 && styles.wrapping]}>
      {before}
      <TextInput
        autoComplete="off"
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        aria-invalid={invalid}
        {...input}
        selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'web'}
        onFocus={(event) => {
          // react-native-web selects on a timer, which would take in a digit typed meanwhile.
          if (
            selectTextOnFocus &&
            Platform.OS === 'web' &&
            event.target instanceof HTMLInputElement
          )
            event.target.select();
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          minTextWidth,
          code && styles.code,
          input.multiline && [styles.multiline, { minHeight: (lines + 1) * LINE_HEIGHT }],
        ]}
      />
      {after}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  input: {
    ...typography.input,
    ...getTextSize(typography.input.fontSize),
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: space.md,
    color: colors.text,
  },
  multiline: {
    ...getTextSize(typography.input.fontSize, LINE_HEIGHT),
    paddingVertical: space.md,
    verticalAlign: 'top',
  },
  code: {
    minHeight: 64,
    ...getTextSize(28),
    fontWeight: '600',
    letterSpacing: 8,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
}));
