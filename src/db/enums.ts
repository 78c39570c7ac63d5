export const BOARD_MODELS = ['V2', 'V2DualPlus', 'Stealth', 'Plus', 'MiniX', 'MiniS'] as const;
export type BoardModel = (typeof BOARD_MODELS)[number];

export const BATTERY_TYPES = ['Standard', 'Extended', 'Plus'] as const;
export type BatteryType = (typeof BATTERY_TYPES)[number];

/** In the order of the board's mode index. */
export const RIDE_MODES = ['Beginner', 'Eco', 'Expert', 'Pro', 'Hyper'] as const;
export type RideMode = (typeof RIDE_MODES)[number];

export const START_SOURCES = ['manual', 'auto', 'watch'] as const;
export type StartSource = (typeof START_SOURCES)[number];

export const HEALTH_STATUSES = ['off', 'pending', 'synced', 'failed', 'denied'] as const;
export type HealthStatus = (typeof HEALTH_STATUSES)[number];

/** The parts of a workout that the rider can permit separately. */
export const WORKOUT_PARTS = ['distance', 'energy', 'elevation', 'speed', 'route'] as const;
export type WorkoutPart = (typeof WORKOUT_PARTS)[number];

/**
 * An `ended` ride awaits Save or Discard and is outside the totals. Discard deletes the row. An
 * `importing` ride is hidden until its last point is stored.
 */
export type RideState = 'recording' | 'paused' | 'ended' | 'saved' | 'importing';

export const END_REASONS = ['manual', 'inactivity', 'recovery'] as const;
export type EndReason = (typeof END_REASONS)[number];

/** Why Discard is preselected for an ended ride. */
export type DiscardReason = 'short' | 'vehicle' | 'duplicate';

export type UnitSystem = 'imperial' | 'metric';

export type ThemePreference = 'system' | 'light' | 'dark';
