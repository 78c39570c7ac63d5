import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ChartSample } from './chartSamples';

/**
 * The sample under the rider's finger, shared by both charts and the map. It is a store so that
 * scrubbing re-renders only the cursors and the marker.
 */
export type SampleSelection = StoreApi<{ sample: ChartSample | null }>;

export function createSampleSelection(): SampleSelection {
  return createStore<{ sample: ChartSample | null }>(() => ({ sample: null }));
}
