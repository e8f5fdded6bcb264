import { buildScan } from '@/lib/analysis/build-scan';
import type { HomeState } from '@/lib/analysis/home-state';
import { formatMatterNodeKey, type ObservedRecord } from '@/lib/model/record';
import type { Outage, SourceOutcome } from '@/lib/model/source';
import { EVIDENCE_WINDOW_MS, HOUR_MS, type Timestamp } from '@/lib/model/time';
import { createAnsweredOutcome } from '@/lib/scan/source-outcome';
import { createBorderRouterRecord } from '@/lib/sources/border-router-record';
import { decodeDump } from '@/lib/sources/matter/decode-dump';
import { createCheckpoint } from '@/lib/util/checkpoint';
import { indexBy } from '@/lib/util/collections';

import { buildDiagnosticsDump, RESTARTS } from './home-assistant-data';
import { listPairedDevices } from './node-attributes';
import type { SimulatedDevice, SimulatedHome } from './types';
import { SIMULATED_CERTIFICATIONS } from '../stand-ins/certifications';

export const DEFAULT_SCAN_TIME = Date.UTC(2027, 0, 6, 12);

function buildBorderRouterRecords({ devices }: SimulatedHome): ObservedRecord[] {
  return devices.flatMap(({ borderRouter, network, name, online }) =>
    borderRouter && network && online
      ? createBorderRouterRecord('home_assistant', {
          instanceName: name,
          vendorName: borderRouter.model.meshcopVendor,
          modelName: borderRouter.model.meshcopModel,
          borderAgentId: borderRouter.agentId,
          extAddress: borderRouter.announcedAddress,
          thread: { extPanId: network.extPanId, networkName: network.name },
        })
      : [],
  );
}

function listOutages(device: SimulatedDevice, now: Timestamp): Outage[] {
  return [...RESTARTS, ...device.outages]
    .map(({ hoursAgo, durationHours }) => ({
      start: Math.round(now - hoursAgo * HOUR_MS),
      end: Math.round(now - (hoursAgo - durationHours) * HOUR_MS),
    }))
    .sort((first, second) => first.start - second.start);
}

/** What Home Assistant would report of `home`, through the real decoder but with no network. */
export async function readSimulatedHome(
  home: SimulatedHome,
  historyEnd: Timestamp | null,
): Promise<SourceOutcome> {
  const dump = await decodeDump(
    { value: buildDiagnosticsDump(home), rounded: false },
    'home_assistant',
    createCheckpoint(),
  );
  const devicesByNodeKey = indexBy(listPairedDevices(home), ({ nodeId, endpoint }) =>
    formatMatterNodeKey(
      home.homeAssistantFabric.compressedId,
      nodeId.toString(16).padStart(16, '0'),
      endpoint ?? undefined,
    ),
  );
  const outagesByRecordId = new Map<string, Outage[]>();
  for (const record of dump.records) {
    const device = devicesByNodeKey.get(record.rawKeys.matterNodeKeys[0] ?? '');
    if (!device) continue;
    record.userName = device.name;
    record.room = device.room;
    if (historyEnd !== null) outagesByRecordId.set(record.id, listOutages(device, historyEnd));
  }
  return createAnsweredOutcome('home_assistant', {
    records: [...dump.records, ...buildBorderRouterRecords(home)],
    listedKinds: ['node', 'bridged', 'border_router'],
    issues: [],
    availability:
      historyEnd === null
        ? undefined
        : { start: historyEnd - EVIDENCE_WINDOW_MS, end: historyEnd, outagesByRecordId },
  });
}

/** One scan of `home`, for tests and benchmarks. A first scan also reads a week of availability. */
export async function scanSimulatedHome(
  home: SimulatedHome,
  previous: HomeState | null = null,
  now = previous ? previous.report.scan.finishedAt + HOUR_MS : DEFAULT_SCAN_TIME,
): Promise<HomeState> {
  const outcomes = [await readSimulatedHome(home, previous ? null : now)];
  const input = {
    previous,
    outcomes,
    startedAt: now,
    finishedAt: now,
    certifications: SIMULATED_CERTIFICATIONS,
  };
  return (await buildScan(input, createCheckpoint())).state;
}
