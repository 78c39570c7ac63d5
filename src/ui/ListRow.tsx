import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHaptics } from './haptics';
import { SwitchIndicator } from './Switch';
import { Text, type Tone } from './Text';
import { useTheme } from './theme';
import { SPACING } from './tokens';
import { Touchable } from './Touchable';
import { useIsLargeText } from './windowSize';

interface RowTextProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

function RowText({ title, description, icon: Icon, tone = 'text' }: RowTextProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.iconAndText}>
      {Icon && !isLargeText && (
        <View>
          <Icon size={20} color={colors[tone === 'text' ? 'textSecondary' : tone]} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong" tone={tone}>
          {title}
        </Text>
        {description && (
          <Text variant="caption" tone="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </View>
  );
}

interface ListRowProps extends RowTextProps {
  value?: string;
  onPress?: () => void;
  /** A control, shown after the title in a row without `onPress`. */
  children?: ReactNode;
}

export function ListRow({ value, onPress, children, ...text }: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const content = (
    <View style={[styles.content, isLargeText && styles.stacked]}>
      <RowText {...text} />
      {value !== undefined && (
        <Text tone="textSecondary" style={!isLargeText && styles.value}>
          {value}
        </Text>
      )}
      {children}
    </View>
  );
  if (!onPress) {
    return (
      <View accessible={!children} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={value === undefined ? text.title : `${text.title}, ${value}`}
      accessibilityHint={text.description}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {text.tone !== 'danger' && <ChevronRight size={18} color={colors.textSecondary} />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowTextProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, isDisabled, ...text }: SwitchRowProps): ReactElement {
  const haptics = useHaptics();
  return (
    <Touchable
      role="switch"
      label={text.title}
      accessibilityHint={text.description}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => {
        haptics.playHaptic('selection');
        onChange(!isOn);
      }}
      style={styles.row}
    >
      <View style={styles.content}>
        <RowText {...text} />
      </View>
      <SwitchIndicator isOn={isOn} isDisabled={isDisabled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: SPACING.xs },
  iconAndText: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flexShrink: 1 },
  value: { flexShrink: 0, maxWidth: '62%', textAlign: 'right' },
});
