import { expect, it } from 'vitest';

import { buildDiagnosticsText } from '@/dev/simulator/home-assistant-data';
import { scanSimulatedHome } from '@/dev/simulator/scan-simulated-home';
import { buildScenarioHome, DEFAULT_SCENARIO } from '@/dev/simulator/scenario';
import { canEnterHistory } from '@/lib/scan/file-ownership';

import { exportText, readTextFiles } from './export-fixtures';

const home = buildScenarioHome(DEFAULT_SCENARIO);
const state = await scanSimulatedHome(home);
const diagnosticsText = buildDiagnosticsText(home);
const otherHomeText = buildDiagnosticsText(buildScenarioHome({ ...DEFAULT_SCENARIO, seed: 99 }));

const readText = (text) => readTextFiles({ 'input.json': text });

it.each([
  ['diagnostics before the first scan', true, diagnosticsText, null],
  ['diagnostics of the stored home', true, diagnosticsText, state],
  ['diagnostics of another home', false, otherHomeText, state],
  ['an export of the stored home', false, exportText(state.report, 'json'), state],
  ['an empty file', false, '', null],
])('canEnterHistory for %s is %s', async (_name, expected, text, storedState) => {
  expect(canEnterHistory(await readText(text), storedState)).toBe(expected);
});

it('recognises an imported file that was saved again with other white space', async () => {
  const [{ hash }] = (await readText(diagnosticsText)).diagnosticsFiles;
  const importedState = { ...state, memory: { ...state.memory, fileHashes: [hash] } };
  const copy = await readText(`\ufeff${diagnosticsText.replaceAll('{', '{\r\n  ')}`);
  expect(copy.rejections).toEqual([]);
  expect(canEnterHistory(copy, importedState)).toBe(false);
});
