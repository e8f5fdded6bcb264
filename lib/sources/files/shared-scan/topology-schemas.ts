import { z } from 'zod';

import type { Link, Route, ThreadNetwork } from '@/lib/model/topology';

import {
  count,
  deviceId,
  deviceIds,
  flag,
  linkMetricsShape,
  nullableCount,
  nullableText,
} from './value-schemas';

export const linkSchema: z.ZodType<Link> = z.object({
  fromDeviceId: deviceId,
  toDeviceId: deviceId,
  ...linkMetricsShape,
  weak: flag,
  lastKnown: flag,
});

export const routeSchema: z.ZodType<Route> = z.object({
  deviceId,
  nextHopDeviceId: deviceId.nullable(),
  borderRouterDeviceId: deviceId.nullable(),
  hopCount: nullableCount,
  estimated: flag,
  lastKnown: flag,
});

export const networkSchema: z.ZodType<ThreadNetwork> = z.object({
  id: z.string(),
  name: nullableText,
  channel: nullableCount,
  partitions: z.array(z.object({ partitionId: count, deviceIds })),
  stalePartitionDeviceIds: deviceIds,
});
