// Generates the native projects and both bundles in a temporary directory, and checks them.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidApp } from './native-checks/checkAndroidApp';
import { checkAppleTargets } from './native-checks/checkAppleTargets';
import { checkBundles } from './native-checks/checkBundles';
import { checkDependencies } from './native-checks/checkDependencies';
import { checkIosApp } from './native-checks/checkIosApp';
import { exportBundles, prebuildProjects } from './native-checks/expoCommands';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'camber-native-'));
process.on('exit', () => rmSync(outputDirectory, { recursive: true }));

const projectDirectory = path.join(outputDirectory, 'project');
prebuildProjects(projectDirectory);
const bundleDirectory = path.join(outputDirectory, 'bundles');
exportBundles(bundleDirectory);

checkIosApp(projectDirectory);
checkAppleTargets(projectDirectory);
checkAndroidApp(projectDirectory);
checkDependencies();
checkBundles(bundleDirectory);
