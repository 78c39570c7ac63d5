import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Text, type Tone } from './Text';
import { useTheme } from './theme';
import { RADII, SPACING } from './tokens';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './windowSize';

interface NoticeProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** `surface` on a screen's background, `surfaceRaised` on a card or sheet, `floating` over content. */
  fill?: 'surface' | 'surfaceRaised' | 'floating';
}

/** A message that stays while its cause lasts. Its title is announced when it appears. */
export function Notice({
  title,
  message,
  icon: Icon = TriangleAlert,
  tone = 'warning',
  action,
  fill = 'surface',
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  useAnnouncement(title);
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors[fill] },
        fill === 'floating' && styles.floating,
      ]}
    >
      {!isLargeText && <Icon size={20} color={colors[tone]} />}
      <View style={styles.body}>
        <Text variant="bodyStrong" tone={isLargeText ? tone : 'text'}>
          {title}
        </Text>
        {message && (
          <Text variant="caption" tone="textSecondary">
            {message}
          </Text>
        )}
        {action && <Button {...action} variant="plain" isCompact style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADII.card,
  },
  floating: { boxShadow: '0 2px 12px #00000026' },
  body: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginLeft: -SPACING.lg, marginBottom: -10 },
});
