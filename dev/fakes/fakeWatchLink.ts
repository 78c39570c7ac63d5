import type { WatchContext } from '../../src/watch-sync/watchContext';
import type { WatchLink } from '../../src/watch-sync/watchLink';
import type { WatchPayload } from '../../src/watch-sync/watchPayload';

type SuspendableCall = 'readInboxFile' | 'acknowledgeRide';

/** The inbox, the channel and a watch that keeps each ride until it is acknowledged. */
export interface FakeWatchLink extends WatchLink {
  /** Saves a ride on the watch, which transfers it. */
  sendRide(payload: WatchPayload): void;
  /** Transfers every unacknowledged ride again. */
  resendRides(): void;
  /** Puts any text in the inbox. */
  deliverFile(text: string): void;
  getUnacknowledgedRideIds(): string[];
  getContext(): WatchContext | null;
  setDropsAcknowledgements(dropsAcknowledgements: boolean): void;
  /** Installs or removes the watch app. A new installation has no context. */
  setIsInstalled(isInstalled: boolean): void;
  /** Leaves `call` unresolved and without effect until the process is killed. */
  suspendCall(call: SuspendableCall): void;
  killProcess(): void;
}

export function createFakeWatchLink(): FakeWatchLink {
  const listeners = new Set<() => void>();
  const inbox = new Map<string, string>();
  const outbox = new Map<string, WatchPayload>();
  let fileCount = 0;
  let context: WatchContext | null = null;
  let dropsAcknowledgements = false;
  let isInstalled = true;
  let suspendedCall: SuspendableCall | null = null;

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  function deliverFile(text: string): void {
    fileCount += 1;
    inbox.set(`${fileCount}.json`, text);
    notifyListeners();
  }

  function waitIfSuspended(call: SuspendableCall): Promise<void> {
    return call === suspendedCall ? new Promise(() => {}) : Promise.resolve();
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    listInboxFiles: () => [...inbox].map(([name, text]) => ({ name, sizeBytes: text.length })),
    deleteInboxFile: (name) => void inbox.delete(name),

    async readInboxFile(name) {
      await waitIfSuspended('readInboxFile');
      const text = inbox.get(name);
      if (text === undefined) throw new Error(`The inbox has no file with name ${name}`);
      return text;
    },

    async acknowledgeRide(rideId) {
      await waitIfSuspended('acknowledgeRide');
      if (!dropsAcknowledgements) outbox.delete(rideId);
    },

    async updateContext(newContext) {
      if (isInstalled) context = newContext;
    },

    sendRide(payload) {
      outbox.set(payload.id, payload);
      deliverFile(JSON.stringify(payload));
    },

    deliverFile,
    resendRides: () => outbox.forEach((payload) => deliverFile(JSON.stringify(payload))),
    getUnacknowledgedRideIds: () => [...outbox.keys()],
    getContext: () => context,

    setDropsAcknowledgements(value) {
      dropsAcknowledgements = value;
    },

    setIsInstalled(value) {
      isInstalled = value;
      context = null;
      notifyListeners();
    },

    suspendCall(call) {
      suspendedCall = call;
    },

    killProcess() {
      listeners.clear();
      suspendedCall = null;
    },
  };
}
