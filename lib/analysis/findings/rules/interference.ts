import type { FindingEvidence } from '@/lib/model/finding-evidence';
import { groupLinksByReporter } from '@/lib/model/report-index';
import type { DeviceScore } from '@/lib/model/score';

import { THRESHOLDS } from '../../thresholds';
import { isLosingMessages } from '../../topology/link-quality';
import { listCurrentDependentIds } from '../../topology/weak-links';
import { createFinding, type FindingContext, type FindingRule } from '../finding-context';

function findMessageLoss(context: FindingContext, deviceId: string): FindingEvidence | null {
  const links = groupLinksByReporter(context.links).get(deviceId);
  if (!links?.some(isLosingMessages)) return null;
  // Messages to an unreachable neighbour are lost whatever the channel is like.
  const strongLinks = links.filter(
    (link) => link.lqi === 3 && context.devicesById.get(link.toDeviceId)?.reachable !== false,
  );
  const lossyCount = strongLinks.filter(isLosingMessages).length;
  return lossyCount >= THRESHOLDS.interferenceMinLinkCount && lossyCount > strongLinks.length / 2
    ? { kind: 'lossy_strong_links', deviceId, lossyCount, strongCount: strongLinks.length }
    : null;
}

function findBusyChannel({
  deviceId,
  evidence: { transmitSample },
}: DeviceScore): FindingEvidence | null {
  if (!transmitSample || transmitSample.totalCount < THRESHOLDS.minTransmitSampleCount) return null;
  const { totalCount, busyChannelCount, ccaCount } = transmitSample;
  const busyRate = busyChannelCount / totalCount;
  if (busyRate <= THRESHOLDS.busyChannelRate) return null;
  return {
    kind: 'busy_channel',
    deviceId,
    busyRate,
    ccaRate: ccaCount === null ? null : ccaCount / totalCount,
  };
}

export const findInterference: FindingRule = (context) => {
  const findings: ReturnType<FindingRule> = [];
  context.deviceScores.forEach((score) => {
    const { deviceId } = score;
    if (score.reachable === false) return;
    const messageLoss = findMessageLoss(context, deviceId);
    const busyChannel = findBusyChannel(score);
    if (!messageLoss && !busyChannel) return;
    context.explainedMessageLossIds.add(deviceId);
    context.explainedDropIds.add(deviceId);
    findings.push(
      createFinding('interference', 'problem', {
        culpritDeviceIds: [deviceId],
        affectedDeviceIds: listCurrentDependentIds(context, deviceId),
        evidence: [messageLoss, busyChannel].filter((evidence) => evidence !== null),
      }),
    );
  });
  return findings;
};
