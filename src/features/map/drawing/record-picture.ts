import { type SkCanvas, Skia, type SkPicture } from '@shopify/react-native-skia';

import type { Rect } from '@/lib/map/geometry';

/**
 * Skia culls a picture by `bounds`. Unlike its `createPicture`, this releases the recorder, which
 * counts as 1 MB toward Hermes's heap.
 */
export function recordPicture(bounds: Rect, draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(bounds));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

export function drawPictureAt(canvas: SkCanvas, picture: SkPicture, x: number, y: number): void {
  'worklet';
  canvas.save();
  canvas.translate(x, y);
  canvas.drawPicture(picture);
  canvas.restore();
}
