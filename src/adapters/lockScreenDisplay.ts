import { Location } from 'expo-location/next';

import type { LockScreenDisplay } from '../live-activity/lockScreenDisplay';
import { updateSessionNotification } from './androidLocationSession';

/** The notification belongs to the location session, and appears and disappears with it. */
export function createLockScreenDisplay(): LockScreenDisplay {
  let hasRequestedPermission = false;

  return {
    async showContent({ status, summary }) {
      // The first content follows a tap or a launch, so the app is visible and can prompt.
      if (!hasRequestedPermission) {
        hasRequestedPermission = true;
        // Not awaited: Android can drop the result when alerts request the permission too.
        Location.requestNotificationPermissions().catch(console.warn);
      }
      await updateSessionNotification({ title: status, body: summary });
    },

    hideContent: async () => {},
  };
}
