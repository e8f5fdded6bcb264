import type { Finding } from '@/lib/model/finding';

import { createFinding, type FindingRule } from '../finding-context';

export const findFabricTableFull: FindingRule = ({ devices }) => {
  const findings: Finding[] = [];
  devices.forEach(({ id, fabricSlots }) => {
    const usedCount = fabricSlots?.usedCount;
    const supportedCount = fabricSlots?.supportedCount;
    if (!usedCount || !supportedCount || usedCount < supportedCount) return;
    findings.push(
      createFinding('fabric_table_full', 'warning', {
        culpritDeviceIds: [id],
        evidence: [{ kind: 'fabric_slots', usedCount, supportedCount }],
      }),
    );
  });
  return findings;
};
