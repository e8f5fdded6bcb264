import type { ThreadDiagnostics } from './thread';

export const SOURCE_KINDS = ['home', 'matter', 'home_assistant'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

/** The way records arrive. Each channel belongs to one source. */
export const SOURCE_CHANNELS = ['home', 'matter', 'discovery', 'home_assistant', 'file'] as const;
export type SourceChannel = (typeof SOURCE_CHANNELS)[number];

export const SOURCE_BY_CHANNEL: Record<SourceChannel, SourceKind> = {
  home: 'home',
  matter: 'matter',
  discovery: 'matter',
  home_assistant: 'home_assistant',
  file: 'home_assistant',
};

/**
 * `node` is a Matter node, `bridged` a device behind a bridge, `accessory` a HomeKit device that
 * is not a Matter node, and `announcement` a Matter node known only from `_matter._tcp`.
 */
export const RECORD_KINDS = [
  'node',
  'bridged',
  'accessory',
  'border_router',
  'announcement',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const TRANSPORTS = ['thread', 'wifi', 'ethernet', 'other'] as const;
export type Transport = (typeof TRANSPORTS)[number];

export function isWifiOrEthernet(transport: Transport | null): boolean {
  return transport === 'wifi' || transport === 'ethernet';
}

export const DEVICE_CATEGORIES = [
  'light',
  'plug',
  'switch',
  'contact_sensor',
  'motion_sensor',
  'sensor',
  'lock',
  'cover',
  'thermostat',
  'fan',
  'appliance',
  'bridge',
  'hub',
] as const;
export type DeviceCategory = (typeof DEVICE_CATEGORIES)[number];

/** In the order of Matter's BootReasonEnum, from 1. */
export const BOOT_REASONS = [
  'power_on',
  'brown_out',
  'software_watchdog',
  'hardware_watchdog',
  'update',
  'software_reset',
] as const;
export type BootReason = (typeof BOOT_REASONS)[number];

export interface HardwareKeys {
  /** 16 lower-case hex digits. */
  extAddress: string | null;
  serialNumber: string | null;
  vendorId: number | null;
  productId: number | null;
  uniqueId: string | null;
}

export interface RecordKeys extends HardwareKeys {
  /** One `formatMatterNodeKey` value per fabric on which the node is known. */
  matterNodeKeys: string[];
  /** 32 lower-case hex digits. */
  borderAgentId: string | null;
}

export interface BatteryStatus {
  percent: number | null;
  isLow: boolean;
}

export interface FabricEntry {
  /** The compressed fabric id, derived from root key and fabric id. 16 lower-case hex digits. */
  id: string;
  /** Local to each device. */
  fabricIndex: number | null;
  vendorId: number | null;
  label: string | null;
}

export interface FabricTable {
  entries: FabricEntry[];
  usedSlotCount: number | null;
  supportedSlotCount: number | null;
}

/** What one source reports about one device. A value that it does not report is null. */
export interface ObservedRecord {
  /** Stable across scans, and unique across sources. */
  id: string;
  source: SourceKind;
  channel: SourceChannel;
  kind: RecordKind;
  /** The readings come from a cache or a file, so they may be old. */
  cached: boolean;
  /** Some reads failed: null fields keep the values of the stored record. */
  incomplete: boolean;
  /** Null when the source did not observe reachability. */
  reachable: boolean | null;
  userName: string | null;
  nodeLabel: string | null;
  productName: string | null;
  vendorName: string | null;
  room: string | null;
  firmwareVersion: string | null;
  category: DeviceCategory | null;
  rawKeys: RecordKeys;
  bridgeRecordId: string | null;
  transport: Transport | null;
  thread: ThreadDiagnostics | null;
  rebootCount: number | null;
  bootReason: BootReason | null;
  battery: BatteryStatus | null;
  /** dBm. */
  wifiRssi: number | null;
  fabricTable: FabricTable | null;
}

export type RecordFields = Partial<
  Omit<ObservedRecord, 'id' | 'source' | 'channel' | 'kind' | 'rawKeys'>
> & { rawKeys?: Partial<RecordKeys> };

/** `locator` identifies the device within the source and kind, and must be stable across scans. */
export function formatRecordId(channel: SourceChannel, kind: RecordKind, locator: string): string {
  return `${SOURCE_BY_CHANNEL[channel]}:${kind}:${locator}`;
}

/**
 * `fabricScope` is a compressed fabric id, or a home id for Apple Home's fabric. `nodeId` is 16
 * lower-case hex digits. `endpoint` is given for a bridged device only.
 */
export function formatMatterNodeKey(
  fabricScope: string,
  nodeId: string,
  endpoint?: number,
): string {
  return `${fabricScope}-${nodeId}${endpoint === undefined ? '' : `-${endpoint}`}`;
}

export function createRecord(
  channel: SourceChannel,
  kind: RecordKind,
  locator: string,
  fields: RecordFields,
): ObservedRecord {
  const keys = fields.rawKeys;
  return {
    id: formatRecordId(channel, kind, locator),
    source: SOURCE_BY_CHANNEL[channel],
    channel,
    kind,
    cached: fields.cached ?? false,
    incomplete: fields.incomplete ?? false,
    reachable: fields.reachable ?? null,
    userName: fields.userName ?? null,
    nodeLabel: fields.nodeLabel ?? null,
    productName: fields.productName ?? null,
    vendorName: fields.vendorName ?? null,
    room: fields.room ?? null,
    firmwareVersion: fields.firmwareVersion ?? null,
    category: fields.category ?? null,
    rawKeys: {
      extAddress: keys?.extAddress ?? null,
      serialNumber: keys?.serialNumber ?? null,
      vendorId: keys?.vendorId ?? null,
      productId: keys?.productId ?? null,
      uniqueId: keys?.uniqueId ?? null,
      matterNodeKeys: keys?.matterNodeKeys ?? [],
      borderAgentId: keys?.borderAgentId ?? null,
    },
    bridgeRecordId: fields.bridgeRecordId ?? null,
    transport: fields.transport ?? null,
    thread: fields.thread ?? null,
    rebootCount: fields.rebootCount ?? null,
    bootReason: fields.bootReason ?? null,
    battery: fields.battery ?? null,
    wifiRssi: fields.wifiRssi ?? null,
    fabricTable: fields.fabricTable ?? null,
  };
}
