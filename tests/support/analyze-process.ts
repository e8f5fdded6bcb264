import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { TestContext } from 'vitest';

import { TEST_TOKEN } from '@/dev/home-assistant/stand-in-config';

/** Runs the `analyze` script in its own process. */
export function runAnalyze(args: string[], token = TEST_TOKEN) {
  return new Promise<{ exitCode: number; stdout: string; stderr: string }>((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', 'scripts/analyze/main.ts', ...args],
      { env: { ...process.env, HA_TOKEN: token }, maxBuffer: 64 * 1024 * 1024 },
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? Number(error.code) : 0, stdout, stderr }),
    );
  });
}

export function createTemporaryDirectory(onTestFinished: TestContext['onTestFinished']) {
  const directory = mkdtempSync(path.join(tmpdir(), 'hopsight-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}
