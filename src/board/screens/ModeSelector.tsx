import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RIDE_MODES, type RideMode } from '../../db/enums';
import { joinMeasurement } from '../../format/measurements';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { ANIMATION_DURATION_MS, RADII, SPACING } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/windowSize';
import type { BoardState } from '../boardService.types';
import { getModeLock } from '../controlRules';
import { ModeChip } from './ModeChip';
import { useBatteryDisplay } from './useBatteryDisplay';
import { useBoardState } from './useBoardState';

const CHIP_SIZE_PCT = 100 / RIDE_MODES.length;

/** The other locks have a notice of their own. */
function describeModeLock(state: BoardState): string | null {
  if (getModeLock(state, 'Beginner') === 'readOnly') {
    return 'This board changes mode only from its remote.';
  }
  const absentModes = RIDE_MODES.filter((mode) => getModeLock(state, mode) === 'absent');
  return absentModes.length > 0 ? `This board doesn't offer ${absentModes.join(' or ')}.` : null;
}

/** The fill behind the confirmed mode, which slides from chip to chip. */
function SelectionIndicator(props: { mode: RideMode; isStacked: boolean }): ReactElement {
  const { mode, isStacked } = props;
  const { colors } = useTheme();
  const isLocked = useBoardState((state) => getModeLock(state, mode) !== null);
  const offsetPct = RIDE_MODES.indexOf(mode) * CHIP_SIZE_PCT;
  const positionStyle = useAnimatedStyle(() => {
    const offset = withTiming(`${offsetPct}%` as const, { duration: ANIMATION_DURATION_MS });
    return isStacked ? { top: offset, left: 0 } : { top: 0, left: offset };
  });
  return (
    <Animated.View
      style={[
        styles.indicator,
        isStacked ? styles.stackedIndicator : styles.rowIndicator,
        { backgroundColor: isLocked ? colors.surfaceRaised : colors.accent },
        positionStyle,
      ]}
    />
  );
}

export function ModeSelector(): ReactElement {
  const isStacked = useIsLargeText();
  const { mode: selectedMode, formatModeRange } = useBatteryDisplay();
  const lockDescription = useBoardState(describeModeLock);
  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label="Ride mode" style={!isStacked && styles.row}>
        {selectedMode && (
          <SelectionIndicator key={String(isStacked)} mode={selectedMode} isStacked={isStacked} />
        )}
        {RIDE_MODES.map((mode) => (
          <ModeChip
            key={mode}
            mode={mode}
            rangeText={joinMeasurement(formatModeRange(mode))}
            isSelected={mode === selectedMode}
          />
        ))}
      </View>
      {lockDescription && (
        <Text variant="footnote" tone="textSecondary" style={styles.lockDescription}>
          {lockDescription}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
  row: { flexDirection: 'row' },
  indicator: { position: 'absolute', borderRadius: RADII.card - SPACING.xs },
  rowIndicator: { width: `${CHIP_SIZE_PCT}%`, height: '100%' },
  stackedIndicator: { width: '100%', height: `${CHIP_SIZE_PCT}%` },
  lockDescription: { padding: 6, textAlign: 'center' },
});
