import type { HomeSummary } from '@/lib/model/services';
import type { AttributeTree } from '@/lib/sources/matter/attribute-values';

export interface RawHomeService {
  /** A HomeKit service type, as an upper-case UUID. */
  type: string;
  /** Null before iOS 18, and for an accessory that is not a Matter node. */
  matterEndpointId: number | null;
}

export interface RawAccessory {
  /** Stable on one phone only, so it is no hardware key. */
  id: string;
  name: string;
  room: string | null;
  manufacturer: string | null;
  model: string | null;
  firmwareVersion: string | null;
  isReachable: boolean;
  isBridged: boolean;
  bridgedAccessoryIds: string[];
  /** Decimal. An accessory behind a Matter bridge has the bridge's. */
  matterNodeId: string | null;
  services: RawHomeService[];
}

/** A null id is a wildcard. */
export interface AttributePath {
  endpointId: number | null;
  clusterId: number;
  attributeId: number | null;
}

export interface AttributeRequest extends AttributePath {
  homeId: string;
  /** Decimal. */
  nodeId: string;
}

/** The identifying part of an `NSError`. */
export interface NativeError {
  domain: string;
  code: number;
}

export interface AttributeReply {
  attributes: AttributeTree;
  /** The error of the whole read, or else of its first failed path. */
  error: NativeError | null;
}

/** HomeKit and Apple Home's Matter controller, as `modules/home` exposes them. */
export interface HomeBridge {
  /** Shows the system prompt on first use, and stays pending while the prompt is up. */
  requestAuthorization: () => Promise<boolean>;
  listHomes: () => Promise<HomeSummary[]>;
  listAccessories: (homeId: string) => Promise<RawAccessory[]>;
  /** Reads a numeric characteristic from the accessory. Null when the read fails. */
  readCharacteristic: (
    homeId: string,
    accessoryId: string,
    characteristicType: string,
  ) => Promise<number | null>;
  /** Reads without a fabric filter. It has no timeout and cannot be cancelled. */
  readAttributes: (request: AttributeRequest) => Promise<AttributeReply>;
}
