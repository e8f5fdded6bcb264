import type { ChangeEvent } from './change';
import type { Device, Fabric } from './device';
import type { Finding } from './finding';
import type { Grade, SubGrades } from './grade';
import type { SourceRecord } from './match';
import type { SourceKind } from './record';
import type { DeviceScore } from './score';
import type { SourceStatus } from './source';
import type { Timestamp } from './time';
import type { Link, Route, ThreadNetwork } from './topology';

/** Only `complete` and `partial` scans are saved. */
export const SCAN_STATUSES = ['running', 'complete', 'partial', 'cancelled'] as const;
export type ScanStatus = (typeof SCAN_STATUSES)[number];

/** How far coverage and depth can be trusted where unidentified routers stand in. */
export const ROUTE_CERTAINTIES = ['measured', 'estimated', 'at_best'] as const;
export type RouteCertainty = (typeof ROUTE_CERTAINTIES)[number];

/** The measurements behind the sub-grades. */
export interface MeshMeasurements {
  routerCount: number;
  coveredRouterCount: number;
  maxHopCount: number | null;
  linkCount: number;
  medianLqi: number | null;
  /** The most partitions in any one network. */
  partitionCount: number | null;
  routeCertainty: RouteCertainty;
}

export interface MeshGrades {
  meshGrade: Grade | null;
  subGrades: SubGrades;
  measurements: MeshMeasurements;
}

export interface Scan extends MeshGrades {
  id: string;
  startedAt: Timestamp;
  finishedAt: Timestamp;
  status: ScanStatus;
  sourcesOk: SourceKind[];
  sourceStatuses: SourceStatus[];
  homeScore: number | null;
  certificationListDate: string | null;
}

/** One scan with all that screens, exports and the assistant show of it. Plain, immutable JSON. */
export interface ScanReport {
  scan: Scan;
  devices: Device[];
  sourceRecords: SourceRecord[];
  deviceScores: DeviceScore[];
  links: Link[];
  routes: Route[];
  networks: ThreadNetwork[];
  fabrics: Fabric[];
  /** The changes since the previous scan. */
  changeEvents: ChangeEvent[];
  /** Problems first, then warnings, then notes. */
  findings: Finding[];
  /** Last names of devices that left the home, by device id, for wording old events. */
  formerDeviceNames: Record<string, string>;
}
