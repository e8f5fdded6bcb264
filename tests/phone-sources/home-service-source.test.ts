import { describe, expect, it, vi } from 'vitest';

import { FIRST_HOME, SECOND_HOME } from '@/dev/stand-ins/phone/simulated-home-bridge';
import { createHomeAccess } from '@/lib/sources/phone/home-access';
import { createHomeServiceSource } from '@/lib/sources/phone/home-service-source';

import { createPhoneFixture, fetchResult, findRecord, TIMINGS } from './phone-fixture';

const THREAD_SERVICE = { type: '00000701-0000-1000-8000-0026BB765291', matterEndpointId: null };
const BATTERY_SERVICE = { type: '00000096-0000-1000-8000-0026BB765291', matterEndpointId: null };
const THREAD_ACCESSORY = {
  id: 'door',
  name: 'Front Door',
  room: 'Hall',
  manufacturer: null,
  model: null,
  firmwareVersion: null,
  isReachable: true,
  isBridged: false,
  bridgedAccessoryIds: [],
  matterNodeId: null,
  services: [THREAD_SERVICE, BATTERY_SERVICE],
};

function scanHome(bridge, options = {}, timings = TIMINGS) {
  return fetchResult(createHomeServiceSource(bridge, timings), options);
}

function createAccessoryBridge(accessoryOverrides, { status = 0x10, capabilities = 0 } = {}) {
  return {
    ...createPhoneFixture().bridge,
    listAccessories: vi.fn(async () => [{ ...THREAD_ACCESSORY, ...accessoryOverrides }]),
    readCharacteristic: vi.fn(async (_homeId, _accessoryId, type) =>
      type.startsWith('00000703') ? status : capabilities,
    ),
  };
}

describe('home selection', () => {
  it('rejects when permission is denied', async () => {
    const { bridge } = createPhoneFixture({ homePermission: false });
    await expect(scanHome(bridge)).rejects.toHaveProperty('issue.code', 'home_permission_denied');
  });

  it('lists no homes when permission is denied', async () => {
    const { bridge } = createPhoneFixture({ homePermission: false });
    expect(await createHomeAccess(bridge).listHomes()).toEqual([]);
  });

  it('reads the selected home', async () => {
    const { bridge } = createPhoneFixture({ hasSecondHome: true });
    const { records } = await scanHome(bridge, { selectedHomeId: SECOND_HOME.id });
    expect(records[0].rawKeys.matterNodeKeys[0]).toContain(SECOND_HOME.id);
  });

  it('does not substitute another home for a deleted one', async () => {
    const result = scanHome(createPhoneFixture().bridge, { selectedHomeId: SECOND_HOME.id });
    await expect(result).rejects.toHaveProperty('issue.code', 'no_home');
  });
});

describe('Matter accessories', () => {
  it('keys a node by home id and node id', async () => {
    const { bridge, findDevice } = createPhoneFixture();
    const router = findDevice('router');
    expect(findRecord(await scanHome(bridge), router)).toMatchObject({
      kind: 'node',
      userName: router.name,
      room: router.room,
      rawKeys: { matterNodeKeys: [`${FIRST_HOME.id}-${router.appleNodeId}`] },
    });
  });

  it('keeps every bit of a 64-bit node id', async () => {
    const { records } = await scanHome(
      createAccessoryBridge({ matterNodeId: '18364758544493064721' }),
    );
    expect(records[0].rawKeys.matterNodeKeys).toEqual([`${FIRST_HOME.id}-fedcba9876543211`]);
  });

  it('gives a bridged accessory no key when its endpoint is unknown', async () => {
    const { records } = await scanHome(
      createAccessoryBridge({ matterNodeId: '7', isBridged: true }),
    );
    expect(records[0]).toMatchObject({ kind: 'bridged', rawKeys: { matterNodeKeys: [] } });
  });

  it('marks a bridged accessory unreachable when its bridge is', async () => {
    const { bridge, findDevice } = createPhoneFixture();
    const spotlight = findDevice('bridged');
    spotlight.parent.online = false;
    const result = await scanHome(bridge);
    expect(findRecord(result, spotlight)).toMatchObject({
      reachable: false,
      bridgeRecordId: findRecord(result, spotlight.parent).id,
    });
  });
});

describe('HomeKit accessories', () => {
  it.each([
    { status: 0x30, capabilities: 0x0c, role: 'leader' },
    { status: 0x10, capabilities: 0x0c, role: 'router' },
    { status: 0x08, capabilities: 0x0c, role: 'reed' },
    { status: 0x08, capabilities: 0x02, role: 'sleepy_end_device' },
    { status: 0x08, capabilities: 0x01, role: 'end_device' },
  ])('decodes the Thread role $role', async ({ role, ...values }) => {
    const { records } = await scanHome(createAccessoryBridge({}, values));
    expect(records[0]).toMatchObject({ kind: 'accessory', transport: 'thread', thread: { role } });
  });

  it('does not count a detached accessory as a Thread device', async () => {
    const { records } = await scanHome(createAccessoryBridge({}, { status: 0x02 }));
    expect(records[0]).toMatchObject({ transport: 'other', thread: null });
  });

  it('stays reachable when its role cannot be read', async () => {
    const { records } = await scanHome(createAccessoryBridge({}, { status: null }));
    expect(records[0]).toMatchObject({ reachable: true, incomplete: true });
  });

  it('sends no read to a battery accessory with skipSleepyDevices', async () => {
    const bridge = createAccessoryBridge({});
    await scanHome(bridge, { skipSleepyDevices: true });
    expect(bridge.readCharacteristic).not.toHaveBeenCalled();
  });

  it('reads reachability again before it reports an accessory as unreachable', async () => {
    const bridge = createAccessoryBridge({});
    bridge.listAccessories.mockResolvedValueOnce([{ ...THREAD_ACCESSORY, isReachable: false }]);
    const { records } = await scanHome(bridge, {}, { ...TIMINGS, reachabilityDelayMs: 1 });
    expect(records[0].reachable).toBe(true);
  });
});
