import fc from 'fast-check';
import { expect, it } from 'vitest';

import { TEST_TOKEN } from '@/dev/home-assistant/stand-in-config';
import { DEFAULT_SCENARIO } from '@/dev/simulator/scenario';
import { createExportFile, EXPORT_FORMATS } from '@/lib/export/create-export-file';
import { SOURCE_CHANNELS } from '@/lib/model/record';
import { nodeCrypto } from '@/scripts/node-services/crypto';

import { exportText, scenarios } from './export-fixtures';
import { buildMarkedHome, scanEverySource } from './marked-home';
import { findLeaks, listPrivateValues } from './private-values';

it('injects markers that reach a plain export, through every channel', async () => {
  const marker = 'zqmarker';
  const home = buildMarkedHome({ ...DEFAULT_SCENARIO, hiddenBorderRouter: true }, marker);
  const reports = await scanEverySource(home, marker);
  const content = reports.map((report) => exportText(report, 'json')).join('');

  const markedFields = [...content.matchAll(/"(\w+)": "zqmarker/g)].map(([, field]) => field);
  expect([...new Set(markedFields)]).toEqual(
    expect.arrayContaining([
      ...['displayName', 'sourceName', 'userName', 'nodeLabel', 'room', 'serialNumber', 'label'],
      ...['networkName', 'name', 'threadVersion', 'fileName', 'title', 'detail'],
    ]),
  );
  for (const channel of SOURCE_CHANNELS) expect(content).toContain(`"channel": "${channel}"`);
  expect(findLeaks(content, listPrivateValues(home))).toContain(home.networks[0].extPanId);
});

it('leaks no marker or key in any anonymized format or spelling', async () => {
  await fc.assert(
    fc.asyncProperty(scenarios, fc.stringMatching(/^zq[g-w]{8}$/), async (scenario, marker) => {
      const home = buildMarkedHome(scenario, marker);
      const privateValues = [marker, TEST_TOKEN, '127.0.0.1', ...listPrivateValues(home)];
      for (const report of await scanEverySource(home, marker)) {
        for (const format of EXPORT_FORMATS) {
          const options = { format, anonymized: true };
          const { name, content } = createExportFile(report, options, nodeCrypto.getRandomBytes);
          expect(findLeaks(name + content, privateValues)).toEqual([]);
        }
      }
    }),
    { seed: 8, numRuns: 15, endOnFailure: true },
  );
});
