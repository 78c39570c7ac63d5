import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../ServicesContext';
import type { Ride } from '../ride';

/** Returns the saved or ended ride that the route's `rideId` names, re-read after every write. */
export function useFinishedRide(): Ride | null {
  const { rideId } = useLocalSearchParams<{ rideId: string }>();
  const { rides } = useServices();
  const revision = useStore(rides.store, (state) => state.revision);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `revision` invalidates the query.
  const ride = useMemo(() => rides.getRide(rideId), [rides, rideId, revision]);
  return ride?.state === 'saved' || ride?.state === 'ended' ? ride : null;
}
