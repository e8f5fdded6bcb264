import { z } from 'zod';

import { CERTIFICATION_BASES } from '@/lib/model/certification';
import type { ChangeEvent } from '@/lib/model/change';
import { type Finding, FINDING_KINDS, SEVERITIES } from '@/lib/model/finding';
import { findingEvidenceSchema } from '@/lib/model/finding-evidence';
import { SUB_GRADE_KEYS } from '@/lib/model/grade';
import { SOURCE_CHANNELS, SOURCE_KINDS } from '@/lib/model/record';
import { ROUTE_CERTAINTIES, type Scan, SCAN_STATUSES } from '@/lib/model/scan';
import type { DeviceScore } from '@/lib/model/score';
import { SOURCE_STATES } from '@/lib/model/source';
import { SOURCE_ISSUE_CODES } from '@/lib/model/source-issue';
import { THREAD_ROLES } from '@/lib/model/thread';

import {
  count,
  deviceId,
  deviceIds,
  flag,
  grade,
  nullableCount,
  scanId,
  score,
  timestamp,
} from './value-schemas';

const sourceStatusSchema = z.object({
  channel: z.enum(SOURCE_CHANNELS),
  state: z.enum(SOURCE_STATES),
  answered: flag,
  recordCount: count,
  issues: z.array(
    z.object({
      code: z.enum(SOURCE_ISSUE_CODES),
      statusCode: count.optional(),
      count: count.optional(),
      fileName: z.string().optional(),
    }),
  ),
});

export const scanSchema: z.ZodType<Scan> = z.object({
  id: scanId,
  startedAt: timestamp,
  finishedAt: timestamp,
  status: z.enum(SCAN_STATUSES),
  sourcesOk: z.array(z.enum(SOURCE_KINDS)),
  sourceStatuses: z.array(sourceStatusSchema),
  meshGrade: grade.nullable(),
  subGrades: z.record(z.enum(SUB_GRADE_KEYS), grade.nullable()),
  measurements: z.object({
    routerCount: count,
    coveredRouterCount: count,
    maxHopCount: nullableCount,
    linkCount: count,
    medianLqi: z.number().min(0).max(3).nullable(),
    partitionCount: nullableCount,
    routeCertainty: z.enum(ROUTE_CERTAINTIES),
  }),
  homeScore: score.nullable(),
  certificationListDate: z.iso.date().nullable(),
});

const scoreEvidenceSchema = z.object({
  observations: z.array(flag),
  dropTimes: z.array(timestamp),
  roleChangeCount: count,
  rebootCount: count,
  detachCount: count,
  parentChangeCount: count,
  transmitSample: z
    .object({ totalCount: count, busyChannelCount: count, ccaCount: nullableCount, isRise: flag })
    .nullable(),
  availability: z
    .object({
      start: timestamp,
      end: timestamp,
      outages: z.array(z.object({ start: timestamp, end: timestamp.nullable() })),
    })
    .nullable(),
  certificationBasis: z.enum(CERTIFICATION_BASES),
});

// The sentences in a file are never read: a guest home is worded from `evidenceData`.

export const deviceScoreSchema: z.ZodType<DeviceScore> = z
  .object({
    scanId,
    deviceId,
    stability: score.nullable(),
    reachability: score.nullable(),
    certification: score,
    score: score.nullable(),
    grade: grade.nullable(),
    reachable: flag.nullable(),
    evidenceData: scoreEvidenceSchema,
  })
  .transform(({ evidenceData, ...fields }) => ({ ...fields, evidence: evidenceData }));

/** The model's evidence, with its one timestamp in ISO 8601. */
const exportedEvidenceSchema = z.union([
  z.object({ kind: z.literal('unreachable'), deviceId, lastSeenAt: timestamp.nullable() }),
  findingEvidenceSchema.refine(({ kind }) => kind !== 'unreachable'),
]);

export const findingSchema: z.ZodType<Finding> = z
  .object({
    id: z.string(),
    kind: z.enum(FINDING_KINDS),
    severity: z.enum(SEVERITIES),
    culpritDeviceIds: deviceIds,
    affectedDeviceIds: deviceIds,
    evidenceData: z.array(exportedEvidenceSchema),
    dismissed: flag,
  })
  .transform(({ evidenceData, ...fields }) => ({ ...fields, evidence: evidenceData }));

const eventShape = { id: z.string().regex(/^s\d+-\d+$/), scanId, at: timestamp };

export const changeEventSchema: z.ZodType<ChangeEvent> = z.discriminatedUnion('kind', [
  z.object({
    ...eventShape,
    kind: z.enum(['added', 'removed', 'became_unreachable', 'recovered']),
    deviceId,
  }),
  z.object({
    ...eventShape,
    kind: z.literal('role_changed'),
    deviceId,
    fromRole: z.enum(THREAD_ROLES),
    toRole: z.enum(THREAD_ROLES),
  }),
  z.object({
    ...eventShape,
    kind: z.enum(['grade_up', 'grade_down']),
    deviceId: deviceId.nullable(),
    fromGrade: grade,
    toGrade: grade,
  }),
]);

export const formerDeviceNamesSchema = z.record(deviceId, z.string());
