import { isFabricTableFull } from '@/lib/model/device';
import type { ScanReport } from '@/lib/model/scan';
import { joinDetails } from '@/lib/wording/format';
import { getEcosystemName } from '@/lib/wording/labels';
import { describeNodeCount, describeSlotUsage, UNREAD_FABRICS_TITLE } from '@/lib/wording/map';

import { buildMapGraph } from '../build-graph';
import type { MapNode } from '../graph';
import type { OutlineEntry } from './outline';

function listGroupEntries(
  { key, title, label }: { key: string; title: string; label: string | null },
  nodes: readonly MapNode[],
): OutlineEntry[] {
  const detail = joinDetails([label, describeNodeCount(nodes)]);
  const deviceEntries = nodes
    .map(({ device, symbol }) => ({
      key: `${key}/${device.id}`,
      depth: 1,
      title: device.displayName,
      detail: describeSlotUsage(device.fabricSlots),
      deviceId: device.id,
      symbol: { ...symbol, kind: 'end_device' as const, isLeader: false, severity: null },
      slots: device.fabricSlots,
    }))
    .sort(
      (first, second) =>
        Number(isFabricTableFull(second.slots)) - Number(isFabricTableFull(first.slots)),
    );
  return [{ key, depth: 0, title, detail, deviceId: null, symbol: null }, ...deviceEntries];
}

/** Every fabric with its devices, those with no free slot first. Empty when no fabric was read. */
export function buildFabricsOutline(report: ScanReport): OutlineEntry[] {
  const { nodes, nodesById } = buildMapGraph(report);
  const entries = report.fabrics.flatMap(({ id, vendorId, label, deviceIds }) =>
    listGroupEntries(
      { key: id, title: getEcosystemName(vendorId), label },
      deviceIds.flatMap((deviceId) => nodesById.get(deviceId) ?? []),
    ),
  );
  const listedIds = new Set(entries.map((entry) => entry.deviceId));
  const unreadNodes = nodes.filter(
    ({ device }) => device.isMatterNode && !listedIds.has(device.id),
  );
  if (entries.length === 0 || unreadNodes.length === 0) return entries;
  return [
    ...entries,
    ...listGroupEntries({ key: 'unread', title: UNREAD_FABRICS_TITLE, label: null }, unreadNodes),
  ];
}
