import { type Device, isRouter } from '@/lib/model/device';
import type { Severity } from '@/lib/model/finding';
import { indexRoutes, indexScores } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import { indexBy, memoizeByReference } from '@/lib/util/collections';

import { buildEdges } from './build-edges';
import { buildIslands } from './build-islands';
import { listOpenFindings } from './findings';
import type { MapGraph, MapNode, NodeKind, NodeStatus } from './graph';

function getNodeKind(device: Device): NodeKind {
  if (device.isBorderRouter) return 'border_router';
  if (device.possibleBorderRouter) return 'possible_border_router';
  return isRouter(device) ? 'router' : 'end_device';
}

function getNodeStatus(report: ScanReport, device: Device): NodeStatus {
  if (device.unidentified) return 'unidentified';
  if (device.reachable === false) return 'offline';
  return indexScores(report.deviceScores).get(device.id)?.grade ?? 'not_measured';
}

function indexSeverities(report: ScanReport): Map<string, Severity> {
  const severitiesById = new Map<string, Severity>();
  // Findings are ordered worst first.
  for (const finding of listOpenFindings(report)) {
    for (const deviceId of finding.culpritDeviceIds) {
      if (!severitiesById.has(deviceId)) severitiesById.set(deviceId, finding.severity);
    }
  }
  return severitiesById;
}

function assignParents(report: ScanReport, nodesById: MapGraph['nodesById']): void {
  const routesById = indexRoutes(report.routes);
  const findParent = ({ device }: MapNode): MapNode | undefined => {
    const parentId = routesById.get(device.id)?.nextHopDeviceId ?? device.bridgeDeviceId;
    return parentId === null || isRouter(device) ? undefined : nodesById.get(parentId);
  };
  nodesById.forEach((node) => {
    const parent = findParent(node);
    // Rejecting a parent that has one itself also ends the cycles that a shared file may hold.
    if (parent && !findParent(parent)) node.parentIndex = parent.index;
  });
}

/** What every map view shows of a scan. Its order follows the report's arrays, never ids or names. */
export const buildMapGraph = memoizeByReference((report: ScanReport): MapGraph => {
  const severitiesById = indexSeverities(report);
  const nodes = report.devices.map((device, index): MapNode => ({
    index,
    device,
    symbol: {
      kind: getNodeKind(device),
      status: getNodeStatus(report, device),
      isLeader: device.threadRole === 'leader' && device.reachable !== false,
      severity: severitiesById.get(device.id) ?? null,
    },
    hopCount: indexRoutes(report.routes).get(device.id)?.hopCount ?? null,
    parentIndex: null,
  }));
  const nodesById = indexBy(nodes, (node) => node.device.id);
  assignParents(report, nodesById);
  const edges = buildEdges(report, { nodes, nodesById });
  const islands = buildIslands(report.networks, { nodes, nodesById, edges });
  return { nodes, nodesById, edges, islands };
});
