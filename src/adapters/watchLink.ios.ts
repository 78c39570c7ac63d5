import { type NativeModule, requireNativeModule } from 'expo';
import { Directory, File } from 'expo-file-system';

import type { WatchLink } from '../watch-sync/watchLink';

/** Defined in modules/watch-link/ios/WatchLinkModule.swift. */
declare class WatchLinkModule extends NativeModule<{ onChange(): void }> {
  inboxUri: string;
  acknowledgeRide(rideId: string): Promise<void>;
  updateContext(json: string): Promise<void>;
}

export function createWatchLink(): WatchLink {
  const nativeModule = requireNativeModule<WatchLinkModule>('WatchLink');
  const inbox = new Directory(nativeModule.inboxUri);

  return {
    subscribe(listener) {
      const subscription = nativeModule.addListener('onChange', listener);
      return () => subscription.remove();
    },

    listInboxFiles() {
      // The module creates the directory when the first file arrives.
      const entries = inbox.exists ? inbox.list() : [];
      return entries.map((entry) => ({ name: entry.name, sizeBytes: entry.size ?? 0 }));
    },

    readInboxFile: (name) => new File(inbox, name).text(),
    deleteInboxFile: (name) => new File(inbox, name).delete(),
    acknowledgeRide: (rideId) => nativeModule.acknowledgeRide(rideId),
    // An application context is a property list, which cannot hold null.
    updateContext: (context) => nativeModule.updateContext(JSON.stringify(context)),
  };
}
