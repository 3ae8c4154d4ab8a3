import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyScope } from '../form/key-scope';
import { Icon } from '../icon';
import { OptionSheet } from '../overlays/option-sheet';
import { Tappable } from '../tappable';
import { Text } from '../text';
import { radius, space } from '../theme/metrics';
import type { ChoiceProps } from './option';
import { useTypeAhead } from './use-type-ahead';

/** A choice that sits inside a TextField, as its `suffix`. */
export function UnitChooser<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const typeAhead = useTypeAhead({ options, onChange });
  const shown = options.find((option) => option.value === value)?.label ?? t('choose');
  return (
    <>
      <KeyScope onKey={typeAhead} style={styles.place}>
        <Tappable
          role="button"
          label={`${label}: ${shown}`}
          onPress={() => setOpen(true)}
          style={styles.chooser}
        >
          <Text variant="strong" color="accent" align="right">
            {shown}
          </Text>
          <Icon icon={ChevronDown} color="accent" size={18} />
        </Tappable>
      </KeyScope>
      <OptionSheet
        open={open}
        title={label}
        options={options}
        value={value}
        onChoose={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  place: { maxWidth: '62%' },
  chooser: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
    borderRadius: radius.control - 1,
  },
});
