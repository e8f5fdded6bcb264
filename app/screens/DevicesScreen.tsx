import { type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { EMPTY_FILTER, filterDevices } from '@/lib/analysis/devices/filter-devices';
import type { ScanReport } from '@/lib/model/scan';
import { formatCount } from '@/lib/wording/format';
import { DeviceRow } from '@/src/components/mesh/DeviceRow';
import { NoScanState } from '@/src/components/mesh/NoScanState';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenFrame } from '@/src/components/ui/ScreenFrame';
import { VirtualList } from '@/src/components/ui/VirtualList';
import { DeviceFilterBar } from '@/src/features/devices/DeviceFilterBar';
import { useHomeStore, useReport } from '@/src/store/home-store';

function DeviceList({ report }: { report: ScanReport }): ReactNode {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const appliedFilter = useDeferredValue(filter);

  const devices = filterDevices(report, appliedFilter);
  return (
    <ScreenFrame
      title="Devices"
      action={
        <View aria-live="polite">
          <AppText variant="detail">{formatCount(devices.length, 'device')}</AppText>
        </View>
      }
    >
      <DeviceFilterBar filter={filter} onChange={setFilter} />
      <VirtualList
        data={devices}
        keyExtractor={(device) => device.id}
        renderItem={({ item }) => <DeviceRow outlined report={report} device={item} />}
        ListEmptyComponent={
          report.devices.length === 0 ? (
            <EmptyState
              icon="cpu"
              title="No devices found"
              message="Scan again on your home Wi-Fi, or add a source in Settings."
            />
          ) : (
            <EmptyState
              icon="search"
              title="No device matches"
              message="Try another word, or fewer filters."
            >
              <Button
                label="Clear search and filters"
                weight="secondary"
                onPress={() => setFilter(EMPTY_FILTER)}
              />
            </EmptyState>
          )
        }
      />
    </ScreenFrame>
  );
}

export function DevicesScreen(): ReactNode {
  const report = useReport();
  const viewedTitle = useHomeStore((state) => state.viewedScan?.title);
  if (!report) {
    return (
      <Screen title="Devices">
        <NoScanState message="Your devices appear here after a scan, each with its score and role." />
      </Screen>
    );
  }
  // The key clears the search when a snapshot or another home is opened or closed.
  return <DeviceList key={viewedTitle} report={report} />;
}
