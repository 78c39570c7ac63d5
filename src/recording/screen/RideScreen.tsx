import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../ServicesContext';
import { useTheme } from '../../ui/theme';
import { isAccessBlocked, LocationProblemScreen } from './LocationProblem';
import { RideDashboard } from './RideDashboard';
import { SummarySheet } from './summary/SummarySheet';
import { useIsScreenVisible } from '../../shell/useVisibleStore';

export function RideScreen(): ReactElement {
  const { location, recorder } = useServices();
  const access = useStore(location.store, (state) => state.access);
  const isIdle = useStore(recorder.store, (state) => state.phase === 'idle');
  const summaryRideId = useStore(recorder.store, (state) => state.summaryRideId);
  const { scheme } = useTheme();
  const isFocused = useIsFocused();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    // The phase is not a dependency, because the position is already known when a ride ends.
    const needsPosition = isVisible && recorder.store.getState().phase === 'idle';
    if (needsPosition && access === 'granted') location.locateRider();
  }, [isVisible, access, location, recorder]);

  return (
    <>
      {isIdle && isAccessBlocked(access) ? (
        <LocationProblemScreen access={access} />
      ) : (
        // A new scheme reloads the map, which then has to follow the rider again.
        <RideDashboard key={scheme} />
      )}
      {isFocused && summaryRideId && <SummarySheet key={summaryRideId} rideId={summaryRideId} />}
    </>
  );
}
