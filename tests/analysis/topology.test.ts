import { describe, expect, it } from 'vitest';

import { buildProtocolPath } from '@/lib/analysis/topology/protocol-path';
import { listReporterIds, proposeLabel } from '@/lib/analysis/topology/router-labels';
import { listWeakLinks } from '@/lib/analysis/topology/weak-links';
import { describeLinkMetrics, describeWeakLinkSuggestion } from '@/lib/wording/links';

import { buildMesh, getAddress, type MeshOptions } from '../support/mesh';
import { createAnswer, scanRecords } from '../support/records';

async function findPathNames(name: string, description: string, options?: MeshOptions) {
  const scans = await scanRecords(buildMesh(description, options));
  return buildProtocolPath(scans.report, scans.getDevice(name)).map(
    (hop) => hop.device.displayName,
  );
}

describe('routes', () => {
  it('takes two strong hops over one weak one', async () => {
    expect(await findPathNames('B', 'Hub-A A-B Hub-B:1')).toEqual(['B', 'A', 'Hub']);
  });

  it('takes fewer hops at equal cost', async () => {
    expect(await findPathNames('B', 'Hub-A A-B Hub-B:2')).toEqual(['B', 'Hub']);
  });

  it('counts what the border router hears, from LqiOut', async () => {
    expect(
      await findPathNames('B', 'Hub-A A-B Hub-B', { rows: { 'B>Hub': { lqiOut: 1 } } }),
    ).toEqual(['B', 'A', 'Hub']);
  });

  it('treats LQI 0 as no link', async () => {
    expect(await findPathNames('A', 'Hub-A:0')).toEqual(['A']);
  });

  it('routes around an unreachable router', async () => {
    expect(await findPathNames('B', 'Hub-A A-B Hub-B:1', { offline: ['A'] })).toEqual(['B', 'Hub']);
  });

  it('gives an unreachable device its last known route', async () => {
    expect(await findPathNames('Sensor', 'Hub-A A-Sensor', { offline: ['A', 'Sensor'] })).toEqual([
      'Sensor',
      'A',
      'Hub',
    ]);
  });

  it("finds the parent of a device with no diagnostics in its parent's table", async () => {
    expect(
      await findPathNames('Sensor', 'Hub-A A-Sensor', {
        thread: { Sensor: { role: null, neighbors: null } },
      }),
    ).toEqual(['Sensor', 'A', 'Hub']);
  });

  it("finds a REED's parent by its RLOC16, not among the routers that it hears", async () => {
    const thread = {
      Reed: { role: 'reed', rloc16: 0x0401 },
      A: { rloc16: 0x0400 },
      B: { neighbors: null },
    } as const;
    expect(await findPathNames('Reed', 'Hub-A B-Reed', { thread })).toEqual(['Reed', 'A', 'Hub']);
  });

  it('joins a row by RLOC16 to a node with no known address', async () => {
    const options = { fields: { A: { rawKeys: {} } }, thread: { A: { rloc16: 0x0400 } } };
    expect(await findPathNames('Sensor', 'Hub-A A-Sensor', options)).toEqual([
      'Sensor',
      'A',
      'Hub',
    ]);
  });

  it('ends where two end devices list each other', async () => {
    expect(await findPathNames('Sensor1', 'Sensor1-Sensor2')).toEqual(['Sensor1']);
  });

  it('ends where two devices name each other as their bridge', async () => {
    const fields = {
      Wifi1: { bridgeRecordId: 'home_assistant:node:Wifi2' },
      Wifi2: { bridgeRecordId: 'home_assistant:node:Wifi1' },
    };
    expect(
      await findPathNames('Wifi1', 'Wifi1 Wifi2', { fields, offline: ['Wifi1', 'Wifi2'] }),
    ).toEqual(['Wifi1', 'Wifi2']);
  });
});

