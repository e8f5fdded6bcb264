import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildNodeAttributes, listMatterNodes } from '@/dev/simulator/node-attributes';
import { FIRST_HOME, GENERAL_MATTER_ERROR } from '@/dev/stand-ins/phone/simulated-home-bridge';
import { CLUSTER } from '@/lib/sources/matter/attribute-ids';
import { decodeNode } from '@/lib/sources/matter/decode-node';
import { createMatterSource } from '@/lib/sources/phone/matter-source';
import { CancelledError } from '@/lib/util/cancellation';
import { indexBy, listUnique } from '@/lib/util/collections';

import {
  createPhoneFixture,
  fetchResult,
  findRecord,
  getDecimalNodeId,
  TIMINGS,
} from './phone-fixture';

const REFUSAL = { attributes: {}, error: GENERAL_MATTER_ERROR };
const NO_REPLY = new Promise(() => {});

let phone;
let source;
let requests;
/** Returns a reply, or a falsy value to let the simulated device answer. */
let interceptRead;

beforeEach(() => {
  phone = createPhoneFixture();
  requests = [];
  interceptRead = () => null;
  const readAttributes = async (request) => {
    requests.push(request);
    return (await interceptRead(request)) || phone.bridge.readAttributes(request);
  };
  source = createMatterSource({ ...phone.bridge, readAttributes }, TIMINGS);
  vi.useFakeTimers();
});
afterEach(() => vi.useRealTimers());

async function runScan(options = {}) {
  const result = fetchResult(source, options);
  await vi.runAllTimersAsync();
  return result;
}

async function fetchKnownRecords() {
  const { records } = await runScan();
  requests = [];
  return records;
}

const waitForMs = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));
const indexById = (records) => indexBy(records, (record) => record.id);
const isForDevice = (request, device) => request.nodeId === getDecimalNodeId(device);

describe('a healthy home', () => {
  it('gives the same records as decoding every attribute of every node', async () => {
    const { home } = phone.state;
    const expectedRecords = listMatterNodes(home).flatMap((device) =>
      decodeNode(
        {
          nodeId: device.appleNodeId,
          fabricScope: FIRST_HOME.id,
          reachable: true,
          isBridge: device.role === 'bridge',
          rounded: false,
          attributes: buildNodeAttributes(home, device, 'phone'),
        },
        'matter',
      ),
    );
    expect(indexById((await runScan()).records)).toEqual(indexById(expectedRecords));
  });

  it('reports no issue for devices that have no Thread diagnostics cluster', async () => {
    expect(await runScan()).toMatchObject({ issues: [], listedKinds: ['node', 'bridged'] });
  });

  it('reports progress once per node', async () => {
    const onProgress = vi.fn();
    await runScan({ onProgress });
    const totalCount = listMatterNodes(phone.state.home).length;
    expect(onProgress).toHaveBeenCalledTimes(totalCount + 1);
    expect(onProgress).toHaveBeenLastCalledWith({ completedCount: totalCount, totalCount });
  });
});

describe('scheduling', () => {
  it('reads four nodes at a time', async () => {
    interceptRead = () => NO_REPLY;
    void fetchResult(source);
    await vi.advanceTimersByTimeAsync(1000);
    expect(requests).toHaveLength(4);
  });

  it('reads known routers first and sleepy devices last', async () => {
    phone.state.home.devices.reverse();
    await runScan({ knownRecords: await fetchKnownRecords() });
    const nodesById = indexBy(listMatterNodes(phone.state.home), getDecimalNodeId);
    const roles = requests.map((request) => nodesById.get(request.nodeId).role);
    expect(listUnique(roles)).toEqual(['router', 'bridge', 'wifi', 'sleepy']);
  });

  it.each([
    { role: 'sleepy', reachable: true },
    { role: 'router', reachable: false },
  ])(
    'gives reachable=$reachable for a $role device that answers in 30 s',
    async ({ role, reachable }) => {
      const knownRecords = await fetchKnownRecords();
      const device = phone.findDevice(role);
      interceptRead = (request) => isForDevice(request, device) && waitForMs(30_000);
      expect(findRecord(await runScan({ knownRecords }), device).reachable).toBe(reachable);
    },
  );

  it('drops a reply that arrives after its timeout, while the scan still runs', async () => {
    const knownRecords = await fetchKnownRecords();
    const router = phone.findDevice('router');
    interceptRead = (request) => waitForMs(isForDevice(request, router) ? 16_000 : 1000);
    expect(findRecord(await runScan({ knownRecords }), router).productName).toBeNull();
  });

  it('sends no read to a sleepy device with skipSleepyDevices', async () => {
    const sensor = phone.findDevice('sleepy');
    const result = await runScan({ skipSleepyDevices: true });
    expect(requests.filter((request) => isForDevice(request, sensor))).toEqual([]);
    expect(findRecord(result, sensor)).toMatchObject({ incomplete: true, reachable: null });
  });

  it('rejects on abort and sends no further read', async () => {
    interceptRead = () => waitForMs(1000);
    const controller = new AbortController();
    const result = source.fetchRecords(controller.signal);
    await vi.advanceTimersByTimeAsync(500);
    controller.abort();
    await expect(result).rejects.toBeInstanceOf(CancelledError);
    await vi.runAllTimersAsync();
    expect(requests).toHaveLength(4);
  });
});

