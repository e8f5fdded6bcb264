import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  iconColor?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  icon,
  iconColor = colors.accent,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={layout.fill}>
        <AppText variant="strong">{title}</AppText>
        {Boolean(detail) && <AppText variant="detail">{detail}</AppText>}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={layout.row}>
      {content}
    </Touchable>
  ) : (
    <View style={layout.row}>{content}</View>
  );
}
