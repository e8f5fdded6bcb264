import {
  loadData,
  Skia,
  type SkTypeface,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { FONT_ASSETS, fontFamilies } from '@/src/design-system/typography';

export interface MapFonts {
  typeface: SkTypeface;
  /** Holds `typeface` as the family `fontFamilies.semibold`. */
  provider: SkTypefaceFontProvider;
}

/** Skia cannot see the fonts that React Native loaded, so it reads the bundled file itself. */
export async function loadMapFonts(): Promise<MapFonts> {
  const typeface = await loadData(FONT_ASSETS[fontFamilies.semibold], (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) throw new Error(`Skia could not decode font=${fontFamilies.semibold}`);
  const provider = Skia.TypefaceFontProvider.Make();
  provider.registerFont(typeface, fontFamilies.semibold);
  return { typeface, provider };
}
