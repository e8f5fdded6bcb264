import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

import { colors } from './colors';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold };

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  heavy: 'Inter_800ExtraBold',
} as const;

const { regular, semibold, heavy } = fontFamilies;

export const typography = {
  title: { fontFamily: heavy, fontSize: 28, lineHeight: 34, color: colors.textStrong },
  figure: { fontFamily: heavy, fontSize: 26, lineHeight: 32, color: colors.textStrong },
  cardTitle: { fontFamily: heavy, fontSize: 19, lineHeight: 25, color: colors.textStrong },
  strong: { fontFamily: semibold, fontSize: 16, lineHeight: 22, color: colors.textStrong },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23, color: colors.text },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20, color: colors.textStrong },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 20, color: colors.textMuted },
  caption: { fontFamily: semibold, fontSize: 12, lineHeight: 16, color: colors.textMuted },
} as const;

export type TextVariant = keyof typeof typography;
