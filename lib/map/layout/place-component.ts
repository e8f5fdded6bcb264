import type { SignalLevel } from '@/lib/analysis/topology/link-quality';

import type { Circle, Point, Segment } from '../geometry';
import { getItem } from '../get-item';
import { type MapNode, NODE_RADII } from '../graph';
import { getClusterRadius, placeChildren } from './child-rings';
import type { Cluster } from './clusters';
import { rotateToFit } from './rotate-to-fit';
import { separateCircles } from './separate-circles';
import { placeByStress, type WeightedEdge } from './stress';

const CLUSTER_MARGIN = 4;
/** Leaves room for the label of a router without children. */
const MIN_CLUSTER_RADIUS = 40;

/** An edge's length, as a multiple of the distance at which its two clusters touch. */
const LENGTH_FACTORS: Record<SignalLevel, number> = {
  strong: 0.8,
  good: 0.95,
  unknown: 1,
  fair: 1.15,
  weak: 1.45,
};
/** Longer spare links keep each router nearest to those that it routes through. */
const SPARE_LENGTH_FACTOR = 1.5;

export interface PlacedNode extends Circle {
  index: number;
}

function createPlacedNode({ index, symbol }: MapNode, { x, y }: Point): PlacedNode {
  return { index, x, y, radius: NODE_RADII[symbol.kind] };
}

function placeClusters(clusters: readonly Cluster[]): Circle[] {
  const radii = clusters.map(({ parent, children }) =>
    Math.max(
      MIN_CLUSTER_RADIUS,
      getClusterRadius(NODE_RADII[parent.symbol.kind], children.length) + CLUSTER_MARGIN,
    ),
  );
  const edges = clusters.flatMap(({ neighbors }, from) =>
    neighbors.map(({ cluster, edge }): WeightedEdge => {
      const to = clusters.indexOf(cluster);
      const factor =
        LENGTH_FACTORS[edge.level] * (edge.usage === 'spare' ? SPARE_LENGTH_FACTOR : 1);
      return { from, to, length: factor * (getItem(radii, from) + getItem(radii, to)) };
    }),
  );
  const circles = placeByStress(clusters.length, edges).map(({ x, y }, index) => ({
    x,
    y,
    radius: getItem(radii, index),
  }));
  separateCircles(circles);
  return circles;
}

/** Places the parents of a connected component by stress, then each one's children around it. */
export function placeComponent(clusters: readonly Cluster[], aspectRatio: number): PlacedNode[] {
  const centers = rotateToFit(placeClusters(clusters), aspectRatio);
  const nextHopCenters = clusters.map(({ parent, neighbors }) => {
    const nextHop = neighbors.find(
      ({ edge }) => edge.usage !== 'spare' && edge.fromIndex === parent.index,
    );
    return nextHop && getItem(centers, clusters.indexOf(nextHop.cluster));
  });
  const routeSegments = nextHopCenters.flatMap((nextHopCenter, index): Segment[] =>
    nextHopCenter ? [[getItem(centers, index), nextHopCenter]] : [],
  );
  return clusters.flatMap(({ parent, children }, index) => {
    const center = createPlacedNode(parent, getItem(centers, index));
    // Without a next hop the children go above, which leaves room for a label below.
    const upstream = nextHopCenters[index] ?? { x: center.x, y: center.y + center.radius };
    const points = placeChildren(center, children.length, routeSegments, upstream);
    return [
      center,
      ...children.map((child, childIndex) => createPlacedNode(child, getItem(points, childIndex))),
    ];
  });
}
