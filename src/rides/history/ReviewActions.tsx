import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DiscardReason } from '../../db/enums';
import { useServices } from '../../ServicesContext';
import { Button } from '../../ui/Button';
import { Confirmation } from '../../ui/Confirmation';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useTryWrite } from '../../ui/toast';
import { SPACING } from '../../ui/tokens';
import type { Ride } from '../ride';

const DISCARD_REASON_MESSAGES: Record<DiscardReason, string> = {
  short: 'This ride is very short.',
  vehicle: 'At this speed, it was probably a car or a train.',
  duplicate: 'Your phone probably recorded the same ride.',
};

interface ReviewActionsProps {
  ride: Ride;
  onDiscarded?: () => void;
}

/** Save and Discard for a ride in state `ended`. */
export function ReviewActions({ ride, onDiscarded }: ReviewActionsProps): ReactElement {
  const { recorder, haptics } = useServices();
  const tryWrite = useTryWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  function saveRide(): void {
    if (tryWrite(() => recorder.saveRide(ride.id))) haptics.playHaptic('success');
  }

  function discardRide(): void {
    recorder.discardRide(ride.id);
    setIsConfirming(false);
    onDiscarded?.();
  }

  return (
    <View style={styles.actions}>
      <Text variant="caption" tone={ride.discardReason ? 'warning' : 'textSecondary'}>
        {ride.discardReason
          ? DISCARD_REASON_MESSAGES[ride.discardReason]
          : 'Save this ride to count it in your totals.'}
      </Text>
      <View style={styles.buttons}>
        <Button
          label="Discard"
          variant="secondary"
          isCompact
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
        <Button
          label="Save"
          variant={ride.discardReason ? 'secondary' : 'primary'}
          isCompact
          onPress={saveRide}
          style={styles.button}
        />
      </View>
      {isConfirming && (
        <Sheet title="Discard this ride?" onClose={() => setIsConfirming(false)}>
          <Confirmation
            message={`“${ride.name}” and its route will be removed. This can't be undone.`}
            confirmLabel="Discard ride"
            onConfirm={discardRide}
            onCancel={() => setIsConfirming(false)}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
