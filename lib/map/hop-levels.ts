import { describeHopLevel, LEVEL_TITLES } from '@/lib/wording/map';

import { type Circle, getRectCenter } from './geometry';
import { getItem } from './get-item';
import type { MapNode } from './graph';
import { getContentBounds } from './layout/island-frames';
import type { MapScene } from './scene';

/** Devices without a hop count are below the border routers, so that none reads as 0 hops. */
const UNROUTED_ELEVATION = -0.8;
const OFF_MESH_ELEVATION_GAP = 0.8;
const MIN_ELEVATION_RANGE = 3.5;
/** The height of all levels together, as a multiple of a level's radius. */
const HEIGHT_RATIO = 2.3;
const MIN_LEVEL_RADIUS = 140;

export interface HopLevel {
  title: string;
  /** In map units above the border routers. */
  height: number;
}

export interface HopLevels {
  /** Lowest first. */
  levels: HopLevel[];
  levelRadius: number;
  /** Parallel to the scene's nodes. `x` and `y` are relative to the vertical axis. */
  positions: (Circle & { height: number })[];
}

/** The 2D positions of `nodes`, moved together so that they are centred on the origin. */
function centerNodes(
  nodes: readonly MapNode[],
  circles: readonly Circle[],
): (Circle & { node: MapNode })[] {
  const center = getRectCenter(getContentBounds(nodes.map(({ index }) => getItem(circles, index))));
  return nodes.map((node) => {
    const { x, y, radius } = getItem(circles, node.index);
    return { node, x: x - center.x, y: y - center.y, radius };
  });
}

/** Lifts each node of the 2D layout to the level of its hop count. */
export function buildHopLevels({ islands, layout }: MapScene): HopLevels {
  const meshNodes = islands.flatMap(({ kind, nodes }) => (kind === 'group' ? [] : nodes));
  const offMeshNodes = islands.flatMap(({ kind, nodes }) => (kind === 'group' ? nodes : []));
  const lowestMeshElevation = meshNodes.some(({ hopCount }) => hopCount === null)
    ? UNROUTED_ELEVATION
    : 0;
  const items = [
    ...centerNodes(meshNodes, layout.circles).map((item) => ({
      ...item,
      elevation: item.node.hopCount ?? UNROUTED_ELEVATION,
      title: describeHopLevel(item.node.hopCount),
    })),
    ...centerNodes(offMeshNodes, layout.circles).map((item) => ({
      ...item,
      elevation: lowestMeshElevation - OFF_MESH_ELEVATION_GAP,
      title: LEVEL_TITLES.offMesh,
    })),
  ].sort((first, second) => first.node.index - second.node.index);

  const levelRadius = items.reduce(
    (largest, { x, y, radius }) => Math.max(largest, Math.hypot(x, y) + radius),
    MIN_LEVEL_RADIUS,
  );
  const titlesByElevation = new Map(items.map(({ elevation, title }) => [elevation, title]));
  const elevationRange =
    Math.max(...titlesByElevation.keys()) - Math.min(...titlesByElevation.keys());
  const spacing = (HEIGHT_RATIO * levelRadius) / Math.max(MIN_ELEVATION_RANGE, elevationRange);
  return {
    levels: [...titlesByElevation]
      .map(([elevation, title]) => ({ title, height: elevation * spacing }))
      .sort((first, second) => first.height - second.height),
    levelRadius,
    positions: items.map(({ x, y, radius, elevation }) => ({
      x,
      y,
      radius,
      height: elevation * spacing,
    })),
  };
}
