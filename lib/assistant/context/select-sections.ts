import { type Device, listIdentifiedDevices } from '@/lib/model/device';
import type { FindingKind } from '@/lib/model/finding';
import { indexDevices } from '@/lib/model/report-index';
import { listUnique } from '@/lib/util/collections';
import * as connectionFacts from '@/lib/wording/facts/connection-facts';
import * as deviceFacts from '@/lib/wording/facts/device-facts';
import * as deviceLists from '@/lib/wording/facts/device-lists';
import { createSection, type FactScope, type FactSection } from '@/lib/wording/facts/fact-section';
import * as homeLists from '@/lib/wording/facts/home-lists';
import * as meshLists from '@/lib/wording/facts/mesh-lists';

import type { Query } from '../question/interpret-question';
import { type Topic, TOPICS } from '../topics';
import type { QuotedReport } from './quoted-report';

/** Up to this many devices are each described in full. More are covered by lists. */
const MAX_PROFILE_COUNT = 3;

type ListBuilder = (scope: FactScope) => FactSection;

interface TopicFacts {
  /** The answer for one device, beside its status and findings. */
  fact?: deviceFacts.DeviceFact;
  /** The answer for several devices or the whole home. */
  lists: ListBuilder[];
  backgroundLists?: ListBuilder[];
  findingKinds?: FindingKind[];
}

const FACTS_BY_TOPIC: Record<Topic, TopicFacts> = {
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
    backgroundLists: [meshLists.listWeakestSignals],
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
    backgroundLists: [deviceLists.listLowestScores],
  },
  inventory: { lists: [deviceLists.listDevices, homeLists.describeInventory] },
};

/** In every context, so that a misread topic still leaves the model the main facts. */
const OVERVIEW_LISTS: ListBuilder[] = [
  homeLists.listFindings,
  deviceLists.listOffline,
  homeLists.listGrades,
  homeLists.describeInventory,
  homeLists.listSources,
];

export interface SelectedSections {
  /** They answer the question. */
  main: FactSection[];
  background: FactSection[];
}

function selectProfiles(scope: FactScope, topics: readonly Topic[]): SelectedSections {
  const { report, devices } = scope;
  const listFacts = (factTopics: readonly Topic[]): deviceFacts.DeviceFact[] =>
    listUnique(factTopics.flatMap((topic) => FACTS_BY_TOPIC[topic].fact ?? []));
  const mainFacts = listFacts(topics);
  const otherFacts = listFacts(TOPICS).filter((fact) => !mainFacts.includes(fact));
  const createProfile = (
    summary: string,
    device: Device,
    facts: deviceFacts.DeviceFact[],
  ): FactSection => createSection(summary, facts, (describeFact) => describeFact(report, device));
  return {
    main: [
      ...devices.map((device) =>
        createProfile(deviceFacts.describeStatusFact(report, device), device, mainFacts),
      ),
      homeLists.listFindings(scope),
    ],
    background: devices.map((device) =>
      createProfile(`${device.displayName}:`, device, otherFacts),
    ),
  };
}

function hasItems(section: FactSection): boolean {
  return section.itemCount > 0;
}

function listFindingKinds(topics: readonly Topic[]): FindingKind[] {
  return topics.flatMap((topic) => FACTS_BY_TOPIC[topic].findingKinds ?? []);
}

function selectLists(scope: FactScope, topics: readonly Topic[], query: Query): SelectedSections {
  const facts = topics.map((topic) => FACTS_BY_TOPIC[topic]);
  const backgroundLists = [
    ...query.secondaryTopics.flatMap((topic) => FACTS_BY_TOPIC[topic].lists),
    ...facts.flatMap((entry) => entry.backgroundLists ?? []),
    ...(scope.isWholeHome
      ? []
      : [deviceLists.listDevices, homeLists.listFindings, meshLists.listWeakConnections]),
  ];
  return {
    main: [
      ...facts.flatMap((entry) => entry.lists).map((buildList) => buildList(scope)),
      ...[homeLists.listFindings(scope, listFindingKinds(topics))].filter(hasItems),
    ],
    background: backgroundLists.map((buildList) => buildList(scope)),
  };
}

/** The sections that bear on `query`, most relevant first. A section may occur more than once. */
export function selectSections(quoted: QuotedReport, query: Query): SelectedSections {
  const { report, roomsByDeviceId } = quoted;
  const homeScope: FactScope = {
    report,
    devices: listIdentifiedDevices(report.devices),
    isWholeHome: true,
    getRoom: (device) => roomsByDeviceId.get(device.id) ?? null,
  };
  const devices = query.deviceIds.flatMap((id) => indexDevices(report.devices).get(id) ?? []);
  const scope = devices.length > 0 ? { ...homeScope, devices, isWholeHome: false } : homeScope;
  const topics: Topic[] = query.topics.length > 0 ? query.topics : ['health'];
  const { main, background } =
    scope.isWholeHome || devices.length > MAX_PROFILE_COUNT
      ? selectLists(scope, topics, query)
      : selectProfiles(scope, topics);
  const overview = OVERVIEW_LISTS.map((buildList) => buildList(homeScope));
  const findingKinds = scope.isWholeHome ? listFindingKinds(topics) : [];
  const evidence = [
    homeLists.listFindingEvidence(scope, findingKinds.length > 0 ? findingKinds : undefined),
  ].filter(hasItems);
  if (!query.asksForCause) return { main, background: [...background, ...overview, ...evidence] };
  // A follow-up has already been given the main facts, so its evidence comes first.
  return {
    main: query.previousQuestion ? [...evidence, ...main] : [...main, ...evidence],
    background: [...background, ...overview],
  };
}
