import { DarkTheme, type Theme } from '@react-navigation/native';

import { colors } from '@/src/design-system/colors';
import { fontFamilies } from '@/src/design-system/typography';

/** Each weight of Inter is a family of its own, so none is made bolder again. */
export const navigationTheme: Theme = {
  dark: true,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.textStrong,
    border: colors.divider,
  },
  fonts: {
    regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
    medium: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
    bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
    heavy: { fontFamily: fontFamilies.heavy, fontWeight: 'normal' },
  },
};
