import { Skia, type SkPicture, TextAlign } from '@shopify/react-native-skia';

import type { Size } from '@/lib/map/geometry';
import type { LabelContent, LabelVariant } from '@/lib/map/labels/place-labels';
import { memoizeByKey } from '@/lib/util/memoize-by-key';
import { colors } from '@/src/design-system/colors';
import { fontFamilies } from '@/src/design-system/typography';

import type { MapFonts } from './fonts';
import { getPaint } from './paints';
import { recordPicture } from './record-picture';

/** Text with its top left corner at the origin. */
export interface TextSprite extends Size {
  picture: SkPicture;
}

export type GetLabelSprite = (content: LabelContent) => TextSprite;

interface TextStyle {
  color: string;
  fontSize: number;
  maxWidth: number;
  maxLines?: number;
  /** A dark plate keeps the text legible over edges. */
  hasBackground?: boolean;
}

const PADDING_X = 3;
const BACKGROUND_RADIUS = 5;
const MAX_FONT_SCALE = 1.4;

const NAME_STYLE = { fontSize: 10.5, maxWidth: 84, maxLines: 2, hasBackground: true };
const LABEL_STYLES: Record<LabelVariant, TextStyle> = {
  title: { color: colors.unknownText, fontSize: 11.5, maxWidth: 200 },
  alert_title: { color: colors.error, fontSize: 11.5, maxWidth: 200 },
  primary: { ...NAME_STYLE, color: colors.textStrong, fontSize: 11.5, maxWidth: 92 },
  secondary: { ...NAME_STYLE, color: colors.text },
  dimmed: { ...NAME_STYLE, color: colors.unknownText },
};

/** Only a paragraph shapes right-to-left text, and falls back to the phone's fonts for other scripts. */
export function createTextSprite(fonts: MapFonts, text: string, style: TextStyle): TextSprite {
  const { color, fontSize, maxWidth, maxLines = 1, hasBackground } = style;
  const builder = Skia.ParagraphBuilder.Make(
    { maxLines, ellipsis: '…', textAlign: TextAlign.Center },
    fonts.provider,
  );
  builder.pushStyle({ color: Skia.Color(color), fontSize, fontFamilies: [fontFamilies.semibold] });
  builder.addText(text);
  const paragraph = builder.build();
  paragraph.layout(maxWidth);

  const width = Math.ceil(Math.max(0, paragraph.getLongestLine())) + 2 * PADDING_X;
  const height = Math.ceil(paragraph.getHeight());
  const bounds = { x: 0, y: 0, width, height };
  // A picture is immutable and small, so it is what the UI thread gets in place of the paragraph.
  const picture = recordPicture(bounds, (canvas) => {
    if (hasBackground) {
      const backgroundRect = Skia.RRectXY(bounds, BACKGROUND_RADIUS, BACKGROUND_RADIUS);
      canvas.drawRRect(backgroundRect, getPaint({ color: colors.backgroundMiddle, opacity: 0.8 }));
    }
    paragraph.paint(canvas, (width - maxWidth) / 2, 0);
  });
  paragraph.dispose();
  return { picture, width, height };
}

/** Each label is laid out once, when it is first needed. `fontScale` is the system's text size. */
export function createLabelSpriteCache(fonts: MapFonts, fontScale: number): GetLabelSprite {
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  return memoizeByKey(
    ({ variant, maxWidth, text }: LabelContent) => `${variant}/${maxWidth}/${text}`,
    ({ variant, maxWidth, text }) => {
      const style = LABEL_STYLES[variant];
      return createTextSprite(fonts, text, {
        ...style,
        fontSize: style.fontSize * scale,
        maxWidth:
          maxWidth === undefined ? Math.floor(style.maxWidth * scale) : maxWidth - 2 * PADDING_X,
      });
    },
  );
}
