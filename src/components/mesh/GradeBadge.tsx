import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Grade } from '@/lib/model/grade';
import { getGradeColor } from '@/src/design-system/colors';

import { AppText } from '../ui/AppText';
import { Orb } from '../ui/Orb';

const GLOW_MIN_SIZE = 56;

export function GradeBadge({
  grade,
  size = 40,
}: {
  grade: Grade | null | undefined;
  size?: number;
}): ReactNode {
  const color = getGradeColor(grade);
  return (
    <View accessible role="img" aria-label={grade ? `Grade ${grade}` : 'Grade not measured'}>
      <Orb color={color} size={size} glowing={size >= GLOW_MIN_SIZE}>
        <AppText
          variant="figure"
          color={color}
          maxFontSizeMultiplier={1.4}
          style={{ fontSize: size * 0.48, lineHeight: size * 0.6 }}
        >
          {grade ?? '–'}
        </AppText>
      </Orb>
    </View>
  );
}
