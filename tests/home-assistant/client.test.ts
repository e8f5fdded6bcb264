import { inspect } from 'node:util';

import { JSONStringify } from 'json-with-bigint';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildInstanceData } from '@/dev/home-assistant/instance-data';
import { type StandInServer, startStandInServer } from '@/dev/home-assistant/server';
import { TEST_TOKEN } from '@/dev/home-assistant/stand-in-config';
import { createSimulatedHome } from '@/dev/simulator/create-home';
import { buildDiagnosticsDump } from '@/dev/simulator/home-assistant-data';
import { listMatterNodes } from '@/dev/simulator/node-attributes';
import { ALLOWED_COMMANDS } from '@/lib/sources/home-assistant/allow-list';
import { createHomeAssistantSource } from '@/lib/sources/home-assistant/home-assistant-source';
import { LocalOnlyGate } from '@/lib/sources/home-assistant/local-only-gate';
import { readInstance } from '@/lib/sources/home-assistant/read-instance';
import { refreshLinkTables } from '@/lib/sources/home-assistant/refresh-link-tables';
import { CancelledError } from '@/lib/util/cancellation';
import { createMemoryStore } from '@/scripts/node-services/memory-store';
import { nodeNetwork } from '@/scripts/node-services/network';

import { createSignal, openRunner } from '../support/runner';

const home = createSimulatedHome({ seed: 8, deviceCount: 32 });
let server: StandInServer;

beforeEach(async () => {
  server = await startStandInServer(buildInstanceData(home));
});
afterEach(() => server.close());

function createConfig(overrides = {}) {
  return {
    url: server.url,
    token: TEST_TOKEN,
    idleTimeoutMs: 20_000,
    discoveryDurationMs: 100,
    network: nodeNetwork,
    gate: new LocalOnlyGate(),
    ...overrides,
  };
}

function readInMode(mode, overrides = {}) {
  server.state.mode = mode;
  return readInstance(createConfig(overrides), createSignal());
}

async function scanInModes(modes: string[], store = createMemoryStore()) {
  const runner = await openRunner(store);
  const reports = [];
  for (const mode of modes) {
    server.state.mode = mode;
    await runner.runScan({ sources: [createHomeAssistantSource(createConfig())] }, createSignal());
    reports.push(runner.state.report);
  }
  return reports;
}

describe('an admin token', () => {
  it("gives the owner's devices and border routers by name, and no unrelated device", async () => {
    const [report] = await scanInModes(['admin']);
    const expectedNames = home.devices
      .filter((device) => device.product ?? device.borderRouter)
      .map((device) => device.name);
    expect(report.sourceRecords.map((record) => record.sourceName).sort()).toEqual(
      expectedNames.sort(),
    );
  });

  it('gives HomeKit Thread devices with their role', async () => {
    const { replies } = server.state.data;
    replies['config/device_registry/list'].push({
      id: 'strip',
      name: 'Strip',
      identifiers: [['homekit_controller:accessory-id', 'AA:aid:1']],
    });
    replies['config/entity_registry/list_for_display'].entities.push({
      ei: 'sensor.status',
      pl: 'homekit_controller',
      di: 'strip',
      tk: 'thread_status',
    });
    replies.get_states.push({ entity_id: 'sensor.status', state: 'router' });
    const { records } = await readInMode('admin');
    expect(records.filter((record) => record.kind === 'accessory')).toMatchObject([
      { nodeLabel: 'Strip', reachable: true, thread: { role: 'router' } },
    ]);
  });

  it('sends only commands of the allow-list', async () => {
    await scanInModes(['admin']);
    expect(server.state.commands.map((command) => command.type).sort()).toEqual(
      ALLOWED_COMMANDS.filter((type) => type !== 'matter/network_topology').sort(),
    );
  });

  it('asks a later scan only for new history', async () => {
    await scanInModes(['admin', 'admin']);
    const [first, second] = server.state.commands.filter(
      (command) => command.type === 'history/history_during_period',
    );
    expect(second.start_time).toBe(first.end_time);
  });

  it('gives a complete scan without the recorder', async () => {
    expect((await scanInModes(['no_recorder']))[0].scan.status).toBe('complete');
  });

  it('is never written to the database', async () => {
    const items = new Map();
    await scanInModes(['admin'], createMemoryStore(items));
    expect(items.size).toBeGreaterThan(0);
    expect([...items].join()).not.toContain(TEST_TOKEN);
  });
});

