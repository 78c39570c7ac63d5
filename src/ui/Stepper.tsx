import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useHaptics } from './haptics';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { SPACING } from './tokens';

interface StepperProps {
  /** Completes "Increase …" and "Decrease …". */
  label: string;
  value: number;
  unit: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  unit,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): ReactElement {
  const haptics = useHaptics();

  function changeValue(difference: number): void {
    const newValue = Math.min(max, Math.max(min, value + difference));
    haptics.playHaptic('selection');
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(`${newValue} ${unit}`);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        fill="surfaceRaised"
        isDisabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <Text variant="bodyStrong" style={styles.value}>
        {value} {unit}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        fill="surfaceRaised"
        isDisabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { minWidth: 52, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
