import type { HomeDecisions } from '@/lib/model/decisions';
import type { ScanReport } from '@/lib/model/scan';
import type { Timestamp } from '@/lib/model/time';

import type { FormerDevice } from './matching/assign-device-ids';
import type { RecordMatch } from './matching/match-by-keys';
import type { DeviceHistory } from './scoring/device-history';
import type { LinkMemory } from './topology/build-topology';

/** What the next scan needs beyond the previous report. */
export interface HomeMemory {
  scanCount: number;
  assignedDeviceCount: number;
  matches: RecordMatch[];
  /** Source and serial key of nodes that were reachable together, and so are no duplicates. */
  concurrentKeys: string[];
  histories: DeviceHistory[];
  linkMemory: LinkMemory;
  formerDevices: FormerDevice[];
  /** Each `source:kind` that a source has listed in full. Its first listing is a baseline. */
  listedScopes: string[];
  /** The time up to which Home Assistant's availability history has been read. */
  availabilityEnd: Timestamp | null;
  /** SHA-256 of the files already in this home's history. */
  fileHashes: string[];
}

export const EMPTY_MEMORY: HomeMemory = {
  scanCount: 0,
  assignedDeviceCount: 0,
  matches: [],
  concurrentKeys: [],
  histories: [],
  linkMemory: { addressEntries: [], tableRecordIds: [] },
  formerDevices: [],
  listedScopes: [],
  availabilityEnd: null,
  fileHashes: [],
};

export interface HomeState {
  report: ScanReport;
  decisions: HomeDecisions;
  memory: HomeMemory;
}
