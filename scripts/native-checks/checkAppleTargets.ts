import {
  PBXCopyFilesBuildPhase,
  PBXNativeTarget,
  XcodeProject,
  type XCBuildConfiguration,
} from '@bacons/xcode';
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import appConfig from '../../app.config';
import { assertUsageTexts, readPropertyList } from './propertyList';

type BuildSettings = Record<string, unknown>;

const EMBEDDED_TARGETS = [
  { name: 'CamberWidget', directoryName: 'widget', embedPhase: 'Embed Foundation Extensions' },
  { name: 'CamberWatch', directoryName: 'watch', embedPhase: 'Embed Watch Content' },
];

function getTarget(project: XcodeProject, name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  assert.ok(PBXNativeTarget.is(target), `The project has no target ${name}`);
  return target;
}

function getReleaseSettings(project: XcodeProject, targetName: string): BuildSettings {
  const { buildConfigurations } = getTarget(project, targetName).props.buildConfigurationList.props;
  const release = buildConfigurations.find(
    ({ props }: XCBuildConfiguration) => props.name === 'Release',
  );
  return { ...release?.props.buildSettings };
}

function listSwiftSources(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.swift'))
    .map((name) => readFileSync(path.join(directory, name), 'utf8'));
}

function checkEmbeddedTarget(
  project: XcodeProject,
  iosDirectory: string,
  { name, directoryName, embedPhase }: (typeof EMBEDDED_TARGETS)[number],
): void {
  test(`${name} is embedded in the app`, () => {
    const { buildPhases } = getTarget(project, 'Camber').props;
    const phase = buildPhases.find((candidate) => candidate.getDisplayName() === embedPhase);
    assert.ok(PBXCopyFilesBuildPhase.is(phase), `The app has no phase ${embedPhase}`);
    assert.equal(
      phase.props.files[0].props.fileRef,
      getTarget(project, name).props.productReference,
    );
  });

  test(`${name} takes its identity and version from app.config.ts`, () => {
    const settings = getReleaseSettings(project, name);
    const { ios, version } = appConfig;
    assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, `${ios?.bundleIdentifier}.${directoryName}`);
    assert.equal(String(settings.DEVELOPMENT_TEAM), ios?.appleTeamId);
    assert.equal(String(settings.CURRENT_PROJECT_VERSION), ios?.buildNumber);
    assert.equal(settings.MARKETING_VERSION, version);
  });

  test(`${name} compiles targets/${directoryName}, which has one entry point`, () => {
    const groups = getTarget(project, name).props.fileSystemSynchronizedGroups ?? [];
    const groupPaths = groups.map(({ props }) => props.path);
    assert.deepEqual(groupPaths, [directoryName]);
    const sources = listSwiftSources(path.join(iosDirectory, '../targets', directoryName));
    assert.equal(sources.filter((source) => /^@main$/m.test(source)).length, 1);
  });
}

export function checkAppleTargets(projectDirectory: string): void {
  const iosDirectory = path.join(projectDirectory, 'ios');
  const project = XcodeProject.open(path.join(iosDirectory, 'Camber.xcodeproj/project.pbxproj'));
  const readTargetFile = (targetName: string, settingName: string): Record<string, unknown> =>
    readPropertyList(iosDirectory, String(getReleaseSettings(project, targetName)[settingName]));

  describe('the Xcode targets', () => {
    for (const target of EMBEDDED_TARGETS) checkEmbeddedTarget(project, iosDirectory, target);

    test('CamberWidget is a WidgetKit extension', () => {
      assert.deepEqual(readTargetFile('CamberWidget', 'INFOPLIST_FILE').NSExtension, {
        NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
      });
    });

    test('CamberWatch is the watchOS 10 companion of the app', () => {
      const settings = getReleaseSettings(project, 'CamberWatch');
      const companionId = settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier;
      assert.equal(settings.SDKROOT, 'watchos');
      assert.equal(settings.WATCHOS_DEPLOYMENT_TARGET, '10.0');
      assert.equal(companionId, appConfig.ios?.bundleIdentifier);
    });

    test('CamberWatch has sources in each of its layers', () => {
      for (const layer of ['App', 'Core', 'Adapters', 'Views']) {
        const sources = listSwiftSources(path.join(projectDirectory, 'targets/watch', layer));
        assert.notEqual(sources.length, 0, `targets/watch/${layer} has no Swift file`);
      }
    });

    test('CamberWatch runs in the background and without the phone', () => {
      const infoPlist = readTargetFile('CamberWatch', 'INFOPLIST_FILE');
      assert.deepEqual(infoPlist.WKBackgroundModes, ['workout-processing']);
      assert.deepEqual(infoPlist.UIBackgroundModes, ['location', 'bluetooth-central']);
      assert.equal(infoPlist.WKRunsIndependentlyOfCompanionApp, true);
    });

    test('CamberWatch explains each permission', () => {
      assertUsageTexts(readTargetFile('CamberWatch', 'INFOPLIST_FILE'), [
        'NSBluetoothAlwaysUsageDescription',
        'NSHealthShareUsageDescription',
        'NSHealthUpdateUsageDescription',
        'NSLocationWhenInUseUsageDescription',
      ]);
    });

    test('CamberWatch has HealthKit as its only entitlement', () => {
      assert.deepEqual(readTargetFile('CamberWatch', 'CODE_SIGN_ENTITLEMENTS'), {
        'com.apple.developer.healthkit': true,
      });
    });
  });
}
