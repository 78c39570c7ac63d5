import type { Fix } from '../src/location/locationSource';
import { createRiderMotion } from './riderMotion';

interface RideOptions {
  startTimeMs: number;
  durationSec: number;
  seed: number;
}

const FINAL_BRAKING_SEC = 7;

/** Returns `durationSec` fixes at 1 Hz from `startTimeMs`. Equal options give equal fixes. */
export function generateRideFixes({ startTimeMs, durationSec, seed }: RideOptions): Fix[] {
  const motion = createRiderMotion(seed);
  return Array.from({ length: durationSec }, (_, elapsedSec) =>
    motion.advance(startTimeMs + elapsedSec * 1000, elapsedSec < durationSec - FINAL_BRAKING_SEC),
  );
}
