import { readFileSync } from 'node:fs';

import { hex } from '@scure/base';
import { describe, expect, it } from 'vitest';

import { SIMULATED_CERTIFICATIONS } from '@/dev/stand-ins/certifications';
import { encodeTxtRecord } from '@/dev/stand-ins/phone/encode-txt-record';
import { FIRST_HOME } from '@/dev/stand-ins/phone/simulated-home-bridge';
import { createSimulatedPhone } from '@/dev/stand-ins/phone/simulated-phone';
import { buildScan } from '@/lib/analysis/build-scan';
import { listIdentifiedDevices } from '@/lib/model/device';
import { HOUR_MS } from '@/lib/model/time';
import { fetchSources } from '@/lib/scan/fetch-sources';
import { SERVICE_TYPE } from '@/lib/sources/mdns/discovery-bridge';
import { createDiscoverySource } from '@/lib/sources/mdns/discovery-source';
import { createCheckpoint } from '@/lib/util/checkpoint';
import { getSharedPath, SHARED_DIR } from '@/tests/support/shared-data';

import { createPhoneFixture } from './phone-fixture';

/** Returns a function that scans `sources`, each time on top of the previous scan. */
function createScanner(sources) {
  let previous = null;
  let now = Date.UTC(2027, 0, 4);
  return async (request = {}) => {
    now += HOUR_MS;
    const { signal } = new AbortController();
    const outcomes = await fetchSources({ sources, ...request }, previous, now, signal);
    const certifications = SIMULATED_CERTIFICATIONS;
    const input = { previous, outcomes, startedAt: now, finishedAt: now, certifications };
    previous = (await buildScan(input, createCheckpoint())).state;
    return previous.report;
  };
}

function createPhone(platform, stateOverrides = {}) {
  const { state, findDevice } = createPhoneFixture(stateOverrides);
  const { phoneSources } = createSimulatedPhone({ platform, getState: () => state });
  return { state, findDevice, runScan: createScanner(phoneSources) };
}

const findByName = (report, name) => report.devices.find((device) => device.displayName === name);

// Discovery alone cannot see the three devices behind the bridge.
it.each([
  ['ios', 80],
  ['android', 77],
])('counts each visible device once on %s', async (platform, expectedCount) => {
  const report = await createPhone(platform).runScan();
  expect(listIdentifiedDevices(report.devices)).toHaveLength(expectedCount);
});

describe.each(['ios', 'android'])('a scan on %s', (platform) => {
  it('reports a border router that is no longer announced', async () => {
    const { state, runScan } = createPhone(platform);
    await runScan();
    const borderRouter = state.home.devices.find((device) => device.borderRouter);
    borderRouter.online = false;
    expect(findByName(await runScan(), borderRouter.name).reachable).toBe(false);
  });

  it('records no change away from home', async () => {
    const { state, runScan } = createPhone(platform);
    await runScan();
    state.atHome = false;
    expect((await runScan()).changeEvents).toEqual([]);
  });
});

it('matches one device across the home service, Matter and discovery', async () => {
  const { findDevice, runScan } = createPhone('ios');
  const report = await runScan();
  const { id } = findByName(report, findDevice('router').name);
  const records = report.sourceRecords.filter((record) => record.deviceId === id);
  expect(records.map((record) => record.channel).sort()).toEqual(['discovery', 'home', 'matter']);
});

it('records no change when sleepy devices are skipped', async () => {
  const { runScan } = createPhone('ios');
  await runScan();
  expect((await runScan({ skipSleepyDevices: true })).changeEvents).toEqual([]);
});

it('counts a node once when it is offline from the first scan on', async () => {
  const { findDevice, runScan } = createPhone('ios');
  findDevice('sleepy').online = false;
  expect(listIdentifiedDevices((await runScan()).devices)).toHaveLength(80);
});

it('does not match a sequential node id across fabrics', async () => {
  const { findDevice, runScan } = createPhone('ios');
  findDevice('sleepy').appleNodeId = findDevice('router').nodeId.toString(16).padStart(16, '0');
  const { sourceRecords } = await runScan();
  const homeKey = `${FIRST_HOME.id}-${findDevice('sleepy').appleNodeId}`;
  const keyedRecords = sourceRecords.filter(({ rawKeys }) =>
    rawKeys.matterNodeKeys.includes(homeKey),
  );
  expect(keyedRecords.map((record) => record.channel)).toEqual(['home', 'matter']);
});

it('discovers devices when home permission is denied', async () => {
  const report = await createPhone('ios', { homePermission: false }).runScan();
  expect(listIdentifiedDevices(report.devices)).toHaveLength(77);
});

it.each([
  ['android', {}],
  ['ios', { threadDiagnosticsAllowed: false }],
])('leaves link quality unmeasured on %s with %o', async (platform, stateOverrides) => {
  const { scan } = await createPhone(platform, stateOverrides).runScan();
  expect(scan.subGrades).toEqual({
    coverage: null,
    depth: null,
    linkQuality: null,
    partition: 'A',
  });
});

describe.skipIf(!SHARED_DIR)('real border router announcements (needs SHARED_DIR)', () => {
  function readServices() {
    const rows = JSON.parse(readFileSync(getSharedPath('data/border-routers.json'), 'utf8'));
    return rows.map(({ name, txt_hex: hexValues }) => {
      const values = Object.entries(hexValues).map(([key, value]) => [key, hex.decode(value)]);
      return {
        type: SERVICE_TYPE.borderRouter,
        name: name.split('._meshcop')[0],
        hostName: null,
        addresses: [],
        txtHex: encodeTxtRecord(Object.fromEntries(values)),
      };
    });
  }

  it('decode to two networks and no split', async () => {
    const browseServices = async () => ({ services: readServices(), failures: [] });
    const report = await createScanner([createDiscoverySource({ browseServices })])();
    expect(report.networks).toMatchObject([
      { name: 'NEST-PAN-E1AF', partitions: [{ partitionId: 0x34863044 }] },
      { name: 'OpenThread HC', partitions: [{ partitionId: 0x8f06517e }] },
    ]);
    expect(report.findings.map((finding) => finding.kind)).toEqual(['separate_networks']);
  });
});
