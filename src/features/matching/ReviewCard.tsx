import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONFIDENCE_BY_REASON } from '@/lib/analysis/matching/apply-matches';
import type { ReviewItem } from '@/lib/analysis/matching/review-items';
import type { SourceRecord } from '@/lib/model/match';
import { groupRecordsByDevice } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import { formatPercent, joinDetails } from '@/lib/wording/format';
import { SOURCE_LABELS } from '@/lib/wording/labels';
import { getRecordName, UNMATCHED_REASON_TEXTS } from '@/lib/wording/matching';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Pill } from '@/src/components/ui/Pill';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { radius } from '@/src/design-system/radius';
import { spacing } from '@/src/design-system/spacing';
import { useAppNavigation } from '@/src/navigation/routes';
import { useIsReadOnly } from '@/src/store/home-store';

import { useMatchDecisions } from './use-match-decisions';

const MAX_TILE_COUNT = 6;

function RecordTile({ record }: { record: SourceRecord }): ReactNode {
  const { room, vendorName, productName, rawKeys } = record;
  return (
    <View testID="review-record" style={styles.tile}>
      <AppText variant="caption" color={colors.information}>
        {SOURCE_LABELS[record.channel]}
      </AppText>
      <AppText variant="strong">{getRecordName(record)}</AppText>
      <AppText variant="detail">
        {joinDetails([room, vendorName, productName, rawKeys.serialNumber])}
      </AppText>
    </View>
  );
}

export function ReviewCard({
  report,
  item: { reason, records },
}: {
  report: ScanReport;
  item: ReviewItem;
}): ReactNode {
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  const { addDecision } = useMatchDecisions();
  const confidence = CONFIDENCE_BY_REASON[reason];
  const [first = [], ...others] = records.map(
    ({ deviceId }) => groupRecordsByDevice(report.sourceRecords).get(deviceId) ?? [],
  );
  return (
    <Card testID="review-item">
      <View style={[layout.wrappingRow, layout.spread]}>
        <AppText variant="cardTitle" role="heading">
          {UNMATCHED_REASON_TEXTS[reason].title}
        </AppText>
        {confidence > 0 && (
          <Pill label={`${formatPercent(confidence)} match`} color={colors.caution} />
        )}
      </View>
      <AppText variant="detail">{UNMATCHED_REASON_TEXTS[reason].detail}</AppText>
      <View style={styles.tiles}>
        {records.slice(0, MAX_TILE_COUNT).map((record) => (
          <RecordTile key={record.id} record={record} />
        ))}
      </View>
      {records.length > MAX_TILE_COUNT && (
        <AppText variant="detail">And {records.length - MAX_TILE_COUNT} more.</AppText>
      )}
      {!isReadOnly && (
        <View style={layout.wrappingRow}>
          {records.length === 2 ? (
            <Button
              grow
              label="Merge"
              weight="secondary"
              onPress={() => void addDecision('merge', first, others.flat())}
            />
          ) : (
            <Button
              grow
              label="Merge with…"
              weight="secondary"
              onPress={() =>
                navigation.navigate('MergeDevice', { deviceId: first[0]?.deviceId ?? '' })
              }
            />
          )}
          <Button
            grow
            label="Keep separate"
            weight="secondary"
            onPress={() => void addDecision('separate', first, others.flat())}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 140,
    padding: spacing.md,
    backgroundColor: colors.fill,
    borderRadius: radius.sm,
  },
});
