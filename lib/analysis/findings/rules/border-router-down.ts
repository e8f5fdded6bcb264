import { type Device, isRouter } from '@/lib/model/device';
import { groupLinksByTarget } from '@/lib/model/report-index';

import {
  createFinding,
  explainOutages,
  type FindingContext,
  type FindingRule,
  listUnexplainedOutages,
} from '../finding-context';
import { listOfflineDependents } from '../offline-dependents';

/** A border router with a hidden address is one of its network's unidentified routers. */
function listRadios(context: FindingContext, borderRouter: Device): Device[] {
  if (groupLinksByTarget(context.links).has(borderRouter.id)) return [borderRouter];
  const unidentifiedRouters = context.devices.filter(
    (device) =>
      device.unidentified && isRouter(device) && device.networkId === borderRouter.networkId,
  );
  return [borderRouter, ...unidentifiedRouters];
}

/** A device that a scan already missed while the border router was up has its own cause. */
function hasFailedEarlier(device: Device, borderRouter: Device): boolean {
  const upAt = borderRouter.lastSeenAt ?? 0;
  return device.createdAt <= upAt && (device.lastSeenAt ?? 0) < upAt;
}

function countRemaining({ devices }: FindingContext, { networkId }: Device): number {
  return devices.filter(
    (device) =>
      device.isBorderRouter && device.networkId === networkId && device.reachable !== false,
  ).length;
}

function explainLosses(context: FindingContext, borderRouter: Device, devices: Device[]): string[] {
  const lostDevices = devices.filter((device) => !hasFailedEarlier(device, borderRouter));
  return explainOutages(
    context,
    lostDevices.map((device) => device.id),
  );
}

export const findBorderRouterDown: FindingRule = (context) => {
  const borderRouters = context.offlineDevices.filter((device) => device.isBorderRouter);
  // Each takes the devices on its own routes first, in case several are down.
  const routedLosses = borderRouters.map((borderRouter) => [
    ...explainOutages(context, [borderRouter.id]).slice(1),
    ...explainLosses(
      context,
      borderRouter,
      listRadios(context, borderRouter).flatMap((radio) => listOfflineDependents(context, radio)),
    ),
  ]);
  return borderRouters.map((borderRouter, index) => {
    const { id: deviceId, networkId } = borderRouter;
    const remainingCount = countRemaining(context, borderRouter);
    const otherLosses =
      remainingCount > 0
        ? []
        : listUnexplainedOutages(context).filter((device) => device.networkId === networkId);
    const affectedDeviceIds = [
      ...(routedLosses[index] ?? []),
      ...explainLosses(context, borderRouter, otherLosses),
    ];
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
};
