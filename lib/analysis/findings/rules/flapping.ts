import type { Finding } from '@/lib/model/finding';
import { indexScores } from '@/lib/model/report-index';
import type { DeviceScore } from '@/lib/model/score';
import { groupBy } from '@/lib/util/collections';

import { THRESHOLDS } from '../../thresholds';
import { createFinding, type FindingContext, type FindingRule } from '../finding-context';
import { findHomeWideDrops, omitHomeWideDrops } from '../home-wide-drops';
import { createSharedRiseLookup } from '../shared-rise';

const { flappingMinDropCount } = THRESHOLDS;

/** The device's bridge, if that accounts for its drops. */
function findDroppingBridgeId(
  context: FindingContext,
  { deviceId, evidence }: DeviceScore,
): string | null {
  const bridgeId = context.devicesById.get(deviceId)?.bridgeDeviceId;
  if (!bridgeId) return null;
  const bridgeDropCount =
    indexScores(context.deviceScores).get(bridgeId)?.evidence.dropTimes.length ?? 0;
  return evidence.dropTimes.length <= bridgeDropCount ? bridgeId : null;
}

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
  const candidatesByCause = groupBy(
    candidates,
    (score) => findDroppingBridgeId(context, score) ?? score.deviceId,
  );
  for (const { deviceId, evidence } of candidates) {
    const causedScores = candidatesByCause.get(deviceId);
    if (!causedScores) continue;
    const { dropTimes, detachCount } = evidence;
    const ownCount = Math.max(
      omitHomeWideDrops(context, dropTimes).length,
      detachCount - getSharedDetachCount(deviceId),
    );
    if (ownCount >= flappingMinDropCount) {
      findings.push(
        createFinding('flapping', 'warning', {
          culpritDeviceIds: [deviceId],
          affectedDeviceIds: causedScores
            .map((score) => score.deviceId)
            .filter((id) => id !== deviceId),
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
