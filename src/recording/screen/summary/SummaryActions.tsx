import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Ride } from '../../../rides/ride';
import { getRidePath } from '../../../rides/ridePath';
import { useServices } from '../../../ServicesContext';
import { Button } from '../../../ui/Button';
import { useTryWrite } from '../../../ui/toast';
import { SPACING } from '../../../ui/tokens';

interface SummaryActionsProps {
  ride: Ride;
  /** Called instead of discarding when Save is preselected. */
  onConfirmDiscard: () => void;
}

/** The preselected choice is the large button. The other one and Resume share the row below. */
export function SummaryActions({ ride, onConfirmDiscard }: SummaryActionsProps): ReactElement {
  const { recorder, haptics } = useServices();
  const tryWrite = useTryWrite();

  function saveRide(): void {
    if (!tryWrite(() => recorder.saveRide(ride.id))) return;
    haptics.playHaptic('success');
    router.navigate(getRidePath(ride.id));
  }

  const save = { label: 'Save ride', onPress: saveRide };
  const discard = {
    label: 'Discard',
    onPress: () => tryWrite(() => recorder.discardRide(ride.id)),
  };
  const [preselected, alternative] = ride.discardReason
    ? [discard, save]
    : [save, { ...discard, onPress: onConfirmDiscard }];

  return (
    <View style={styles.actions}>
      <Button
        {...preselected}
        variant={ride.discardReason ? 'destructive' : 'primary'}
        isSelected
      />
      <View style={styles.row}>
        <Button
          label="Resume ride"
          variant="secondary"
          isCompact
          onPress={() => tryWrite(() => recorder.resumeEndedRide())}
          style={styles.button}
        />
        <Button {...alternative} variant="secondary" isCompact style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, minHeight: 48 },
});
