import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode, Ref } from 'react';
import type { View } from 'react-native';
import { Icon, type Glyph } from '../icon';
import { Row } from '../layout';
import { Tappable } from '../tappable';
import { Text } from '../text';
import { Field, useFieldBox, type FieldProps } from './field';

interface PickerFieldProps extends FieldProps {
  value: string | null | undefined;
  /** Follows the value in a quieter colour. */
  detail?: string | null;
  placeholder: string;
  onPress: () => void;
  icon?: Glyph;
  disabled?: boolean;
  ref?: Ref<View>;
}

/** A field that opens something to choose from. To a screen reader it is "Label: value". */
export function PickerField({
  label,
  error,
  hint,
  value,
  detail,
  placeholder,
  icon = ChevronDown,
  ...button
}: PickerFieldProps): ReactNode {
  const box = useFieldBox({ invalid: Boolean(error), disabled: button.disabled });
  const shown = value ?? placeholder;
  return (
    <Field label={label} error={error} hint={hint}>
      <Tappable role="button" label={`${label}: ${shown}`} style={box} {...button}>
        <Row grow paddingX="md" paddingY="sm">
          <Text grow variant="input" color={value ? 'text' : 'muted'} numberOfLines={2}>
            {shown}
            {detail ? <Text variant="caption" color="muted">{` · ${detail}`}</Text> : null}
          </Text>
          <Icon icon={icon} color="muted" />
        </Row>
      </Tappable>
    </Field>
  );
}
