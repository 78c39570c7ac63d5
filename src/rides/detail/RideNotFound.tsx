import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function RideNotFound(): ReactElement {
  return (
    <Screen title="Ride" isPushed>
      <EmptyState
        illustration="map"
        title="Ride not found"
        message="It may have been deleted or discarded."
        action={{ label: 'Go to History', onPress: () => router.dismissTo('/history') }}
      />
    </Screen>
  );
}
