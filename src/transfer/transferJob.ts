/** Connects a running export or import with whoever started it. */
export interface TransferJob {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  reportProgress(fraction: number): void;
}
