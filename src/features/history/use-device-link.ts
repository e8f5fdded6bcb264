import { indexDevices } from '@/lib/model/report-index';
import { useAppNavigation } from '@/src/navigation/routes';
import { useReport } from '@/src/store/home-store';

/** Gives the press handler that opens a device, or none for one that has left the home. */
export function useDeviceLink(): (deviceId: string | null) => (() => void) | undefined {
  const navigation = useAppNavigation();
  const report = useReport();
  return (deviceId) =>
    report && deviceId !== null && indexDevices(report.devices).has(deviceId)
      ? () => navigation.push('DeviceDetail', { deviceId })
      : undefined;
}
