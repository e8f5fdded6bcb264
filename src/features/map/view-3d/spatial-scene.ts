import { Vector3 } from 'three';

import { getCircleBounds, getDistance, getRectCenter, getUnionBounds } from '@/lib/map/geometry';
import { getItem } from '@/lib/map/get-item';
import { buildHopLevels, type HopLevel } from '@/lib/map/hop-levels';
import type { MapScene } from '@/lib/map/scene';

/** Levels spread the nodes apart, which leaves room for larger orbs than in 2D. */
const ORB_SCALE = 1.2;

export interface Orb {
  center: Vector3;
  radius: number;
}

/** A scene in map units around the vertical axis. */
export interface SpatialScene extends MapScene {
  /** Parallel to `nodes`. */
  orbs: Orb[];
  levels: HopLevel[];
  levelRadius: number;
}

/** Lays the 2D layout flat, and lifts each node to the level of its hop count. */
export function buildSpatialScene(scene: MapScene): SpatialScene {
  const { circles, bounds } = scene.layout;
  const { levels, nodeHeights } = buildHopLevels(scene.nodes, bounds);
  const axis = getRectCenter(getUnionBounds(circles.map(getCircleBounds)));
  const orbs = circles.map(({ x, y, radius }, index) => ({
    center: new Vector3(x - axis.x, getItem(nodeHeights, index), y - axis.y),
    radius: radius * ORB_SCALE,
  }));
  const levelRadius = circles.reduce(
    (largest, circle) => Math.max(largest, getDistance(circle, axis) + 2 * circle.radius),
    bounds.width / 2,
  );
  return { ...scene, orbs, levels, levelRadius };
}
