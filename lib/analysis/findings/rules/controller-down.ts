import { isWifiOrEthernet } from '@/lib/model/record';

import { THRESHOLDS } from '../../thresholds';
import { createFinding, explainOutages, type FindingRule, isUnreached } from '../finding-context';

export const findControllerDown: FindingRule = (context) =>
  [...context.nodeRecordsBySource].flatMap(([source, records]) => {
    if (records.length < THRESHOLDS.outageMinNodeCount) return [];
    if (!records.every((record) => isUnreached(context, record))) return [];
    const deviceIds = records.map((record) => record.deviceId);
    const ipNodeCount = deviceIds.filter((id) =>
      isWifiOrEthernet(context.devicesById.get(id)?.transport ?? null),
    ).length;
    // Thread nodes alone point at the mesh. A source that gives no transports leaves only the controller.
    if (
      ipNodeCount === 0 &&
      deviceIds.some((id) => context.devicesById.get(id)?.transport === 'thread')
    )
      return [];
    // The home service and the phone's Matter reads share one controller.
    if (deviceIds.every((id) => context.explainedOutageIds.has(id))) return [];
    return createFinding('controller_down', 'problem', {
      subject: source,
      affectedDeviceIds: explainOutages(context, deviceIds),
      evidence: [{ kind: 'all_nodes_unreachable', source, nodeCount: records.length, ipNodeCount }],
    });
  });
