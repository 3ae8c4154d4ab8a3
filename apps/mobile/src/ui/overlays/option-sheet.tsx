import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from '../fields/option';
import { RadioGroup } from '../fields/radio-group';
import { Icon } from '../icon';
import { Row, Stack } from '../layout';
import { Tappable } from '../tappable';
import { Text } from '../text';
import { space } from '../theme/metrics';
import { Sheet } from './sheet';

interface OptionSheetProps<Value> {
  open: boolean;
  title: string;
  options: readonly Option<Value>[];
  /** The present choice, or null for none yet. Without it the sheet is a menu of actions. */
  value?: Value | null;
  onChoose: (value: Value) => void;
  /** Also called on a choice, before `onChoose`. */
  onClose: () => void;
}

export function OptionSheet<Value>({
  options,
  value,
  onChoose,
  ...sheet
}: OptionSheetProps<Value>): ReactNode {
  const isMenu = value === undefined;
  function choose(option: Option<Value>): void {
    sheet.onClose();
    onChoose(option.value);
  }
  const rows = options.map((option) => (
    <OptionRow
      key={String(option.value)}
      option={option}
      chosen={isMenu ? undefined : option.value === value}
      onPress={() => choose(option)}
    />
  ));
  return (
    <Sheet {...sheet}>
      {isMenu ? (
        <View style={styles.options}>{rows}</View>
      ) : (
        <RadioGroup fillsSheet label={sheet.title} style={styles.options}>
          {rows}
        </RadioGroup>
      )}
    </Sheet>
  );
}

interface OptionRowProps {
  option: Option<unknown>;
  chosen: boolean | undefined;
  onPress: () => void;
}

function OptionRow({ option, chosen, onPress }: OptionRowProps): ReactNode {
  const { label, hint, icon, disabled, danger } = option;
  const plainInk = danger ? 'danger' : 'text';
  const ink = chosen ? 'accent' : plainInk;
  return (
    <Tappable
      role={chosen === undefined ? 'button' : 'radio'}
      label={null}
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
    >
      <Row gap="md" paddingX="lg" paddingY="md">
        {icon && <Icon icon={icon} color={disabled ? 'muted' : ink} />}
        <Stack grow>
          <Text variant={chosen ? 'strong' : 'body'} color={disabled ? 'muted' : ink}>
            {label}
          </Text>
          {hint ? (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          ) : null}
        </Stack>
        {chosen && <Icon icon={Check} color="accent" />}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({ options: { marginHorizontal: -space.lg } });
