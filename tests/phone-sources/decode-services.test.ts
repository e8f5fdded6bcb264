import { hex } from '@scure/base';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { encodeTxtRecord } from '@/dev/stand-ins/phone/encode-txt-record';
import { decodeServices } from '@/lib/sources/mdns/decode-services';
import { SERVICE_TYPE } from '@/lib/sources/mdns/discovery-bridge';
import { parseTxtRecord, readTxtHex, readTxtText } from '@/lib/sources/mdns/txt-record';

import {
  createMatterService,
  createRouterService,
  createService,
  HUB_HOST,
} from './service-fixtures';

const HOMEPOD_MINI = createService(SERVICE_TYPE.airPlay, { model: 'AudioAccessory5,1' });

const decodeRecords = (...services) => decodeServices(services, []);

describe('TXT records', () => {
  it('keeps an equals sign inside a binary value', () => {
    const record = parseTxtRecord(encodeTxtRecord({ pt: hex.decode('3d003dff') }));
    expect(readTxtHex(record, 'pt', 4)).toBe('3d003dff');
  });

  it('keeps the first of two keys that differ only in case', () => {
    const record = parseTxtRecord(encodeTxtRecord({ NN: 'first', nn: 'second' }));
    expect(readTxtText(record, 'nn')).toBe('first');
  });

  it('drops a truncated last entry', () => {
    const truncatedHex = encodeTxtRecord({ nn: 'Home', vn: 'Maker' }).slice(0, -2);
    expect([...parseTxtRecord(truncatedHex).keys()]).toEqual(['nn']);
  });

  it('gives one well-formed border router for any bytes', () => {
    const keys = ['sb', 'pt', 'xa', 'xp', 'id', 'omr', 'vn', 'mn', 'nn', 'md', 'fn', 'model'];
    const anyTxtHex = fc.oneof(
      fc.uint8Array({ maxLength: 600, size: 'max' }).map((bytes) => hex.encode(bytes)),
      fc
        .dictionary(fc.constantFrom(...keys), fc.uint8Array({ maxLength: 20, size: 'max' }))
        .map(encodeTxtRecord),
    );
    const property = fc.property(anyTxtHex, (txtHex) => {
      const hubServices = Object.values(SERVICE_TYPE).map((type) =>
        createService(type, {}, { txtHex }),
      );
      const node = createMatterService({ addresses: ['fd'.repeat(16)] });
      const records = decodeRecords(...hubServices, node);
      expect(records.map((record) => record.kind)).toEqual(['border_router', 'announcement']);
      expect(String(records[0].rawKeys.extAddress)).toMatch(/^([0-9a-f]{16}|null)$/);
    });
    fc.assert(property, { seed: 20270108, numRuns: 3000 });
  });
});

describe('border routers', () => {
  it.each([
    ['000001b1', null],
    ['000003b1', 'reed'],
    ['000005b1', 'router'],
    ['000007b1', 'leader'],
    ['00000fb1', 'leader'],
  ])('decodes state bitmap %s as role %s', (stateBitmap, expectedRole) => {
    const [record] = decodeRecords(createRouterService({ sb: hex.decode(stateBitmap) }));
    expect(record.thread.role).toBe(expectedRole);
  });

  it('ignores the partition id of an inactive interface', () => {
    const service = createRouterService({ sb: hex.decode('00000029'), pt: hex.decode('00000007') });
    expect(decodeRecords(service)[0].thread.partitionId).toBeNull();
  });

  it('ignores the default network of a border router that was never set up', () => {
    const txtValues = { sb: hex.decode('00000021'), xp: hex.decode('dead00beef00cafe') };
    expect(decodeRecords(createRouterService(txtValues))[0].thread.extPanId).toBeNull();
  });

  it('gives one record for a border router that is cached under two names', () => {
    const renamedService = createRouterService({}, { name: 'Kitchen (2)' });
    expect(decodeRecords(createRouterService(), renamedService)).toHaveLength(1);
  });

  it('keeps the record id when the TXT record is empty', () => {
    const knownRecords = decodeRecords(createRouterService());
    const [record] = decodeServices([createRouterService({}, { txtHex: '00' })], knownRecords);
    expect(record).toMatchObject({ id: knownRecords[0].id, incomplete: true, reachable: true });
  });
});

