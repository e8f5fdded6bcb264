import { Vector3 } from 'three';

import { buildHopLevels, type HopLevel } from '@/lib/map/hop-levels';
import type { MapScene } from '@/lib/map/scene';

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

export function buildSpatialScene(scene: MapScene): SpatialScene {
  const { levels, levelRadius, positions } = buildHopLevels(scene);
  const orbs = positions.map(({ x, y, height, radius }) => ({
    center: new Vector3(x, height, y),
    radius,
  }));
  return { ...scene, orbs, levels, levelRadius };
}
