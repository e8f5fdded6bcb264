import { describe, expect, it } from 'vitest';

import { isPlaceholder } from '@/lib/analysis/matching/match-keys';
import { listReviewItems } from '@/lib/analysis/matching/review-items';
import { createBorderRouterRecord } from '@/lib/sources/border-router-record';

import { buildMesh, getAddress } from '../support/mesh';
import { createAnswer, createNode, scanRecords } from '../support/records';

const ADDRESS = { extAddress: '5ec7a91b3d20f684' };
const SERIAL = { serialNumber: 'LM7K2Q94', vendorId: 4874 };
const OTHER_SERIAL = { serialNumber: 'PL3X8R51', vendorId: 4874 };

function createDecision(kind, left, right) {
  return {
    id: kind,
    kind,
    leftRecordIds: left.map(({ id }) => id),
    rightRecordIds: right.map(({ id }) => id),
    decidedAt: 0,
  };
}

describe('matching by key', () => {
  it.each([
    ['an extended address', ADDRESS],
    ['a serial number and vendor id', SERIAL],
    ['a node on one fabric', { matterNodeKeys: ['aa-01'] }],
    ['a border agent id', { borderAgentId: '7c1f03aa92d54e6b8810cc37f2a9b645' }],
  ])('merges records that share %s at confidence 1', async (_key, rawKeys) => {
    const { report } = await scanRecords(
      [createNode('home', 'Lamp', { rawKeys })],
      [createNode('home_assistant', 'Light', { rawKeys })],
    );
    expect(report.devices).toHaveLength(1);
    expect(report.sourceRecords.map((record) => record.matchConfidence)).toEqual([1, 1]);
  });

  it('does not merge on a serial number under different vendors', async () => {
    const { report } = await scanRecords(
      [createNode('home', 'Lamp', { rawKeys: SERIAL })],
      [createNode('home_assistant', 'Light', { rawKeys: { ...SERIAL, vendorId: 1 } })],
    );
    expect(report.devices).toHaveLength(2);
  });

  it.each([
    '',
    '00000000',
    '00:00:00',
    'TEST_SN',
    '12345678',
    '1234567890',
    '**REDACTED**',
    'XXXXXXXX',
    'N/A',
  ])('treats %j as a placeholder', (serialNumber) =>
    expect(isPlaceholder(serialNumber)).toBe(true),
  );

  it.each(['LM7K2Q94', '0000000417', '12345679'])(
    'treats %j as a real serial number',
    (serialNumber) => {
      expect(isPlaceholder(serialNumber)).toBe(false);
    },
  );

  it('does not let a key that two nodes of one source share identify either', async () => {
    const { report } = await scanRecords(
      ['A', 'B'].map((name) => createNode('home_assistant', name, { rawKeys: ADDRESS })),
      [createNode('home', 'C', { rawKeys: ADDRESS })],
    );
    expect(report.devices).toHaveLength(3);
    expect(listReviewItems(report.sourceRecords)).toMatchObject([
      { reason: 'shared_key', records: [{ sourceName: 'A' }, { sourceName: 'B' }] },
    ]);
  });

  it('keeps the device id when the radio address changes', async () => {
    const scans = await scanRecords([createNode('matter', 'Lamp', { rawKeys: ADDRESS })]);
    const { id } = scans.getDevice('Lamp');
    await scans.runScan(
      createAnswer([createNode('matter', 'Lamp', { rawKeys: { extAddress: '92b04e6dc815a73f' } })]),
    );
    expect(scans.getDevice('Lamp').id).toBe(id);
  });
});

describe('border routers', () => {
  const AGENT_ID = '7c1f03aa92d54e6b8810cc37f2a9b645';
  const createBorderRouter = (instanceName, borderAgentId, extAddress) =>
    createBorderRouterRecord('discovery', {
      instanceName,
      borderAgentId,
      extAddress,
      vendorName: null,
      modelName: null,
      thread: {},
    });

  it('stay two devices when they share a border agent id', async () => {
    const { report } = await scanRecords(
      ['A', 'B'].map((name) => createBorderRouter(name, AGENT_ID, getAddress(name))),
    );
    expect(report.devices).toHaveLength(2);
  });

  it.each([AGENT_ID, null])(
    'with border agent id %s stay one device across an address change',
    async (agentId) => {
      const scans = await scanRecords([createBorderRouter('Hub', agentId, getAddress('old'))]);
      await scans.runScan(createAnswer([createBorderRouter('Hub', agentId, getAddress('new'))]));
      expect(scans.report.devices).toMatchObject([{ id: 'd1', reachable: true }]);
    },
  );
});

describe('matching by name', () => {
  it.each([
    ['name and model', 'Glow', 0.6],
    ['name only', 'Other', 0.4],
  ])('keeps records that share %s separate', async (_shared, productName, confidence) => {
    const { report } = await scanRecords(
      [createNode('home', 'Séjour Lamp', { productName: 'Glow', rawKeys: SERIAL })],
      [createNode('home_assistant', 'sejour lamp', { productName, rawKeys: OTHER_SERIAL })],
    );
    expect(report.devices.map((device) => device.unmatched)).toEqual([true, true]);
    expect(report.sourceRecords.map((record) => record.matchConfidence)).toEqual([
      confidence,
      confidence,
    ]);
  });

  it('does not call a record unmatched for being in one source alone', async () => {
    const { report } = await scanRecords(
      [createNode('home', 'A', { rawKeys: SERIAL })],
      [createNode('matter', 'B', { rawKeys: OTHER_SERIAL })],
    );
    expect(listReviewItems(report.sourceRecords)).toEqual([]);
  });

  it('lists a record with no key only while another source is present', async () => {
    const scans = await scanRecords([createNode('home', 'A')]);
    expect(scans.getDevice('A').unmatched).toBe(false);
    await scans.runScan(createAnswer([createNode('matter', 'B', { rawKeys: SERIAL })]));
    expect(scans.getDevice('A').unmatched).toBe(true);
  });
});

