// The watch's Swift tests read the same files.

import { HOUR_MS } from '../../src/device/durations';
import { formatRange } from '../../src/format/measurements';
import { getRangeM, getRatedBaseRangeM } from '../../src/range/rangeTable';
import { buildRideFromFixes } from '../../src/recording/buildRideFromFixes';
import liveDistance from '../fixtures/live-distance.json';
import rangeRows from '../fixtures/range.json';

test.each(rangeRows)(
  'range of $input.model with $input.batteryPct % of $input.batteryType in $input.mode',
  ({ input, expected }) => {
    const baseRangeM = getRatedBaseRangeM(input.batteryType, input.model);
    const rangeM = getRangeM(baseRangeM, input.batteryPct, input.mode);

    expect({
      rangeM,
      metric: formatRange(rangeM, 'metric').value,
      imperial: formatRange(rangeM, 'imperial').value,
    }).toEqual({ ...expected, rangeM: expect.closeTo(expected.rangeM) });
  },
);

test.each(liveDistance.tracks)('distance of $name', ({ pauses, fixes, expectedDistanceM }) => {
  const { ride } = buildRideFromFixes({
    id: 'ride-1',
    startSource: 'watch',
    startedAtMs: 0,
    endedAtMs: HOUR_MS,
    utcOffsetMin: 0,
    riderWeightKg: 75,
    pauses: pauses.map(([startSec, endSec]) => ({
      startedAtMs: startSec * 1000,
      endedAtMs: endSec * 1000,
    })),
    fixes: fixes.map(([timeSec, lat, lon, speedMps, accuracyM]) => ({
      timeMs: timeSec * 1000,
      lat,
      lon,
      altM: null,
      speedMps,
      accuracyM,
    })),
  });

  expect(ride.distanceM).toBeCloseTo(expectedDistanceM);
});
