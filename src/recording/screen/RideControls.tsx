import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../ServicesContext';
import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/windowSize';

function StartButton(): ReactElement {
  const { location, recorder } = useServices();
  const [isRequesting, setIsRequesting] = useState(false);

  async function startRide(): Promise<void> {
    if (location.store.getState().access === 'undetermined') {
      setIsRequesting(true);
      await location.requestAccess();
      setIsRequesting(false);
    }
    if (location.store.getState().access === 'granted') recorder.startRide();
  }

  return <Button label="Start" icon={Play} isBusy={isRequesting} onPress={startRide} />;
}

export function RideControls(): ReactElement {
  const { recorder } = useServices();
  const phase = useStore(recorder.store, (state) => state.phase);
  const isLargeText = useIsLargeText();
  if (phase === 'idle') return <StartButton />;

  const isPaused = phase === 'paused';
  const toggleIcon = isPaused ? Play : Pause;
  return (
    <View style={styles.row}>
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isLargeText ? undefined : toggleIcon}
        variant={isPaused ? 'primary' : 'secondary'}
        onPress={() => (isPaused ? recorder.resumeRide() : recorder.pauseRide())}
        style={styles.button}
      />
      <Button
        label="End"
        icon={isLargeText ? undefined : Square}
        variant={isPaused ? 'secondary' : 'primary'}
        onPress={() => recorder.endRide()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexBasis: '40%' },
});
