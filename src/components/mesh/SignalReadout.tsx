import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  getSignalLevel,
  hasInconsistentRssi,
  type SignalLevel,
} from '@/lib/analysis/topology/link-quality';
import type { LinkMetrics } from '@/lib/model/thread';
import { formatRssi } from '@/lib/wording/format';
import { describeRssi, SIGNAL_LABELS } from '@/lib/wording/links';
import { SIGNAL_COLORS } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';

import { AppText } from '../ui/AppText';
import { SignalBars } from '../ui/SignalBars';

const FILLED_BAR_COUNTS: Record<SignalLevel, number> = {
  strong: 4,
  good: 3,
  fair: 2,
  weak: 1,
  unknown: 0,
};

/** A signal as bars, dBm and one word. */
export function SignalReadout({
  metrics,
}: {
  metrics: Pick<LinkMetrics, 'avgRssi' | 'lastRssi' | 'lqi'>;
}): ReactNode {
  const level = getSignalLevel(metrics);
  const color = SIGNAL_COLORS[level];
  return (
    <View style={layout.wrappingRow}>
      <SignalBars filledCount={FILLED_BAR_COUNTS[level]} color={color} />
      <AppText variant="label" color={color}>
        {describeRssi(metrics)} · {SIGNAL_LABELS[level]}
      </AppText>
      {metrics.lastRssi !== null && hasInconsistentRssi(metrics) && (
        <AppText variant="detail">doubtful, last {formatRssi(metrics.lastRssi)}</AppText>
      )}
    </View>
  );
}