describe('a device that was paired again', () => {
  const createDuplicateNodes = (isOldReachable: boolean, isNewReachable: boolean) => [
    createNode('home_assistant', 'Old', { rawKeys: SERIAL, reachable: isOldReachable }),
    createNode('home_assistant', 'New', { rawKeys: SERIAL, reachable: isNewReachable }),
  ];

  it('is one device with the state of the live node', async () => {
    const { report } = await scanRecords(createDuplicateNodes(false, true));
    expect(report.devices).toMatchObject([{ displayName: 'New', reachable: true }]);
  });

  it('stays one device when the live node goes offline', async () => {
    const scans = await scanRecords(createDuplicateNodes(false, true));
    await scans.runScan(createAnswer(createDuplicateNodes(false, false)));
    expect(scans.report.devices).toMatchObject([{ displayName: 'New', reachable: false }]);
  });

  it('is two devices if the nodes were ever reachable together', async () => {
    const scans = await scanRecords(createDuplicateNodes(true, true));
    await scans.runScan(createAnswer(createDuplicateNodes(false, true)));
    expect(scans.report.devices).toHaveLength(2);
  });

  it('is no unidentified node where a table still lists its old address', async () => {
    const fields = Object.fromEntries(
      ['Old', 'New'].map((name) => [
        name,
        { rawKeys: { ...SERIAL, extAddress: getAddress(name) } },
      ]),
    );
    const { report } = await scanRecords(buildMesh('A-Old A-New', { offline: ['Old'], fields }));
    expect(report.devices.map((device) => device.displayName)).toEqual(['A', 'New']);
  });

  it('keeps its history when the old node is replaced', async () => {
    const [oldNode, newNode] = createDuplicateNodes(true, true);
    const scans = await scanRecords([oldNode]);
    await scans.runScan(createAnswer([newNode]));
    expect(scans.getScore('New').evidence.observations).toEqual([true, true]);
  });
});

describe('decisions', () => {
  const lamp = createNode('home', 'Lamp', { rawKeys: SERIAL });
  const light = createNode('home_assistant', 'Light', { rawKeys: OTHER_SERIAL });

  it('keeps a manual merge across a rescan', async () => {
    const scans = await scanRecords([lamp], [light]);
    await scans.updateDecisions({ matches: [createDecision('merge', [lamp], [light])] });
    await scans.runScan(createAnswer([lamp]), createAnswer([light]));
    expect(scans.report.devices).toHaveLength(1);
    expect(scans.report.sourceRecords.map((record) => record.matchState)).toEqual([
      'manual',
      'manual',
    ]);
  });

  it('restores both devices when a merge is undone', async () => {
    const scans = await scanRecords([lamp], [light]);
    await scans.updateDecisions({ matches: [createDecision('merge', [lamp], [light])] });
    await scans.updateDecisions({ matches: [] });
    expect(scans.report.devices.map((device) => device.displayName)).toEqual(['Lamp', 'Light']);
  });

  it('splits one record off and leaves the others matched across a rescan', async () => {
    const others = (['matter', 'home_assistant'] as const).map((channel) =>
      createNode(channel, 'Light', { rawKeys: SERIAL }),
    );
    const scans = await scanRecords([lamp], [others[0]], [others[1]]);
    await scans.updateDecisions({ matches: [createDecision('split', [lamp], others)] });
    await scans.runScan(...[lamp, ...others].map((record) => createAnswer([record])));
    expect(scans.report.devices.map((device) => device.displayName)).toEqual(['Lamp', 'Light']);
  });

  it('takes records that are kept separate out of the review', async () => {
    const sameNameRecord = { ...light, userName: 'Lamp' };
    const scans = await scanRecords([lamp], [sameNameRecord]);
    await scans.updateDecisions({
      matches: [createDecision('separate', [lamp], [sameNameRecord])],
    });
    expect(listReviewItems(scans.report.sourceRecords)).toEqual([]);
  });

  it('adds no observation', async () => {
    const scans = await scanRecords([lamp]);
    await scans.updateDecisions({ mutedDeviceIds: ['d1'] });
    expect(scans.getScore('Lamp').evidence.observations).toEqual([true]);
  });
});

describe('display names', () => {
  it("prefers the home service's name to Home Assistant's", async () => {
    const { report } = await scanRecords(
      [createNode('home_assistant', 'Light', { rawKeys: SERIAL })],
      [createNode('home', 'Lamp', { rawKeys: SERIAL })],
    );
    expect(report.devices[0].displayName).toBe('Lamp');
  });

  it.each([
    ['room', [{ room: 'Hall' }, { room: 'Loft' }], ['Lamp (Hall)', 'Lamp (Loft)']],
    [
      'address',
      [{ rawKeys: ADDRESS }, { rawKeys: { extAddress: '92b04e6dc815a73f' } }],
      ['Lamp (F684)', 'Lamp (A73F)'],
    ],
    ['number', [{}, {}], ['Lamp (no. 1)', 'Lamp (no. 2)']],
  ])('tells equal names apart by %s', async (_qualifier, fieldLists, expectedNames) => {
    const { report } = await scanRecords(
      fieldLists.map((fields, index) =>
        createNode('home', `${index}`, { userName: 'Lamp', ...fields }),
      ),
    );
    expect(report.devices.map((device) => device.displayName)).toEqual(expectedNames);
  });
});
