import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GlassSurface } from './GlassSurface';
import type { Tone } from './Text';
import { useTheme } from './theme';
import { RADII } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `surface` on a screen's background, `surfaceRaised` on a card, `glass` over a map. */
  fill?: 'surface' | 'surfaceRaised' | 'glass';
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  fill = 'surface',
  tone = 'text',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const button = (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        fill !== 'glass' && { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon size={21} color={colors[tone]} />
    </Touchable>
  );
  return fill === 'glass' ? <GlassSurface style={styles.glass}>{button}</GlassSurface> : button;
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  glass: { borderRadius: RADII.pill },
  disabled: { opacity: 0.4 },
});
