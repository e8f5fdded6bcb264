import { MathUtils, PerspectiveCamera, Spherical, Vector3 } from 'three';

import { type Circle, clampValue, type Size } from '@/lib/map/geometry';
import { getItem } from '@/lib/map/get-item';

import type { Orb, SpatialScene } from './spatial-scene';

const FIELD_OF_VIEW_DEGREES = 32;
const HALF_VIEW_TANGENT = Math.tan(MathUtils.degToRad(FIELD_OF_VIEW_DEGREES / 2));
// In radians. The polar angle is measured from straight above.
const INITIAL_POLAR_ANGLE = 1.2;
const INITIAL_AZIMUTH = -0.5;
const MIN_POLAR_ANGLE = 0.1;
const MAX_POLAR_ANGLE = 1.65;
const RADIANS_PER_POINT = 0.008;
const FIT_MARGIN_FACTOR = 1.14;
// In map units.
const MIN_DISTANCE = 260;
const MIN_FOCUS_EXTENT = 130;

/** A camera that circles a target point. */
export class OrbitCamera {
  readonly camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES);
  private readonly orbit = new Spherical();
  private readonly target = new Vector3();
  private maxDistance = MIN_DISTANCE;

  constructor(
    scene: SpatialScene,
    private viewport: Size,
  ) {
    this.showHighlight(scene, viewport);
  }

  private updateCamera(): void {
    const { camera, orbit, viewport } = this;
    orbit.radius = clampValue(orbit.radius, MIN_DISTANCE, this.maxDistance);
    orbit.phi = clampValue(orbit.phi, MIN_POLAR_ANGLE, MAX_POLAR_ANGLE);
    camera.position.setFromSpherical(orbit).add(this.target);
    camera.lookAt(this.target);
    camera.aspect = viewport.width / viewport.height;
    // A narrow depth range keeps a phone's 16-bit depth buffer precise enough.
    camera.near = orbit.radius / 8;
    camera.far = 3 * this.maxDistance;
    camera.updateProjectionMatrix();
    camera.updateMatrixWorld();
  }

  /** The distance from which `halfWidth` and `halfHeight` on each side of the target are in view. */
  private getFitDistance(halfWidth: number, halfHeight: number): number {
    const { width, height } = this.viewport;
    return (
      (FIT_MARGIN_FACTOR * Math.max((halfWidth * height) / width, halfHeight)) / HALF_VIEW_TANGENT
    );
  }

  showWholeScene({ levels, levelRadius }: SpatialScene, viewport: Size): void {
    const bottom = getItem(levels, 0).height;
    const top = getItem(levels, levels.length - 1).height;
    const halfHeight = (top - bottom) / 2 + levelRadius * Math.cos(INITIAL_POLAR_ANGLE);
    this.viewport = viewport;
    this.maxDistance = Math.max(MIN_DISTANCE, this.getFitDistance(levelRadius, halfHeight));
    this.target.set(0, (top + bottom) / 2, 0);
    this.orbit.set(this.maxDistance, INITIAL_POLAR_ANGLE, INITIAL_AZIMUTH);
    this.updateCamera();
  }

  /** Centres the start of the highlighted path, with the rest in view. Without one, shows the whole scene. */
  showHighlight(scene: SpatialScene, viewport: Size): void {
    this.showWholeScene(scene, viewport);
    const orbs = scene.pathIndexes.map((index) => getItem(scene.orbs, index));
    const [first] = orbs;
    if (!first) return;
    const extent = Math.max(
      MIN_FOCUS_EXTENT,
      ...orbs.map((orb) => orb.center.distanceTo(first.center) + orb.radius),
    );
    this.target.copy(first.center);
    this.orbit.radius = this.getFitDistance(extent, extent);
    this.updateCamera();
  }

  /** The arguments are a finger's movement in points. */
  rotateBy(deltaX: number, deltaY: number): void {
    this.orbit.theta -= deltaX * RADIANS_PER_POINT;
    this.orbit.phi -= deltaY * RADIANS_PER_POINT;
    this.updateCamera();
  }

  zoomBy(factor: number): void {
    this.orbit.radius /= factor;
    this.updateCamera();
  }

  /** Where `orb` is on screen, in points. One behind the camera is at infinity. */
  projectOrb({ center, radius }: Orb): Circle {
    const { width, height } = this.viewport;
    const { x, y, z } = center.clone().applyMatrix4(this.camera.matrixWorldInverse);
    if (-z < this.camera.near) return { x: Infinity, y: Infinity, radius: 0 };
    const scale = height / (2 * -z * HALF_VIEW_TANGENT);
    return { x: width / 2 + x * scale, y: height / 2 - y * scale, radius: radius * scale };
  }
}
