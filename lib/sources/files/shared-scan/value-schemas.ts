import { z } from 'zod';

import { GRADES } from '@/lib/model/grade';

export const flag = z.boolean();
export const count = z.int().nonnegative();
export const nullableCount = count.nullable();
export const nullableText = z.string().nullable();
export const grade = z.enum(GRADES);
export const score = count.max(100);
export const rate = z.number().min(0).max(1);
export const rssi = z.number().min(-128).max(0).nullable();
export const timestamp = z.iso.datetime({ offset: true }).transform(Date.parse);

/** Device ids are object keys in `formerDeviceNames`, so a name such as `constructor` is refused. */
export const deviceId = z.string().regex(/^[du][\w-]{1,63}$/);
export const deviceIds = z.array(deviceId);
export const scanId = z.string().regex(/^s\d+$/);
export const uint64Hex = z.string().regex(/^[\da-f]{16}$/);

const lqi = count.max(3).nullable();

export const linkMetricsShape = {
  avgRssi: rssi,
  lastRssi: rssi,
  lqi,
  lqiOut: lqi,
  frameErrorRate: rate.nullable(),
  messageErrorRate: rate.nullable(),
};
