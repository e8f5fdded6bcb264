import { type Device, listIdentifiedDevices } from '@/lib/model/device';
import type { FindingKind } from '@/lib/model/finding';
import { indexDevices } from '@/lib/model/report-index';
import { listUnique } from '@/lib/util/collections';
import { describeStatusFact, type DeviceFact } from '@/lib/wording/facts/device-facts';
import { listDevices, listNeedingAttention, listOffline } from '@/lib/wording/facts/device-lists';
import {
  createSection,
  type FactScope,
  type FactSection,
  limitItems,
} from '@/lib/wording/facts/fact-section';
import {
  describeInventory,
  listChanges,
  listFindingEvidence,
  listFindings,
  listGrades,
  listSources,
} from '@/lib/wording/facts/home-lists';
import { listNetworks, listWeakConnections } from '@/lib/wording/facts/mesh-lists';

import type { Query } from '../question/interpret-question';
import { type Topic, TOPICS } from '../topics';
import type { QuotedReport } from './quoted-report';
import { FACTS_BY_TOPIC, type ListBuilder } from './topic-facts';

/** Up to this many devices are each described in full. More are covered by lists. */
const MAX_PROFILE_COUNT = 3;
const MAX_SUPPLEMENT_ITEM_COUNT = 4;

/** They fill what space is left, so that a misread topic still leaves the model the main facts. */
const OVERVIEW_LISTS: [buildList: ListBuilder, maxItemCount: number][] = [
  [listGrades, 4],
  [listFindings, 6],
  [listWeakConnections, 2],
  [listOffline, 12],
  [listNetworks, 4],
  [listChanges, 12],
  [listNeedingAttention, 12],
  [describeInventory, 0],
  [listSources, 6],
];

export interface SelectedSections {
  /** They answer the question. */
  main: FactSection[];
  /** They answer another reading of the question, and get space on equal terms. */
  related: FactSection[];
  /** In order of precedence. */
  background: FactSection[];
}

function hasItems(section: FactSection): boolean {
  return section.itemCount > 0;
}

function listFindingKinds(topics: readonly Topic[]): FindingKind[] {
  return topics.flatMap((topic) => FACTS_BY_TOPIC[topic].findingKinds ?? []);
}

function listDeviceFacts(topics: readonly Topic[]): DeviceFact[] {
  return listUnique(topics.flatMap((topic) => FACTS_BY_TOPIC[topic].fact ?? []));
}

function selectProfiles(scope: FactScope, topics: readonly Topic[]): SelectedSections {
  const { report, devices } = scope;
  const mainFacts = listDeviceFacts(topics);
  const otherFacts = listDeviceFacts(TOPICS).filter((fact) => !mainFacts.includes(fact));
  const createProfile = (summary: string, device: Device, facts: DeviceFact[]): FactSection =>
    createSection(summary, facts, (describeFact) => describeFact(report, device));
  return {
    main: [
      ...devices.map((device) =>
        createProfile(describeStatusFact(report, device), device, mainFacts),
      ),
      listFindings(scope),
    ],
    related: devices.map((device) => createProfile(`${device.displayName}:`, device, otherFacts)),
    background: [],
  };
}

function buildTopicLists(scope: FactScope, topics: readonly Topic[]): FactSection[] {
  return [
    ...topics.flatMap((topic) => FACTS_BY_TOPIC[topic].lists).map((buildList) => buildList(scope)),
    ...[listFindings(scope, listFindingKinds(topics))].filter(hasItems),
  ];
}

function selectLists(scope: FactScope, topics: readonly Topic[], query: Query): SelectedSections {
  const backgroundLists = scope.isWholeHome ? [] : [listFindings, listWeakConnections, listDevices];
  return {
    main: buildTopicLists(scope, topics),
    related: buildTopicLists(scope, query.secondaryTopics).map(limitItems),
    background: backgroundLists.map((buildList) => limitItems(buildList(scope))),
  };
}

/** The sections that bear on `query`. A section may occur more than once. */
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
  const { main, related, background } =
    scope.isWholeHome || devices.length > MAX_PROFILE_COUNT
      ? selectLists(scope, topics, query)
      : selectProfiles(scope, topics);

  const overview = OVERVIEW_LISTS.map(([buildList, maxItemCount]) => ({
    ...buildList(homeScope),
    maxItemCount,
  }));
  const supplements = topics
    .flatMap((topic) => FACTS_BY_TOPIC[topic].supplement?.(scope) ?? [])
    .map((section) => ({ ...section, maxItemCount: MAX_SUPPLEMENT_ITEM_COUNT }));
  const findingKinds = scope.isWholeHome ? listFindingKinds(topics) : [];
  const evidence = [
    listFindingEvidence(scope, findingKinds.length > 0 ? findingKinds : undefined),
  ].filter(hasItems);
  // A follow-up has already been given the main facts, so its evidence comes first.
  const mainWithEvidence = query.previousQuestion ? [...evidence, ...main] : [...main, ...evidence];
  return {
    main: query.asksForCause ? mainWithEvidence : main,
    related,
    background: [...background, ...supplements, ...overview, ...evidence],
  };
}
