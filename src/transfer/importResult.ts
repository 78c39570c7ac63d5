import type { FieldProblem } from './importSchema';

/** Ten years of commuting is about 1.2 GB. */
export const MAX_FILE_BYTES = 4_000_000_000;

/** About 69 hours at one point a second. */
export const MAX_POINTS_PER_RIDE = 250_000;

/** Why one entry of a file was not imported. */
export type SkipCause = { type: 'notRide' | 'tooManyPoints' | 'endsBeforeStart' } | FieldProblem;

export interface SkippedGroup {
  cause: SkipCause;
  count: number;
  /** The position in the file, from 1, of the first entry with this cause. */
  firstPosition: number;
}

/** Why an import stopped before the end of the file. */
export type StopCause =
  | 'cancelled'
  | 'tooLarge'
  | 'rideTooLarge'
  | 'empty'
  | 'notJson'
  | 'noRides'
  | 'truncated'
  | 'damaged'
  | 'readFailed'
  | 'writeFailed';

export class ImportStopError extends Error {
  constructor(readonly stopCause: StopCause) {
    super(`Import stopped with stopCause ${stopCause}`);
  }
}

export interface ImportResult {
  importedCount: number;
  /** Rides whose ID was already stored. They are left unchanged. */
  existingCount: number;
  skipped: SkippedGroup[];
  stopCause: StopCause | null;
}

export function createEmptyResult(): ImportResult {
  return { importedCount: 0, existingCount: 0, skipped: [], stopCause: null };
}

export function getSkippedCount(result: ImportResult): number {
  return result.skipped.reduce((total, group) => total + group.count, 0);
}

/** Counts the next entry of the file as skipped, together with the others of the same cause. */
export function addSkippedEntry(result: ImportResult, cause: SkipCause): void {
  const causeKey = JSON.stringify(cause);
  const group = result.skipped.find((candidate) => JSON.stringify(candidate.cause) === causeKey);
  if (group) {
    group.count += 1;
    return;
  }
  const firstPosition = result.importedCount + result.existingCount + getSkippedCount(result) + 1;
  result.skipped.push({ cause, count: 1, firstPosition });
}
