import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../ui/Card';
import { Illustration } from '../ui/Illustration';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { useIsLargeText, useIsShortScreen } from '../ui/windowSize';
import type { PermissionStep } from './permissionStep';

interface PermissionCardProps {
  step: PermissionStep;
  /** A notice below the card takes the room of its message on a small screen. */
  hasNotice: boolean;
}

export function PermissionCard({ step, hasNotice }: PermissionCardProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isCompact = useIsShortScreen() || isLargeText;
  const hasRoomForMessage = !isCompact || !hasNotice;
  return (
    <Card style={[styles.card, !isCompact && styles.spaciousCard]}>
      <View style={styles.illustration}>
        <View style={StyleSheet.absoluteFill}>
          <Illustration name={step.illustration} height="100%" />
        </View>
      </View>
      <View style={styles.copy}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
          {step.title}
        </Text>
        {hasRoomForMessage && <Text tone="textSecondary">{step.message}</Text>}
      </View>
      <View style={[styles.note, { borderColor: colors.hairline }]}>
        {!isLargeText && <step.note.icon size={20} color={colors.accentText} />}
        <Text variant="caption" style={styles.noteText}>
          {step.note.text}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.md, borderRadius: RADII.panel },
  spaciousCard: { gap: SPACING.lg, padding: SPACING.xl },
  illustration: { flexGrow: 1, minHeight: 96 },
  copy: { gap: SPACING.xs },
  note: { flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.md, borderTopWidth: 1 },
  noteText: { flex: 1 },
});
