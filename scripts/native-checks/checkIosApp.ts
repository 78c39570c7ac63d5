import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, test } from 'node:test';

import { listAppleExpoModules } from './expoCommands';
import { assertUsageTexts, readPropertyList } from './propertyList';

const LOCAL_MODULES = [
  { podName: 'RideNative', className: 'RideNativeModule', subscriber: 'BackupExclusionSubscriber' },
  { podName: 'WatchLink', className: 'WatchLinkModule', subscriber: 'WatchSessionSubscriber' },
];

export function checkIosApp(projectDirectory: string): void {
  const appDirectory = path.join(projectDirectory, 'ios/Camber');
  const infoPlist = readPropertyList(appDirectory, 'Info.plist');
  const expoModules = listAppleExpoModules();

  describe('the iOS app', () => {
    test('runs in the background only for Bluetooth and location', () => {
      const modes = infoPlist.UIBackgroundModes as string[];
      assert.deepEqual([...modes].sort(), ['bluetooth-central', 'location']);
    });

    test('explains each permission', () => {
      assertUsageTexts(infoPlist, [
        'NSBluetoothAlwaysUsageDescription',
        'NSHealthShareUsageDescription',
        'NSHealthUpdateUsageDescription',
        'NSLocationAlwaysAndWhenInUseUsageDescription',
        'NSLocationWhenInUseUsageDescription',
      ]);
    });

    test('supports Live Activities', () => {
      assert.equal(infoPlist.NSSupportsLiveActivities, true);
    });

    test('has HealthKit as its only entitlement', () => {
      assert.deepEqual(readPropertyList(appDirectory, 'Camber.entitlements'), {
        'com.apple.developer.healthkit': true,
      });
    });

    test('declares no tracking and no collected data', () => {
      const manifest = readPropertyList(appDirectory, 'PrivacyInfo.xcprivacy');
      assert.equal(manifest.NSPrivacyTracking, false);
      assert.deepEqual(manifest.NSPrivacyTrackingDomains, []);
      assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
    });

    for (const { podName, className, subscriber } of LOCAL_MODULES) {
      test(`links ${className} and runs ${subscriber} at launch`, () => {
        const linkedModule = expoModules.find(({ pods }) => pods[0].podName === podName);
        assert.ok(linkedModule, `Autolinking did not find the pod ${podName}`);
        assert.equal(linkedModule.modules[0].class, className);
        assert.deepEqual(linkedModule.appDelegateSubscribers, [subscriber]);
      });
    }
  });
}
