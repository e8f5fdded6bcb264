import {
  BASIC_ATTRIBUTE,
  CLUSTER,
  DESCRIPTOR_ATTRIBUTE,
  PATH,
  POWER_ATTRIBUTE,
} from '@/lib/sources/matter/attribute-ids';
import type { InterfaceInfo } from '@/lib/sources/matter/decode-interfaces';

/** What the earlier reads of a node have shown. */
export interface NodeTraits extends InterfaceInfo {
  isBridge: boolean;
}

export interface ClusterRead {
  clusterId: number;
  /** The attributes that the decoder uses, for reading without a wildcard. */
  attributeIds: number[];
  /** Default: the root endpoint only. */
  onEveryEndpoint?: boolean;
  /** The whole cluster is much larger than the attributes in use. */
  avoidWildcard?: boolean;
  isNeeded?: (traits: NodeTraits) => boolean;
}

function defineRootRead(clusterId: number): ClusterRead {
  const prefix = `0/${clusterId}/`;
  const paths = Object.values(PATH).filter((path) => path.startsWith(prefix));
  return { clusterId, attributeIds: paths.map((path) => Number(path.slice(prefix.length))) };
}

/** In read order. None of these clusters exposes a network key. */
export const CLUSTER_READS: ClusterRead[] = [
  { clusterId: CLUSTER.basicInformation, attributeIds: Object.values(BASIC_ATTRIBUTE) },
  defineRootRead(CLUSTER.generalDiagnostics),
  defineRootRead(CLUSTER.networkCommissioning),
  {
    ...defineRootRead(CLUSTER.threadDiagnostics),
    // A hub on Wi-Fi or Ethernet can have a Thread interface as well.
    isNeeded: ({ transport, extAddress }) =>
      transport === 'thread' || transport === null || extAddress !== null,
  },
  {
    ...defineRootRead(CLUSTER.wifiDiagnostics),
    isNeeded: ({ transport }) => transport === 'wifi',
  },
  { ...defineRootRead(CLUSTER.operationalCredentials), avoidWildcard: true },
  {
    clusterId: CLUSTER.descriptor,
    attributeIds: Object.values(DESCRIPTOR_ATTRIBUTE),
    onEveryEndpoint: true,
  },
  {
    clusterId: CLUSTER.powerSource,
    attributeIds: Object.values(POWER_ATTRIBUTE),
    onEveryEndpoint: true,
  },
  {
    clusterId: CLUSTER.bridgedBasicInformation,
    attributeIds: Object.values(BASIC_ATTRIBUTE),
    onEveryEndpoint: true,
    isNeeded: ({ isBridge }) => isBridge,
  },
];
