/** In JSON because the app config declares the same types to iOS. */
export { default as SERVICE_TYPE } from './service-types.json';

/** DNS-SD's `kDNSServiceErr_PolicyDenied`: the user has not allowed local network access. */
export const POLICY_DENIED_CODE = -65570;

export interface RawService {
  /** As passed to `browseServices`. */
  type: string;
  /** The instance name, without the service type. */
  name: string;
  /** Null when unresolved, and before Android 16. */
  hostName: string | null;
  /** IPv4 and IPv6 addresses, as 8 or 32 lower-case hex digits. */
  addresses: string[];
  /** The TXT record in wire format, as hex. Null when the instance did not resolve in time. */
  txtHex: string | null;
}

export interface BrowseFailure {
  type: string;
  /** A DNS-SD error on iOS, an `NsdManager` failure code on Android. */
  code: number;
}

export interface BrowseResult {
  services: RawService[];
  /** The types whose browser was in an error state when the browse ended. */
  failures: BrowseFailure[];
}

/** DNS-SD on the local network, as `modules/discovery` exposes it. */
export interface DiscoveryBridge {
  /** Where instances must be resolved one at a time, earlier `types` go first. */
  browseServices: (types: string[], durationMs: number) => Promise<BrowseResult>;
  /** Ends the running browse, which then resolves with what it has. */
  stopBrowsing: () => Promise<void>;
}
