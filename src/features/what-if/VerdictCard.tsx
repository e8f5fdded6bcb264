import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeUnplugBasis, describeUnplugVerdict } from '@/lib/wording/what-if';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { Orb } from '@/src/components/ui/Orb';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';

import type { WhatIfProps } from './what-if-props';

const VERDICT_APPEARANCES = {
  cut_off: { icon: 'zap-off', color: colors.error, tone: 'warning' },
  uncertain: { icon: 'alert-triangle', color: colors.caution, tone: 'warning' },
  safe: { icon: 'check', color: colors.accent, tone: 'accent' },
  unknown: { icon: 'help-circle', color: colors.unknownText, tone: 'neutral' },
} as const;

export function VerdictCard({ report, result }: WhatIfProps): ReactNode {
  const { kind, title, detail } = describeUnplugVerdict(report, result);
  const { icon, color, tone } = VERDICT_APPEARANCES[kind];
  return (
    <Card tone={tone} testID="what-if-verdict">
      <View style={layout.row}>
        <Orb color={color} size={44} glowing>
          <Icon name={icon} color={color} />
        </Orb>
        <AppText variant="cardTitle" role="heading" style={layout.fill}>
          {title}
        </AppText>
      </View>
      <AppText>{detail}</AppText>
      {result.isPredictable && <InlineMessage text={describeUnplugBasis(report, result)} />}
    </Card>
  );
}
