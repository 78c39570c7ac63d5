import { useState } from 'react';

import type { Ride } from '../ride';

/**
 * True once the workout of the ride has been denied or has failed. It then stays true, so that the
 * layout does not change under the rider's finger during a retry.
 */
export function useHasHealthProblem({ healthStatus }: Ride): boolean {
  const [hasProblem, setHasProblem] = useState(false);
  if (!hasProblem && (healthStatus === 'denied' || healthStatus === 'failed')) setHasProblem(true);
  return hasProblem;
}
