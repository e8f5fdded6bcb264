import { describe, expect, it } from 'vitest';

import { FAULT_KINDS } from '@/dev/simulator/faults';
import { createDismissal } from '@/lib/analysis/findings/dismissals';
import { describeEvidence } from '@/lib/wording/finding-evidence';
import { describeFinding } from '@/lib/wording/findings';
import { diagnoseHome, isFaultNamed } from '@/scripts/bench/accuracy/diagnose-home';

import { buildMesh, getAddress, type MeshOptions } from '../support/mesh';
import { createAnswer, createNode, scanRecords } from '../support/records';

const LOSSY = { frameErrorRate: 0.6, messageErrorRate: 0.2 };

async function listFindings(kindOrSeverity: string, description: string, options?: MeshOptions) {
  return (await scanRecords(buildMesh(description, options))).listFindings(kindOrSeverity);
}

async function scanBeforeAndAfter(description: string, offline: string[]) {
  return (await scanRecords(buildMesh(description))).runScan(
    createAnswer(buildMesh(description, { offline })),
  );
}

describe('outages', () => {
  it('reports no outage for a leftover pairing that a second source lists without a serial number', async () => {
    const rawKeys = { serialNumber: 'K7Q2M9', vendorId: 4874 };
    const scans = await scanRecords(
      [
        createNode('home_assistant', 'Plug', { rawKeys }),
        createNode('home_assistant', 'Old plug', { rawKeys, reachable: false }),
      ],
      [
        createNode('home', 'Plug', { rawKeys }),
        createNode('home', 'Old plug', { userName: 'Plug', reachable: false }),
      ],
    );
    expect(scans.report.findings.map(({ kind }) => kind)).toEqual(['leftover_pairing']);
  });

  it('reports an offline device that only shares its name with a reachable one', async () => {
    const scans = await scanRecords([
      createNode('home', 'Plug'),
      createNode('home', 'Second plug', { userName: 'Plug', reachable: false }),
    ]);
    expect(scans.report.findings.map(({ kind }) => kind)).toEqual(['device_offline']);
  });
  it('reports the controller when Wi-Fi nodes are unreachable too', async () => {
    expect(
      await listFindings('problem', 'Hub-A A-Sensor Wifi', { offline: ['A', 'Sensor', 'Wifi'] }),
    ).toMatchObject([{ kind: 'controller_down', culprits: [] }]);
  });

  it('reports the route into the mesh when only Thread nodes are unreachable', async () => {
    expect(
      await listFindings('problem', 'Hub-A Hub-B A-Sensor Wifi', { offline: ['A', 'B', 'Sensor'] }),
    ).toMatchObject([{ kind: 'thread_unreachable', culprits: [] }]);
  });

  it('attributes a chain of unreachable routers to the one nearest the border router', async () => {
    expect(
      await listFindings('problem', 'Hub-Z Z-B B-Sensor Hub-C', { offline: ['Z', 'B', 'Sensor'] }),
    ).toMatchObject([{ kind: 'router_down', culprits: ['Z'], affected: ['B', 'Sensor'] }]);
  });

  it("finds the head of a chain although the unreachable routers' route rows have LqiOut 0", async () => {
    const rows = { 'Z>Hub': { lqiOut: 0 }, 'B>Z': { lqiOut: 0 } };
    expect(
      await listFindings('problem', 'Hub-Z Z-B B-Sensor Hub-C', {
        offline: ['Z', 'B', 'Sensor'],
        rows,
      }),
    ).toMatchObject([{ culprits: ['Z'] }]);
  });

  it('reports a vanished hidden border router while a visible one remains', async () => {
    const scans = await scanBeforeAndAfter('Hub1 Unknown-A A-Sensor Hub2-B', [
      'Hub1',
      'A',
      'Sensor',
    ]);
    expect(scans.listFindings('problem')).toMatchObject([
      { culprits: ['Hub1'], affected: ['A', 'Sensor'] },
    ]);
  });

  it('gives each of two vanished border routers its own devices', async () => {
    const scans = await scanBeforeAndAfter('Hub1-A Hub2-B', ['Hub1', 'Hub2', 'A', 'B']);
    expect(scans.listFindings('problem')).toMatchObject([{ affected: ['A'] }, { affected: ['B'] }]);
  });

  it("remembers an unreachable device's parent once no table shows it", async () => {
    const scans = await scanRecords(buildMesh('Hub1-Sensor Hub2-A'));
    await scans.runScan(createAnswer(buildMesh('Sensor Hub2-A', { offline: ['Sensor'] })));
    expect(scans.listFindings('problem')).toMatchObject([
      { culprits: ['Hub1'], affected: ['Sensor'] },
    ]);
  });

  it('reports the controller when it reaches no node and gives no transports', async () => {
    const scans = await scanRecords(
      ['A', 'B', 'C'].map((name) => createNode('home_assistant', name, { reachable: false })),
    );
    expect(scans.listFindings('problem')).toMatchObject([{ kind: 'controller_down' }]);
  });

  it('calls an unreachable router with no unreachable dependents just offline', async () => {
    expect(await listFindings('problem', 'Hub-A Hub-B', { offline: ['A'] })).toMatchObject([
      { kind: 'device_offline', culprits: ['A'] },
    ]);
  });

  it('reports a vanished border router for the devices lost with it', async () => {
    const scans = await scanBeforeAndAfter('Hub1-Sensor Hub1-A Hub2-A', ['Hub1', 'Sensor']);
    expect(scans.listFindings('problem')).toMatchObject([
      { kind: 'border_router_down', culprits: ['Hub1'], affected: ['Sensor'] },
    ]);
  });

  it('only warns of a vanished border router when nothing was lost', async () => {
    const scans = await scanBeforeAndAfter('Hub1-A Hub2-A', ['Hub1']);
    expect(scans.listFindings('border_router_down')).toMatchObject([{ severity: 'warning' }]);
  });

  it('does not report the weak detour around an unreachable router as a second problem', async () => {
    expect(
      await listFindings('problem', 'Hub-A A-B Hub-B:1 A-Sensor', { offline: ['A', 'Sensor'] }),
    ).toMatchObject([{ kind: 'router_down' }]);
  });

  it('reports an offline device once when two sources list it without a common key', async () => {
    const fields = { reachable: false, productName: 'Glow' };
    const scans = await scanRecords(
      [createNode('home', 'Lamp', fields)],
      [createNode('home_assistant', 'Lamp', fields)],
    );
    expect(scans.listFindings('problem')).toHaveLength(1);
  });

  it("names an offline device's last parent, signal and battery", async () => {
    const fields = { Sensor: { battery: { percent: 3, isLow: true }, room: 'Porch' } };
    const { report } = await scanRecords(
      buildMesh('Hub-Plug Plug-Sensor', { offline: ['Sensor'], fields }),
    );
    expect(describeFinding(report, report.findings[0]).action).toBe(
      'Replace the battery in Sensor (Porch).',
    );
    expect(
      report.findings[0].evidence.map((evidence) => describeEvidence(report, evidence).text),
    ).toEqual([
      'Sensor does not answer.',
      'It last connected through Plug, at −60 dBm.',
      'Its last battery reading was 3%, low.',
    ]);
  });

  it('reports disagreeing sources instead of an offline device', async () => {
    const scans = await scanRecords(buildMesh('Hub-A', { offline: ['A'] }), [
      createNode('matter', 'A', { rawKeys: { extAddress: getAddress('A') } }),
    ]);
    expect([...scans.listFindings('problem'), ...scans.listFindings('warning')]).toMatchObject([
      { kind: 'source_disagreement', affected: ['A'] },
    ]);
  });
});

