import { describe, expect, it } from 'vitest';

import { simulateUnplug, canSimulateUnplug } from '@/lib/analysis/compare/what-if';
import { anonymizeReport } from '@/lib/export/anonymize';
import { nodeCrypto } from '@/scripts/node-services/crypto';

import { buildReport } from './export-fixtures';

const anonymizeWithNewKey = (original) => anonymizeReport(original, nodeCrypto.getRandomBytes);

const listAddresses = ({ devices }) =>
  devices.flatMap((device) => device.hardwareKeys.extAddress ?? []);

const report = await buildReport({
  hiddenBorderRouter: true,
  faults: ['router_down', 'weak_link_in_use', 'split_network'],
});
const anonymized = anonymizeWithNewKey(report);

it('numbers devices from Device-001, unidentified nodes included', () => {
  const names = anonymized.devices.map((device) => device.displayName);
  expect(anonymized.devices.at(-1).unidentified).toBe(true);
  expect(names.slice(0, 2)).toEqual(['Device-001', 'Device-002']);
  expect(names.at(-1)).toBe(`Device-0${names.length}`);
});

it('numbers removed devices after the present ones', () => {
  expect(Object.values(anonymized.formerDeviceNames)).toEqual([
    `Device-0${report.devices.length + 1}`,
  ]);
});

it('hashes extended addresses to 16 lower-case hex digits', () => {
  expect(listAddresses(anonymized)).toEqual(
    listAddresses(report).map(() => expect.stringMatching(/^[\da-f]{16}$/)),
  );
});

it('gives an address the same hash in a device and in the tables that list it', () => {
  const listRowTargets = (scan) =>
    scan.sourceRecords
      .flatMap((record) => record.thread?.neighbors ?? [])
      .map((row) => listAddresses(scan).indexOf(row.extAddress));
  expect(listRowTargets(anonymized)).toEqual(listRowTargets(report));
});

it('shares no hash between two exports', () => {
  const addresses = [anonymized, anonymizeWithNewKey(report)].flatMap(listAddresses);
  expect(new Set(addresses).size).toBe(2 * new Set(listAddresses(report)).size);
});

it('removes fabric labels', () => {
  expect(anonymized.fabrics.map((fabric) => fabric.label)).toEqual([null]);
});

it('keeps every number and boolean but partition ids', () => {
  const serializeMeasurements = (scan) => {
    const entries = [];
    JSON.stringify(scan, (field, value) => {
      const isMeasurement = ['number', 'boolean'].includes(typeof value) && field !== 'partitionId';
      if (isMeasurement) entries.push(`${field}=${value}`);
      return value;
    });
    return entries.sort();
  };
  expect(serializeMeasurements(anonymized)).toEqual(serializeMeasurements(report));
});

it('keeps the partitions of a split network distinct', () => {
  const [first, second] = anonymized.networks[0].partitions;
  expect(first.partitionId).not.toBe(second.partitionId);
});

it.each(['vendorName', 'modelName', 'firmwareVersion', 'threadRole', 'threadVersion'])(
  'keeps %s',
  (field) => {
    const listValues = ({ devices }) => devices.map((device) => device[field]);
    expect(listValues(anonymized)).toEqual(listValues(report));
  },
);

it('keeps the answer of every what-if', () => {
  const simulateAll = (scan) =>
    scan.devices.filter(canSimulateUnplug).map((router) => {
      const { grades, cutOffDeviceIds, reroutedDeviceIds } = simulateUnplug(scan, router);
      return { grades, cutOffDeviceIds, reroutedDeviceIds };
    });
  expect(simulateAll(anonymized)).toEqual(simulateAll(report));
});

it('drops fields that are not on the allow-list', () => {
  const extended = structuredClone(report);
  for (const item of [extended.scan, ...Object.values(extended).filter(Array.isArray).flat()]) {
    item.hostName = 'private-host';
  }
  expect(JSON.stringify(anonymizeWithNewKey(extended))).not.toContain('private-host');
});

it('leaves its input unchanged', () => {
  const copy = structuredClone(report);
  anonymizeWithNewKey(copy);
  expect(copy).toEqual(report);
});

describe('product texts', () => {
  /** The anonymized model of the first device of `role`, after `editDevice` changed it. */
  async function getModelName(role, editDevice) {
    let name;
    const edited = await buildReport({ faults: [] }, (home) => {
      const device = home.devices.find((other) => other.role === role && other.product);
      device.product = { ...device.product };
      editDevice(device);
      name = device.name;
    });
    const index = edited.devices.findIndex((device) => device.displayName === name);
    return anonymizeWithNewKey(edited).devices[index].modelName;
  }

  it("drops a bridged device's model that repeats the owner's name for it", async () => {
    const modelName = await getModelName('bridged', (device) => {
      device.product.productName = `${device.name} (Zigbee)`;
    });
    expect(modelName).toBeNull();
  });

  it('keeps a bridged model that a differently named device reports too', async () => {
    let expectedModelName;
    const modelName = await getModelName('bridged', (device) => {
      device.name = expectedModelName = device.product.productName;
    });
    expect(modelName).toBe(expectedModelName);
  });

  it('keeps the model of a manufactured node that still has its default name', async () => {
    const modelName = await getModelName('router', (device) => {
      device.name = device.product.productName = 'Plug Mk 9';
    });
    expect(modelName).toBe('Plug Mk 9');
  });

  it("drops the model of a node with a test vendor id that repeats the owner's name", async () => {
    const modelName = await getModelName('router', (device) => {
      Object.assign(device.product, { vendorId: 0xfff1, productName: device.name });
    });
    expect(modelName).toBeNull();
  });

  it('drops a model that embeds the serial number', async () => {
    const modelName = await getModelName('router', (device) => {
      device.serialNumber = 'A4CF12F3B7';
      device.product.productName = 'Plug-a4cf12f3b7';
    });
    expect(modelName).toBeNull();
  });
});
