type SerialQueue = (operation: () => Promise<void>) => Promise<void>;

/** Runs each operation after the previous one has settled, whether or not it succeeded. */
export function createSerialQueue(): SerialQueue {
  let tail = Promise.resolve();
  return (operation) => (tail = tail.then(operation, operation));
}
