import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { ThemePreference } from '../db/enums';
import { ColorSchemeContext } from './theme';
import { ToastHost, ToastProvider } from './toast';
import { COLORS } from './tokens';

interface UiProviderProps {
  theme: ThemePreference;
  children: ReactNode;
}

export function UiProvider({ theme, children }: UiProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: COLORS[scheme].background }]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <SafeAreaProvider>
        <ColorSchemeContext value={scheme}>
          <ToastProvider>
            {children}
            <ToastHost />
          </ToastProvider>
        </ColorSchemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
