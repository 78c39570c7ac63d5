import type { Ride, TrackPoint } from '../rides/ride';
import type { BoardReading } from './watchPayload';

type BoardFields = Pick<
  Ride,
  'boardSerial' | 'batterySerial' | 'batteryType' | 'startBatteryPct' | 'endBatteryPct'
>;

export function getBoardFields(readings: BoardReading[], _points: TrackPoint[]): BoardFields {
  const connectedReadings = readings.filter((reading) => reading.batteryType !== null);
  const levels = readings.flatMap((reading) => reading.batteryPct ?? []);
  const first = connectedReadings.at(0);
  return {
    boardSerial: first?.serial ?? null,
    batterySerial: first?.batterySerial ?? null,
    batteryType: first?.batteryType ?? null,
    startBatteryPct: levels.at(0) ?? null,
    endBatteryPct: levels.at(-1) ?? null,
  };
}
