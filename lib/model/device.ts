import type { Certified } from './certification';
import type { BatteryStatus, BootReason, DeviceCategory, HardwareKeys, Transport } from './record';
import { isRouterRole, type ThreadRole } from './thread';
import type { Timestamp } from './time';

export interface FabricSlots {
  usedCount: number | null;
  supportedCount: number | null;
  visibleCount: number;
}

export interface Device {
  /** Assigned by the app. An unidentified node's id derives from its radio address. */
  id: string;
  displayName: string;
  room: string | null;
  vendorName: string | null;
  modelName: string | null;
  firmwareVersion: string | null;
  category: DeviceCategory | null;
  hardwareKeys: HardwareKeys;
  transport: Transport;
  threadRole: ThreadRole;
  /** The role comes from other devices' tables, not from the device. */
  roleInferred: boolean;
  isBorderRouter: boolean;
  isMatterNode: boolean;
  certified: Certified;
  lastSeenAt: Timestamp | null;
  createdAt: Timestamp;
  /**
   * The latest observation, which predates this scan when `observed` is false. Null when never
   * observed. An unidentified node is false when only unreachable devices list it, else null.
   */
  reachable: boolean | null;
  /** A source observed its reachability in this scan. */
  observed: boolean;
  /** Its readings come from a cache, a file or an earlier scan. */
  cached: boolean;
  /** Known only from other devices' tables. It has no score and is in no device count. */
  unidentified: boolean;
  /** An unidentified router that stands in for a border router whose address is hidden. */
  possibleBorderRouter: boolean;
  /** One of its records awaits a decision in Matching Review. */
  unmatched: boolean;
  muted: boolean;
  bridgeDeviceId: string | null;
  /** A `ThreadNetwork.id`. Null off the mesh. */
  networkId: string | null;
  partitionId: number | null;
  rloc16: number | null;
  threadVersion: string | null;
  battery: BatteryStatus | null;
  /** dBm. */
  wifiRssi: number | null;
  bootReason: BootReason | null;
  fabricSlots: FabricSlots | null;
}

export interface Fabric {
  /** The compressed fabric id. */
  id: string;
  /** The index on its first device; indexes are local to each device. */
  fabricIndex: number | null;
  label: string | null;
  vendorId: number | null;
  deviceIds: string[];
}

export function isRouter(device: Device): boolean {
  return device.isBorderRouter || isRouterRole(device.threadRole);
}

/** Routes end at a border router, or at a router that stands in for one. */
export function isRouteRoot(device: Device): boolean {
  return device.isBorderRouter || device.possibleBorderRouter;
}

/** The devices of every list and count. */
export function listIdentifiedDevices(devices: readonly Device[]): Device[] {
  return devices.filter((device) => !device.unidentified);
}

export function isFabricTableFull(
  slots: FabricSlots | null,
): slots is FabricSlots & { usedCount: number; supportedCount: number } {
  if (!slots?.usedCount || !slots.supportedCount) return false;
  return slots.usedCount >= slots.supportedCount;
}
