import { PATH } from '@/lib/sources/matter/attribute-ids';
import { type AttributeTree, readList } from '@/lib/sources/matter/attribute-values';
import { decodeCategory } from '@/lib/sources/matter/decode-endpoints';
import { decodeInterfaces } from '@/lib/sources/matter/decode-interfaces';

import { CLUSTER_READS, type ClusterRead } from './cluster-reads';
import type { AttributePath, AttributeReply } from './home-bridge';
import { getReadOutcome, isFailedRead, type ReadOutcome } from './read-outcome';

export interface NodeReading {
  attributes: AttributeTree;
  isBridge: boolean;
  /** Holds the clusters that were requested. */
  outcomesByClusterId: Map<number, ReadOutcome>;
}

/**
 * Reads one node cluster by cluster, so that each cluster fails alone. `sendRead` resolves to null
 * on a timeout.
 */
export async function readNode(
  sendRead: (path: AttributePath) => Promise<AttributeReply | null>,
  hasBridgedAccessories: boolean,
): Promise<NodeReading> {
  const attributes: AttributeTree = {};

  function listPartEndpoints(): number[] {
    return readList(attributes[PATH.partsList]).filter((part) => typeof part === 'number');
  }

  function isBridge(): boolean {
    return (
      hasBridgedAccessories ||
      listPartEndpoints().some((endpoint) => decodeCategory(attributes, [endpoint]) === 'bridge')
    );
  }

  async function readPath(path: AttributePath): Promise<ReadOutcome> {
    const reply = await sendRead(path);
    Object.assign(attributes, reply?.attributes);
    return getReadOutcome(reply);
  }

  async function readEachAttribute(
    { clusterId, attributeIds }: ClusterRead,
    endpointIds: number[],
  ): Promise<ReadOutcome> {
    for (const endpointId of endpointIds) {
      for (const attributeId of attributeIds) {
        const outcome = await readPath({ endpointId, clusterId, attributeId });
        if (isFailedRead(outcome)) return outcome;
      }
    }
    return 'ok';
  }

  async function readCluster(read: ClusterRead): Promise<ReadOutcome> {
    if (!read.avoidWildcard) {
      const endpointId = read.onEveryEndpoint ? null : 0;
      const outcome = await readPath({ endpointId, clusterId: read.clusterId, attributeId: null });
      // Apple does not document whether its controller forwards wildcards.
      if (outcome !== 'refused') return outcome;
    }
    // The root endpoint goes first, since its descriptor lists the others.
    const rootOutcome = await readEachAttribute(read, [0]);
    if (isFailedRead(rootOutcome) || !read.onEveryEndpoint) return rootOutcome;
    return readEachAttribute(read, listPartEndpoints());
  }

  const outcomesByClusterId = new Map<number, ReadOutcome>();
  let previousOutcome: ReadOutcome | null = null;
  for (const read of CLUSTER_READS) {
    if (read.isNeeded?.({ ...decodeInterfaces(attributes), isBridge: isBridge() }) === false) {
      continue;
    }
    const outcome = await readCluster(read);
    outcomesByClusterId.set(read.clusterId, outcome);
    // A timeout on the first cluster, or on two in a row, is the node's and not the cluster's.
    if (outcome === 'timeout' && (previousOutcome === null || previousOutcome === 'timeout')) break;
    previousOutcome = outcome;
  }
  return { attributes, isBridge: isBridge(), outcomesByClusterId };
}
