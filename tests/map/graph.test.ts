import { describe, expect, it } from 'vitest';

import { buildMapGraph } from '@/lib/map/build-graph';
import { buildHopLevels } from '@/lib/map/hop-levels';
import { buildTreeOutline } from '@/lib/map/outline/tree-outline';
import { buildScene } from '@/lib/map/scene';
import type { ScanReport } from '@/lib/model/scan';
import type { Link } from '@/lib/model/topology';

import { areCirclesOverlapping, buildMap, findPairs, scanHome } from './map-fixtures';

const report = await scanHome();
const { graph, layout } = buildMap(report);

function listIslandTitles(scanReport: ScanReport) {
  return buildMapGraph(scanReport).islands.map(({ title }) => title);
}

describe('islands', () => {
  it('hold the network, then the devices off the mesh', () => {
    expect(listIslandTitles(report)).toEqual([report.networks[0]!.name, 'Wi-Fi', 'Bridged']);
  });

  it('separate the sides of a split network', async () => {
    const split = await scanHome({ faults: ['split_network'] });
    const [, smallerSide] = buildMapGraph(split).islands;
    expect(smallerSide!.title).toMatch(/^Part 2 of 2/);
    expect(smallerSide!.nodes.map(({ device }) => device.id)).toEqual(
      split.networks[0]!.partitions[1]!.deviceIds,
    );
  });

  it('keep only border routers in the network when no link is known', () => {
    const { islands } = buildMapGraph({ ...report, links: [], routes: [] });
    expect(islands[0]!.nodes.map(({ symbol }) => symbol.kind)).toEqual([
      'border_router',
      'border_router',
    ]);
    expect(islands.at(-1)!.title).toBe('No known links');
  });
});

describe('symbols', () => {
  const routerDown = report.findings.find(({ kind }) => kind === 'router_down')!;
  const offlineRouterId = routerDown.culpritDeviceIds[0]!;

  it('show an unreachable router as offline and as the cause of a problem', () => {
    expect(graph.nodesById.get(offlineRouterId)!.symbol).toMatchObject({
      status: 'offline',
      severity: 'problem',
    });
  });

  it('do not mark the devices behind it', () => {
    expect(graph.nodesById.get(routerDown.affectedDeviceIds[0]!)!.symbol.severity).toBeNull();
  });

  it('do not mark the cause of a dismissed finding', () => {
    const { nodesById } = buildMapGraph({
      ...report,
      findings: [{ ...routerDown, dismissed: true }],
    });
    expect(nodesById.get(offlineRouterId)!.symbol.severity).toBeNull();
  });

  it('mark one leader', () => {
    expect(graph.nodes.filter(({ symbol }) => symbol.isLeader)).toHaveLength(1);
  });

  it('give an unidentified node no grade', () => {
    expect(graph.nodes.find(({ device }) => device.unidentified)!.symbol.status).toBe(
      'unidentified',
    );
  });
});

describe('the edge for two rows', () => {
  const [first, second] = report.devices.filter(({ reachable }) => reachable).map(({ id }) => id);
  const strongLink = {
    ...report.links[0]!,
    avgRssi: -50,
    lastRssi: -50,
    lqi: 3,
    lqiOut: 3,
    messageErrorRate: 0,
    lastKnown: false,
  };

  it.each<[string, Partial<Link>, string]>([
    ['is strong too', {}, 'strong'],
    ['is faint', { avgRssi: -90, lastRssi: -90 }, 'weak'],
    ['is heard at LQI 1', { lqiOut: 1 }, 'weak'],
    ['loses messages', { messageErrorRate: 0.3 }, 'weak'],
    ['only retries frames', { frameErrorRate: 0.4 }, 'strong'],
    ['is not measured', { avgRssi: null, lastRssi: null, lqi: null }, 'strong'],
    ['is faint but out of date', { avgRssi: -90, lastRssi: -90, lastKnown: true }, 'strong'],
  ])('when one is strong and the other %s', (_, change, expectedLevel) => {
    const links = [
      { ...strongLink, fromDeviceId: first!, toDeviceId: second! },
      { ...strongLink, fromDeviceId: second!, toDeviceId: first!, ...change },
    ];
    const { edges } = buildMapGraph({ ...report, links, routes: [] });
    expect(edges.filter(({ usage }) => usage === 'spare').map(({ level }) => level)).toEqual([
      expectedLevel,
    ]);
  });
});

describe('the levels of the 3D view', () => {
  const { levels, positions } = buildHopLevels(buildScene(report, layout));

  it('rise from the devices off the mesh to the most hops', () => {
    expect(levels.map(({ title }) => title)).toEqual([
      'Other devices',
      'Border routers',
      '1 hop',
      '2 hops',
      '3 hops',
    ]);
  });

  it('put each routed device at a height proportional to its hop count', () => {
    const hopHeight = levels.find(({ title }) => title === '1 hop')!.height;
    for (const { deviceId, hopCount } of report.routes) {
      expect(positions[graph.nodesById.get(deviceId)!.index]!.height).toBeCloseTo(
        hopCount! * hopHeight,
      );
    }
  });
});

describe('a damaged shared file', () => {
  const router = report.devices.find(({ threadRole }) => threadRole === 'router')!;
  const routers = Array.from({ length: 400 }, (_, index) => ({ ...router, id: `router-${index}` }));

  it.each<[string, Partial<ScanReport>]>([
    [
      'a cycle of routes',
      {
        routes: report.routes.map((route, index) => ({
          ...route,
          nextHopDeviceId: report.routes.at(index - 1)!.deviceId,
        })),
      },
    ],
    [
      'a cycle of bridges',
      {
        devices: report.devices.map((device, index) => ({
          ...device,
          bridgeDeviceId: report.devices.at(index - 1)!.id,
        })),
      },
    ],
    [
      'routes to themselves',
      { routes: report.routes.map((route) => ({ ...route, nextHopDeviceId: route.deviceId })) },
    ],
    ['no networks', { networks: [] }],
    ['a network listed twice', { networks: [...report.networks, ...report.networks] }],
    [
      'a chain of 400 routers',
      {
        devices: routers,
        links: routers.map(({ id }, index) => ({
          ...report.links[0]!,
          fromDeviceId: id,
          toDeviceId: `router-${index + 1}`,
        })),
      },
    ],
  ])('with %s still shows every device once', (_, change) => {
    const damaged = buildMap({ ...report, ...change });
    const treeIds = buildTreeOutline(damaged.report).flatMap(({ deviceId }) => deviceId ?? []);
    expect(treeIds.sort()).toEqual(damaged.report.devices.map(({ id }) => id).sort());
    expect(damaged.layout.circles.filter(({ x, y }) => Number.isFinite(x + y))).toHaveLength(
      treeIds.length,
    );
    expect(findPairs(damaged.layout.circles, areCirclesOverlapping)).toEqual([]);
  });
});
