import fc from 'fast-check';
import Papa from 'papaparse';

import { FAULT_KINDS } from '@/dev/simulator/faults';
import { scanSimulatedHome } from '@/dev/simulator/scan-simulated-home';
import { buildScenarioHome, DEFAULT_SCENARIO } from '@/dev/simulator/scenario';
import { createExportFile } from '@/lib/export/create-export-file';
import { readFiles } from '@/lib/sources/files/read-files';
import { nodeCrypto } from '@/scripts/node-services/crypto';

export const scenarios = fc.record({
  seed: fc.nat(1_000_000),
  deviceCount: fc.integer({ min: 12, max: 45 }),
  hiddenBorderRouter: fc.boolean(),
  faults: fc.subarray([...FAULT_KINDS], { maxLength: 4 }),
});

/** A second scan, after faults were injected and a device left, so that no list of the report is empty. */
export async function buildReport(scenarioOverrides = {}, editHome = (_home) => {}) {
  const scenario = { ...DEFAULT_SCENARIO, ...scenarioOverrides };
  const healthyHome = buildScenarioHome({ ...scenario, faults: [] });
  const faultyHome = buildScenarioHome(scenario);
  healthyHome.devices.forEach((device, index) => {
    device.outages = faultyHome.devices[index].outages;
  });
  removeWifiDevice(faultyHome);
  [healthyHome, faultyHome].forEach(editHome);
  return (await scanSimulatedHome(faultyHome, await scanSimulatedHome(healthyHome))).report;
}

export function removeWifiDevice(home) {
  const removedDevice = home.devices.find((device) => device.role === 'wifi');
  home.devices = home.devices.filter((device) => device !== removedDevice);
}

export function exportText(report, format, anonymized = false) {
  return createExportFile(report, { format, anonymized }, nodeCrypto.getRandomBytes).content;
}

export function exportJson(report, anonymized = false) {
  return JSON.parse(exportText(report, 'json', anonymized));
}

export function parseCsv(text) {
  const { data, errors } = Papa.parse<Record<string, string>>(text, {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  });
  if (errors.length > 0) throw new Error(`Invalid CSV: ${JSON.stringify(errors[0])}`);
  return data;
}

function createPickedFile(name, text) {
  const bytes = Buffer.from(text);
  return { name, byteLength: bytes.length, readBytes: async () => bytes };
}

export function readTextFiles(textsByName: Record<string, string>) {
  const files = Object.entries(textsByName).map(([name, text]) => createPickedFile(name, text));
  return readFiles(files, nodeCrypto.computeSha256, new AbortController().signal);
}
