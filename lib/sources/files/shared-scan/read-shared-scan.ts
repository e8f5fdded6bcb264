import { z } from 'zod';

import { JSON_FORMAT_VERSION, JSON_GENERATOR } from '@/lib/export/json-format';
import type { ScanReport } from '@/lib/model/scan';
import { SourceError } from '@/lib/model/source-issue';
import { isObject } from '@/lib/sources/matter/attribute-values';
import type { Checkpoint } from '@/lib/util/checkpoint';

import { assertConsistentIds } from './check-ids';
import { deviceSchema, fabricSchema, sourceRecordSchema } from './device-schemas';
import {
  changeEventSchema,
  deviceScoreSchema,
  findingSchema,
  formerDeviceNamesSchema,
  scanSchema,
} from './scan-schemas';
import { linkSchema, networkSchema, routeSchema } from './topology-schemas';

const ITEMS_PER_BATCH = 32;

/** Whether `json` claims to be a Hopsight JSON export, valid or not. */
export function isSharedScan(json: unknown): json is Record<string, unknown> {
  return (
    isObject(json) &&
    (json.generator === JSON_GENERATOR || ('formatVersion' in json && 'scan' in json))
  );
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: PropertyKey[]): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  // The path of an invalid key ends in the file's own text, which a message must not repeat.
  const nestedPath = issue && issue.code !== 'invalid_key' ? issue.path : [];
  throw new SourceError({ code: 'export_damaged', fieldPath: [...path, ...nestedPath].join('.') });
}

/** Restores the report of a JSON export, in time slices. Rejects with a `SourceError`. */
export async function readSharedScan(
  json: Record<string, unknown>,
  checkpoint: Checkpoint,
): Promise<ScanReport> {
  const parseField = <Value>(field: string, schema: z.ZodType<Value>): Value =>
    parseValue(schema, json[field], [field]);

  const parseList = async <Item>(field: string, schema: z.ZodType<Item>): Promise<Item[]> => {
    const items: Item[] = [];
    for (const value of parseField(field, z.array(z.unknown()))) {
      if (items.length % ITEMS_PER_BATCH === 0) await checkpoint();
      items.push(parseValue(schema, value, [field, items.length]));
    }
    return items;
  };

  if (parseField('formatVersion', z.int().positive()) > JSON_FORMAT_VERSION) {
    throw new SourceError({ code: 'export_newer_version' });
  }
  const report: ScanReport = {
    scan: parseField('scan', scanSchema),
    devices: await parseList('devices', deviceSchema),
    sourceRecords: await parseList('sourceRecords', sourceRecordSchema),
    deviceScores: await parseList('deviceScores', deviceScoreSchema),
    links: await parseList('links', linkSchema),
    routes: await parseList('routes', routeSchema),
    networks: await parseList('networks', networkSchema),
    fabrics: await parseList('fabrics', fabricSchema),
    changeEvents: await parseList('changeEvents', changeEventSchema),
    findings: await parseList('findings', findingSchema),
    formerDeviceNames: parseField('formerDeviceNames', formerDeviceNamesSchema),
  };
  assertConsistentIds(report);
  return report;
}
