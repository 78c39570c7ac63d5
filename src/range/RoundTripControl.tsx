import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../ServicesContext';
import { useSetting, useUpdateSettings } from '../settings/useSetting';
import { GlassSurface } from '../ui/GlassSurface';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

/** Hidden without a paired board, since there is no range to compare. */
export function RoundTripControl(): ReactElement | null {
  const { board, haptics } = useServices();
  const { colors } = useTheme();
  const hasBoard = useStore(board.store, (state) => state.board !== null);
  const isOn = useSetting('roundTrip');
  const updateSettings = useUpdateSettings();
  if (!hasBoard) return null;

  const Icon = isOn ? Check : Undo2;
  const tone = isOn ? 'accentText' : 'textSecondary';
  return (
    <GlassSurface style={styles.glass}>
      <Touchable
        role="switch"
        label="Round trip"
        accessibilityHint="Warns you when the battery barely covers the way back"
        aria-checked={isOn}
        onPress={() => {
          haptics.playHaptic('selection');
          updateSettings({ roundTrip: !isOn });
        }}
        style={styles.control}
      >
        <Icon size={16} strokeWidth={2.4} color={colors[tone]} />
        <Text variant="captionStrong" tone={tone} maxScale={1.4}>
          Round trip
        </Text>
      </Touchable>
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  glass: { borderRadius: RADII.pill },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
});