describe('a Matter server that has just started', () => {
  function clearAttributes() {
    const dump = buildDiagnosticsDump(home);
    dump.data.server.nodes.forEach((node) => (node.attributes = {}));
    server.state.data.diagnosticsText = JSONStringify(dump);
  }

  it('removes no bridged device', async () => {
    const store = createMemoryStore();
    await scanInModes(['admin'], store);
    clearAttributes();
    expect((await scanInModes(['admin'], store))[0].changeEvents).toEqual([]);
  });

  it('has its models filled in from the registry', async () => {
    clearAttributes();
    const { records } = await readInMode('admin');
    expect(
      records.filter((record) => record.kind === 'node' && record.productName === null),
    ).toEqual([]);
  });
});

describe('a registry row that an unreachable duplicate shares', () => {
  it('gives its history to the live node', async () => {
    const homeWithDuplicate = createSimulatedHome({ seed: 8, deviceCount: 15 });
    listMatterNodes(homeWithDuplicate)[1].online = false;
    server.state.data = buildInstanceData(homeWithDuplicate);
    const rows = server.state.data.replies['config/device_registry/list'];
    rows[0].identifiers.push(...rows.splice(1, 1)[0].identifiers);
    const historyRange = { start: Date.now() - 1000, end: Date.now() };
    const { records, availability } = await readInstance(createConfig(), createSignal(), {
      historyRange,
    });
    expect(records.slice(0, 2).map(({ id }) => availability.outagesByRecordId.has(id))).toEqual([
      true,
      false,
    ]);
  });
});

describe('a non-admin token', () => {
  it('gives names and availability as a partial scan, with no failed login', async () => {
    const [report] = await scanInModes(['non_admin']);
    expect(report.scan).toMatchObject({
      status: 'partial',
      meshGrade: null,
      sourceStatuses: [{ issues: [{ code: 'not_admin' }] }],
    });
    expect(report.devices.filter((device) => device.reachable)).toHaveLength(
      home.devices.filter((device) => device.product).length,
    );
    expect(server.state.failedLoginCount).toBe(0);
  });
});

