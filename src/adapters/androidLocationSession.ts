import { Location } from 'expo-location/next';

import { createSerialQueue } from './locationQueue';

interface SessionNotification {
  title: string;
  body: string;
}

const DEFAULT_NOTIFICATION: SessionNotification = { title: 'Camber', body: 'Waiting for GPS' };

// The foreground service is one per process, and both the location source and the lock-screen
// display use it. Every call persists its options, and persisted options restart the service at
// the next foreground, so the calls are serialized and none follows a stop.
const enqueue = createSerialQueue();
let notification = DEFAULT_NOTIFICATION;
let isStarted = false;

async function ensureSessionStarted(): Promise<void> {
  if (!isStarted) return;
  await Location.ensureBackgroundSessionStarted({
    notificationTitle: notification.title,
    notificationBody: notification.body,
  });
}

/** Rejects in the background, and while the previous service is still shutting down. */
export function startSession(): Promise<void> {
  isStarted = true;
  return enqueue(ensureSessionStarted);
}

export function stopSession(): Promise<void> {
  isStarted = false;
  notification = DEFAULT_NOTIFICATION;
  return enqueue(Location.stopBackgroundSession);
}

/** While the session is stopped, only keeps the text for its next start. */
export function updateSessionNotification(newNotification: SessionNotification): Promise<void> {
  notification = newNotification;
  return enqueue(ensureSessionStarted);
}
