import type { Device } from '@/lib/model/device';
import { indexDevices } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import { useReport } from '@/src/store/home-store';

export interface DeviceInReport {
  report: ScanReport;
  device: Device;
}

/** A device of the scan on screen, or null when that scan does not hold it. */
export function useDevice(deviceId: string): DeviceInReport | null {
  const report = useReport();
  const device = report && indexDevices(report.devices).get(deviceId);
  return report && device ? { report, device } : null;
}
