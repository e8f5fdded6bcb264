import type { Device } from '@/lib/model/device';
import type { SourceRecord } from '@/lib/model/match';

/** A device under construction, with its records in order of trust. Later build stages fill it in. */
export interface DeviceProfile {
  device: Device;
  /** Without unreachable duplicates. */
  records: SourceRecord[];
  /** With unreachable duplicates, whose old addresses can linger in neighbours' tables. */
  allRecords: SourceRecord[];
}
