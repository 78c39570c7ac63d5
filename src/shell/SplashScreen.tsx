import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

/** Continues the system's splash screen until the fonts and the database are ready. */
export function SplashScreen(): ReactElement {
  return (
    <View style={styles.screen}>
      <Image
        aria-label="Camber"
        source={require('../../assets/splash-icon.png')}
        style={styles.icon}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  icon: { width: 160, height: 160 },
});
