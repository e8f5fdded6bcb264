import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { Icon, type IconName } from '@/src/components/ui/Icon';
import { Orb } from '@/src/components/ui/Orb';
import { Touchable } from '@/src/components/ui/Touchable';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { MIN_TOUCH_SIZE } from '@/src/design-system/spacing';

export interface SentenceAppearance {
  icon: IconName;
  color: string;
}

interface SentenceRowProps {
  text: string;
  detail?: string;
  appearance?: SentenceAppearance;
  onPress?: () => void;
  testID?: string;
}

export function SentenceIcon({ icon, color }: SentenceAppearance): ReactNode {
  return (
    <Orb color={color} size={34}>
      <Icon name={icon} size={16} color={color} />
    </Orb>
  );
}

export function SentenceRow({
  text,
  detail,
  appearance,
  onPress,
  testID,
}: SentenceRowProps): ReactNode {
  const content = (
    <View testID={testID} style={[layout.row, styles.row]}>
      {appearance && <SentenceIcon {...appearance} />}
      <View style={layout.fill}>
        <AppText color={colors.textStrong}>{text}</AppText>
        {Boolean(detail) && <AppText variant="detail">{detail}</AppText>}
      </View>
      {onPress && <Icon name="chevron-right" />}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
});
