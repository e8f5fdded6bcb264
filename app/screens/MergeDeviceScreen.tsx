import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { EMPTY_FILTER, filterDevices } from '@/lib/analysis/devices/filter-devices';
import type { Device } from '@/lib/model/device';
import { groupRecordsByDevice } from '@/lib/model/report-index';
import { DeviceRow } from '@/src/components/mesh/DeviceRow';
import { AppText } from '@/src/components/ui/AppText';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ScreenFrame } from '@/src/components/ui/ScreenFrame';
import { SearchField } from '@/src/components/ui/SearchField';
import { VirtualList } from '@/src/components/ui/VirtualList';
import { layout } from '@/src/design-system/layout';
import { MissingDeviceScreen } from '@/src/features/device-detail/MissingDeviceScreen';
import { useMatchDecisions } from '@/src/features/matching/use-match-decisions';
import { useDevice } from '@/src/hooks/use-device';
import type { ScreenProps } from '@/src/navigation/routes';
import { useDialogStore } from '@/src/store/dialog-store';

export function MergeDeviceScreen({ navigation, route }: ScreenProps<'MergeDevice'>): ReactNode {
  const subject = useDevice(route.params.deviceId);
  const showDialog = useDialogStore((state) => state.showDialog);
  const { addDecision } = useMatchDecisions();
  const [query, setQuery] = useState('');
  if (!subject) return <MissingDeviceScreen />;

  const { report, device } = subject;
  const mergeDevice = async (other: Device): Promise<void> => {
    const isConfirmed = await showDialog({
      title: 'Merge these two?',
      message: `${device.displayName} and ${other.displayName} will count as one device. You can undo this in Matching Review.`,
      choices: [{ label: 'Merge', value: true, weight: 'primary' }],
    });
    const records = groupRecordsByDevice(report.sourceRecords);
    if (
      isConfirmed &&
      (await addDecision('merge', records.get(device.id) ?? [], records.get(other.id) ?? []))
    ) {
      navigation.popTo('MatchingReview');
    }
  };
  return (
    <ScreenFrame>
      <VirtualList
        data={filterDevices(report, { ...EMPTY_FILTER, query }).filter((other) => other !== device)}
        keyExtractor={(other) => other.id}
        renderItem={({ item }) => (
          <DeviceRow
            outlined
            report={report}
            device={item}
            onPress={() => void mergeDevice(item)}
          />
        )}
        ListHeaderComponent={
          <View style={layout.stack}>
            <AppText>Which of these is the same physical device as {device.displayName}?</AppText>
            <SearchField label="Search devices" query={query} onChange={setQuery} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon="search" title="No other device matches" message="Try another word." />
        }
      />
    </ScreenFrame>
  );
}
