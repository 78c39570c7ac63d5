import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../ui/EmptyState';
import { UiProvider } from '../ui/UiProvider';

function FullScreenState(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

export function DatabaseErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <FullScreenState
      illustration="error"
      title="Couldn't open your rides"
      message="Nothing was deleted. Check that your phone has free storage, then try again."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

/** Replaces the root layout, so it brings its own theme. */
export function UnexpectedErrorScreen({ retry }: { retry: () => void }): ReactElement {
  return (
    <UiProvider theme="system">
      <FullScreenState
        illustration="error"
        title="Something went wrong"
        message="Your rides are safe, and a ride in progress is still recording."
        action={{ label: 'Try again', onPress: retry }}
      />
    </UiProvider>
  );
}

export function NotFoundScreen(): ReactElement {
  return (
    <FullScreenState
      illustration="map"
      title="Wrong turn"
      message="That link doesn't lead anywhere in Camber."
      action={{ label: 'Go to Board', onPress: () => router.replace('/') }}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