describe('an unreachable node', () => {
  it('receives one read', async () => {
    const router = phone.findDevice('router');
    router.online = false;
    await runScan();
    expect(requests.filter((request) => isForDevice(request, router))).toHaveLength(1);
  });

  it('keeps its record id', async () => {
    const knownRecords = await fetchKnownRecords();
    const router = phone.findDevice('router');
    const { id } = findRecord({ records: knownRecords }, router);
    router.online = false;
    expect(findRecord(await runScan({ knownRecords }), router)).toMatchObject({
      id,
      incomplete: true,
      reachable: false,
    });
  });

  it('keeps its known bridged devices, as unreachable', async () => {
    const knownRecords = await fetchKnownRecords();
    const spotlight = phone.findDevice('bridged');
    spotlight.parent.online = false;
    const { id } = findRecord({ records: knownRecords }, spotlight);
    const { records } = await runScan({ knownRecords });
    expect(indexById(records).get(id)).toMatchObject({ incomplete: true, reachable: false });
  });
});

describe('failed reads', () => {
  it('leaves reachability unobserved when every read of a node is refused', async () => {
    const router = phone.findDevice('router');
    interceptRead = (request) => isForDevice(request, router) && REFUSAL;
    const result = await runScan();
    expect(findRecord(result, router)).toMatchObject({ reachable: null, incomplete: true });
    expect(result.issues).toEqual([{ code: 'reads_refused', count: 1 }]);
  });

  it('reports no refusal for a node that HomeKit cannot reach either', async () => {
    const router = phone.findDevice('router');
    router.online = false;
    interceptRead = (request) => isForDevice(request, router) && REFUSAL;
    expect((await runScan()).issues).toEqual([]);
  });

  it('reads the other clusters when Thread diagnostics are refused everywhere', async () => {
    phone.state.threadDiagnosticsAllowed = false;
    const sensor = phone.findDevice('sleepy');
    const result = await runScan();
    expect(result.issues).toEqual([{ code: 'thread_diagnostics_refused' }]);
    expect(findRecord(result, sensor)).toMatchObject({
      reachable: true,
      battery: { percent: sensor.batteryPercent },
      rawKeys: { extAddress: sensor.extAddress },
      thread: { neighbors: null },
    });
  });

  it('continues after one cluster times out', async () => {
    interceptRead = (request) => request.clusterId === CLUSTER.generalDiagnostics && NO_REPLY;
    expect(findRecord(await runScan(), phone.findDevice('router'))).toMatchObject({
      reachable: true,
      incomplete: true,
      rebootCount: null,
      thread: { role: 'router' },
    });
  });

  it('stops reading a node after two consecutive timeouts', async () => {
    interceptRead = (request) => request.clusterId !== CLUSTER.basicInformation && NO_REPLY;
    await runScan();
    expect(requests).toHaveLength(3 * listMatterNodes(phone.state.home).length);
  });

  it('gives the same result through single reads when wildcards are refused', async () => {
    const expectedResult = await runScan();
    interceptRead = (request) => request.attributeId === null && REFUSAL;
    expect(await runScan()).toEqual(expectedResult);
  });
});
