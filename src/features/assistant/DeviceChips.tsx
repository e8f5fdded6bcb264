import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { indexDevices } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import { getReachabilityColor } from '@/src/components/mesh/device-appearance';
import { DeviceRow } from '@/src/components/mesh/DeviceRow';
import { Chip } from '@/src/components/ui/Chip';
import { Dot } from '@/src/components/ui/Pill';
import { Sheet } from '@/src/components/ui/Sheet';
import { layout } from '@/src/design-system/layout';
import { useAppNavigation } from '@/src/navigation/routes';

const MAX_CHIP_COUNT = 6;

interface DeviceChipsProps {
  report: ScanReport;
  deviceIds: readonly string[];
}

/** A device that has left the home gets no chip. */
export function DeviceChips({ report, deviceIds }: DeviceChipsProps): ReactNode {
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const devices = deviceIds.flatMap((id) => indexDevices(report.devices).get(id) ?? []);
  if (devices.length === 0) return null;

  const chipCount = devices.length > MAX_CHIP_COUNT ? MAX_CHIP_COUNT - 1 : devices.length;
  const openDevice = (deviceId: string): void => {
    setIsSheetOpen(false);
    navigation.navigate('DeviceDetail', { deviceId });
  };
  return (
    <View testID="device-chips" style={layout.wrappingRow}>
      {devices.slice(0, chipCount).map((device) => (
        <Chip
          key={device.id}
          label={device.displayName}
          leading={<Dot color={getReachabilityColor(device)} />}
          onPress={() => openDevice(device.id)}
        />
      ))}
      {devices.length > chipCount && (
        <Chip label={`${devices.length - chipCount} more`} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <Sheet title="Devices in this answer" onClose={() => setIsSheetOpen(false)}>
          {devices.map((device) => (
            <DeviceRow
              key={device.id}
              report={report}
              device={device}
              onPress={() => openDevice(device.id)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}
