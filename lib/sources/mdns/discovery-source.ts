import type { ObservedRecord, RecordKind } from '@/lib/model/record';
import type { HomeSource, SourceResult } from '@/lib/model/source';
import { SourceError } from '@/lib/model/source-issue';
import { SECOND_MS } from '@/lib/model/time';
import { assertNotAborted, raceWithAbort } from '@/lib/util/cancellation';
import { indexBy } from '@/lib/util/collections';

import { decodeServices } from './decode-services';
import {
  type BrowseResult,
  type DiscoveryBridge,
  POLICY_DENIED_CODE,
  type RawService,
  SERVICE_TYPE,
} from './discovery-bridge';

const BROWSE_DURATION_MS = 5 * SECOND_MS;
const RETRY_BROWSE_DURATION_MS = 10 * SECOND_MS;

const BROWSED_TYPES = Object.values(SERVICE_TYPE);
const SERVICE_TYPES_BY_KIND: [RecordKind, string][] = [
  ['border_router', SERVICE_TYPE.borderRouter],
  ['announcement', SERVICE_TYPE.matter],
];

async function browseNetwork(
  bridge: DiscoveryBridge,
  durationMs: number,
  signal: AbortSignal,
): Promise<BrowseResult> {
  assertNotAborted(signal);
  try {
    return await raceWithAbort(bridge.browseServices(BROWSED_TYPES, durationMs), signal);
  } finally {
    if (signal.aborted) await bridge.stopBrowsing();
  }
}

/** Only its address tells a hub's Matter instance from a device's. */
function isResolved({ type, txtHex, addresses }: RawService): boolean {
  return txtHex !== null && (type !== SERVICE_TYPE.matter || addresses.length > 0);
}

/** The retry's view, plus the instances that only the first browse resolved. */
function mergeBrowseResults(first: BrowseResult, retry: BrowseResult): BrowseResult {
  const resolvedServices = [...first.services, ...retry.services].filter(isResolved);
  const servicesByInstance = indexBy(
    [...retry.services, ...resolvedServices],
    ({ name, type }) => `${name}.${type}`,
  );
  return { services: [...servicesByInstance.values()], failures: retry.failures };
}

function buildResult(
  { services, failures }: BrowseResult,
  knownRecords: ObservedRecord[],
): SourceResult {
  const unresolvedServices = services.filter((service) => !isResolved(service));
  const unfinishedTypes = new Set([...failures, ...unresolvedServices].map(({ type }) => type));
  return {
    records: decodeServices(services.filter(isResolved), knownRecords),
    listedKinds: SERVICE_TYPES_BY_KIND.flatMap(([kind, type]) =>
      unfinishedTypes.has(type) ? [] : [kind],
    ),
    issues: unfinishedTypes.has(SERVICE_TYPE.borderRouter) ? [{ code: 'source_failed' }] : [],
  };
}

/** Multicast is lossy, so one short browse does not show that a device is gone. */
function isConclusive(result: SourceResult, knownRecords: ObservedRecord[]): boolean {
  const recordIds = new Set(result.records.map((record) => record.id));
  return (
    result.listedKinds.length === SERVICE_TYPES_BY_KIND.length &&
    knownRecords.every((record) => record.reachable === false || recordIds.has(record.id))
  );
}

/** Border routers and Matter announcements on the network that the phone is connected to. */
export function createDiscoverySource(bridge: DiscoveryBridge): HomeSource {
  return {
    channel: 'discovery',
    async fetchRecords(signal, { knownRecords = [], onProgress } = {}) {
      const discoveredRecords = knownRecords.filter((record) => record.channel === 'discovery');
      let browseResult = await browseNetwork(bridge, BROWSE_DURATION_MS, signal);
      let result = buildResult(browseResult, discoveredRecords);
      // This also retries a denial, which iOS reports while its permission prompt is still up.
      if (!isConclusive(result, discoveredRecords)) {
        onProgress?.({ completedCount: result.records.length, totalCount: null });
        const retryResult = await browseNetwork(bridge, RETRY_BROWSE_DURATION_MS, signal);
        browseResult = mergeBrowseResults(browseResult, retryResult);
        result = buildResult(browseResult, discoveredRecords);
      }

      if (browseResult.failures.some(({ code }) => code === POLICY_DENIED_CODE)) {
        throw new SourceError({ code: 'local_network_denied' });
      }
      if (result.records.length === 0 && result.listedKinds.length === 0) {
        throw new SourceError({ code: 'source_failed' });
      }
      onProgress?.({ completedCount: result.records.length, totalCount: result.records.length });
      return result;
    },
  };
}
