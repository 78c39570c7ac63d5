import type { Cancel, Clock } from '../device/clock';

interface GattQueue {
  /** Starts `operation` once every earlier one has settled. */
  enqueue<Result>(operation: () => Promise<Result>, timeoutMs: number): Promise<Result>;
  /** Rejects the running operation. Those still waiting reject without starting. */
  close(): void;
}

/**
 * Runs GATT operations one at a time. `onTimeout` must close the queue and the connection: the OS
 * still holds the operation that timed out, and would send a write queued behind it at any time.
 */
export function createGattQueue(clock: Clock, onTimeout: () => void): GattQueue {
  let lastOperation: Promise<unknown> = Promise.resolve();
  let abortRunningOperation: Cancel | null = null;
  let isClosed = false;

  function runOperation<Result>(
    operation: () => Promise<Result>,
    timeoutMs: number,
  ): Promise<Result> {
    if (isClosed) return Promise.reject(new Error('GATT queue closed before the operation'));
    return new Promise((resolve, reject) => {
      const cancelTimeout = clock.setDeadline(clock.getNowMs() + timeoutMs, onTimeout);
      abortRunningOperation = () => {
        cancelTimeout();
        reject(new Error('GATT queue closed during the operation'));
      };
      operation().finally(cancelTimeout).then(resolve, reject);
    });
  }

  return {
    enqueue(operation, timeoutMs) {
      const result = lastOperation.then(() => runOperation(operation, timeoutMs));
      lastOperation = Promise.allSettled([result]);
      return result;
    },

    close() {
      isClosed = true;
      abortRunningOperation?.();
    },
  };
}
