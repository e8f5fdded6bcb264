import { readdirSync, readFileSync } from 'node:fs';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildDiagnosticsText } from '@/dev/simulator/home-assistant-data';
import { buildScenarioHome, DEFAULT_SCENARIO } from '@/dev/simulator/scenario';
import { buildScan } from '@/lib/analysis/build-scan';
import { anonymizeReport } from '@/lib/export/anonymize';
import { buildMapGraph } from '@/lib/map/build-graph';
import { computeLayout } from '@/lib/map/layout/compute-layout';
import { EMPTY_CERTIFICATION_LIST } from '@/lib/model/certification';
import { createFileOutcome } from '@/lib/scan/source-outcome';
import { createCheckpoint } from '@/lib/util/checkpoint';
import { describeSourceIssue } from '@/lib/wording/sources';
import { nodeCrypto } from '@/scripts/node-services/crypto';
import {
  getSharedPath,
  listCaseNames,
  listRealDumpPaths,
  SHARED_DIR,
} from '@/tests/support/shared-data';

import { buildReport, exportJson, exportText, readTextFiles, scenarios } from './export-fixtures';
import { buildMarkedHome, scanEverySource } from './marked-home';

const report = await buildReport();

async function expectRoundTrip(original) {
  for (const expected of [original, anonymizeReport(original, nodeCrypto.getRandomBytes)]) {
    const contents = await readTextFiles({ 'scan.json': exportText(expected, 'json') });
    expect(contents.rejections).toEqual([]);
    expect(contents.sharedReport).toEqual(expected);
  }
}

async function readEditedExport(editJson) {
  const json = exportJson(report);
  editJson(json);
  return readTextFiles({ 'scan.json': JSON.stringify(json) });
}

async function getRejectionText(editJson) {
  return describeSourceIssue((await readEditedExport(editJson)).rejections[0]);
}

it('restores any exported report exactly, anonymized or not', async () => {
  await fc.assert(
    fc.asyncProperty(scenarios, async (scenario) => expectRoundTrip(await buildReport(scenario))),
    { seed: 8, numRuns: 30 },
  );
});

it('restores reports that join every source', async () => {
  const home = buildMarkedHome({ ...DEFAULT_SCENARIO, hiddenBorderRouter: true }, 'marker');
  for (const joinedReport of await scanEverySource(home, 'marker'))
    await expectRoundTrip(joinedReport);
});

it('lays out a reopened anonymized export like the original', async () => {
  const original = await buildReport({
    hiddenBorderRouter: true,
    faults: ['router_down', 'split_network'],
  });
  const { sharedReport } = await readTextFiles({ 'scan.json': exportText(original, 'json', true) });
  expect(computeLayout(buildMapGraph(sharedReport))).toEqual(
    computeLayout(buildMapGraph(original)),
  );
});

describe.skipIf(!SHARED_DIR)('real and case diagnostics (needs SHARED_DIR)', () => {
  async function scanFiles(paths) {
    const texts = Object.fromEntries(paths.map((path) => [path, readFileSync(path, 'utf8')]));
    const outcomes = [createFileOutcome(await readTextFiles(texts))];
    const certifications = EMPTY_CERTIFICATION_LIST;
    const input = { previous: null, outcomes, startedAt: 0, finishedAt: 0, certifications };
    return (await buildScan(input, createCheckpoint())).state.report;
  }

  it('restores a report of the real devices', async () => {
    await expectRoundTrip(await scanFiles(listRealDumpPaths()));
  });

  it('keeps the product texts of real Matter nodes when anonymizing', async () => {
    const original = await scanFiles(listRealDumpPaths());
    const listProductTexts = ({ devices }) =>
      devices
        .filter((device) => device.isMatterNode)
        .map((device) => [device.vendorName, device.modelName, device.firmwareVersion]);
    expect(listProductTexts(exportJson(original, true))).toEqual(listProductTexts(original));
  });

  it.for(listCaseNames())('restores a report of %s', async (name) => {
    const paths = readdirSync(getSharedPath('cases', name))
      .filter((fileName) => fileName.endsWith('.diagnostics.json'))
      .map((fileName) => getSharedPath('cases', name, fileName));
    await expectRoundTrip(await scanFiles(paths));
  });
});

it('ignores fields that a later release added', async () => {
  const { sharedReport } = await readEditedExport((json) => {
    json.floors = [];
    json.devices[0].floor = 2;
  });
  expect(sharedReport).toEqual(report);
});

it("ignores the file's own sentences", async () => {
  const { sharedReport } = await readEditedExport((json) => {
    Object.assign(json.findings[0], { title: 'Edited', action: 'Edited', evidence: ['Edited'] });
  });
  expect(sharedReport).toEqual(report);
});

it('asks for an update when the format is newer, whatever its shape', async () => {
  const text = await getRejectionText((json) => {
    json.formatVersion = 2;
    delete json.scan;
  });
  expect(text).toBe(
    '“scan.json” was exported by a newer version of Hopsight. Update the app to open it.',
  );
});

it.each([
  ['formatVersion', (json) => (json.formatVersion = 'one')],
  ['routes', (json) => delete json.routes],
  ['scan.finishedAt', (json) => (json.scan.finishedAt = '2027-02-30T00:00:00Z')],
  ['devices.3.transport', (json) => (json.devices[3].transport = 'zigbee')],
  ['links.0.lqi', (json) => (json.links[0].lqi = 4)],
  ['changeEvents.0.deviceId', (json) => (json.changeEvents[0].deviceId = 'constructor')],
  ['formerDeviceNames', (json) => (json.formerDeviceNames = { 'Call this number': '' })],
])('names the damaged field %s', async (fieldPath, editJson) => {
  expect(await getRejectionText(editJson)).toContain(`“${fieldPath}” is missing or invalid`);
});

it.each(['devices', 'sourceRecords', 'deviceScores', 'routes', 'networks', 'fabrics', 'findings'])(
  'refuses a duplicate id in %s',
  async (field) => {
    const text = await getRejectionText((json) => json[field].push(json[field][0]));
    expect(text).toContain(`“${field}” lists the same entry twice`);
  },
);

it.each([
  ['links', (json) => (json.links[0].toDeviceId = 'd999')],
  ['routes', (json) => (json.routes[0].nextHopDeviceId = 'd999')],
  ['devices', (json) => (json.devices[0].networkId = 'missing')],
  ['sourceRecords', (json) => json.sourceRecords[0].candidateRecordIds.push('missing')],
  ['fabrics', (json) => json.fabrics[0].deviceIds.push('d999')],
  ['findings', (json) => (json.findings[0].evidenceData[0].deviceId = 'd999')],
])('refuses a dangling id in %s', async (field, editJson) => {
  expect(await getRejectionText(editJson)).toContain(`“${field}” refers to something that is not`);
});

it('skips an export that is opened together with diagnostics', async () => {
  const contents = await readTextFiles({
    'scan.json': exportText(report, 'json'),
    'matter.json': buildDiagnosticsText(buildScenarioHome(DEFAULT_SCENARIO)),
  });
  expect(contents).toEqual({
    diagnosticsFiles: [expect.anything()],
    rejections: [{ code: 'export_with_other_files', fileName: 'scan.json' }],
  });
});
