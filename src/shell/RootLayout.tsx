import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../ServicesContext';
import { useSetting } from '../settings/useSetting';
import { ReduceTransparencyContext } from '../ui/GlassSurface';
import { HapticsContext } from '../ui/haptics';
import { useTheme } from '../ui/theme';
import { UiProvider } from '../ui/UiProvider';

function RootStack(): ReactElement {
  const { scheme, colors } = useTheme();
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <ThemeProvider value={theme}>
      {/* A full-screen back swipe would compete with chart scrubbing and map panning. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Protected guard={hasCompletedOnboarding} redirectTo="onboarding">
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="scan" />
          <Stack.Screen name="diagnostics" />
          <Stack.Screen name="rides/[rideId]/index" />
          <Stack.Screen name="rides/[rideId]/map" />
        </Stack.Protected>
        <Stack.Protected guard={!hasCompletedOnboarding} redirectTo="(tabs)">
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}

export function RootLayout(): ReactElement {
  const { haptics, systemUi } = useServices();
  const theme = useSetting('theme');
  const { isReduceTransparencyOn } = useStore(systemUi.accessibility);
  useEffect(() => systemUi.setColorScheme(theme), [systemUi, theme]);
  return (
    <HapticsContext value={haptics}>
      <ReduceTransparencyContext value={isReduceTransparencyOn}>
        <UiProvider theme={theme}>
          <RootStack />
        </UiProvider>
      </ReduceTransparencyContext>
    </HapticsContext>
  );
}