describe('a split network', () => {
  it('names the smaller side, its border router first', async () => {
    expect(
      await listFindings('problem', 'Hub1-A A-B A-Sensor C-Hub2', {
        thread: { C: { partitionId: 2 } },
      }),
    ).toMatchObject([{ kind: 'split_network', culprits: ['Hub2', 'C'] }]);
  });

  it('is a warning where routers with different cached ids list each other', async () => {
    expect(
      await listFindings('split_network', 'Hub-A A-B', { thread: { B: { partitionId: 2 } } }),
    ).toMatchObject([{ severity: 'warning' }]);
  });
});

describe('links', () => {
  it('reports lost messages on strong links as interference only', async () => {
    expect(
      await listFindings('problem', 'Hub-A A-B A-Sensor', {
        rows: { 'A>Hub': LOSSY, 'A>Sensor': LOSSY },
      }),
    ).toMatchObject([{ kind: 'interference', culprits: ['A'] }]);
  });

  it('attributes a harmful link to the end farther from the border router', async () => {
    expect(await listFindings('problem', 'Hub-A A-B:1 B-Sensor')).toMatchObject([
      { kind: 'weak_link_in_use', culprits: ['B'], affected: ['Sensor'] },
    ]);
  });

  it('ignores a harmful link that is spare', async () => {
    expect(await listFindings('weak_link_in_use', 'Hub-A Hub-B A-B:1')).toEqual([]);
  });

  it('only warns of a harmful link between routers on an estimated route', async () => {
    expect(
      await listFindings('weak_link_in_use', 'Hub-A A-B:1', { hiddenBorderRouter: true }),
    ).toMatchObject([{ severity: 'warning' }]);
  });

  it('only warns where a router that publishes no table may offer a better route', async () => {
    expect(
      await listFindings('weak_link_in_use', 'Hub-A A-B Hub-B:1', {
        thread: { A: { neighbors: null } },
      }),
    ).toMatchObject([{ severity: 'warning' }]);
  });

  it('gives one warning for all links that are faint but not harmful', async () => {
    const rows = { 'A>Hub': { avgRssi: -88 }, 'Sensor>Hub': { lqiOut: 1 } };
    expect(await listFindings('weak_link_in_use', 'Hub-A Hub-Sensor', { rows })).toMatchObject([
      { severity: 'warning', culprits: ['A', 'Sensor'] },
    ]);
  });
});

