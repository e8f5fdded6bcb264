import { groupBy, listUnique } from '@/lib/util/collections';

import { createFinding, type FindingRule } from '../finding-context';

export const findLeftoverPairing: FindingRule = ({ sourceRecords }) =>
  [...groupBy(sourceRecords, (record) => (record.leftover ? record.deviceId : null))].map(
    ([deviceId, duplicateRecords]) =>
      createFinding('leftover_pairing', 'note', {
        culpritDeviceIds: [deviceId],
        evidence: listUnique(duplicateRecords.map((duplicate) => duplicate.source)).map(
          (source) => ({
            kind: 'unreachable_duplicate',
            source,
          }),
        ),
      }),
  );
