import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { useIsLargeText } from '../ui/windowSize';

interface PrivacyFactProps {
  icon: LucideIcon;
  title: string;
  description: string;
}

export function PrivacyFact({ icon: Icon, title, description }: PrivacyFactProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={styles.fact}>
      {!isLargeText && (
        <View style={[styles.badge, { backgroundColor: colors.surfaceRaised }]}>
          <Icon size={20} color={colors.accentText} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" tone="textSecondary">
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  badge: { padding: 10, borderRadius: RADII.control },
  text: { flex: 1, gap: 2 },
});
