import { HeaderHeightContext } from '@react-navigation/elements';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';

import { AppText } from './AppText';
import { ViewedScanBanner } from './ViewedScanBanner';

const BACKGROUND_COLORS = [colors.background, colors.backgroundMiddle, colors.background] as const;

export interface ScreenFrameProps {
  /** For tabs. Other screens get their title from the navigator's header. */
  title?: string;
  /** A control beside the title. */
  action?: ReactNode;
  /** For screens whose content does not depend on which scan is viewed. */
  bannerHidden?: boolean;
  children: ReactNode;
}

/** The background, safe area and title of a screen. Its content does its own scrolling. */
export function ScreenFrame({
  title,
  action,
  bannerHidden,
  children,
}: ScreenFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const safeArea = {
    paddingTop: headerHeight > 0 ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <LinearGradient colors={BACKGROUND_COLORS} style={layout.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={[layout.fill, safeArea]}
      >
        {!bannerHidden && <ViewedScanBanner />}
        {title !== undefined && (
          <View style={[layout.column, layout.wrappingRow, layout.spread, styles.header]}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {action}
          </View>
        )}
        {children}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    alignContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
