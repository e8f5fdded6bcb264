import { type Device, isRouter } from '@/lib/model/device';
import { isWifiOrEthernet } from '@/lib/model/record';

import { THRESHOLDS } from '../../thresholds';
import { listCurrentDependentIds } from '../../topology/weak-links';
import { createFinding, type FindingRule } from '../finding-context';
import { createSharedRiseLookup } from '../shared-rise';

function isMainsNode(device: Device): boolean {
  return device.isMatterNode && (isRouter(device) || isWifiOrEthernet(device.transport));
}

export const findRebooting: FindingRule = (context) => {
  const candidates = context.deviceScores.filter(
    (score) => score.evidence.rebootCount >= THRESHOLDS.rebootingMinCount,
  );
  if (candidates.length === 0) return [];
  // A power cut restarts every mains device, and is no one device's fault.
  const getSharedRise = createSharedRiseLookup(context, 'rebootCount', isMainsNode);
  return candidates.flatMap(({ deviceId, evidence: { rebootCount } }) => {
    const sharedRebootCount = getSharedRise(deviceId);
    const isExplained =
      context.explainedDropIds.has(deviceId) || context.explainedOutageIds.has(deviceId);
    if (isExplained || rebootCount - sharedRebootCount < THRESHOLDS.rebootingMinCount) return [];
    context.explainedDropIds.add(deviceId);
    const bootReason = context.devicesById.get(deviceId)?.bootReason ?? null;
    return createFinding('rebooting', bootReason === 'power_on' ? 'note' : 'problem', {
      culpritDeviceIds: [deviceId],
      affectedDeviceIds: listCurrentDependentIds(context, deviceId),
      evidence: [{ kind: 'reboots', rebootCount, sharedRebootCount, bootReason }],
    });
  });
};
