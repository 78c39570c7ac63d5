import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from './theme';

export const ReduceTransparencyContext = createContext(false);

/** For surfaces over a map or scrolling content. Pass the corner radius in `style`. */
export function GlassSurface({ style, children, ...props }: ViewProps): ReactElement {
  const { scheme, colors } = useTheme();
  const isOpaque = use(ReduceTransparencyContext);

  if (!isOpaque && isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return (
      <GlassView colorScheme={scheme} style={style} {...props}>
        {children}
      </GlassView>
    );
  }
  const backgroundColor = isOpaque ? colors.surface : colors.glass;
  return (
    <View style={[styles.surface, { borderColor: colors.hairline }, style]} {...props}>
      {!isOpaque && <BlurView tint={scheme} intensity={40} style={styles.layer} />}
      <View style={[styles.layer, { backgroundColor }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden', borderWidth: 1, zIndex: 0 },
  layer: { position: 'absolute', inset: 0, zIndex: -1, pointerEvents: 'none' },
});
