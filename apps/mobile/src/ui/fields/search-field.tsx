import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../icon';
import { IconButton } from '../icon-button';
import { space } from '../theme/metrics';
import { InputBox, type InputProps } from './input-box';

interface SearchFieldProps extends InputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={
        <View style={styles.icon}>
          <Icon icon={Search} color="muted" />
        </View>
      }
      after={
        input.value !== '' && (
          <IconButton
            icon={X}
            label={t('clearSearch')}
            color="muted"
            onPress={() => input.onChangeText('')}
          />
        )
      }
      {...input}
    />
  );
}

const styles = StyleSheet.create({ icon: { marginLeft: space.md, marginRight: -space.xs } });