describe('model names', () => {
  it.each([
    ['AudioAccessory5,1', 'HomePod mini'],
    ['AppleTV14,1', 'Apple TV 4K (3rd generation)'],
    ['AudioAccessory99,1', 'HomePod'],
    ['Mac15,3', null],
  ])('names the AirPlay model %s as %s', (model, expectedName) => {
    const airPlayService = createService(SERVICE_TYPE.airPlay, { model });
    expect(decodeRecords(createRouterService(), airPlayService)[0].productName).toBe(expectedName);
  });

  it('joins by address when there are no host names', () => {
    const services = [createRouterService(), HOMEPOD_MINI].map((service) => ({
      ...service,
      hostName: null,
    }));
    expect(decodeRecords(...services)[0].productName).toBe('HomePod mini');
  });

  it('does not join by instance name alone', () => {
    const otherSpeaker = { ...HOMEPOD_MINI, hostName: 'Other.local.', addresses: ['c0a80199'] };
    expect(decodeRecords(createRouterService(), otherSpeaker)).toMatchObject([
      { productName: null },
    ]);
  });

  it("ignores an Apple model identifier on another maker's hub", () => {
    const hub = createRouterService({ vn: 'Home Assistant', mn: 'OpenThreadBorderRouter' });
    expect(decodeRecords(hub, HOMEPOD_MINI)[0].productName).toBe('OpenThreadBorderRouter');
  });

  it('takes the Cast name of the display, not that of its speaker group', () => {
    const [record] = decodeRecords(
      createRouterService({ vn: 'Google Inc.' }),
      createService(SERVICE_TYPE.cast, { md: 'Google Cast Group', fn: 'Everywhere' }),
      createService(SERVICE_TYPE.cast, { md: 'Google Nest Hub', fn: 'Küche' }),
    );
    expect(record).toMatchObject({ userName: 'Küche', productName: 'Nest Hub (2nd gen)' });
  });

  it('keeps the known model name when the AirPlay announcement is missed', () => {
    const knownRecords = decodeRecords(createRouterService(), HOMEPOD_MINI);
    const [record] = decodeServices([createRouterService()], knownRecords);
    expect(record.productName).toBe('HomePod mini');
  });
});

describe('Matter announcements', () => {
  it('gives one record with a fabric entry per instance of a host', () => {
    const secondInstance = createMatterService({ name: 'AAAAAAAAAAAAAAAA-0000000000000001' });
    const entries = [{ id: '87e1b004e235a130' }, { id: 'aaaaaaaaaaaaaaaa' }];
    expect(decodeRecords(createMatterService(), secondInstance)).toMatchObject([
      { reachable: null, fabricTable: { entries } },
    ]);
  });

  it('takes the extended address from a 16-digit host name', () => {
    const [record] = decodeRecords(createMatterService({ hostName: 'A1B2C3D4E5F60718.local.' }));
    expect(record.rawKeys.extAddress).toBe('a1b2c3d4e5f60718');
  });

  it("infers the Thread network from an address in a border router's prefix", () => {
    const [, record] = decodeRecords(
      createRouterService({
        omr: hex.decode('40fd20be89495a0001'),
        xp: hex.decode('ab'.repeat(8)),
      }),
      createMatterService({ hostName: null, addresses: ['fd20be89495a00010000000000000009'] }),
    );
    expect(record).toMatchObject({ transport: 'thread', thread: { extPanId: 'ab'.repeat(8) } });
  });

  it.each(['fd20be89495a00020000000000000009', 'c0a80130'])(
    'infers no transport from address %s, which is outside the prefix',
    (address) => {
      const [, record] = decodeRecords(
        createRouterService({ omr: hex.decode('40fd20be89495a0001') }),
        createMatterService({ addresses: [address] }),
      );
      expect(record).toMatchObject({ transport: null, thread: null });
    },
  );

  it('gives no record for an instance that a speaker publishes', () => {
    const speakerInstance = createMatterService({ addresses: HUB_HOST.addresses });
    expect(decodeRecords(HOMEPOD_MINI, speakerInstance)).toEqual([]);
  });

  it('gives no record for a controller with the default node id', () => {
    const controller = createMatterService({ name: '87E1B004E235A130-000000000001B669' });
    expect(decodeRecords(controller)).toEqual([]);
  });
});