describe('failures', () => {
  it('make exactly one attempt with a rejected token', async () => {
    await expect(readInMode('unauthorized')).rejects.toMatchObject({
      issue: { code: 'token_rejected' },
    });
    expect(server.state.requestedPaths).toEqual(['/api/']);
  });

  it.each([
    ['banned', { code: 'http_status', statusCode: 403 }],
    ['login_page', { code: 'login_page' }],
    ['websocket_blocked', { code: 'websocket_blocked' }],
  ])('name the cause for mode %s, without the token', async (mode, issue) => {
    const error = await readInMode(mode).catch((reason) => reason);
    expect(error.issue).toEqual(issue);
    expect(inspect(error, { depth: null })).not.toContain(TEST_TOKEN);
  });

  it('abandon a silent host', async () => {
    await expect(readInMode('hang', { idleTimeoutMs: 100 })).rejects.toMatchObject({
      issue: { code: 'timeout' },
    });
  });

  it('abort the request to a silent host', async () => {
    const network = { ...nodeNetwork, fetch: vi.fn(nodeNetwork.fetch) };
    await readInMode('hang', { idleTimeoutMs: 100, network }).catch(() => undefined);
    expect(network.fetch.mock.calls[0][1].signal.aborted).toBe(true);
  });

  it('give a partial result when one registry list is refused', async () => {
    delete server.state.data.replies['config/area_registry/list'];
    const [report] = await scanInModes(['admin']);
    expect(report.scan).toMatchObject({ status: 'partial', subGrades: { partition: 'A' } });
  });

  it('report a closed port', async () => {
    await server.close();
    await expect(readInMode('admin')).rejects.toMatchObject({
      issue: { code: 'connection_failed' },
    });
  });

  it('do not cut off a download that outlasts the timeout while still arriving', async () => {
    expect((await readInMode('slow_download', { idleTimeoutMs: 2500 })).issues).toEqual([]);
  });

  it.each([
    ['matter_not_loaded', 'matter_not_loaded'],
    ['download_drops', 'connection_lost'],
    ['socket_drops', 'connection_lost'],
    ['oversized_download', 'reply_too_large'],
    ['non_admin', 'not_admin'],
  ])(
    'in mode %s keep the stored names, links and score, and invent no event',
    async (mode, code) => {
      const [before, after] = await scanInModes(['admin', mode]);
      expect(after).toMatchObject({
        scan: {
          status: 'partial',
          homeScore: before.scan.homeScore,
          sourceStatuses: [{ issues: [{ code }] }],
        },
        devices: before.devices.map(({ displayName, room }) => ({ displayName, room })),
        links: before.links,
        changeEvents: [],
      });
    },
  );

  it('do not follow a redirect to another host', async () => {
    const otherServer = await startStandInServer(server.state.data);
    server.state.redirectTarget = otherServer.url;
    await expect(readInMode('redirect')).rejects.toMatchObject({ issue: { code: 'redirected' } });
    await otherServer.close();
    expect(otherServer.state.requestedPaths).toEqual([]);
  });

  it('send nothing over plain HTTP to a public host', async () => {
    const network = { fetch: vi.fn(), createWebSocket: vi.fn() };
    await expect(
      readInMode('admin', { url: 'http://home.example.org', network }),
    ).rejects.toMatchObject({ issue: { code: 'insecure_public_host' } });
    expect(network.fetch).not.toHaveBeenCalled();
  });
});

describe('stopping', () => {
  async function interruptRead(interrupt) {
    const config = createConfig({ discoveryDurationMs: 60_000 });
    const controller = new AbortController();
    const pendingError = readInstance(config, controller.signal).catch((error) => error);
    await expect.poll(() => server.state.commands.length, { timeout: 20_000 }).toBeGreaterThan(1);
    interrupt({ controller, gate: config.gate });
    await expect.poll(server.countOpenSockets, { timeout: 20_000 }).toBe(0);
    return pendingError;
  }

  it('closes the socket on cancel', async () => {
    expect(await interruptRead(({ controller }) => controller.abort())).toBeInstanceOf(
      CancelledError,
    );
  });

  it('closes the socket when Local-only mode is turned on', async () => {
    expect(await interruptRead(({ gate }) => gate.setLocalOnly(true))).toMatchObject({
      issue: { code: 'local_only' },
    });
  });

  it.each([readInstance, refreshLinkTables])(
    'refuses to run in Local-only mode (%#)',
    async (runTask) => {
      const config = createConfig();
      config.gate.setLocalOnly(true);
      await expect(runTask(config, createSignal())).rejects.toMatchObject({
        issue: { code: 'local_only' },
      });
      expect(server.state.requestedPaths).toEqual([]);
    },
  );
});

describe('re-reading link tables', () => {
  it('sends the refresh command', async () => {
    await refreshLinkTables(createConfig(), createSignal());
    expect(server.state.commands).toMatchObject([
      { type: 'matter/network_topology', refresh: true },
    ]);
  });

  it.each([
    ['no_topology_command', 'refresh_unsupported'],
    ['non_admin', 'not_admin'],
  ])('in mode %s fails as %s', async (mode, code) => {
    server.state.mode = mode;
    await expect(refreshLinkTables(createConfig(), createSignal())).rejects.toMatchObject({
      issue: { code },
    });
  });
});
