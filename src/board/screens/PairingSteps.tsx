import Pointer from 'lucide-react-native/icons/pointer';
import Power from 'lucide-react-native/icons/power';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSection } from '../../ui/ListSection';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

interface StepProps {
  title: string;
  description: string;
  isEmphasized?: boolean;
  /** The content of the step's badge. */
  children: ReactNode;
}

function Step({ title, description, isEmphasized, children }: StepProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isEmphasized ? colors.accent : colors.surfaceRaised;
  return (
    <View accessible style={styles.step}>
      <View aria-hidden style={[styles.badge, { backgroundColor }]}>
        {children}
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" tone="textSecondary">
          {description}
        </Text>
      </View>
    </View>
  );
}

export function PairingSteps(): ReactElement {
  const { colors } = useTheme();
  return (
    <ListSection title="How to pair">
      <Step title="Switch the board on" description="Keep your phone close to it.">
        <Power size={20} color={colors.text} />
      </Step>
      <Step
        title="Press its power button five times"
        description="Quickly, on the board and not the remote. The light flashes blue."
        isEmphasized
      >
        <Text variant="subheading" tone="onAccent" maxScale={1}>
          5×
        </Text>
      </Step>
      <Step
        title="Tap your board in the list"
        description="Then accept your phone's pairing request."
      >
        <Pointer size={20} color={colors.text} />
      </Step>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  text: { flex: 1 },
});
