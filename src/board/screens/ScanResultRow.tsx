import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { ScanResult, SignalLevel } from '../scanResult';

interface ScanResultRowProps {
  result: ScanResult;
  isConnecting: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

const SIGNAL_LEVELS: SignalLevel[] = [1, 2, 3, 4];
const SIGNAL_LABELS: Record<SignalLevel, string> = {
  1: 'Weak signal',
  2: 'Fair signal',
  3: 'Good signal',
  4: 'Strong signal',
};

function SignalBars({ level, color }: { level: SignalLevel; color: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.bars}>
      {SIGNAL_LEVELS.map((barLevel) => (
        <View
          key={barLevel}
          style={[
            styles.bar,
            { height: 2 + 5 * barLevel, backgroundColor: barLevel <= level ? color : colors.track },
          ]}
        />
      ))}
    </View>
  );
}

function getResultName({ name, serial, kind }: ScanResult): string {
  if (kind === 'remote') return 'Remote control';
  return name ?? (serial ? `Board ${serial}` : 'Unnamed board');
}

function describeResult({ kind, signalLevel, isPairing, firmware }: ScanResult): string {
  if (kind !== 'board') return 'Not a supported board';
  const details = [SIGNAL_LABELS[signalLevel], isPairing ? 'Ready to pair' : firmware];
  return details.filter(Boolean).join(' · ');
}

export function ScanResultRow({
  result,
  isConnecting,
  isDisabled,
  onPress,
}: ScanResultRowProps): ReactElement {
  const { colors } = useTheme();
  const isSupported = result.kind === 'board';
  const name = getResultName(result);
  const description = isConnecting ? 'Connecting…' : describeResult(result);
  return (
    <Touchable
      label={`${name}, ${description}`}
      aria-busy={isConnecting}
      disabled={isDisabled || !isSupported}
      onPress={onPress}
      style={styles.row}
    >
      <SignalBars
        level={result.signalLevel}
        color={isSupported ? colors.accent : colors.textSecondary}
      />
      <View style={styles.text}>
        <Text variant="subheading" tone={isSupported ? 'text' : 'textSecondary'} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="textSecondary">
          {description}
        </Text>
      </View>
      {isConnecting && <ActivityIndicator aria-hidden color={colors.accent} />}
      {isSupported && !isConnecting && <ChevronRight size={18} color={colors.textSecondary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
    width: 30,
  },
  bar: { width: 5, borderRadius: 2 },
  text: { flex: 1 },
});
