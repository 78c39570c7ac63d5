import { requireNativeModule } from 'expo';

import type { LockScreenDisplay } from '../live-activity/lockScreenDisplay';

/** Defined in modules/ride-native/ios/RideNativeModule.swift. */
interface RideNativeModule {
  showActivity(contentJson: string): Promise<void>;
  endActivities(): Promise<void>;
}

export function createLockScreenDisplay(): LockScreenDisplay {
  const nativeModule = requireNativeModule<RideNativeModule>('RideNative');
  return {
    showContent: (content) => nativeModule.showActivity(JSON.stringify(content)),
    hideContent: () => nativeModule.endActivities(),
  };
}
