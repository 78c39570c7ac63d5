import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useServices } from '../ServicesContext';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../ui/tokens';
import { MAP_COLORS } from './mapColors';

const CREDITS = [
  { label: 'OpenFreeMap', url: 'https://openfreemap.org' },
  { label: '© OpenMapTiles', url: 'https://www.openmaptiles.org' },
  { label: 'Data from OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
];

interface MapAttributionProps {
  /** Without tiles there is nothing to credit, and the line explains the grid instead. */
  hasTiles: boolean;
  bottom: number;
}

export const MapAttribution = memo(function MapAttribution({
  hasTiles,
  bottom,
}: MapAttributionProps): ReactElement {
  const { systemUi } = useServices();
  const backgroundColor = MAP_COLORS[useTheme().scheme].land;

  function renderLabel(label: string): ReactElement {
    return (
      <Text
        variant="footnote"
        tone="textSecondary"
        maxScale={1}
        style={[styles.label, { backgroundColor }]}
      >
        {label}
      </Text>
    );
  }

  return (
    <View style={[styles.row, { bottom }]}>
      {hasTiles
        ? CREDITS.map(({ label, url }) => (
            <Pressable
              key={url}
              role="link"
              onPress={() => systemUi.openUrl(url)}
              style={({ pressed }) => [styles.link, pressed && styles.pressed]}
            >
              {renderLabel(label)}
            </Pressable>
          ))
        : renderLabel('Map unavailable. Your route still shows.')}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: SPACING.lg,
    flexDirection: 'row',
    marginBottom: SPACING.xs,
    pointerEvents: 'box-none',
  },
  link: { height: MIN_TOUCH_SIZE, justifyContent: 'flex-end' },
  pressed: { opacity: 0.7 },
  label: { fontSize: 10, paddingHorizontal: 3, borderRadius: RADII.pill },
});
