import type { Device } from '@/lib/model/device';
import { groupLinksByTarget } from '@/lib/model/report-index';

import {
  createFinding,
  explainOutages,
  type FindingContext,
  type FindingRule,
  listUnexplainedOutages,
} from '../finding-context';
import { listOfflineDependents } from '../offline-dependents';

/** A border router with a hidden address is one of its network's stand-ins. */
function listRadios(context: FindingContext, borderRouter: Device): Device[] {
  if (groupLinksByTarget(context.links).has(borderRouter.id)) return [borderRouter];
  return context.devices.filter(
    (device) => device.possibleBorderRouter && device.networkId === borderRouter.networkId,
  );
}

function listLostDevices(
  context: FindingContext,
  borderRouter: Device,
  remainingCount: number,
): Device[] {
  if (remainingCount > 0) {
    return listRadios(context, borderRouter).flatMap((radio) =>
      listOfflineDependents(context, radio),
    );
  }
  return listUnexplainedOutages(context).filter(
    (device) => device.networkId === borderRouter.networkId && !device.isBorderRouter,
  );
}

/** A device that a scan already missed while the border router was up has its own cause. */
function failedEarlier(device: Device, borderRouter: Device): boolean {
  const upAt = borderRouter.lastSeenAt ?? 0;
  return device.createdAt <= upAt && (device.lastSeenAt ?? 0) < upAt;
}

export const findBorderRouterDown: FindingRule = (context) =>
  context.offlineDevices
    .filter((device) => device.isBorderRouter)
    .map((borderRouter) => {
      const { id: deviceId, networkId } = borderRouter;
      const remainingCount = context.devices.filter(
        (device) =>
          device.isBorderRouter && device.networkId === networkId && device.reachable !== false,
      ).length;
      const lostIds = listLostDevices(context, borderRouter, remainingCount)
        .filter((device) => !failedEarlier(device, borderRouter))
        .map((device) => device.id);
      const affectedDeviceIds = explainOutages(context, [deviceId, ...lostIds]).slice(1);
      const dependentCount = affectedDeviceIds.length;
      return createFinding('border_router_down', dependentCount > 0 ? 'problem' : 'warning', {
        culpritDeviceIds: [deviceId],
        affectedDeviceIds,
        evidence: [
          { kind: 'not_announced', deviceId, remainingBorderRouterCount: remainingCount },
          ...(dependentCount > 0
            ? [{ kind: 'dependents_unreachable', deviceId, dependentCount } as const]
            : []),
        ],
      });
    });
