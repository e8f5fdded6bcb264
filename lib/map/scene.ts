import { buildProtocolPath } from '@/lib/analysis/topology/protocol-path';
import type { Device } from '@/lib/model/device';
import type { Finding } from '@/lib/model/finding';
import type { ScanReport } from '@/lib/model/scan';

import { buildMapGraph } from './build-graph';
import { listInvolvedIds } from './findings';
import type { MapEdge, MapGraph, MapLayout } from './graph';

/** What the 2D view, the 3D view and the exported image draw. */
export interface MapScene extends Pick<MapGraph, 'nodes' | 'edges' | 'islands'> {
  layout: MapLayout;
  /** When any node is highlighted, all others are dimmed. */
  highlightedIndexes: ReadonlySet<number>;
  /** The highlighted path, from the focused device to its border router. */
  pathIndexes: number[];
}

export type MapFocus = { kind: 'device'; device: Device } | { kind: 'finding'; finding: Finding };

interface SceneOptions {
  focus?: MapFocus | null;
  spareLinksVisible?: boolean;
}

export function isNodeDimmed({ highlightedIndexes }: MapScene, index: number): boolean {
  return highlightedIndexes.size > 0 && !highlightedIndexes.has(index);
}

export function isEdgeDimmed(scene: MapScene, { fromIndex, toIndex, usage }: MapEdge): boolean {
  const focusedIndex = scene.pathIndexes[0];
  // The spare links of the focused device are its alternatives, so they stay visible.
  if (usage === 'spare' && (fromIndex === focusedIndex || toIndex === focusedIndex)) return false;
  return isNodeDimmed(scene, fromIndex) || isNodeDimmed(scene, toIndex);
}

export function listNodeIndexes({ nodesById }: MapGraph, deviceIds: readonly string[]): number[] {
  return deviceIds.flatMap((id) => nodesById.get(id)?.index ?? []);
}

export function omitSpareEdges(edges: readonly MapEdge[]): MapEdge[] {
  return edges.filter((edge) => edge.usage !== 'spare');
}

export function buildScene(
  report: ScanReport,
  layout: MapLayout,
  { focus, spareLinksVisible }: SceneOptions = {},
): MapScene {
  const graph = buildMapGraph(report);
  const pathIds =
    focus?.kind === 'device'
      ? buildProtocolPath(report, focus.device).map((hop) => hop.device.id)
      : [];
  const highlightedIds = focus?.kind === 'finding' ? listInvolvedIds(focus.finding) : pathIds;
  return {
    nodes: graph.nodes,
    edges: spareLinksVisible ? graph.edges : omitSpareEdges(graph.edges),
    islands: graph.islands,
    layout,
    highlightedIndexes: new Set(listNodeIndexes(graph, highlightedIds)),
    pathIndexes: listNodeIndexes(graph, pathIds),
  };
}
