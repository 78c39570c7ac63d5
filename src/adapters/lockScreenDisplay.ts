import { Location } from 'expo-location/next';

import type { LockScreenDisplay } from '../live-activity/lockScreenDisplay';
import { updateSessionNotification } from './androidLocationSession';

/** The notification belongs to the location session, and appears and disappears with it. */
export function createLockScreenDisplay(): LockScreenDisplay {
  let hasRequestedPermission = false;

  return {
    async showContent({ status, summary }) {
      // This waits for the session to start, which it cannot do while a prompt pauses the activity.
      await updateSessionNotification({ title: status, body: summary });
      if (hasRequestedPermission) return;
      hasRequestedPermission = true;
      // Not awaited: Android can drop the result when alerts request the permission too.
      Location.requestNotificationPermissions().catch(console.warn);
    },

    hideContent: async () => {},
  };
}
