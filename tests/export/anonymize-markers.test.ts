import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildInstanceData } from '@/dev/home-assistant/instance-data';
import { startStandInServer } from '@/dev/home-assistant/server';
import { TEST_TOKEN } from '@/dev/home-assistant/stand-in-config';
import { FAULT_KINDS } from '@/dev/simulator/faults';
import { DEFAULT_SCAN_TIME } from '@/dev/simulator/scan-simulated-home';
import { buildScenarioHome, DEFAULT_SCENARIO } from '@/dev/simulator/scenario';
import { SIMULATED_CERTIFICATIONS } from '@/dev/stand-ins/certifications';
import { createSimulatedPhone } from '@/dev/stand-ins/phone/simulated-phone';
import { createExportFile, EXPORT_FORMATS } from '@/lib/export/create-export-file';
import { SOURCE_CHANNELS } from '@/lib/model/record';
import { ScanRunner } from '@/lib/scan/scan-runner';
import { DEFAULT_TIMINGS } from '@/lib/sources/home-assistant/client-config';
import { createHomeAssistantSource } from '@/lib/sources/home-assistant/home-assistant-source';
import { LocalOnlyGate } from '@/lib/sources/home-assistant/local-only-gate';
import { DocumentStore } from '@/lib/storage/document-store';
import { nodeCrypto } from '@/scripts/node-services/crypto';
import { createMemoryStore } from '@/scripts/node-services/memory-store';
import { nodeNetwork } from '@/scripts/node-services/network';
import { createPhoneFixture } from '@/tests/phone-sources/phone-fixture';

import { exportText, readTextFiles, removeWifiDevice } from './export-fixtures';
import { findLeaks, listPrivateValues } from './private-values';

/** Keys are random already, so each is its own marker. Node ids are made long enough to search for. */
function buildMarkedHome(scenario, marker) {
  const home = buildScenarioHome(scenario);
  const addMarker = (text) => text && `${marker}${text}`;
  for (const device of home.devices) {
    device.name = addMarker(device.name);
    device.room = addMarker(device.room);
    device.serialNumber = addMarker(device.serialNumber);
    device.nodeId += 0x7a3c_91e4_0000;
  }
  home.roomByGridCell.forEach((room, cell) => home.roomByGridCell.set(cell, addMarker(room)));
  for (const network of home.networks) network.name = addMarker(network.name);
  for (const fabric of [home.homeAssistantFabric, home.appleFabric]) {
    fabric.label = addMarker(fabric.label);
  }
  return home;
}

/** Marks the texts that the simulated home does not model: labels, and registry and entity ids. */
function buildMarkedInstance(home, marker) {
  const { diagnosticsText, replies } = buildInstanceData(home);
  return {
    diagnosticsText: diagnosticsText.replace(/"0\/40\/[56]":"/g, `$&${marker}`),
    replies: JSON.parse(
      JSON.stringify(replies).replace(/"registry_|"switch\.|"thread_version":"/g, `$&${marker}`),
    ),
  };
}

/** Scans the phone's sources and Home Assistant, labels unknown routers, imports files and rescans. */
async function scanEverySource(home, marker) {
  const { signal } = new AbortController();
  const runner = await ScanRunner.openHome(
    {
      clock: { now: () => DEFAULT_SCAN_TIME },
      loadCertifications: async () => SIMULATED_CERTIFICATIONS,
    },
    new DocumentStore(createMemoryStore(), marker),
  );
  const server = await startStandInServer(buildMarkedInstance(home, marker));
  const homeAssistant = createHomeAssistantSource({
    ...DEFAULT_TIMINGS,
    discoveryDurationMs: 100,
    url: server.url,
    token: TEST_TOKEN,
    network: nodeNetwork,
    gate: new LocalOnlyGate(),
  });
  const { state } = createPhoneFixture({ home });
  const { phoneSources } = createSimulatedPhone({ platform: 'ios', getState: () => state });
  await runner.runScan({ sources: [...phoneSources, homeAssistant] }, signal).finally(server.close);
  const liveReport = runner.state.report;

  await runner.updateDecisions(() => ({
    routerLabels: liveReport.devices
      .filter((device) => device.unidentified)
      .map(({ hardwareKeys: { extAddress } }) => ({
        extAddress,
        name: marker,
        borderRouterDeviceId: null,
        neighborDeviceIds: [],
      })),
  }));
  removeWifiDevice(home);
  const contents = await readTextFiles({
    [`${marker}.json`]: buildMarkedInstance(home, marker).diagnosticsText,
    [`${marker}-empty.json`]: '',
  });
  await runner.importFiles(contents, { asGuest: false }, signal);
  const fileReport = runner.state.report;

  home.devices.findLast((device) => device.product).online = false;
  await runner.runScan({ sources: phoneSources }, signal);
  return [liveReport, fileReport, runner.state.report];
}

it('plants markers that reach a plain export, through every channel', async () => {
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
  const scenarios = fc.record({
    seed: fc.nat(1_000_000),
    deviceCount: fc.integer({ min: 12, max: 45 }),
    hiddenBorderRouter: fc.boolean(),
    faults: fc.subarray([...FAULT_KINDS], { maxLength: 4 }),
  });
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
