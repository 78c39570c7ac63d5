import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { MAP_COLORS } from '../../map/mapColors';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

const BAR_HEIGHT = 6;

/** The key to the route's colours. */
export function SpeedLegend(): ReactElement {
  const { slowRoute, route, fastRoute } = MAP_COLORS[useTheme().scheme];
  return (
    <View aria-hidden style={styles.legend}>
      <Text variant="label" tone="textSecondary" maxScale={1.4}>
        Slow
      </Text>
      <View style={styles.bar}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Defs>
            <LinearGradient id="speedLegend">
              <Stop offset={0} stopColor={slowRoute} />
              <Stop offset={0.7} stopColor={route} />
              <Stop offset={1} stopColor={fastRoute} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill="url(#speedLegend)" />
        </Svg>
      </View>
      <Text variant="label" tone="textSecondary" maxScale={1.4}>
        Fast
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
});
