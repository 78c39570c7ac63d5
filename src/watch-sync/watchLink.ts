import type { Cancel } from '../device/clock';
import type { WatchContext } from './watchContext';

export interface InboxFile {
  name: string;
  sizeBytes: number;
}

/** The phone's end of the system channel to the watch. Received files wait in an inbox on disk. */
export interface WatchLink {
  /** Calls `listener` when a file arrives, and when the channel opens or the watch changes. */
  subscribe(listener: () => void): Cancel;
  listInboxFiles(): InboxFile[];
  readInboxFile(name: string): Promise<string>;
  deleteInboxFile(name: string): void;
  /** Lets the watch delete its copy of the ride. Delivery is not guaranteed. */
  acknowledgeRide(rideId: string): Promise<void>;
  /** Replaces the context that the watch receives. Does nothing while no watch has the app. */
  updateContext(context: WatchContext): Promise<void>;
}
