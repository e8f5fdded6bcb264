import type { Finding } from '@/lib/model/finding';

import { THRESHOLDS } from '../../thresholds';
import { createFinding, type FindingRule } from '../finding-context';
import { findHomeWideDrops, omitHomeWideDrops } from '../home-wide-drops';
import { createSharedRiseLookup } from '../shared-rise';

const { flappingMinDropCount } = THRESHOLDS;

export const findFlapping: FindingRule = (context) => {
  const candidates = context.deviceScores.filter(
    ({ deviceId, evidence }) =>
      Math.max(evidence.dropTimes.length, evidence.detachCount) >= flappingMinDropCount &&
      !context.explainedDropIds.has(deviceId) &&
      !context.explainedOutageIds.has(deviceId),
  );
  if (candidates.length === 0) return [];

  // Every node detaches when the mesh re-forms, as after a leader's update.
  const getSharedDetachCount = createSharedRiseLookup(
    context,
    'detachCount',
    (device) => device.partitionId !== null,
  );
  const findings: Finding[] = [];
  const homeWideIds: string[] = [];
  for (const { deviceId, evidence } of candidates) {
    const { dropTimes, detachCount } = evidence;
    const ownCount = Math.max(
      omitHomeWideDrops(context, dropTimes).length,
      detachCount - getSharedDetachCount(deviceId),
    );
    if (ownCount >= flappingMinDropCount) {
      findings.push(
        createFinding('flapping', 'warning', {
          culpritDeviceIds: [deviceId],
          evidence: [{ kind: 'drops', dropCount: dropTimes.length, detachCount }],
        }),
      );
    } else if (dropTimes.length >= flappingMinDropCount) {
      homeWideIds.push(deviceId);
    }
  }

  const dropCount = findHomeWideDrops(context).length;
  if (dropCount >= flappingMinDropCount && homeWideIds.length > 0) {
    findings.unshift(
      createFinding('flapping', 'warning', {
        affectedDeviceIds: homeWideIds,
        evidence: [{ kind: 'home_wide_drops', dropCount, deviceCount: homeWideIds.length }],
      }),
    );
  }
  return findings;
};
