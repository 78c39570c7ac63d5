import type { Ride, TrackPoint } from '../rides/ride';

type ConvertedField = 'startedAtMs' | 'endedAtMs' | 'pauses' | 'thumbnailPath';

/** A ride as a file holds it: SI units, and times in ISO 8601 UTC. */
interface ExportedRide extends Omit<Ride, ConvertedField> {
  startedAt: string;
  endedAt: string;
  pauses: { startedAt: string; endedAt: string | null }[];
}

/** The fields of a track point that leave the phone. */
export type PortablePoint = Omit<TrackPoint, 'accuracyM'>;

interface ExportedPoint extends Omit<PortablePoint, 'timeMs'> {
  t: string;
}

export function formatIsoTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Lists every field, so that a new column enters the file format only on purpose. */
export function toExportedRide(ride: Ride): ExportedRide {
  return {
    id: ride.id,
    boardId: ride.boardId,
    name: ride.name,
    notes: ride.notes,
    startedAt: formatIsoTime(ride.startedAtMs),
    endedAt: formatIsoTime(ride.endedAtMs),
    movingSec: ride.movingSec,
    distanceM: ride.distanceM,
    elevGainM: ride.elevGainM,
    maxSpeedMps: ride.maxSpeedMps,
    avgSpeedMps: ride.avgSpeedMps,
    kcal: ride.kcal,
    startSource: ride.startSource,
    startBatteryPct: ride.startBatteryPct,
    endBatteryPct: ride.endBatteryPct,
    healthStatus: ride.healthStatus,
    healthWorkoutId: ride.healthWorkoutId,
    state: ride.state,
    utcOffsetMin: ride.utcOffsetMin,
    durationSec: ride.durationSec,
    pauses: ride.pauses.map(({ startedAtMs, endedAtMs }) => ({
      startedAt: formatIsoTime(startedAtMs),
      endedAt: endedAtMs === null ? null : formatIsoTime(endedAtMs),
    })),
    endReason: ride.endReason,
    discardReason: ride.discardReason,
    boardSerial: ride.boardSerial,
    batterySerial: ride.batterySerial,
    batteryType: ride.batteryType,
    modeUsage: ride.modeUsage,
    hasBoardMotion: ride.hasBoardMotion,
    geoidHeightM: ride.geoidHeightM,
    healthOmissions: ride.healthOmissions,
  };
}

export function toExportedPoint(point: PortablePoint): ExportedPoint {
  const { timeMs, lat, lon, altM, speedMps } = point;
  return { t: formatIsoTime(timeMs), lat, lon, altM, speedMps };
}
