import pLimit from 'p-limit';

import type { FetchOptions } from '@/lib/model/source';
import { createCheckpoint } from '@/lib/util/checkpoint';

import { MAX_CONCURRENT_DEVICES } from './read-limits';

/** Reads a few devices at a time, starting in list order, and reports progress after each. */
export function readDevices<Device, Reading>(
  devices: readonly Device[],
  readDevice: (device: Device) => Promise<Reading>,
  signal: AbortSignal,
  onProgress: FetchOptions['onProgress'],
): Promise<Reading[]> {
  const limitConcurrency = pLimit(MAX_CONCURRENT_DEVICES);
  const checkpoint = createCheckpoint(signal);
  const totalCount = devices.length;
  let completedCount = 0;
  onProgress?.({ completedCount, totalCount });
  return Promise.all(
    devices.map((device) =>
      limitConcurrency(async () => {
        const reading = await readDevice(device);
        await checkpoint();
        completedCount++;
        onProgress?.({ completedCount, totalCount });
        return reading;
      }),
    ),
  );
}
