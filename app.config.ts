import type { ExpoConfig } from 'expo/config';

// Set these two before building for a phone. Every target derives its identity from them.
const BUNDLE_ID = 'com.example.camber';
const APPLE_TEAM_ID = 'XXXXXXXXXX';

const BUILD_NUMBER = 1;

const DARK_BACKGROUND = '#0E0F11';
const LIGHT_BACKGROUND = '#F5F4F1';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const PERMISSION_TEXTS = {
  bluetooth: 'Camber connects to your board to show its battery and to set its mode and lights.',
  location:
    'Camber records your route, speed and distance during a ride, also while the screen is locked. Your rides stay on this phone.',
  healthWrite: 'Camber saves your rides as workouts, with their distance, calories and route.',
  // App Store validation requires this text from every app that links HealthKit.
  healthRead: 'Camber only saves workouts. It reads none of your health data.',
};

const HEALTH_PERMISSIONS = [
  'WRITE_EXERCISE',
  'WRITE_EXERCISE_ROUTE',
  'WRITE_DISTANCE',
  'WRITE_ACTIVE_CALORIES_BURNED',
  'WRITE_ELEVATION_GAINED',
  'WRITE_SPEED',
];

/** Declared by the template or by a library, for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

/** Apple's reason codes for the APIs that React Native and the Expo modules call. */
const REASONS_BY_API_CATEGORY = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

const config: ExpoConfig = {
  name: 'Camber',
  slug: 'camber',
  scheme: 'camber',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',

  ios: {
    bundleIdentifier: BUNDLE_ID,
    appleTeamId: APPLE_TEAM_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSSupportsLiveActivities: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },

  android: {
    package: BUNDLE_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
    permissions: HEALTH_PERMISSIONS.map((name) => `android.permission.health.${name}`),
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },

  // react-native-health-connect's plugin only adds the rationale intent filters, which
  // modules/ride-native declares instead.
  plugins: [
    './plugins/withDataExtractionRules',
    './plugins/withoutBackgroundFetch',
    './plugins/withoutCappedLocationPermissions',
    'expo-router',
    'expo-sqlite',
    'expo-task-manager',
    'react-native-localize',
    '@maplibre/maplibre-react-native',
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission: PERMISSION_TEXTS.bluetooth,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        locationFullAccuracyPermission: PERMISSION_TEXTS.location,
        // Never shown, but App Store validation requires it because the library links the API.
        locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.location,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthUpdateUsageDescription: PERMISSION_TEXTS.healthWrite,
        NSHealthShareUsageDescription: PERMISSION_TEXTS.healthRead,
        background: false,
      },
    ],
    [
      'react-native-notify-kit',
      {
        android: { icons: [{ name: 'notification_icon', path: NOTIFICATION_ICON, type: 'small' }] },
      },
    ],
    '@bacons/apple-targets',
  ],
};

export default config;
