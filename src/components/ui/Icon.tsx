import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

import { colors } from '@/src/design-system/colors';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = colors.textMuted }: IconProps): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={color} />;
}
