import type { SkPicture } from '@shopify/react-native-skia';
import { Vector3 } from 'three';

import { clampValue, getRectCenter, type Size } from '@/lib/map/geometry';
import { LabelPlacer } from '@/lib/map/labels/label-placer';
import { placeNodeLabels, placeTitle } from '@/lib/map/labels/place-labels';
import { describeNodeWithStatus } from '@/lib/wording/map';

import type { OrbitCamera } from './orbit-camera';
import type { SpatialScene } from './spatial-scene';
import { createDrawableLabels, drawLabels } from '../drawing/draw-labels';
import { recordPicture } from '../drawing/record-picture';
import type { GetLabelSprite } from '../drawing/text-sprites';

/** Centred on the level first, then further above and below it. */
const TITLE_LINE_OFFSETS = [0.5, 1.5, -0.5, 2.5, -1.5, -2.5];

/** The names of levels and nodes, as `orbitCamera` sees them now. */
export function recordLabels(
  scene: SpatialScene,
  orbitCamera: OrbitCamera,
  viewport: Size,
  getSprite: GetLabelSprite,
): SkPicture {
  const area = { x: 0, y: 0, ...viewport };
  const circles = scene.orbs.map((orb) => orbitCamera.projectOrb(orb));
  const placer = new LabelPlacer(circles, area);

  const titles = scene.levels.flatMap((level) => {
    const content = { text: level.title, variant: 'title' as const };
    const { width, height } = getSprite(content);
    const disc = orbitCamera.projectOrb({
      center: new Vector3(0, level.height, 0),
      radius: scene.levelRadius,
    });
    // At the left rim of the level, or else at the right one.
    const candidates = [disc.x - disc.radius + 2, disc.x + disc.radius - width - 2].flatMap((x) =>
      TITLE_LINE_OFFSETS.map((lineOffset) => ({
        x: clampValue(x, 0, viewport.width - width),
        y: disc.y - lineOffset * height,
        width,
        height,
      })),
    );
    return placeTitle(content, candidates, placer);
  });
  // An orb in 3D has no letter, so its label carries the grade.
  const names = placeNodeLabels(scene, {
    circles,
    getFrame: () => area,
    placer,
    measureLabel: getSprite,
    getText: describeNodeWithStatus,
  });

  const labels = createDrawableLabels([...titles, ...names], 1, getSprite);
  return recordPicture(area, (canvas) =>
    drawLabels(canvas, labels, { ...getRectCenter(area), scale: 1 }, viewport),
  );
}
