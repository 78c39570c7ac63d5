import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Text, type Tone } from './Text';
import { useTheme } from './theme';
import { RADII, SPACING, type Colors } from './tokens';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'surfaceRaised', tone: 'text' },
  destructive: { fill: 'danger', tone: 'onDanger' },
  plain: { fill: null, tone: 'accentText' },
  plainDestructive: { fill: null, tone: 'danger' },
} satisfies Record<string, { fill: keyof Colors | null; tone: Tone }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  /** 44 pt high instead of 56, for use inside cards and rows. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Marks the preselected choice among several buttons. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon: Icon,
  variant = 'primary',
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  isSelected,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, tone } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-selected={isSelected}
      style={[
        styles.button,
        !isCompact && styles.large,
        fill && { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[tone]} />}
      {!isBusy && Icon && (
        <Icon size={isCompact ? 18 : 20} strokeWidth={2.4} color={colors[tone]} />
      )}
      <Text
        variant={isCompact ? 'bodyStrong' : 'subheading'}
        tone={tone}
        maxScale={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  large: { minHeight: 56 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, textAlign: 'center' },
});
