import { isWifiOrEthernet } from '@/lib/model/record';
import { groupBy } from '@/lib/util/collections';

import { THRESHOLDS } from '../../thresholds';
import { createFinding, explainOutages, type FindingRule, isUnreached } from '../finding-context';

export const findThreadUnreachable: FindingRule = (context) =>
  [...context.nodeRecordsBySource].flatMap(([source, sourceRecords]) => {
    const { devicesById, explainedOutageIds } = context;
    const recordsByNetwork = groupBy(sourceRecords, ({ deviceId }) => {
      const device = devicesById.get(deviceId);
      return device?.transport === 'thread' ? device.networkId : null;
    });
    return [...recordsByNetwork].flatMap(([networkId, records]) => {
      if (!records.every((record) => isUnreached(context, record))) return [];
      const deviceIds = records
        .map((record) => record.deviceId)
        .filter((id) => !explainedOutageIds.has(id));
      if (deviceIds.length < THRESHOLDS.outageMinNodeCount) return [];
      const reachableIpNodeCount = sourceRecords.filter(
        (record) =>
          record.reachable && isWifiOrEthernet(devicesById.get(record.deviceId)?.transport ?? null),
      ).length;
      return createFinding('thread_unreachable', 'problem', {
        subject: `${source}:${networkId}`,
        affectedDeviceIds: explainOutages(context, deviceIds),
        evidence: [
          {
            kind: 'thread_nodes_unreachable',
            source,
            nodeCount: records.length,
            reachableIpNodeCount,
          },
        ],
      });
    });
  });
