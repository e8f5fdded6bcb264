import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkAndroidProject } from './prebuild-checks/android-project';
import { assertIncludesAll } from './prebuild-checks/assertions';
import { checkIosProject } from './prebuild-checks/ios-project';

const REPOSITORY_ROOT = join(__dirname, '..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'lib', 'modules', 'plugins'];

const MODULE_CLASSES_BY_PLATFORM = {
  apple: [
    'HopsightAssistantModule',
    'HopsightBillingModule',
    'HopsightDiscoveryModule',
    'HopsightHomeModule',
  ],
  android: [
    'app.hopsight.billing.HopsightBillingModule',
    'app.hopsight.discovery.HopsightDiscoveryModule',
  ],
};

function runTool(name: string, args: string[], projectDirectory: string): string {
  return execFileSync(join(REPOSITORY_ROOT, 'node_modules/.bin', name), args, {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Generates both native projects in a temporary directory, and asserts on what was written. */
async function checkPrebuild(): Promise<void> {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'hopsight-prebuild-'));
  try {
    for (const input of PREBUILD_INPUTS) {
      cpSync(join(REPOSITORY_ROOT, input), join(projectDirectory, input), { recursive: true });
    }
    symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), join(projectDirectory, 'node_modules'));
    runTool('expo', ['prebuild', '--no-install'], projectDirectory);

    checkIosProject(projectDirectory);
    await checkAndroidProject(projectDirectory);
    for (const [platform, moduleClasses] of Object.entries(MODULE_CLASSES_BY_PLATFORM)) {
      const args = ['resolve', '--platform', platform, '--json'];
      const resolution = runTool('expo-modules-autolinking', args, projectDirectory);
      assertIncludesAll(`Autolinking for platform=${platform}`, resolution, moduleClasses);
    }
  } finally {
    rmSync(projectDirectory, { recursive: true, force: true });
  }
  console.log('Prebuild and autolinking: ok');
}

checkPrebuild().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
