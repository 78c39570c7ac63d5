import { AndroidConfig, XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { listAndroidLibraryDirectories, PROJECT_ROOT } from './expoCommands';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  'WAKE_LOCK',
  'health.WRITE_ACTIVE_CALORIES_BURNED',
  'health.WRITE_DISTANCE',
  'health.WRITE_ELEVATION_GAINED',
  'health.WRITE_EXERCISE',
  'health.WRITE_EXERCISE_ROUTE',
  'health.WRITE_SPEED',
];

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const LOCAL_MODULE_DIRECTORY = path.join(PROJECT_ROOT, 'modules/ride-native/android');

/** Applies the manifest merger's rule: the union of all manifests, minus what the app removes. */
async function listMergedPermissions(
  manifestPaths: string[],
  element: 'uses-permission' | 'uses-permission-sdk-23',
): Promise<string[]> {
  const manifests = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  const entries = manifests.flatMap(({ manifest }) => manifest[element] ?? []).map(({ $ }) => $);
  const names = new Set(entries.map((entry) => entry['android:name']));
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

export function checkAndroidApp(projectDirectory: string): void {
  const appDirectory = path.join(projectDirectory, 'android/app');
  const appManifestPath = path.join(appDirectory, MANIFEST_PATH);
  const libraryDirectories = listAndroidLibraryDirectories();
  const manifestPaths = [appDirectory, ...libraryDirectories]
    .map((directory) => path.join(directory, MANIFEST_PATH))
    .filter((manifestPath) => existsSync(manifestPath));

  describe('the Android app', () => {
    test('declares exactly the expected permissions, libraries included', async () => {
      const permissions = await listMergedPermissions(manifestPaths, 'uses-permission');
      assert.deepEqual(permissions, EXPECTED_PERMISSIONS);
    });

    test('has no location permission that is capped at an API level', async () => {
      assert.deepEqual(await listMergedPermissions(manifestPaths, 'uses-permission-sdk-23'), []);
    });

    test('turns off backup and names its extraction rules', async () => {
      const { $ } = getMainApplicationOrThrow(await readAndroidManifestAsync(appManifestPath));
      assert.equal($['android:allowBackup'], 'false');
      assert.equal($['android:dataExtractionRules'], '@xml/data_extraction_rules');
    });

    test('excludes the database from cloud backup and device transfer', async () => {
      const rulesPath = path.join(
        LOCAL_MODULE_DIRECTORY,
        'src/main/res/xml/data_extraction_rules.xml',
      );
      const document = await XML.readXMLAsync({ path: rulesPath });
      type Rules = Record<string, { exclude: { $: { domain: string; path: string } }[] }[]>;
      const rules = document['data-extraction-rules'] as unknown as Rules;
      for (const mode of ['cloud-backup', 'device-transfer']) {
        // expo-sqlite stores its databases in the `file` domain.
        const isExcluded = rules[mode][0].exclude.some(
          ({ $ }) => $.domain === 'file' && $.path === '.',
        );
        assert.ok(isExcluded, `${mode} does not exclude the file domain`);
      }
    });

    test('links the module with the extraction rules and the Health Connect rationale', () => {
      assert.ok(libraryDirectories.includes(LOCAL_MODULE_DIRECTORY));
    });

    test('has the icons of its notifications', () => {
      for (const name of ['notification_icon', 'location_foreground_service_icon']) {
        const iconPath = path.join(appDirectory, `src/main/res/drawable-xxhdpi/${name}.png`);
        assert.ok(existsSync(iconPath), `${iconPath} does not exist`);
      }
    });
  });
}
