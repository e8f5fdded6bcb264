import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { describe, it } from 'vitest';

import { buildDiagnosticsText } from '@/dev/simulator/home-assistant-data';
import { buildScenarioHome, DEFAULT_SCENARIO } from '@/dev/simulator/scenario';

import { buildReport, exportText, parseCsv } from '../export/export-fixtures';
import { findLeaks, listPrivateValues } from '../export/private-values';
import { createTemporaryDirectory, runAnalyze } from '../support/analyze-process';

const home = buildScenarioHome(DEFAULT_SCENARIO);
const sharedScanText = exportText(await buildReport(), 'json');

function writeInputFile(onTestFinished, text = buildDiagnosticsText(home)) {
  const inputPath = path.join(createTemporaryDirectory(onTestFinished), 'input.json');
  writeFileSync(inputPath, text);
  return inputPath;
}

describe.concurrent('analyze output', () => {
  it('is Markdown by default', async ({ expect, onTestFinished }) => {
    expect(await runAnalyze([writeInputFile(onTestFinished)])).toEqual({
      exitCode: 0,
      stdout: expect.stringMatching(/^# Hopsight report: /),
      stderr: '',
    });
  });

  it('lists the same devices in CSV and JSON', async ({ expect, onTestFinished }) => {
    const inputPath = writeInputFile(onTestFinished);
    const csv = await runAnalyze([inputPath, '--format', 'csv']);
    const json = await runAnalyze([inputPath, '--format', 'json']);
    const getName = (device) => device.displayName;
    expect(parseCsv(csv.stdout).map(getName)).toEqual(JSON.parse(json.stdout).devices.map(getName));
  });

  it.for(['json', 'csv', 'md'])('is anonymized as %s', async (format, context) => {
    const inputPath = writeInputFile(context.onTestFinished);
    const { stdout } = await runAnalyze([inputPath, '--format', format, '--anonymize']);
    context.expect(stdout).toContain('Device-001');
    context.expect(findLeaks(stdout, listPrivateValues(home))).toEqual([]);
  });
});

describe.concurrent('analyze on a shared scan', () => {
  it('writes the same scan again', async ({ expect, onTestFinished }) => {
    const inputPath = writeInputFile(onTestFinished, sharedScanText);
    const { stdout } = await runAnalyze([inputPath, '--format', 'json']);
    expect(JSON.parse(stdout)).toEqual(JSON.parse(sharedScanText));
  });

  it('adds nothing to the store', async ({ expect, onTestFinished }) => {
    const storeDirectory = createTemporaryDirectory(onTestFinished);
    const inputPath = writeInputFile(onTestFinished, sharedScanText);
    expect((await runAnalyze([inputPath, '--store', storeDirectory])).exitCode).toBe(0);
    expect(readdirSync(storeDirectory)).toEqual([]);
  });

  it('fails with one line when it is damaged', async ({ expect, onTestFinished }) => {
    const inputPath = writeInputFile(onTestFinished, '{ "formatVersion": 1, "scan": null }');
    expect(await runAnalyze([inputPath])).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringMatching(/^“input\.json” is a damaged Hopsight export: .*\n$/),
    });
  });
});
