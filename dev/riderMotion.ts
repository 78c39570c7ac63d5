import { randomLcg } from 'd3-random';

import { type Coordinate, getDistanceM } from '../src/geo/geometry';
import type { Fix } from '../src/location/locationSource';
import { offsetCoordinate } from './offsetCoordinate';
import { WAYPOINTS } from './waypoints';

interface RiderMotion {
  /** Simulates one second and returns the GPS reading at its end. */
  advance(timeMs: number, isRiding: boolean): Fix & { speedMps: number };
}

const ACCELERATION_MPS2 = 1.1;
const BRAKING_MPS2 = 1.4;
const MIN_CORNER_SPEED_MPS = 3;
const RED_LIGHT_PROBABILITY = 0.3;
const STOP_LINE_DISTANCE_M = 6;
const BASE_ALTITUDE_M = 622;

function getWaypoint(index: number): Coordinate {
  return WAYPOINTS[index % WAYPOINTS.length];
}

function getLegLengthM(index: number): number {
  return getDistanceM(getWaypoint(index), getWaypoint(index + 1));
}

/** The change of direction at the end of leg `index`, by the law of cosines. */
function getTurnAngleRad(index: number): number {
  const [beforeM, afterM] = [getLegLengthM(index), getLegLengthM(index + 1)];
  const chordM = getDistanceM(getWaypoint(index), getWaypoint(index + 2));
  return Math.acos(
    Math.min(1, (chordM ** 2 - beforeM ** 2 - afterM ** 2) / (2 * beforeM * afterM)),
  );
}

const LEGS = WAYPOINTS.map((from, index) => ({
  from,
  to: getWaypoint(index + 1),
  lengthM: getLegLengthM(index),
  turnAngleRad: getTurnAngleRad(index),
}));

/** Synthetic hills of about 20 m, as a function of position so that every lap agrees. */
function getAltitudeM({ lat, lon }: Coordinate): number {
  return BASE_ALTITUDE_M + 8 * Math.sin(lat * 520) + 5 * Math.sin(lon * 610);
}

/** `seed` selects the first waypoint, the cruising speeds, the red lights and the GPS noise. */
export function createRiderMotion(seed: number): RiderMotion {
  // The multiplication decorrelates consecutive seeds.
  const getRandom = randomLcg(Math.imul(seed, 0x9e3779b1) >>> 0);
  const getNoise = (amplitude: number): number => (getRandom() * 2 - 1) * amplitude;
  let legIndex = Math.abs(seed * 7) % LEGS.length;
  let offsetM = 0;
  let speedMps = 0;
  let cruiseSpeedMps = 7.5;
  let redLightSec = 0;

  function getTargetSpeedMps(): number {
    const { lengthM, turnAngleRad } = LEGS[legIndex];
    if (redLightSec > 0 && lengthM - offsetM < STOP_LINE_DISTANCE_M) return 0;
    const cornerSpeedMps = Math.max(MIN_CORNER_SPEED_MPS, cruiseSpeedMps - 3 * turnAngleRad);
    const endSpeedMps = redLightSec > 0 ? 0 : cornerSpeedMps;
    const brakingDistanceM = Math.max(0, lengthM - offsetM - speedMps - 1);
    const brakingSpeedMps = Math.sqrt(endSpeedMps ** 2 + BRAKING_MPS2 * brakingDistanceM);
    return Math.min(cruiseSpeedMps + getNoise(0.2), brakingSpeedMps);
  }

  function enterNextLeg(): void {
    offsetM -= LEGS[legIndex].lengthM;
    legIndex = (legIndex + 1) % LEGS.length;
    cruiseSpeedMps = 7.5 + getNoise(1.3);
    const endsAtJunction = LEGS[legIndex].lengthM > 100 && LEGS[legIndex].turnAngleRad > 0.25;
    const isRed = endsAtJunction && getRandom() < RED_LIGHT_PROBABILITY;
    redLightSec = isRed ? Math.round(12 + getNoise(6)) : 0;
  }

  function getPosition(): Coordinate {
    const { from, to, lengthM } = LEGS[legIndex];
    const fraction = offsetM / lengthM;
    return {
      lat: from.lat + (to.lat - from.lat) * fraction,
      lon: from.lon + (to.lon - from.lon) * fraction,
    };
  }

  return {
    advance(timeMs, isRiding) {
      const targetMps = isRiding ? getTargetSpeedMps() : 0;
      speedMps += Math.max(-BRAKING_MPS2, Math.min(ACCELERATION_MPS2, targetMps - speedMps));
      if (speedMps === 0 && redLightSec > 0) redLightSec -= 1;
      offsetM += speedMps;
      while (offsetM >= LEGS[legIndex].lengthM) enterNextLeg();

      const position = getPosition();
      return {
        timeMs,
        ...offsetCoordinate(position, getNoise(0.4), getNoise(0.4)),
        altM: getAltitudeM(position) + getNoise(0.6),
        speedMps,
        accuracyM: 5 + getNoise(1),
      };
    },
  };
}
