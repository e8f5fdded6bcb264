import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { TEST_TOKEN } from '@/dev/home-assistant/stand-in-config';

import { runExpo } from './expo-cli';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE =
  /^\/?(dev|tests|scripts)\/|node_modules\/(react-dom|react-native-web|canvaskit-wasm|idb-keyval|vis-network|ws)\//;

function checkBundle(outputDirectory: string, platform: string): void {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map')) ?? '';
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, mapName), 'utf8')) as {
    sources: string[];
  };
  const bundle = readFileSync(path.join(bundleDirectory, path.basename(mapName, '.map')));

  // Proves that source paths have the form that FORBIDDEN_SOURCE expects.
  assert(sources.includes('/app/App.tsx'), `The ${platform} source map does not list /app/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  assert(!bundle.includes(TEST_TOKEN), `The ${platform} bundle contains TEST_TOKEN`);
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/`);
}

async function main(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hopsight-bundles-'));
  // The Hermes compiler is not published for Arm Linux.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  try {
    assert.equal(
      await runExpo([
        'export',
        ...platformFlags,
        '--output-dir',
        outputDirectory,
        ...bytecodeFlags,
        '--source-maps',
      ]),
      0,
    );
    PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

void main();
