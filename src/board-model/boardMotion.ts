/** Yaw turns the board about the vertical axis, and roll about its long axis. */
export interface BoardMotion {
  yawRad: number;
  yawVelocityRadPerSec: number;
  rollRad: number;
  /** A multiple of π: the roll settles with the top or the underside up. */
  targetRollRad: number;
  isDragging: boolean;
}

/** A displacement in points, or a velocity in points per second. */
interface ScreenVector {
  x: number;
  y: number;
}

const RADIANS_PER_POINT = 0.012;
const MAX_YAW_VELOCITY_RAD_PER_SEC = 12;
const YAW_TIME_CONSTANT_SEC = 0.4;
const ROLL_TIME_CONSTANT_SEC = 0.12;
const REST_VELOCITY_RAD_PER_SEC = 0.02;
const REST_ROLL_ERROR_RAD = 0.002;
/** The first frame after a rest reports the whole rest as its duration. */
const MAX_STEP_SEC = 1 / 30;

export const INITIAL_MOTION: BoardMotion = {
  yawRad: -0.62,
  yawVelocityRadPerSec: 0,
  rollRad: 0,
  targetRollRad: 0,
  isDragging: false,
};

/** The sign of the roll that moves the rail nearest to the viewer down. */
function getRollDirection({ yawRad }: BoardMotion): number {
  return Math.cos(yawRad) >= 0 ? 1 : -1;
}

export function dragBoard(motion: BoardMotion, change: ScreenVector): BoardMotion {
  return {
    ...motion,
    yawRad: motion.yawRad + change.x * RADIANS_PER_POINT,
    yawVelocityRadPerSec: 0,
    rollRad: motion.rollRad + change.y * RADIANS_PER_POINT * getRollDirection(motion),
    isDragging: true,
  };
}

export function releaseBoard(motion: BoardMotion, velocity: ScreenVector): BoardMotion {
  const yawSpeed = Math.min(Math.abs(velocity.x) * RADIANS_PER_POINT, MAX_YAW_VELOCITY_RAD_PER_SEC);
  const rollVelocity = velocity.y * RADIANS_PER_POINT * getRollDirection(motion);
  const projectedRollRad = motion.rollRad + rollVelocity * ROLL_TIME_CONSTANT_SEC;
  return {
    ...motion,
    yawVelocityRadPerSec: Math.sign(velocity.x) * yawSpeed,
    targetRollRad: Math.round(projectedRollRad / Math.PI) * Math.PI,
    isDragging: false,
  };
}

export function flipBoard(motion: BoardMotion): BoardMotion {
  return { ...motion, targetRollRad: motion.targetRollRad - Math.PI * getRollDirection(motion) };
}

/** Ends the inertia and completes the roll at once. */
export function settleBoard(motion: BoardMotion): BoardMotion {
  return { ...motion, yawVelocityRadPerSec: 0, rollRad: motion.targetRollRad };
}

export function isUndersideUp(motion: BoardMotion): boolean {
  return Math.cos(motion.targetRollRad) < 0;
}

/** Returns `motion` itself while it is held or at rest, so that no further frame is requested. */
export function advanceMotion(motion: BoardMotion, elapsedSec: number): BoardMotion {
  const { yawRad, yawVelocityRadPerSec, rollRad, targetRollRad, isDragging } = motion;
  const rollErrorRad = rollRad - targetRollRad;
  if (isDragging || (yawVelocityRadPerSec === 0 && rollErrorRad === 0)) return motion;

  const isAlmostAtRest =
    Math.abs(yawVelocityRadPerSec) < REST_VELOCITY_RAD_PER_SEC &&
    Math.abs(rollErrorRad) < REST_ROLL_ERROR_RAD;
  if (isAlmostAtRest) return settleBoard(motion);

  const stepSec = Math.min(elapsedSec, MAX_STEP_SEC);
  const yawDecay = Math.exp(-stepSec / YAW_TIME_CONSTANT_SEC);
  return {
    ...motion,
    yawRad: yawRad + yawVelocityRadPerSec * YAW_TIME_CONSTANT_SEC * (1 - yawDecay),
    yawVelocityRadPerSec: yawVelocityRadPerSec * yawDecay,
    rollRad: targetRollRad + rollErrorRad * Math.exp(-stepSec / ROLL_TIME_CONSTANT_SEC),
  };
}
