import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { listAndroidLibraryDirectories, listPodspecPaths, PROJECT_ROOT } from './expoCommands';

const TRACKING_PATTERN =
  /firebase|analytics|crashlytics|sentry|bugsnag|amplitude|mixpanel|appsflyer|datadog|posthog/i;

/** These bundle Firebase or contact Expo's servers. */
const NETWORK_PACKAGE_PATTERN = /\/expo-(notifications|updates|insights)$/;

function listFilesWithTracking(filePaths: string[]): string[] {
  assert.notEqual(filePaths.length, 0, 'filePaths is empty');
  return filePaths.filter((filePath) => TRACKING_PATTERN.test(readFileSync(filePath, 'utf8')));
}

export function checkDependencies(): void {
  describe('Firebase, analytics, crash reporting and update services', () => {
    test('are in no npm package', () => {
      const lockFile = JSON.parse(
        readFileSync(path.join(PROJECT_ROOT, 'package-lock.json'), 'utf8'),
      );
      const matches = Object.keys(lockFile.packages).filter(
        (name) => TRACKING_PATTERN.test(name) || NETWORK_PACKAGE_PATTERN.test(name),
      );
      assert.deepEqual(matches, []);
    });

    test('are in no Gradle file of a linked library', () => {
      const gradlePaths = listAndroidLibraryDirectories()
        .flatMap((directory) => [`${directory}/build.gradle`, `${directory}/build.gradle.kts`])
        .filter((gradlePath) => existsSync(gradlePath));
      assert.deepEqual(listFilesWithTracking(gradlePaths), []);
    });

    test('are in no podspec of a linked library', () => {
      assert.deepEqual(listFilesWithTracking(listPodspecPaths()), []);
    });
  });
}
