import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'targets',
];

const ENVIRONMENT = { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

function runExpo(workingDirectory: string, args: string[]): void {
  execFileSync('npx', ['expo', ...args], {
    cwd: workingDirectory,
    env: ENVIRONMENT,
    stdio: 'inherit',
  });
}

/** Prebuild writes into its project, so it runs on a copy. */
export function prebuildProjects(projectDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(projectDirectory, ['prebuild', '--no-install']);
}

export function exportBundles(bundleDirectory: string): void {
  const args = ['export', '--source-maps', '--output-dir', bundleDirectory];
  // The Hermes compiler has no binary for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  runExpo(PROJECT_ROOT, args);
}

function queryAutolinking<Result>(command: string, platform: string): Result {
  const args = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', args, { cwd: PROJECT_ROOT, encoding: 'utf8' }));
}

interface AppleModule {
  pods: { podName: string; podspecDir: string }[];
  modules: { class: string }[];
  appDelegateSubscribers: string[];
}

export function listAppleExpoModules(): AppleModule[] {
  return queryAutolinking<{ modules: AppleModule[] }>('resolve', 'apple').modules;
}

interface ReactNativeConfig {
  dependencies: Record<
    string,
    { platforms: { android?: { sourceDir: string } | null; ios?: { podspecPath: string } | null } }
  >;
}

/** The Gradle project of every library that is linked into the Android app. */
export function listAndroidLibraryDirectories(): string[] {
  type ExpoConfig = { modules: { projects: { sourceDir: string }[] }[] };
  const { modules } = queryAutolinking<ExpoConfig>('resolve', 'android');
  const { dependencies } = queryAutolinking<ReactNativeConfig>('react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ];
}

/** The podspec of every library that is linked into the iOS app. */
export function listPodspecPaths(): string[] {
  const { dependencies } = queryAutolinking<ReactNativeConfig>('react-native-config', 'ios');
  return [
    ...listAppleExpoModules()
      .flatMap(({ pods }) => pods)
      .map(({ podName, podspecDir }) => path.join(podspecDir, `${podName}.podspec`)),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.ios?.podspecPath ?? []),
  ];
}
