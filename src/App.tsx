import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ServicesContext } from './ServicesContext';
import { DatabaseErrorScreen } from './shell/ErrorScreens';
import type { Launch } from './shell/launch';
import { SplashScreen } from './shell/SplashScreen';
import { UiProvider } from './ui/UiProvider';

const routes = require.context('./app');

interface AppProps {
  launch: Launch;
  /** The first route, in place of the link that opened the app. */
  initialPath?: string;
}

export function App({ launch, initialPath }: AppProps): ReactElement {
  const { services, hasFailed } = useStore(launch.store);
  const [hasLoadedFonts, fontError] = useFonts({
    Barlow_500Medium,
    Barlow_600SemiBold,
    Barlow_700Bold,
    BarlowCondensed_600SemiBold,
  });
  const areFontsSettled = hasLoadedFonts || fontError !== null;

  if (services && areFontsSettled) {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} location={initialPath} />
      </ServicesContext>
    );
  }
  return (
    <UiProvider theme="system">
      {hasFailed && areFontsSettled ? (
        <DatabaseErrorScreen onRetry={launch.retry} />
      ) : (
        <SplashScreen />
      )}
    </UiProvider>
  );
}