describe('single points of failure', () => {
  it.each([
    ['Hub1-A Hub2-A A-B B-C A-C', [{ culprits: ['A'], affected: ['B', 'C'] }]],
    ['Hub-A Hub-B', [{ culprits: ['Hub'], affected: ['A', 'B'] }]],
    ['Hub1-A A-B B-C Hub2-C', []],
  ])('in %s', async (description, expectedFindings) => {
    expect(await listFindings('single_point_of_failure', description)).toMatchObject(
      expectedFindings,
    );
  });
});

describe('a dismissed finding', () => {
  const MESH = 'Hub-A A-Sensor1 A-Sensor2 Hub-B';

  async function isDismissedAfter(offlineLists: string[][]) {
    const scans = await scanRecords(buildMesh(MESH, { offline: ['A', 'Sensor1'] }));
    await scans.updateDecisions({ dismissals: [createDismissal(scans.report.findings[0])] });
    for (const offline of offlineLists)
      await scans.runScan(createAnswer(buildMesh(MESH, { offline })));
    return scans.report.findings[0].dismissed;
  }

  it('stays dismissed while its evidence is the same', async () => {
    expect(await isDismissedAfter([['A', 'Sensor1']])).toBe(true);
  });

  it('returns when its evidence changes', async () => {
    expect(await isDismissedAfter([['A', 'Sensor1', 'Sensor2']])).toBe(false);
  });

  it('returns when the fault recurs', async () => {
    expect(await isDismissedAfter([[], ['A', 'Sensor1']])).toBe(false);
  });
});

describe.each([false, true])(
  'a simulated home with hiddenBorderRouter=%s',
  (hiddenBorderRouter) => {
    it.each(FAULT_KINDS)('has its injected %s named', async (kind) => {
      const { report, faults } = await diagnoseHome({
        seed: 11,
        deviceCount: 36,
        hiddenBorderRouter,
        faults: [kind],
      });
      expect(
        report.findings.filter((finding) => isFaultNamed(report, finding, faults[0])),
      ).toHaveLength(1);
    });

    it('shows no problem when it is healthy', async () => {
      const { report } = await diagnoseHome({
        seed: 12,
        deviceCount: 120,
        hiddenBorderRouter,
        faults: [],
      });
      expect(report.findings.filter((finding) => finding.severity === 'problem')).toEqual([]);
    });
  },
);
