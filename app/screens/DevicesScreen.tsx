import { type ReactNode, useDeferredValue, useState } from 'react';

import { EMPTY_FILTER, filterDevices } from '@/lib/analysis/devices/filter-devices';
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
import { useReport } from '@/src/store/home-store';

export function DevicesScreen(): ReactNode {
  const report = useReport();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const appliedFilter = useDeferredValue(filter);
  if (!report) {
    return (
      <Screen title="Devices">
        <NoScanState message="Your devices appear here after a scan, each with its score and role." />
      </Screen>
    );
  }

  const devices = filterDevices(report, appliedFilter);
  return (
    <ScreenFrame
      title="Devices"
      action={
        <AppText variant="detail" aria-live="polite">
          {formatCount(devices.length, 'device')}
        </AppText>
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
