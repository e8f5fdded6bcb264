import { type Finding, FINDING_KINDS, type FindingKind, SEVERITIES } from '@/lib/model/finding';

import { createFindingContext, type FindingInput, type FindingRule } from './finding-context';
import { findBorderRouterDown } from './rules/border-router-down';
import { findControllerDown } from './rules/controller-down';
import { findDeviceOffline } from './rules/device-offline';
import { findDroppingTogether } from './rules/dropping-together';
import { findFabricTableFull } from './rules/fabric-table-full';
import { findFlapping } from './rules/flapping';
import { findInterference } from './rules/interference';
import { findLeftoverPairing } from './rules/leftover-pairing';
import { findRebooting } from './rules/rebooting';
import { findRouterDown } from './rules/router-down';
import { findSeparateNetworks } from './rules/separate-networks';
import { findSinglePointsOfFailure } from './rules/single-point-of-failure';
import { findSourceDisagreement } from './rules/source-disagreement';
import { findSplitNetwork } from './rules/split-network';
import { findThreadUnreachable } from './rules/thread-unreachable';
import { findWeakLinksInUse } from './rules/weak-link-in-use';

const RULES: Record<FindingKind, FindingRule> = {
  controller_down: findControllerDown,
  border_router_down: findBorderRouterDown,
  thread_unreachable: findThreadUnreachable,
  split_network: findSplitNetwork,
  router_down: findRouterDown,
  dropping_together: findDroppingTogether,
  rebooting: findRebooting,
  interference: findInterference,
  weak_link_in_use: findWeakLinksInUse,
  device_offline: findDeviceOffline,
  flapping: findFlapping,
  source_disagreement: findSourceDisagreement,
  separate_networks: findSeparateNetworks,
  fabric_table_full: findFabricTableFull,
  leftover_pairing: findLeftoverPairing,
  single_point_of_failure: findSinglePointsOfFailure,
};

/** Runs every rule in order of precedence. Sorts by severity, then kind, then devices affected. */
export function findFindings(input: FindingInput): Finding[] {
  const context = createFindingContext(input);
  const findings = FINDING_KINDS.flatMap((kind) =>
    RULES[kind](context).sort(
      (first, second) => second.affectedDeviceIds.length - first.affectedDeviceIds.length,
    ),
  );
  return SEVERITIES.flatMap((severity) =>
    findings.filter((finding) => finding.severity === severity),
  );
}
