import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useServices } from '../ServicesContext';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../ui/tokens';
import { MAP_COLORS } from './mapColors';

/** The wording and links that the tile service requires. */
const CREDITS = [
  { label: 'OpenFreeMap', url: 'https://openfreemap.org' },
  { label: '© OpenMapTiles', url: 'https://www.openmaptiles.org' },
  { label: 'Data from OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
];

const LINE_HEIGHT = 16;

function Caption({ children }: { children: string }): ReactElement {
  return (
    <Text variant="footnote" tone="textSecondary" maxScale={1} style={styles.caption}>
      {children}
    </Text>
  );
}

function CreditLink({ label, url }: { label: string; url: string }): ReactElement {
  const { systemUi } = useServices();
  return (
    <Pressable
      role="link"
      onPress={() => systemUi.openUrl(url)}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Caption>{label}</Caption>
    </Pressable>
  );
}

interface MapAttributionProps {
  /** Without tiles there is nothing to credit, and the line explains the grid instead. */
  hasTiles: boolean;
  bottom: number;
}

export const MapAttribution = memo(function MapAttribution({
  hasTiles,
  bottom,
}: MapAttributionProps): ReactElement {
  const backgroundColor = MAP_COLORS[useTheme().scheme].land;
  return (
    <View style={[styles.row, { bottom: bottom + SPACING.xs }]}>
      <View style={[styles.backing, { backgroundColor }]} />
      {hasTiles ? (
        CREDITS.map((credit) => <CreditLink key={credit.url} {...credit} />)
      ) : (
        <Caption>Map unavailable. Your route still shows.</Caption>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  backing: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: LINE_HEIGHT,
    borderRadius: RADII.pill,
    opacity: 0.85,
  },
  link: { height: MIN_TOUCH_SIZE, justifyContent: 'flex-end' },
  pressed: { opacity: 0.7 },
  caption: { fontSize: 10, lineHeight: LINE_HEIGHT },
});
