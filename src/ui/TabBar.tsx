import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GlassSurface } from './GlassSurface';
import { StatusDot } from './Pill';
import { Text } from './Text';
import { useTheme } from './theme';
import { ANIMATION_DURATION_MS, RADII, SPACING } from './tokens';
import { Touchable } from './Touchable';

const TAB_BAR_HEIGHT = 62;

function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.sm);
}

/** The distance from the bottom of the screen to the top of the floating tab bar. */
export function useTabBarInset(): number {
  return useTabBarOffset() + TAB_BAR_HEIGHT;
}

export function TabBar({
  state,
  descriptors,
  emitter,
  navigateToTab,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const bottom = useTabBarOffset();
  const tabWidthPct = 100 / state.routes.length;
  const selectedIndex = state.index;
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * tabWidthPct}%` as const, {
      duration: ANIMATION_DURATION_MS,
    }),
  }));

  return (
    <GlassSurface style={[styles.bar, { bottom }]}>
      <View role="tablist" style={styles.tabs}>
        <Animated.View
          style={[
            styles.indicator,
            { width: `${tabWidthPct}%`, backgroundColor: colors.surfaceRaised },
            indicatorStyle,
          ]}
        />
        {state.routes.map((route, index) => {
          const { title = route.name, tabBarIcon, tabBarBadge } = descriptors[route.key].options;
          const isSelected = index === selectedIndex;
          const tone = isSelected ? 'accentText' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={title}
              aria-selected={isSelected}
              accessibilityHint={tabBarBadge?.toString()}
              onPress={() => {
                // A list listens for this event to scroll to its top.
                emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                if (!isSelected) navigateToTab(route.key);
              }}
              style={styles.tab}
            >
              <View>
                {tabBarIcon?.({ focused: isSelected, color: colors[tone], size: 22 })}
                {tabBarBadge !== undefined && !isSelected && (
                  <View style={styles.badge}>
                    <StatusDot tone="danger" />
                  </View>
                )}
              </View>
              <Text variant="footnote" tone={tone} maxScale={1.3} numberOfLines={1}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    height: TAB_BAR_HEIGHT,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
  },
  badge: { position: 'absolute', top: -1, right: -10 },
  tabs: { flex: 1, flexDirection: 'row' },
  indicator: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADII.pill },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADII.pill,
  },
});
