import type { ObservedRecord, SourceChannel } from '@/lib/model/record';
import type { SourceResult } from '@/lib/model/source';
import { SourceError, type SourceIssue } from '@/lib/model/source-issue';
import type { ParsedJson } from '@/lib/sources/json/parse-json-bytes';
import type { Checkpoint } from '@/lib/util/checkpoint';

import { PATH } from './attribute-ids';
import { type AttributeTree, isObject, readUint64Hex } from './attribute-values';
import { decodeNode } from './decode-node';

const NODES_PER_BATCH = 32;

interface DumpContents {
  nodes: unknown[];
  serverInfo: unknown;
  /** The dump lists every node of its controller. */
  isWholeIntegration: boolean;
}

/** A tree whose numbers were turned into text would otherwise decode as a device with no readings. */
function isAttributeTree(value: unknown): value is AttributeTree {
  return isObject(value) && typeof value[PATH.vendorId] !== 'string';
}

function findDumpContents(document: unknown): DumpContents | null {
  if (Array.isArray(document)) {
    const hasNode = document.some((node) => isObject(node) && 'node_id' in node);
    return hasNode ? { nodes: document, serverInfo: null, isWholeIntegration: false } : null;
  }
  if (!isObject(document)) return null;
  if ('node_id' in document) {
    return { nodes: [document], serverInfo: null, isWholeIntegration: false };
  }
  const { nodes, node, info, server_info: serverInfo } = document;
  if (Array.isArray(nodes) && (isObject(info) || findDumpContents(nodes))) {
    return { nodes, serverInfo: info, isWholeIntegration: true };
  }
  if (isObject(node) && 'node_id' in node) {
    return { nodes: [node], serverInfo, isWholeIntegration: false };
  }
  return findDumpContents(document.data ?? document.server);
}

/**
 * Decodes Home Assistant's Matter diagnostics (whole integration or one device, with or without
 * the envelope) or bare node dumps. A malformed node is counted and skipped.
 */
export async function decodeDump(
  { value, rounded }: ParsedJson,
  channel: SourceChannel,
  checkpoint: Checkpoint,
): Promise<SourceResult> {
  const contents = findDumpContents(value);
  if (!contents) throw new SourceError({ code: 'file_foreign' });
  const { nodes, serverInfo } = contents;
  // A rounded compressed fabric id is wrong, so the nodes' own fabric rows supply it.
  const fabricScope =
    isObject(serverInfo) && !rounded ? readUint64Hex(serverInfo.compressed_fabric_id) : null;

  const records: ObservedRecord[] = [];
  let malformedCount = 0;
  for (let index = 0; index < nodes.length; index++) {
    if (index % NODES_PER_BATCH === 0) await checkpoint();
    const node = nodes[index];
    const nodeId = isObject(node) ? readUint64Hex(node.node_id) : null;
    if (nodeId === null || !isObject(node) || !isAttributeTree(node.attributes)) {
      malformedCount++;
      continue;
    }
    const rawNode = {
      nodeId,
      fabricScope,
      reachable: typeof node.available === 'boolean' ? node.available : null,
      isBridge: node.is_bridge === true,
      rounded,
      attributes: node.attributes,
    };
    decodeNode(rawNode, channel).forEach((record) => records.push(record));
  }

  const issues: SourceIssue[] = [];
  if (malformedCount > 0) issues.push({ code: 'nodes_malformed', count: malformedCount });
  if (rounded) issues.push({ code: 'addresses_rounded' });
  // A node that could not be read must not be taken for a removed one.
  if (!contents.isWholeIntegration || malformedCount > 0)
    return { records, listedKinds: [], issues };
  // Just after the server starts, a node can have no attributes, which hides what it bridges.
  const hasEmptyNode = records.some((record) => record.incomplete);
  return { records, listedKinds: hasEmptyNode ? ['node'] : ['node', 'bridged'], issues };
}
