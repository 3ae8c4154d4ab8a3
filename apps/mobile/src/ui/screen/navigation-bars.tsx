import type { ComponentProps, ReactNode } from 'react';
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

interface PlaceTabProps extends Pick<
  ComponentProps<typeof Tappable>,
  'feedback' | 'style' | 'children'
> {
  place: Place;
}

function PlaceTab({ place: { label, current, onPress }, ...props }: PlaceTabProps): ReactNode {
  return <Tappable {...props} role="tab" label={label} aria-selected={current} onPress={onPress} />;
}

export function TabBar({ places }: { places: Place[] }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: bottom }]}>
      {places.map((place) => (
        <PlaceTab key={place.label} place={place} feedback="dim" style={styles.tab}>
          <View style={[styles.pill, place.current && styles.current]}>
            <Icon icon={place.icon} color={place.current ? 'accent' : 'muted'} size={22} />
          </View>
          <Text
            variant={place.current ? 'label' : 'caption'}
            color={place.current ? 'accent' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {place.label}
          </Text>
        </PlaceTab>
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
        {places.map((place) => (
          <PlaceTab
            key={place.label}
            place={place}
            feedback={place.current ? 'dim' : 'fill'}
            style={[styles.place, place.current && styles.current]}
          >
            <Icon icon={place.icon} color={place.current ? 'accent' : 'muted'} />
            <Text
              variant={place.current ? 'strong' : 'body'}
              color={place.current ? 'accent' : 'text'}
            >
              {place.label}
            </Text>
          </PlaceTab>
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
