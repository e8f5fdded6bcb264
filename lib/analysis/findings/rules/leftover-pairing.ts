import { groupBy, listUnique } from '@/lib/util/collections';

import { createFinding, type FindingRule } from '../finding-context';

export const findLeftoverPairing: FindingRule = ({ sourceRecords }) =>
  [...groupBy(sourceRecords, (record) => (record.leftover ? record.deviceId : null))].map(
    ([deviceId, twins]) =>
      createFinding('leftover_pairing', 'note', {
        culpritDeviceIds: [deviceId],
        evidence: listUnique(twins.map((twin) => twin.source)).map((source) => ({
          kind: 'dead_twin',
          source,
        })),
      }),
  );
