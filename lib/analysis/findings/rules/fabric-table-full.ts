import { isFabricTableFull } from '@/lib/model/device';

import { createFinding, type FindingRule } from '../finding-context';

export const findFabricTableFull: FindingRule = ({ devices }) =>
  devices.flatMap(({ id, fabricSlots }) => {
    if (!isFabricTableFull(fabricSlots)) return [];
    const { usedCount, supportedCount } = fabricSlots;
    return createFinding('fabric_table_full', 'warning', {
      culpritDeviceIds: [id],
      evidence: [{ kind: 'fabric_slots', usedCount, supportedCount }],
    });
  });
