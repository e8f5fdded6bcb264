import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createSimulatedHome } from '@/dev/simulator/create-home';
import { buildNodeAttributes, listMatterNodes } from '@/dev/simulator/node-attributes';
import { PATH } from '@/lib/sources/matter/attribute-ids';
import { decodeNode } from '@/lib/sources/matter/decode-node';

import { scanRecords } from '../support/records';

const THREAD_NODE = { '0/40/2': 4874, [PATH.commissioningFeatureMap]: 2, [PATH.routingRole]: 5 };

function encodeOctets(hex: string) {
  return Buffer.from(hex, 'hex').toString('base64');
}

function decodeAttributes(attributes: object, node = {}) {
  const defaults = {
    nodeId: '0000000000000007',
    fabricScope: null,
    reachable: true,
    isBridge: false,
    rounded: false,
  };
  return decodeNode(
    { ...defaults, ...node, attributes: { ...THREAD_NODE, ...attributes } },
    'file',
  );
}

function decodeRow(row: object) {
  return decodeAttributes({ [PATH.neighborTable]: [{ 0: 1, 2: 1024, ...row }] })[0].thread
    .neighbors[0];
}

describe('neighbour rows', () => {
  it.each([0xa2110f3b99c4d2d1n, '11678132064591991505'])(
    'keep every digit of the address %s',
    (address) => {
      expect(decodeRow({ 0: address }).extAddress).toBe(BigInt(address).toString(16));
    },
  );

  it('give error rates as fractions', () => {
    expect(decodeRow({ 8: 37, 9: 4 })).toMatchObject({
      frameErrorRate: 0.37,
      messageErrorRate: 0.04,
    });
  });

  it.each([null, 0, 127, { TLVValue: null }])('read an RSSI of %j as unknown', (rssi) => {
    expect(decodeRow({ 6: rssi }).avgRssi).toBeNull();
  });

  it('are read from the old format with named fields', () => {
    const [record] = decodeAttributes({
      [PATH.neighborTable]: [{ extAddress: 255, rloc16: 1024, lqi: 3, averageRssi: -50 }],
      [PATH.routeTable]: [{ rloc16: 1024, LQIOut: 2, linkEstablished: true }],
    });
    expect(record.thread.neighbors).toMatchObject([
      { extAddress: '00000000000000ff', lqi: 3, lqiOut: 2, avgRssi: -50 },
    ]);
  });
});

describe("a node's own addresses", () => {
  it('come from its IPv6 addresses, leaving anycast locators out', () => {
    const addresses = [
      'fe800000000000005cc7a91b3d20f684',
      'fd11223344556677000000fffe001c03',
      'fd11223344556677000000fffe00fc00',
    ];
    const [record] = decodeAttributes({
      [PATH.networkInterfaces]: [{ 1: true, 6: addresses.map(encodeOctets), 7: 4 }],
    });
    expect([record.rawKeys.extAddress, record.thread.rloc16]).toEqual(['5ec7a91b3d20f684', 0x1c03]);
  });

  it('come from its own route row when it lists no interface', () => {
    const [record] = decodeAttributes({
      [PATH.routeTable]: [
        { 0: 0xab, 1: 2048, 3: 63, 7: 0, 9: false },
        { 0: 0, 1: 1024, 3: 5, 7: 0, 9: false },
      ],
    });
    expect([record.rawKeys.extAddress, record.thread.rloc16]).toEqual(['00000000000000ab', 2048]);
  });
});

describe('transport', () => {
  it.each([
    [
      'the working interface over the feature map',
      {
        [PATH.networkInterfaces]: [
          { 1: false, 7: 2 },
          { 1: true, 7: 1 },
        ],
      },
      'wifi',
    ],
    ['the feature map over a Wi-Fi diagnostics cluster', { [PATH.wifiRssi]: -50 }, 'thread'],
    [
      'nothing from a Thread cluster with no neighbours',
      { [PATH.commissioningFeatureMap]: null },
      null,
    ],
  ])('takes %s', (_rule, attributes, transport) => {
    expect(decodeAttributes(attributes)[0].transport).toBe(transport);
  });
});

describe('identity', () => {
  it('reads a label of NUL characters as none', () => {
    expect(decodeAttributes({ '0/40/5': '\0'.repeat(32) })[0].nodeLabel).toBeNull();
  });

  it('reads the battery in half percent from any endpoint', () => {
    expect(decodeAttributes({ '3/47/12': 150 })[0].battery).toEqual({ percent: 75, isLow: false });
  });

  it("derives the compressed fabric id of the Matter specification's example", () => {
    const rootKey =
      '044a9f42b1ca4840d37292bbc7f6a7e11e22200c976fc900dbc98a7a383a641cb8254a2e56d4e295a847943b4e3897c4a773e930277b4d9fbede8a052686bfacfa';
    const [record] = decodeAttributes({
      [PATH.fabrics]: [{ 1: encodeOctets(rootKey), 3: 0x2906c908d115d362n, 254: 2 }],
      [PATH.currentFabricIndex]: 2,
    });
    expect(record.rawKeys.matterNodeKeys).toEqual(['87e1b004e235a130-0000000000000007']);
  });

  it('gives no node key without a fabric', () => {
    expect(decodeAttributes({})[0].rawKeys.matterNodeKeys).toEqual([]);
  });
});

describe('bridged devices', () => {
  it.each([
    [true, true, true],
    [true, false, false],
    [false, true, false],
  ])('with bridge reachable=%s and own flag=%s are reachable=%s', (reachable, flag, expected) => {
    expect(decodeAttributes({ '2/57/17': flag }, { reachable })[1].reachable).toBe(expected);
  });

  it("do not take their bridge's serial number", () => {
    expect(
      decodeAttributes({ '0/40/15': 'LM7K2Q94', '2/57/15': 'LM7K2Q94', '2/57/17': true })[1].rawKeys
        .serialNumber,
    ).toBeNull();
  });
});

it('gives a scan for any values in an attribute tree', async () => {
  const home = createSimulatedHome({ seed: 1, deviceCount: 15 });
  const attributes = buildNodeAttributes(home, listMatterNodes(home)[0], 'phone');
  const anyValue = fc.oneof(fc.nat(70), fc.anything({ withBigInt: true, maxDepth: 2 }));
  const anyRows = fc.array(fc.dictionary(fc.nat(13).map(String), anyValue));
  const anyPath = fc.oneof(
    fc.constantFrom(
      ...Object.values(PATH),
      '1/29/0',
      '1/29/3',
      '1/57/17',
      '1/47/12',
      '0/40/5',
      '0/40/15',
    ),
    fc.string(),
  );
  const property = fc.asyncProperty(
    fc.dictionary(anyPath, fc.oneof(anyValue, anyRows)),
    async (overrides) => {
      const { report } = await scanRecords(decodeAttributes({ ...attributes, ...overrides }));
      expect(JSON.parse(JSON.stringify(report)).devices.length).toBeGreaterThan(0);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 600 });
});
