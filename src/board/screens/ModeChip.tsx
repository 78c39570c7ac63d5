import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { RideMode } from '../../db/enums';
import { useServices } from '../../ServicesContext';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/windowSize';
import { getModeLock } from '../controlRules';
import { useBoardState } from './useBoardState';

interface ModeChipProps {
  mode: RideMode;
  rangeText: string;
  isSelected: boolean;
}

export function ModeChip({ mode, rangeText, isSelected }: ModeChipProps): ReactElement {
  const { board } = useServices();
  const { colors } = useTheme();
  const isStacked = useIsLargeText();
  const isNarrow = useIsNarrowScreen();
  const lock = useBoardState((state) => getModeLock(state, mode));
  const isPending = useBoardState((state) => state.pendingMode === mode);
  const isOnAccent = isSelected && !lock;
  const nameTone = lock && !isSelected ? 'textSecondary' : 'text';
  const detailTone = isOnAccent ? 'onAccent' : 'textSecondary';
  const maxScale = isStacked ? 2 : 1;

  function renderDetail(): ReactElement {
    if (isPending)
      return (
        <ActivityIndicator
          aria-hidden
          color={colors[isOnAccent ? 'onAccent' : 'accent']}
          style={styles.spinner}
        />
      );
    if (lock === 'absent') return <Lock size={12 * maxScale} color={colors.textSecondary} />;
    return (
      <Text variant="footnote" tone={detailTone} maxScale={maxScale}>
        {rangeText}
      </Text>
    );
  }

  return (
    <Touchable
      role="radio"
      label={`${mode}, ${lock === 'absent' ? 'not available on this board' : rangeText}`}
      aria-checked={isSelected}
      aria-busy={isPending}
      disabled={lock !== null}
      onPress={() => board.setMode(mode)}
      style={[
        styles.chip,
        isStacked ? styles.stackedChip : styles.rowChip,
        isPending && !isSelected && { backgroundColor: colors.surfaceRaised },
      ]}
    >
      <Text
        variant="captionStrong"
        tone={isOnAccent ? 'onAccent' : nameTone}
        maxScale={maxScale}
        style={isNarrow && !isStacked && styles.narrowName}
      >
        {mode}
      </Text>
      <View style={!isStacked && styles.rowDetail}>{renderDetail()}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', borderRadius: RADII.card - SPACING.xs },
  rowChip: { flex: 1, height: 54, justifyContent: 'center' },
  stackedChip: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    height: 56,
    paddingHorizontal: SPACING.md,
  },
  // "Beginner" must fit a fifth of the row.
  narrowName: { fontSize: 12, letterSpacing: -0.2 },
  rowDetail: { height: 20, justifyContent: 'center' },
  spinner: { transform: [{ scale: 0.7 }] },
});
