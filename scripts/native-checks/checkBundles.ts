import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

const HEALTH_LIBRARIES = {
  ios: '/node_modules/@kingstinct/react-native-healthkit/',
  android: '/node_modules/react-native-health-connect/',
};

const FORBIDDEN_SOURCES = {
  'a module of dev/, test/ or scripts/': /^\/(dev|test|scripts)\//,
  'sql.js': /\/node_modules\/sql\.js\//,
  'maplibre-gl': /\/node_modules\/maplibre-gl\//,
  // Fiber loads three.cjs. A second copy would issue the same geometry IDs.
  'three.module.js': /\/three\.module\.js$/,
};

/** Returns the path of each module in the bundle, as "/src/App.tsx". */
function listSources(bundleDirectory: string, platform: string): string[] {
  const readText = (name: string): string => readFileSync(path.join(bundleDirectory, name), 'utf8');
  const bundlePath = JSON.parse(readText('metadata.json')).fileMetadata[platform].bundle;
  return JSON.parse(readText(`${bundlePath}.map`)).sources;
}

export function checkBundles(bundleDirectory: string): void {
  for (const [platform, healthLibrary] of Object.entries(HEALTH_LIBRARIES)) {
    describe(`the ${platform} bundle`, () => {
      const sources = listSources(bundleDirectory, platform);

      test('contains the app', () => {
        assert.ok(sources.includes('/src/App.tsx'));
      });

      test("contains only its own platform's health library", () => {
        const bundledLibraries = Object.values(HEALTH_LIBRARIES).filter((library) =>
          sources.some((source) => source.includes(library)),
        );
        assert.deepEqual(bundledLibraries, [healthLibrary]);
      });

      for (const [name, pattern] of Object.entries(FORBIDDEN_SOURCES)) {
        test(`does not contain ${name}`, () => {
          const matches = sources.filter((source) => pattern.test(source));
          assert.deepEqual(matches, []);
        });
      }
    });
  }
}
