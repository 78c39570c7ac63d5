import { createStore } from 'zustand/vanilla';

import type { AppLifecycle, ReadonlyStore } from '../device/system';
import { type ContextPublisherDependencies, startContextPublisher } from './contextPublisher';
import { type ImportDependencies, importWatchRide } from './importWatchRide';
import type { InboxFile } from './watchLink';
import { MAX_PAYLOAD_BYTES, parseWatchPayload, type PayloadRejection } from './watchPayload';

/** Why a ride from the watch is not on the phone. The watch still has it in every case. */
export type WatchSyncFailure = PayloadRejection | 'storage';

export interface WatchSync {
  store: ReadonlyStore<{ failure: WatchSyncFailure | null }>;
  /** Imports the inbox now, as files arrive and at every return to the foreground. */
  start(): void;
  /** Clears the failure and imports what is left in the inbox. */
  retryImport(): void;
  /** Deletes the files that have not been imported, for "Delete all data". */
  clearInbox(): void;
}

interface Dependencies extends ContextPublisherDependencies, ImportDependencies {
  lifecycle: AppLifecycle;
}

export function createWatchSync(dependencies: Dependencies): WatchSync {
  const { watchLink, lifecycle } = dependencies;
  const store = createStore<{ failure: WatchSyncFailure | null }>(() => ({ failure: null }));
  let importQueue = Promise.resolve();

  /** The file is deleted last, so an interruption at any step repeats the idempotent import. */
  async function importFile({ name, sizeBytes }: InboxFile): Promise<void> {
    const result =
      sizeBytes > MAX_PAYLOAD_BYTES
        ? { rejection: 'tooLarge' as const }
        : parseWatchPayload(await watchLink.readInboxFile(name));
    if ('payload' in result) {
      importWatchRide(dependencies, result.payload);
      await watchLink.acknowledgeRide(result.payload.id);
    } else {
      store.setState({ failure: result.rejection });
    }
    watchLink.deleteInboxFile(name);
  }

  function reportStorageFailure(): void {
    store.setState({ failure: 'storage' });
  }

  async function importInbox(): Promise<void> {
    if (store.getState().failure === 'storage') store.setState({ failure: null });
    for (const file of watchLink.listInboxFiles()) {
      await importFile(file).catch(reportStorageFailure);
    }
  }

  function scheduleImport(): void {
    importQueue = importQueue.then(importInbox).catch(reportStorageFailure);
  }

  return {
    store,

    start() {
      startContextPublisher(dependencies);
      watchLink.subscribe(scheduleImport);
      lifecycle.subscribe(({ isForeground }) => {
        if (isForeground) scheduleImport();
      });
      scheduleImport();
    },

    retryImport() {
      store.setState({ failure: null });
      scheduleImport();
    },

    clearInbox() {
      for (const { name } of watchLink.listInboxFiles()) watchLink.deleteInboxFile(name);
      store.setState({ failure: null });
    },
  };
}
