import type { WhatIfResult } from '@/lib/analysis/compare/what-if';
import { getRoutePath } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import type { Route } from '@/lib/model/topology';

import { buildEdges } from './build-edges';
import { buildMapGraph } from './build-graph';
import type { MapLayout, UnplugOutcome } from './graph';
import { listNodeIndexes, type MapScene, omitSpareEdges } from './scene';

export interface OutcomeGroup {
  outcome: Exclude<UnplugOutcome, 'unplugged'>;
  deviceIds: string[];
}

/** The outcomes that any device has, worst first. */
export function listOutcomeGroups(result: WhatIfResult): OutcomeGroup[] {
  const groups: OutcomeGroup[] = [
    { outcome: 'cut_off', deviceIds: result.cutOffDeviceIds },
    { outcome: 'uncertain', deviceIds: result.uncertainDeviceIds },
    { outcome: 'rerouted', deviceIds: result.reroutedDeviceIds },
  ];
  return groups.filter((group) => group.deviceIds.length > 0);
}

/** The routes that would work, then today's. The first over a pair decides, so lost ones are dashed. */
function listRoutesToDraw(report: ScanReport, result: WhatIfResult): Route[] {
  return [
    ...result.routes.filter((route) => route.hopCount !== null),
    ...report.routes.map((route) => ({ ...route, lastKnown: true })),
  ];
}

/** The same map with the routes after an unplug, and each affected node marked with its outcome. */
export function buildWhatIfScene(
  report: ScanReport,
  layout: MapLayout,
  result: WhatIfResult,
): MapScene {
  const graph = buildMapGraph(report);
  const outcomesById = new Map<string, UnplugOutcome>([[result.removedDeviceId, 'unplugged']]);
  for (const { outcome, deviceIds } of listOutcomeGroups(result)) {
    deviceIds.forEach((id) => outcomesById.set(id, outcome));
  }
  const newRouteIds = result.reroutedDeviceIds.flatMap((id) => getRoutePath(result.routes, id));
  const edges = buildEdges(
    { links: report.links, routes: listRoutesToDraw(report, result) },
    graph,
  );
  return {
    nodes: graph.nodes.map((node) => {
      const status = outcomesById.get(node.device.id) ?? node.symbol.status;
      return { ...node, symbol: { ...node.symbol, status, severity: null, isLeader: false } };
    }),
    edges: omitSpareEdges(edges),
    islands: graph.islands,
    layout,
    highlightedIndexes: new Set(listNodeIndexes(graph, [...outcomesById.keys(), ...newRouteIds])),
    pathIndexes: [],
  };
}
