import { type Device, isRouter } from '@/lib/model/device';
import { indexDevices, indexRoutes } from '@/lib/model/report-index';
import type { MeshGrades, ScanReport } from '@/lib/model/scan';
import type { Route } from '@/lib/model/topology';
import { memoizeByReference } from '@/lib/util/collections';

import { gradeMesh } from '../scoring/mesh-grades';
import { findRoutes } from '../topology/find-routes';
import { buildRouterGraph } from '../topology/router-graph';
import { listReporterIds } from '../topology/router-labels';
import { listCurrentDependentIds } from '../topology/weak-links';

export interface WhatIfResult {
  removedDeviceId: string;
  /** False when no table shows the device's links, so nothing can be said. */
  isPredictable: boolean;
  /** The routes without the device. */
  routes: Route[];
  grades: MeshGrades;
  /** Devices left with no way to a border router. */
  cutOffDeviceIds: string[];
  /** Devices whose route passed through it, and that have another. */
  reroutedDeviceIds: string[];
  /** End devices that lose their parent's route. They report no other neighbours, but may find one. */
  uncertainDeviceIds: string[];
}

const getRouterGraph = memoizeByReference((report: ScanReport) =>
  buildRouterGraph(report.devices, report.links),
);

export function canSimulateUnplug(device: Device): boolean {
  return isRouter(device) && device.reachable !== false;
}

/** Routes the mesh again without one router or border router. */
export function simulateUnplug(report: ScanReport, removed: Device): WhatIfResult {
  const { devices, links, networks } = report;
  const devicesById = indexDevices(devices);
  const routesBefore = indexRoutes(report.routes);
  const getParentId = (deviceId: string): string | null | undefined =>
    routesBefore.get(deviceId)?.nextHopDeviceId;
  const routes = findRoutes(devices, getRouterGraph(report), getParentId, removed.id);

  const peers = devices.filter(
    (device) =>
      device.networkId === removed.networkId && device !== removed && device.reachable !== false,
  );
  // Stand-ins only stood for the announced border routers, so none is left when the last one goes.
  const isLastBorderRouter =
    removed.isBorderRouter && !peers.some((device) => device.isBorderRouter);
  const cutOffDeviceIds: string[] = [];
  const reroutedDeviceIds: string[] = [];
  const uncertainDeviceIds: string[] = [];
  const routesAfter = indexRoutes(routes);
  if (isLastBorderRouter) {
    for (const peer of peers) {
      const route = routesAfter.get(peer.id);
      if (route) Object.assign(route, { borderRouterDeviceId: null, hopCount: null });
      if (!peer.unidentified) cutOffDeviceIds.push(peer.id);
    }
  } else {
    for (const deviceId of listCurrentDependentIds(report, removed.id)) {
      if (typeof routesAfter.get(deviceId)?.hopCount === 'number') reroutedDeviceIds.push(deviceId);
      else if (isRouter(devicesById.get(deviceId) as Device)) cutOffDeviceIds.push(deviceId);
      else uncertainDeviceIds.push(deviceId);
    }
  }

  const { routeCertainty } = report.scan.measurements;
  return {
    removedDeviceId: removed.id,
    isPredictable:
      isLastBorderRouter ||
      Boolean(getParentId(removed.id)) ||
      listReporterIds(report, removed.id).length > 0,
    routes,
    grades: gradeMesh({ devices, links, routes, networks, routeCertainty }),
    cutOffDeviceIds,
    reroutedDeviceIds,
    uncertainDeviceIds,
  };
}
