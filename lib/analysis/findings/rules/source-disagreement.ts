import { SOURCE_KINDS } from '@/lib/model/record';
import { groupRecordsByDevice } from '@/lib/model/report-index';
import { listUnique } from '@/lib/util/collections';

import { createFinding, type FindingRule } from '../finding-context';

export const findSourceDisagreement: FindingRule = ({ sourceRecords, explainedOutageIds }) => {
  const failedRecords = sourceRecords.filter(
    (record) =>
      record.reachable === false &&
      !record.stale &&
      !record.leftover &&
      record.kind !== 'border_router' &&
      !explainedOutageIds.has(record.deviceId),
  );
  return SOURCE_KINDS.flatMap((failingSource) => {
    const reachingRecords = failedRecords
      .filter((record) => record.source === failingSource)
      .flatMap((record) => groupRecordsByDevice(sourceRecords).get(record.deviceId) ?? [])
      .filter((record) => record.reachable && !record.stale && record.source !== failingSource);
    const reachingSource = reachingRecords[0]?.source;
    const affectedDeviceIds = listUnique(reachingRecords.map((record) => record.deviceId));
    if (!reachingSource || affectedDeviceIds.every((id) => explainedOutageIds.has(id))) return [];
    affectedDeviceIds.forEach((id) => explainedOutageIds.add(id));
    return createFinding('source_disagreement', 'warning', {
      subject: failingSource,
      affectedDeviceIds,
      evidence: [
        {
          kind: 'source_disagreement',
          reachingSource,
          failingSource,
          deviceCount: affectedDeviceIds.length,
        },
      ],
    });
  });
};
