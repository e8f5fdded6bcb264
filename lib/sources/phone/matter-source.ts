import type { ObservedRecord } from '@/lib/model/record';
import type { HomeSource } from '@/lib/model/source';

import type { HomeBridge } from './home-bridge';
import { loadHome } from './load-home';
import { buildNodeRecords, type NodeResult } from './node-records';
import { type NodePlan, planNodeReads } from './plan-node-reads';
import { readDevices } from './read-devices';
import { DEFAULT_READ_TIMINGS, type ReadTimings, readWithTimeout } from './read-limits';
import { type NodeReading, readNode } from './read-node';
import { listRefusalIssues } from './refusal-issues';

const SKIPPED_READING: NodeReading = {
  attributes: {},
  isBridge: false,
  outcomesByClusterId: new Map(),
};

/** A node that was never read may be sleepy. One that Apple Home lists as unreachable gets no extra time. */
function getReadTimeoutMs(plan: NodePlan, timings: ReadTimings): number {
  const mayBeSleepy = plan.isSleepy || !plan.knownRecord?.transport;
  return mayBeSleepy && plan.isReachableInHomeKit
    ? timings.sleepyReadTimeoutMs
    : timings.readTimeoutMs;
}

/** Live diagnostics of the Matter nodes in Apple Home, read through its shared controller. */
export function createMatterSource(
  bridge: HomeBridge,
  timings: ReadTimings = DEFAULT_READ_TIMINGS,
): HomeSource {
  return {
    channel: 'matter',
    async fetchRecords(signal, options = {}) {
      const { knownRecords = [], selectedHomeId = null, skipSleepyDevices, onProgress } = options;
      const home = await loadHome(bridge, selectedHomeId, timings.reachabilityDelayMs, signal);
      const { homeId } = home;

      async function executePlan(plan: NodePlan): Promise<NodeResult> {
        if (plan.isSleepy && skipSleepyDevices) return { plan, reading: SKIPPED_READING };
        const nodeId = BigInt(`0x${plan.nodeId}`).toString();
        const reading = await readNode(
          (path) =>
            readWithTimeout(
              () => bridge.readAttributes({ homeId, nodeId, ...path }),
              getReadTimeoutMs(plan, timings),
              signal,
            ),
          plan.hasBridgedAccessories,
        );
        return { plan, reading };
      }

      const plans = planNodeReads(home, knownRecords);
      // Each node is decoded as it arrives, which keeps every task short.
      const readAndDecode = async (
        plan: NodePlan,
      ): Promise<NodeResult & { records: ObservedRecord[] }> => {
        const result = await executePlan(plan);
        return { ...result, records: buildNodeRecords(homeId, result) };
      };
      const results = await readDevices(plans, readAndDecode, signal, onProgress);
      return {
        records: results.flatMap((result) => result.records),
        listedKinds: ['node', 'bridged'],
        issues: listRefusalIssues(results),
      };
    },
  };
}
