import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { indexScores } from '@/lib/model/report-index';
import { EVIDENCE_WINDOW_MS, type Timestamp } from '@/lib/model/time';
import { describeAvailability } from '@/lib/wording/devices';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { applyOpacity, colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import type { DeviceInReport } from '@/src/hooks/use-device';

/** Anchored on the right, so that the minimum width of a fresh outage stays inside the strip. */
function getSpanStyle(start: Timestamp, end: Timestamp, windowEnd: Timestamp): ViewStyle {
  const convertToPercent = (durationMs: number): `${number}%` =>
    `${(100 * durationMs) / EVIDENCE_WINDOW_MS}%`;
  return { right: convertToPercent(windowEnd - end), width: convertToPercent(end - start) };
}

export function AvailabilityCard({ report, device }: DeviceInReport): ReactNode {
  const availability = indexScores(report.deviceScores).get(device.id)?.evidence.availability;
  if (!availability) return null;
  const windowEnd = report.scan.finishedAt;
  return (
    <Card title="Availability" testID="availability">
      <View aria-hidden style={styles.strip}>
        <View
          style={[
            styles.span,
            styles.online,
            getSpanStyle(availability.start, availability.end, windowEnd),
          ]}
        />
        {availability.outages.map(({ start, end }) => (
          <View
            key={start}
            style={[
              styles.span,
              styles.offline,
              getSpanStyle(start, end ?? availability.end, windowEnd),
            ]}
          />
        ))}
      </View>
      <View aria-hidden style={[layout.row, layout.spread]}>
        <AppText variant="caption">7 days before</AppText>
        <AppText variant="caption">This scan</AppText>
      </View>
      <AppText variant="detail">{describeAvailability(availability)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { height: 28, overflow: 'hidden', backgroundColor: colors.divider, borderRadius: 4 },
  span: { position: 'absolute', top: 0, bottom: 0, minWidth: 3 },
  online: { backgroundColor: applyOpacity(colors.accent, 0.4) },
  offline: { backgroundColor: colors.error },
});
