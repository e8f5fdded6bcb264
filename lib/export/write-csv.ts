import Papa from 'papaparse';

import { findFartherEnd } from '@/lib/analysis/topology/weak-links';
import type { Device } from '@/lib/model/device';
import { indexRoutes, indexScores } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import type { Link } from '@/lib/model/topology';
import { getDeviceName } from '@/lib/wording/device-names';

import { formatIsoTime } from './format-iso-time';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa Parse's default pattern misses multi-line text, leading spaces and full-width signs. */
const FORMULA_START = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Cell getters by column name. A value that was not measured gives an empty cell. */
type Columns<Row> = Record<string, (row: Row) => string | number | boolean | null | undefined>;

function writeTable<Row>(rows: readonly Row[], columns: Columns<Row>): string {
  const getters = Object.values(columns);
  const cells = rows.map((row) => getters.map((getCell) => getCell(row)));
  // Only strings are escaped, so a negative number stays a number.
  const table = Papa.unparse([Object.keys(columns), ...cells], { escapeFormulae: FORMULA_START });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}

export function writeDevicesCsv(report: ScanReport): string {
  const scoresById = indexScores(report.deviceScores);
  const routesById = indexRoutes(report.routes);
  return writeTable<Device>(report.devices, {
    id: (device) => device.id,
    displayName: (device) => device.displayName,
    room: (device) => device.room,
    vendorName: (device) => device.vendorName,
    modelName: (device) => device.modelName,
    firmwareVersion: (device) => device.firmwareVersion,
    transport: (device) => device.transport,
    threadRole: (device) => device.threadRole,
    isBorderRouter: (device) => device.isBorderRouter,
    unidentified: (device) => device.unidentified,
    reachable: (device) => device.reachable,
    score: (device) => scoresById.get(device.id)?.score,
    grade: (device) => scoresById.get(device.id)?.grade,
    stability: (device) => scoresById.get(device.id)?.stability,
    reachability: (device) => scoresById.get(device.id)?.reachability,
    certification: (device) => scoresById.get(device.id)?.certification,
    certified: (device) => device.certified,
    nextHopDeviceId: (device) => routesById.get(device.id)?.nextHopDeviceId,
    hopCount: (device) => routesById.get(device.id)?.hopCount,
    routeEstimated: (device) => routesById.get(device.id)?.estimated,
    bridgeDeviceId: (device) => device.bridgeDeviceId,
    batteryPercent: (device) => device.battery?.percent,
    wifiRssi: (device) => device.wifiRssi,
    extAddress: (device) => device.hardwareKeys.extAddress,
    serialNumber: (device) => device.hardwareKeys.serialNumber,
    vendorId: (device) => device.hardwareKeys.vendorId,
    productId: (device) => device.hardwareKeys.productId,
    uniqueId: (device) => device.hardwareKeys.uniqueId,
    networkId: (device) => device.networkId,
    partitionId: (device) => device.partitionId,
    cached: (device) => device.cached,
    lastSeenAt: (device) => formatIsoTime(device.lastSeenAt),
    createdAt: (device) => formatIsoTime(device.createdAt),
  });
}

export function writeLinksCsv(report: ScanReport): string {
  return writeTable<Link>(report.links, {
    scanId: () => report.scan.id,
    fromDeviceId: (link) => link.fromDeviceId,
    fromDisplayName: (link) => getDeviceName(report, link.fromDeviceId),
    toDeviceId: (link) => link.toDeviceId,
    toDisplayName: (link) => getDeviceName(report, link.toDeviceId),
    avgRssi: (link) => link.avgRssi,
    lastRssi: (link) => link.lastRssi,
    lqi: (link) => link.lqi,
    lqiOut: (link) => link.lqiOut,
    frameErrorRate: (link) => link.frameErrorRate,
    messageErrorRate: (link) => link.messageErrorRate,
    weak: (link) => link.weak,
    inUse: (link) => !link.lastKnown && findFartherEnd(report.routes, link) !== null,
    lastKnown: (link) => link.lastKnown,
  });
}
