import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SourceChannel } from '@/lib/model/record';
import type { SourceState } from '@/lib/model/source';
import { formatCount } from '@/lib/wording/format';
import { SOURCE_LABELS } from '@/lib/wording/labels';
import { describeSourceIssues, describeSourceState } from '@/lib/wording/sources';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { Pill } from '@/src/components/ui/Pill';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import type { ChannelProgress } from '@/src/store/scan-store';

const STATE_COLORS: Record<SourceState, string> = {
  ok: colors.accent,
  partial: colors.caution,
  not_allowed: colors.caution,
  not_available: colors.unknownText,
  skipped: colors.unknownText,
};

export function SourceProgressCard({
  channel,
  progress,
  status,
}: ChannelProgress & { channel: SourceChannel }): ReactNode {
  const label = SOURCE_LABELS[channel];
  return (
    <Card tone={status?.state === 'partial' ? 'warning' : 'neutral'} testID={`source-${channel}`}>
      <View aria-live="polite" style={[layout.wrappingRow, layout.spread]}>
        <AppText variant="strong">{label}</AppText>
        {status ? (
          <Pill label={describeSourceState(status)} color={STATE_COLORS[status.state]} />
        ) : (
          <Pill label="Reading" color={colors.information} />
        )}
      </View>
      {progress?.totalCount ? (
        <>
          <ProgressBar label={label} fraction={progress.completedCount / progress.totalCount} />
          <AppText variant="detail">
            {progress.completedCount} of {progress.totalCount} read
          </AppText>
        </>
      ) : null}
      {status?.answered && (
        <AppText variant="detail">{formatCount(status.recordCount, 'device')}</AppText>
      )}
      {status && describeSourceIssues([status]).map((text) => <AppText key={text}>{text}</AppText>)}
    </Card>
  );
}
