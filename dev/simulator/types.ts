import type { BorderRouterModel, Product } from './catalog';
import type { Random } from './random';

/** What one radio hears of, and loses to, another. */
export interface SimulatedLink {
  peer: SimulatedDevice;
  rssi: number;
  lqi: number;
  frameErrorPercent: number;
  messageErrorPercent: number;
}

export interface SimulatedNetwork {
  extPanId: string;
  name: string;
  channel: number;
  routers: SimulatedDevice[];
}

export interface SimulatedOutage {
  hoursAgo: number;
  durationHours: number;
}

export type SimulatedRole =
  'border_router' | 'router' | 'reed' | 'sleepy' | 'wifi' | 'bridge' | 'bridged';

export interface Position {
  /** Metres. */
  x: number;
  y: number;
}

export interface SimulatedDevice extends Position {
  name: string;
  room: string;
  role: SimulatedRole;
  /** Null for a device that is no Matter node: a border router, or another ecosystem's router. */
  product: Product | null;
  borderRouter: { model: BorderRouterModel; agentId: string; announcedAddress: string } | null;
  /** On Home Assistant's fabric. A bridged device has its bridge's. */
  nodeId: number;
  /** On Apple Home's fabric, as 16 hex digits. A bridged device has its bridge's. */
  appleNodeId: string;
  /** Set for a bridged device. */
  endpoint: number | null;
  serialNumber: string | null;
  online: boolean;
  network: SimulatedNetwork | null;
  extAddress: string;
  rloc16: number;
  partitionId: number;
  /** The leader of its partition. */
  leader: SimulatedDevice | null;
  /** An end device's router, or a bridged device's bridge. */
  parent: SimulatedDevice | null;
  links: SimulatedLink[];
  publishesDiagnostics: boolean;
  /** About two thirds of real devices list their routing locator among their IPv6 addresses. */
  publishesRloc: boolean;
  rebootCount: number;
  /** Matter's BootReasonEnum. */
  bootReason: number;
  detachCount: number;
  txTotalCount: number;
  txBusyChannelCount: number;
  batteryPercent: number | null;
  usedFabricSlotCount: number;
  outages: SimulatedOutage[];
}

export interface SimulatedFabric {
  rootKeyHex: string;
  vendorId: number;
  fabricId: number;
  compressedId: string;
  label: string;
}

/** The ground truth from which every stand-in renders its raw data. Faults mutate it. */
export interface SimulatedHome {
  random: Random;
  devices: SimulatedDevice[];
  networks: SimulatedNetwork[];
  homeAssistantFabric: SimulatedFabric;
  appleFabric: SimulatedFabric;
  /** Border routers announce an address that differs from their radio's, as Apple's do. */
  hiddenBorderRouter: boolean;
  roomByGridCell: Map<string, string>;
  nameCounts: Map<string, number>;
}
