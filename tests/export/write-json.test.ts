import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { buildReport, exportJson, exportText } from './export-fixtures';

const text = z.string().min(1);
const datetime = z.iso.datetime();
const grade = z.enum(['A', 'B', 'C', 'D', 'F']).nullable();
const score = z.int().min(0).max(100).nullable();
const rate = z.number().min(0).max(1).nullable();
const keys = z.object({
  extAddress: z
    .string()
    .regex(/^[\da-f]{16}$/)
    .nullable(),
  serialNumber: text.nullable(),
  vendorId: z.int().nullable(),
  productId: z.int().nullable(),
  uniqueId: text.nullable(),
});
const createListSchema = (shape) => z.array(z.object(shape)).min(1);

/** What outside programs rely on. It is written apart from the reader's schema on purpose. */
const publicSchema = z.object({
  formatVersion: z.literal(1),
  scan: z.object({
    id: text,
    startedAt: datetime,
    finishedAt: datetime,
    status: z.enum(['complete', 'partial']),
    sourcesOk: z.array(text),
    homeScore: score,
    meshGrade: grade,
    subGrades: z.object({ coverage: grade, depth: grade, linkQuality: grade, partition: grade }),
  }),
  devices: createListSchema({
    id: text,
    displayName: text,
    hardwareKeys: keys,
    transport: z.enum(['thread', 'wifi', 'ethernet', 'other']),
    threadRole: text,
    isBorderRouter: z.boolean(),
    certified: z.enum(['yes', 'no', 'unknown']),
    modelName: text.nullable(),
    lastSeenAt: datetime.nullable(),
    createdAt: datetime,
    unidentified: z.boolean(),
  }),
  sourceRecords: createListSchema({
    id: text,
    deviceId: text,
    source: z.enum(['home', 'matter', 'home_assistant']),
    sourceName: z.string(),
    rawKeys: keys,
    matchConfidence: rate,
    matchState: z.enum(['auto', 'manual', 'separate']),
  }),
  deviceScores: createListSchema({
    scanId: text,
    deviceId: text,
    stability: score,
    reachability: score,
    certification: score,
    score,
    grade,
    evidence: z.array(text).min(1),
    reachable: z.boolean().nullable(),
  }),
  links: createListSchema({
    scanId: text,
    fromDeviceId: text,
    toDeviceId: text,
    avgRssi: z.int().negative().nullable(),
    lqi: z.int().min(0).max(3).nullable(),
    frameErrorRate: rate,
    messageErrorRate: rate,
    weak: z.boolean(),
  }),
  fabrics: createListSchema({
    id: text,
    fabricIndex: z.int().nullable(),
    label: text.nullable(),
    vendorId: z.int().nullable(),
    deviceIds: z.array(text),
  }),
  changeEvents: createListSchema({
    id: text,
    scanId: text,
    at: datetime,
    deviceId: text.nullable(),
    kind: text,
    detail: text,
  }),
  findings: createListSchema({
    kind: text,
    severity: z.enum(['problem', 'warning', 'note']),
    title: text,
    action: text,
    evidence: z.array(text).min(1),
    culpritDeviceIds: z.array(text),
    affectedDeviceIds: z.array(text),
  }),
});

const report = await buildReport({ hiddenBorderRouter: true });

describe.each([false, true])('with anonymized=%s', (anonymized) => {
  it('has the documented field names and types', () => {
    expect(publicSchema.safeParse(exportJson(report, anonymized)).error).toBeUndefined();
  });

  it('says whether it is anonymized', () => {
    expect(exportJson(report, anonymized).anonymized).toBe(anonymized);
  });

  it('holds no time as epoch milliseconds', () => {
    expect(exportText(report, 'json', anonymized)).not.toMatch(/ \d{13}\b/);
  });
});
