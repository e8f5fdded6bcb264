import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SourceRecord } from '@/lib/model/match';
import { groupRecordsByDevice } from '@/lib/model/report-index';
import { SOURCE_LABELS } from '@/lib/wording/labels';
import { describeMatch, getRecordName } from '@/lib/wording/matching';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Pill } from '@/src/components/ui/Pill';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import type { DeviceInReport } from '@/src/hooks/use-device';
import { useAppNavigation } from '@/src/navigation/routes';
import { useDialogStore } from '@/src/store/dialog-store';
import { useIsReadOnly } from '@/src/store/home-store';
import { useSetting } from '@/src/store/settings-store';

import { useMatchDecisions } from '../matching/use-match-decisions';

function SourceRecordRow({ record }: { record: SourceRecord }): ReactNode {
  const [localOnly] = useSetting('localOnly');
  const isReadOnly = useIsReadOnly();
  // Local-only mode marks them at once, without waiting for the next scan.
  const isStale = record.stale || (localOnly && !isReadOnly && record.channel === 'home_assistant');
  return (
    <View testID="source-record">
      <View style={[layout.wrappingRow, layout.spread]}>
        <AppText variant="strong">{SOURCE_LABELS[record.channel]}</AppText>
        {isStale && <Pill label="Stale" color={colors.caution} />}
        {record.leftover && <Pill label="Leftover pairing" />}
        <Pill
          label={describeMatch(record)}
          color={record.unmatchedReason ? colors.caution : colors.accent}
        />
      </View>
      <AppText variant="detail">{getRecordName(record)}</AppText>
    </View>
  );
}

export function SourceRecordsCard({ report, device }: DeviceInReport): ReactNode {
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  const showDialog = useDialogStore((state) => state.showDialog);
  const { addDecision } = useMatchDecisions();
  const records = groupRecordsByDevice(report.sourceRecords).get(device.id);
  if (!records) return null;

  const splitMatch = async (): Promise<void> => {
    const splitRecord = await showDialog({
      title: 'Split match',
      message: 'Which record is not this device? You can undo this in Matching Review.',
      choices: records.map((record) => ({
        label: `${SOURCE_LABELS[record.channel]}: ${getRecordName(record)}`,
        value: record,
      })),
    });
    if (splitRecord)
      await addDecision(
        'split',
        [splitRecord],
        records.filter((record) => record !== splitRecord),
      );
  };
  return (
    <Card title="Sources">
      {records.map((record) => (
        <SourceRecordRow key={record.id} record={record} />
      ))}
      {device.unmatched && (
        <Button
          label="Review match"
          weight="secondary"
          onPress={() => navigation.navigate('MatchingReview')}
        />
      )}
      {!isReadOnly && (
        <View style={layout.wrappingRow}>
          {records.length > 1 && (
            <Button
              grow
              label="Split match"
              icon="scissors"
              weight="secondary"
              onPress={() => void splitMatch()}
            />
          )}
          <Button
            grow
            label="Merge with…"
            icon="git-merge"
            weight="secondary"
            onPress={() => navigation.navigate('MergeDevice', { deviceId: device.id })}
          />
        </View>
      )}
    </Card>
  );
}
