import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPercent } from '../format/measurements';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Statistic } from '../ui/Statistic';
import { SPACING } from '../ui/tokens';
import { useAnnouncement } from '../ui/useAnnouncement';
import type { RunningPhase } from './transferService';

const LABELS: Record<RunningPhase, string> = {
  exporting: 'Exporting rides',
  importing: 'Importing rides',
};

interface TransferProgressProps {
  phase: RunningPhase;
  progressPct: number;
  onCancel: () => void;
}

export function TransferProgress({
  phase,
  progressPct,
  onCancel,
}: TransferProgressProps): ReactElement {
  const label = LABELS[phase];
  useAnnouncement(label);
  return (
    <View style={styles.progress}>
      <View style={styles.header}>
        <Statistic
          label={label}
          measurement={formatPercent(progressPct)}
          size={36}
          style={styles.statistic}
        />
        <Button label="Cancel" variant="secondary" isCompact onPress={onCancel} />
      </View>
      <ProgressBar label={label} percent={progressPct} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  statistic: { flex: 1 },
});
