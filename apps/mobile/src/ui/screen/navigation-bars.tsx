import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type Glyph } from '../icon';
import { Stack } from '../layout';
import { Tappable } from '../tappable';
import { Text } from '../text';
import { radius, space } from '../theme/metrics';
import { themedStyles } from '../theme/themed-styles';
import { Wordmark } from '../wordmark';

export interface Place {
  label: string;
  icon: Glyph;
  current: boolean;
  onPress: () => void;
}

export function TabBar({ places }: { places: Place[] }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: bottom }]}>
      {places.map(({ label, icon, current, onPress }) => (
        <Tappable
          key={label}
          role="tab"
          label={label}
          aria-selected={current}
          feedback="dim"
          onPress={onPress}
          style={styles.tab}
        >
          <View style={[styles.pill, current && styles.current]}>
            <Icon icon={icon} color={current ? 'accent' : 'muted'} size={22} />
          </View>
          <Text
            variant={current ? 'label' : 'caption'}
            color={current ? 'accent' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

export function SideBar({ places }: { places: Place[] }): ReactNode {
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.sideBar, { paddingTop: top, paddingLeft: left }]}>
      <Stack padding="lg">
        <Wordmark />
      </Stack>
      <Stack role="tablist" gap="xs" padding="sm">
        {places.map(({ label, icon, current, onPress }) => (
          <Tappable
            key={label}
            role="tab"
            label={label}
            aria-selected={current}
            feedback={current ? 'dim' : 'fill'}
            onPress={onPress}
            style={[styles.place, current && styles.current]}
          >
            <Icon icon={icon} color={current ? 'accent' : 'muted'} />
            <Text variant={current ? 'strong' : 'body'} color={current ? 'accent' : 'text'}>
              {label}
            </Text>
          </Tappable>
        ))}
      </Stack>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tabBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6, outlineOffset: -2 },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: 15,
    overflow: 'hidden',
  },
  sideBar: {
    minWidth: 208,
    borderRightWidth: 1,
    borderRightColor: colors.line,
    backgroundColor: colors.surface,
  },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colors.accentSoft },
}));
