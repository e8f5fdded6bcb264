import { describe, expect, it, vi } from 'vitest';

import { listMatterNodes } from '@/dev/simulator/node-attributes';
import { createSimulatedDiscoveryBridge } from '@/dev/stand-ins/phone/simulated-discovery-bridge';
import { POLICY_DENIED_CODE, SERVICE_TYPE } from '@/lib/sources/mdns/discovery-bridge';
import { createDiscoverySource } from '@/lib/sources/mdns/discovery-source';
import { CancelledError } from '@/lib/util/cancellation';

import { createPhoneFixture, fetchResult } from './phone-fixture';
import { createMatterService, createRouterService } from './service-fixtures';

const buildSuccess = (...services) => ({ services, failures: [] });
const buildFailure = (code) => ({
  services: [],
  failures: Object.values(SERVICE_TYPE).map((type) => ({ type, code })),
});

/** The first browse gives `firstResult`, and a retry gives `retryResult`. */
function runDiscovery(firstResult, retryResult = firstResult, knownRecords = []) {
  const browseServices = vi
    .fn()
    .mockResolvedValueOnce(firstResult)
    .mockResolvedValueOnce(retryResult);
  const source = createDiscoverySource({ browseServices, stopBrowsing: vi.fn() });
  return fetchResult(source, { knownRecords });
}

describe.each(['ios', 'android'])('a simulated home on %s', (platform) => {
  const { state } = createPhoneFixture();
  const source = createDiscoverySource(createSimulatedDiscoveryBridge(platform, () => state));
  const fetchRecordsOfKind = async (kind) =>
    (await fetchResult(source)).records.filter((record) => record.kind === kind);

  it('lists border routers under their official model names', async () => {
    expect(await fetchRecordsOfKind('border_router')).toMatchObject([
      { productName: 'HomePod mini', thread: { role: 'leader' } },
      { productName: 'Apple TV 4K (3rd generation)', thread: { role: 'router' } },
      { productName: 'Nest Hub (2nd gen)', thread: { role: null } },
    ]);
  });

  it('gives exactly one announcement per Matter node', async () => {
    expect(await fetchRecordsOfKind('announcement')).toHaveLength(
      listMatterNodes(state.home).length,
    );
  });
});

it('browses once when the first result is conclusive', async () => {
  const result = await runDiscovery(buildSuccess(createRouterService()), buildFailure(0));
  expect(result.listedKinds).toEqual(['border_router', 'announcement']);
});

it('rejects when local network access is denied', async () => {
  const result = runDiscovery(buildFailure(POLICY_DENIED_CODE));
  await expect(result).rejects.toHaveProperty('issue.code', 'local_network_denied');
});

it('succeeds when access is granted after the first browse', async () => {
  const result = await runDiscovery(
    buildFailure(POLICY_DENIED_CODE),
    buildSuccess(createRouterService()),
  );
  expect(result.records).toHaveLength(1);
});

it('does not report another browser error as a denial', async () => {
  await expect(runDiscovery(buildFailure(4))).rejects.toHaveProperty('issue.code', 'source_failed');
});

it('retries for a missing known device, and keeps what either browse found', async () => {
  const [router, node] = [createRouterService(), createMatterService()];
  const { records: knownRecords } = await runDiscovery(buildSuccess(router, node));
  const result = await runDiscovery(buildSuccess(node), buildSuccess(router), knownRecords);
  expect(result.records).toEqual(knownRecords);
});

it('does not list border routers in full while one is unresolved', async () => {
  expect(await runDiscovery(buildSuccess(createRouterService({}, { txtHex: null })))).toEqual({
    records: [],
    listedKinds: ['announcement'],
    issues: [{ code: 'source_failed' }],
  });
});

it('gives no record for a Matter instance without an address', async () => {
  const result = await runDiscovery(buildSuccess(createMatterService({ addresses: [] })));
  expect(result).toEqual({ records: [], listedKinds: ['border_router'], issues: [] });
});

it('stops the native browse on abort', async () => {
  const bridge = { browseServices: () => new Promise(() => {}), stopBrowsing: vi.fn() };
  const controller = new AbortController();
  const result = createDiscoverySource(bridge).fetchRecords(controller.signal);
  controller.abort();
  await expect(result).rejects.toBeInstanceOf(CancelledError);
  expect(bridge.stopBrowsing).toHaveBeenCalledOnce();
});
