import { buildInstanceData } from '@/dev/home-assistant/instance-data';
import { startStandInServer } from '@/dev/home-assistant/server';
import { TEST_TOKEN } from '@/dev/home-assistant/stand-in-config';
import { DEFAULT_SCAN_TIME } from '@/dev/simulator/scan-simulated-home';
import { buildScenarioHome } from '@/dev/simulator/scenario';
import { SIMULATED_CERTIFICATIONS } from '@/dev/stand-ins/certifications';
import { createSimulatedPhone } from '@/dev/stand-ins/phone/simulated-phone';
import { ScanRunner } from '@/lib/scan/scan-runner';
import { DEFAULT_TIMINGS } from '@/lib/sources/home-assistant/client-config';
import { createHomeAssistantSource } from '@/lib/sources/home-assistant/home-assistant-source';
import { LocalOnlyGate } from '@/lib/sources/home-assistant/local-only-gate';
import { DocumentStore } from '@/lib/storage/document-store';
import { createMemoryStore } from '@/scripts/node-services/memory-store';
import { nodeNetwork } from '@/scripts/node-services/network';
import { createPhoneFixture } from '@/tests/phone-sources/phone-fixture';

import { readTextFiles, removeWifiDevice } from './export-fixtures';

/** Keys are random already, so each is its own marker. Node ids are made long enough to search for. */
export function buildMarkedHome(scenario, marker) {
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
export async function scanEverySource(home, marker) {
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
