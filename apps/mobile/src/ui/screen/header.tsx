import { useIsFocused, type Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { IconButton } from '../icon-button';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { space } from '../theme/metrics';
import { useMinTextWidth } from '../theme/text-size';
import { goBack } from './go-back';

/** What the header of the screen in front shows under its title, such as being offline. */
export const HeaderNoticeContext = createContext<ReactNode>(null);

export interface HeaderProps {
  title: string;
  subtitle?: string | null;
  /** Shows Back. An address is where it leads when there is no screen before this one. */
  back?: Href | (() => void);
  /** A large title is the default where there is no Back. */
  large?: boolean;
  actions?: ReactNode;
}

export function Header({ title, subtitle, back, large = !back, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const notice = useContext(HeaderNoticeContext);
  const isFocused = useIsFocused();
  const minTextWidth = useMinTextWidth(large ? 130 : 110);
  return (
    <>
      {Platform.OS === 'web' && isFocused && <title>{`${title} · ${t('appName')}`}</title>}
      <Row gap="none" paddingY="sm" style={[styles.header, !back && styles.withoutBack]}>
        {back && (
          <IconButton
            icon={ChevronLeft}
            label={t('back')}
            onPress={typeof back === 'function' ? back : () => goBack(back)}
          />
        )}
        <Row grow wrap gap="none" justify="space-between">
          <Stack style={minTextWidth}>
            <Text
              role="heading"
              variant={large ? 'display' : 'title'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="muted" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </Stack>
          <Row gap="xs">{actions}</Row>
        </Row>
      </Row>
      {isFocused && notice}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    paddingLeft: space.xs,
    paddingRight: space.md,
  },
  withoutBack: { paddingLeft: space.lg },
});