describe('unidentified nodes', () => {
  it('are routed through but not scored', async () => {
    const scans = await scanRecords(buildMesh('Hub-A A-Unknown Unknown-B'));
    expect(scans.getRoute('B')).toMatchObject({ hopCount: 3, estimated: false });
    expect(scans.report.deviceScores).toHaveLength(3);
  });

  it('make no change event', async () => {
    const scans = await scanRecords(buildMesh('Hub-A A-Unknown1'));
    await scans.runScan(createAnswer(buildMesh('Hub-A A-Unknown2')));
    expect(scans.listEventKinds()).toEqual([]);
  });

  it.each([
    ['Hub-A', 'estimated'],
    ['Hub-A A-Unknown', 'at_best'],
  ])('stand in for a hidden border router in %s, as %s', async (description, certainty) => {
    const scans = await scanRecords(buildMesh(description, { hiddenBorderRouter: true }));
    expect(scans.getRoute('A')).toMatchObject({ hopCount: 1, estimated: true });
    expect(scans.report.scan.measurements.routeCertainty).toBe(certainty);
  });
});

describe('router labels', () => {
  async function scanWithAssociation() {
    const scans = await scanRecords(buildMesh('Hub Unknown1-A Unknown1-B'));
    const neighborDeviceIds = listReporterIds(scans.report, `u-${getAddress('Unknown1')}`);
    const label = {
      extAddress: getAddress('Unknown1'),
      name: null,
      borderRouterDeviceId: scans.getDevice('Hub').id,
      neighborDeviceIds,
    };
    await scans.updateDecisions({ routerLabels: [label] });
    return scans;
  }

  it('turns estimated routes into measured ones', async () => {
    const scans = await scanWithAssociation();
    expect(scans.getRoute('A')).toMatchObject({
      borderRouterDeviceId: scans.getDevice('Hub').id,
      estimated: false,
    });
  });

  it('proposes the tie again, for the router with the same neighbours, after an address change', async () => {
    const scans = await scanWithAssociation();
    await scans.runScan(createAnswer(buildMesh('Hub Unknown2-A Unknown2-B Unknown3-B')));
    const proposals = scans.report.devices
      .filter((device) => device.unidentified)
      .map((router) => proposeLabel(scans.report, scans.state.decisions.routerLabels, router));
    expect(proposals).toMatchObject([{ borderRouterDeviceId: scans.getDevice('Hub').id }, null]);
  });
});

describe('weak links', () => {
  it.each([
    [{ avgRssi: -85 }, false],
    [{ avgRssi: -86 }, true],
    [{ frameErrorRate: 0.1 }, false],
    [{ frameErrorRate: 0.11 }, true],
    [{ lqi: 2 }, false],
    [{ lqi: 1 }, true],
    [{ avgRssi: null, lqi: null, frameErrorRate: null }, false],
  ])('marks %j as weak: %s', async (row, isWeak) => {
    const { report } = await scanRecords(buildMesh('Hub-A', { rows: { 'A>Hub': row } }));
    expect(report.links[0].weak).toBe(isWeak);
  });

  it('lists harmful links in use, then others in use, then spare ones', async () => {
    const rows = {
      'A>B': { lqi: 1 },
      'A>Hub': { frameErrorRate: 0.9 },
      'B>Hub': { frameErrorRate: 0.2, messageErrorRate: 0.2 },
    };
    const { report } = await scanRecords(buildMesh('A-B Hub-A Hub-B', { rows }));
    expect(listWeakLinks(report).map((weakLink) => weakLink.group)).toEqual([
      'harmful_in_use',
      'in_use',
      'spare',
    ]);
  });

  it.each([
    [{ frameErrorRate: 0.4 }, 'Retries only; nothing to do'],
    [{ frameErrorRate: 0.4, messageErrorRate: 0.2 }, 'interference'],
    [{ avgRssi: -92 }, 'between A and Hub'],
  ])('for %j suggests "%s"', async (row, expectedText) => {
    const { report } = await scanRecords(buildMesh('Hub-A', { rows: { 'A>Hub': row } }));
    expect(describeWeakLinkSuggestion(report, listWeakLinks(report)[0])).toContain(expectedText);
  });

  it('shows the last reading beside a doubtful average', async () => {
    const { report } = await scanRecords(
      buildMesh('Hub-A', { rows: { 'A>Hub': { avgRssi: -9, lastRssi: -70 } } }),
    );
    expect(describeLinkMetrics(report.links[0])).toContain('last reading −70 dBm');
  });
});
