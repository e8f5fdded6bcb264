import { PaintStyle, Skia, type SkPaint } from '@shopify/react-native-skia';

import { memoizeByKey } from '@/lib/util/memoize-by-key';

interface PaintOptions {
  color: string;
  opacity?: number;
  /** Without it, the paint fills. */
  strokeWidth?: number;
  dashed?: boolean;
}

const DASH_INTERVALS = [5, 4];

/** Paints are shared, so the caller must not change the result. */
export const getPaint = memoizeByKey(
  ({ color, opacity, strokeWidth, dashed }: PaintOptions) =>
    `${color}/${opacity}/${strokeWidth}/${dashed}`,
  ({ color, opacity = 1, strokeWidth, dashed }): SkPaint => {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(color));
    paint.setAlphaf(opacity);
    if (strokeWidth !== undefined) {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(strokeWidth);
    }
    if (dashed) paint.setPathEffect(Skia.PathEffect.MakeDash(DASH_INTERVALS));
    return paint;
  },
);
