import type { FindingKind } from '@/lib/model/finding';
import * as connectionFacts from '@/lib/wording/facts/connection-facts';
import * as deviceFacts from '@/lib/wording/facts/device-facts';
import * as deviceLists from '@/lib/wording/facts/device-lists';
import type { FactScope, FactSection } from '@/lib/wording/facts/fact-section';
import * as homeLists from '@/lib/wording/facts/home-lists';
import * as meshLists from '@/lib/wording/facts/mesh-lists';

import type { Topic } from '../topics';

export type ListBuilder = (scope: FactScope) => FactSection;

interface TopicFacts {
  /** The answer for one device, beside its status and findings. */
  fact?: deviceFacts.DeviceFact;
  /** The answer for several devices or the whole home. */
  lists: ListBuilder[];
  /** A ranking whose start is added as background. */
  supplement?: ListBuilder;
  findingKinds?: FindingKind[];
}

export const FACTS_BY_TOPIC: Record<Topic, TopicFacts> = {
  dependents: {
    fact: connectionFacts.describeDependentsFact,
    lists: [meshLists.listBusiestRouters],
    findingKinds: ['single_point_of_failure'],
  },
  battery: { fact: deviceFacts.describeBatteryFact, lists: [deviceLists.listBatteries] },
  changes: { fact: deviceFacts.describeChangesFact, lists: [homeLists.listChanges] },
  stability: {
    fact: deviceFacts.describeStabilityFact,
    lists: [deviceLists.listUnstable],
    findingKinds: ['dropping_together', 'rebooting', 'flapping'],
  },
  offline: {
    fact: deviceFacts.describeLastSeenFact,
    lists: [deviceLists.listOffline],
    findingKinds: [
      'controller_down',
      'border_router_down',
      'thread_unreachable',
      'router_down',
      'device_offline',
      'source_disagreement',
    ],
  },
  strongest_signal: {
    fact: connectionFacts.describeNeighborsFact,
    lists: [meshLists.listStrongestSignals],
  },
  signal: {
    fact: connectionFacts.describeSignalFact,
    lists: [meshLists.listWeakConnections],
    supplement: meshLists.listWeakestSignals,
    findingKinds: ['interference', 'weak_link_in_use'],
  },
  fabrics: {
    fact: deviceFacts.describePairingFact,
    lists: [meshLists.listFabrics],
    findingKinds: ['fabric_table_full', 'leftover_pairing'],
  },
  certification: {
    fact: deviceFacts.describeCertificationFact,
    lists: [deviceLists.listCertifications],
  },
  route: { fact: connectionFacts.describeRouteFact, lists: [meshLists.listRoutes] },
  networks: {
    fact: connectionFacts.describeNetworkFact,
    lists: [meshLists.listNetworks],
    findingKinds: ['split_network', 'separate_networks'],
  },
  matching: {
    fact: deviceFacts.describeSourcesFact,
    lists: [deviceLists.listUnmatched, deviceLists.listUnidentified],
    findingKinds: ['leftover_pairing'],
  },
  product: { fact: deviceFacts.describeProductFact, lists: [deviceLists.listProducts] },
  rooms: { lists: [homeLists.listRooms] },
  lowest_score: { fact: deviceFacts.describeStabilityFact, lists: [deviceLists.listLowestScores] },
  highest_score: { lists: [deviceLists.listHighestScores] },
  problems: { lists: [homeLists.listFindings, deviceLists.listNeedingAttention] },
  scan: { fact: deviceFacts.describeSourcesFact, lists: [homeLists.listSources] },
  health: {
    fact: deviceFacts.describeStabilityFact,
    lists: [
      (scope) => (scope.isWholeHome ? homeLists.listGrades : deviceLists.listDevices)(scope),
      homeLists.listFindings,
    ],
    supplement: deviceLists.listLowestScores,
  },
  inventory: { lists: [deviceLists.listDevices, homeLists.describeInventory] },
};
