import type { FindingEvidence } from '@/lib/model/finding-evidence';

const DEVICE_ID_FIELD = /^deviceId$|DeviceId$/;

/** The fields of `evidence` that hold a device id, by the naming rule of `findingEvidenceSchema`. */
export function listDeviceIdEntries(evidence: FindingEvidence): [field: string, id: string][] {
  return Object.entries(evidence).filter((entry): entry is [string, string] =>
    DEVICE_ID_FIELD.test(entry[0]),
  );
}
