import { formatNumber } from '../format/measurements';
import { MAX_POINTS_PER_RIDE, type SkipCause } from './importResult';
import type { FileField } from './importSchema';

const FIELD_LABELS: Record<FileField, string> = {
  id: "the ride's ID",
  name: 'the name',
  notes: 'the note',
  startedAt: 'the start time',
  endedAt: 'the end time',
  movingSec: 'the moving time',
  distanceM: 'the distance',
  elevGainM: 'the elevation gain',
  maxSpeedMps: 'the top speed',
  avgSpeedMps: 'the average speed',
  kcal: 'the calorie count',
  startSource: 'the way the ride started',
  startBatteryPct: 'the battery level at the start',
  endBatteryPct: 'the battery level at the end',
  healthStatus: 'the health logging status',
  healthWorkoutId: 'the link to the workout',
  healthOmissions: 'the list of what the workout left out',
  state: 'the mark of a finished ride',
  utcOffsetMin: 'the time zone',
  durationSec: 'the duration',
  pauses: 'a pause',
  endReason: 'the way the ride ended',
  discardReason: 'the reason for review',
  boardSerial: "the board's serial number",
  batterySerial: "the battery's serial number",
  batteryType: 'the battery type',
  modeUsage: 'the battery use by mode',
  hasBoardMotion: "the record of the board's movement",
  geoidHeightM: 'the sea level correction',
  points: 'the route',
  t: 'a time along the route',
  lat: 'a latitude along the route',
  lon: 'a longitude along the route',
  altM: 'an altitude along the route',
  speedMps: 'a speed along the route',
};

/** Completes the sentence "1 skipped because ...". */
export function describeSkipCause(cause: SkipCause): string {
  switch (cause.type) {
    case 'notRide':
      return 'it holds no ride details';
    case 'tooManyPoints':
      return `the route has more than ${formatNumber(MAX_POINTS_PER_RIDE)} points`;
    case 'endsBeforeStart':
      return 'the ride ends before it starts';
    case 'missing':
      return `${FIELD_LABELS[cause.field]} is missing`;
    case 'tooLong':
      return `${FIELD_LABELS[cause.field]} is too long`;
    case 'invalidTime':
      return `${FIELD_LABELS[cause.field]} is unreadable or has no time zone`;
    case 'invalid':
      return `${FIELD_LABELS[cause.field]} is unreadable or impossible`;
  }
}
