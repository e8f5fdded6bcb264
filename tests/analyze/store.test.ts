import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, it } from 'vitest';

import { createSimulatedHome } from '@/dev/simulator/create-home';
import { buildDiagnosticsText } from '@/dev/simulator/home-assistant-data';

import { createTemporaryDirectory, runAnalyze } from '../support/analyze-process';

it('keeps every scan when several runs share one store at once', async ({ onTestFinished }) => {
  const directory = createTemporaryDirectory(onTestFinished);
  const home = createSimulatedHome({ seed: 1, deviceCount: 15 });
  const runs = [1, 2, 3].map((runNumber) => {
    const filePath = path.join(directory, `${runNumber}.json`);
    home.devices.forEach((device) => device.txTotalCount++);
    writeFileSync(filePath, buildDiagnosticsText(home));
    return runAnalyze([filePath, '--format', 'json', '--store', path.join(directory, 'store')]);
  });
  const scanIds = (await Promise.all(runs)).map(({ stdout }) => JSON.parse(stdout).scan.id);
  expect(scanIds.sort()).toEqual(['s1', 's2', 's3']);
});
