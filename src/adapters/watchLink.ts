import type { WatchLink } from '../watch-sync/watchLink';

/** An Android phone cannot pair with an Apple Watch, so its inbox is always empty. */
export function createWatchLink(): WatchLink {
  return {
    subscribe: () => () => {},
    listInboxFiles: () => [],
    readInboxFile: (name) => Promise.reject(new Error(`The inbox has no file with name ${name}`)),
    deleteInboxFile: () => {},
    acknowledgeRide: () => Promise.resolve(),
    updateContext: () => Promise.resolve(),
  };
}
