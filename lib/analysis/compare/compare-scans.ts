import type { Change } from '@/lib/model/change';
import type { Device } from '@/lib/model/device';
import { getGradeRank, type Grade } from '@/lib/model/grade';
import { indexDevices, indexRoutes, indexScores } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import type { Route } from '@/lib/model/topology';

export type ComparableScan = Pick<ScanReport, 'scan' | 'devices' | 'deviceScores'>;

/** Null when either grade was not measured, or they are equal. A null `deviceId` is the mesh. */
export function compareGrades(
  deviceId: string | null,
  fromGrade: Grade | null | undefined,
  toGrade: Grade | null | undefined,
): Change | null {
  if (!fromGrade || !toGrade || fromGrade === toGrade) return null;
  const kind = getGradeRank(toGrade) < getGradeRank(fromGrade) ? 'grade_up' : 'grade_down';
  return { kind, deviceId, fromGrade, toGrade };
}

function hasReportedRole({ threadRole, roleInferred }: Device): boolean {
  return !roleInferred && threadRole !== 'none' && threadRole !== 'border_router';
}

/** Unidentified nodes and bare announcements come and go without meaning anything. */
function isTracked(device: Device): boolean {
  return !device.unidentified && (device.reachable !== null || device.isMatterNode);
}

/** What differs between two scans of one home. */
export function compareScans(before: ComparableScan, after: ComparableScan): Change[] {
  const devicesBefore = indexDevices(before.devices);
  const devicesAfter = indexDevices(after.devices);
  const scoresBefore = indexScores(before.deviceScores);
  const scoresAfter = indexScores(after.deviceScores);
  const changes: Change[] = [];

  const meshChange = compareGrades(null, before.scan.meshGrade, after.scan.meshGrade);
  if (meshChange) changes.push(meshChange);
  after.devices.filter(isTracked).forEach((device) => {
    const deviceId = device.id;
    const previous = devicesBefore.get(deviceId);
    if (!previous) {
      changes.push({ kind: 'added', deviceId });
      return;
    }
    if (previous.reachable === true && device.reachable === false)
      changes.push({ kind: 'became_unreachable', deviceId });
    if (previous.reachable === false && device.reachable === true)
      changes.push({ kind: 'recovered', deviceId });
    if (
      previous.threadRole !== device.threadRole &&
      hasReportedRole(previous) &&
      hasReportedRole(device)
    ) {
      changes.push({
        kind: 'role_changed',
        deviceId,
        fromRole: previous.threadRole,
        toRole: device.threadRole,
      });
    }
    const gradeChange = compareGrades(
      deviceId,
      scoresBefore.get(deviceId)?.grade,
      scoresAfter.get(deviceId)?.grade,
    );
    if (gradeChange) changes.push(gradeChange);
  });
  before.devices.forEach((device) => {
    if (!devicesAfter.has(device.id) && isTracked(device))
      changes.push({ kind: 'removed', deviceId: device.id });
  });
  return changes;
}

export interface RouteChange {
  deviceId: string;
  before: Route;
  after: Route;
}

/** Devices that had a route in use and now have another next hop, hop count or border router, or none. */
export function compareRoutes(
  routesBefore: readonly Route[],
  routesAfter: readonly Route[],
): RouteChange[] {
  const beforeById = indexRoutes(routesBefore);
  const changes: RouteChange[] = [];
  routesAfter.forEach((after) => {
    const before = beforeById.get(after.deviceId);
    if (!before || before.lastKnown || before.hopCount === null) return;
    if (
      before.nextHopDeviceId !== after.nextHopDeviceId ||
      before.hopCount !== after.hopCount ||
      before.borderRouterDeviceId !== after.borderRouterDeviceId
    ) {
      changes.push({ deviceId: after.deviceId, before, after });
    }
  });
  return changes;
}
