import {
  type BufferGeometry,
  CircleGeometry,
  Color,
  CylinderGeometry,
  DoubleSide,
  InstancedMesh,
  type Material,
  Matrix4,
  MeshBasicMaterial,
  Quaternion,
  RingGeometry,
  SphereGeometry,
  Vector3,
} from 'three';

import { getItem } from '@/lib/map/get-item';
import { isEdgeDimmed, isNodeDimmed } from '@/lib/map/scene';
import { colors } from '@/src/design-system/colors';

import { DIMMED_OPACITY, getEdgeAppearance, NODE_APPEARANCES } from '../appearance';
import { createGlowMaterial, createOrbMaterial } from './orb-materials';
import type { SpatialScene } from './spatial-scene';

export type SceneMesh = InstancedMesh<BufferGeometry, Material>;

interface Instance {
  matrix: Matrix4;
  color: Color;
}

const UP = new Vector3(0, 1, 0);
const GLOW_SCALE = 2.1;
const FADED_OPACITY = 0.55;
const HIGHLIGHT_WIDTH_FACTOR = 2;

function createMesh(
  geometry: BufferGeometry,
  material: Material,
  instances: Instance[],
): SceneMesh {
  const mesh = new InstancedMesh(geometry, material, instances.length);
  instances.forEach(({ matrix, color }, index) => {
    mesh.setMatrixAt(index, matrix);
    mesh.setColorAt(index, color);
  });
  // Without instances there is no colour attribute, and the orb shaders would not compile.
  mesh.visible = instances.length > 0;
  return mesh;
}

/** Instances share one opacity, so a faint one is mixed with the ground instead. */
function blendWithBackground(color: string, opacity: number): Color {
  return new Color(colors.background).lerp(new Color(color), opacity ** 2);
}

function createUniformMatrix(center: Vector3, scale: number): Matrix4 {
  return new Matrix4().makeScale(scale, scale, scale).setPosition(center);
}

function buildNodeMeshes(scene: SpatialScene): SceneMesh[] {
  const orbs: Instance[] = [];
  const glows: Instance[] = [];
  for (const { index, symbol } of scene.nodes) {
    const { center, radius } = getItem(scene.orbs, index);
    const appearance = NODE_APPEARANCES[symbol.status];
    const undimmedOpacity = appearance.glowing ? 1 : FADED_OPACITY;
    const opacity = isNodeDimmed(scene, index) ? DIMMED_OPACITY : undimmedOpacity;
    const color = blendWithBackground(appearance.color, opacity);
    orbs.push({ matrix: createUniformMatrix(center, radius), color });
    if (opacity === 1)
      glows.push({ matrix: createUniformMatrix(center, radius * GLOW_SCALE), color });
  }
  return [
    createMesh(new SphereGeometry(1, 24, 14), createOrbMaterial(), orbs),
    createMesh(new SphereGeometry(1, 12, 8), createGlowMaterial(), glows),
  ];
}

function buildEdgeMesh(scene: SpatialScene): SceneMesh {
  const instances = scene.edges.map((edge): Instance => {
    const from = getItem(scene.orbs, edge.fromIndex).center;
    const to = getItem(scene.orbs, edge.toIndex).center;
    const { color, width, opacity } = getEdgeAppearance(edge);
    const isHighlighted = edge.usage !== 'spare' && scene.pathIndexes.includes(edge.fromIndex);
    const diameter = isHighlighted ? width * HIGHLIGHT_WIDTH_FACTOR : width;
    const matrix = new Matrix4().compose(
      from.clone().lerp(to, 0.5),
      new Quaternion().setFromUnitVectors(UP, to.clone().sub(from).normalize()),
      new Vector3(diameter, from.distanceTo(to), diameter),
    );
    return {
      matrix,
      color: blendWithBackground(
        color,
        isEdgeDimmed(scene, edge) ? opacity * DIMMED_OPACITY : opacity,
      ),
    };
  });
  return createMesh(
    new CylinderGeometry(0.5, 0.5, 1, 6, 1, true),
    new MeshBasicMaterial(),
    instances,
  );
}

function buildLevelMeshes({ levels, levelRadius }: SpatialScene): SceneMesh[] {
  const instances = levels.map(({ height }) => ({
    matrix: createUniformMatrix(new Vector3(0, height, 0), levelRadius),
    color: new Color(height === 0 ? colors.accent : colors.unknownText),
  }));
  const createFlatMesh = (geometry: BufferGeometry, opacity: number): SceneMesh =>
    createMesh(
      geometry.rotateX(-Math.PI / 2),
      new MeshBasicMaterial({ opacity, transparent: true, depthWrite: false, side: DoubleSide }),
      instances,
    );
  return [
    createFlatMesh(new CircleGeometry(1, 96), 0.03),
    createFlatMesh(new RingGeometry(0.99, 1, 96), 0.3),
  ];
}

/** Five instanced meshes, whatever the size of the home. */
export function buildMeshes(scene: SpatialScene): SceneMesh[] {
  return [...buildNodeMeshes(scene), buildEdgeMesh(scene), ...buildLevelMeshes(scene)];
}

export function disposeMesh(mesh: SceneMesh): void {
  mesh.removeFromParent();
  mesh.geometry.dispose();
  mesh.material.dispose();
  mesh.dispose();
}
