import isDeepEqual from 'fast-deep-equal';

import type { CertificationList } from '@/lib/model/certification';
import type { HomeDecisions } from '@/lib/model/decisions';
import type { Device } from '@/lib/model/device';
import { indexDevices } from '@/lib/model/report-index';
import type { Scan, ScanReport } from '@/lib/model/scan';
import type { Checkpoint } from '@/lib/util/checkpoint';
import { indexBy } from '@/lib/util/collections';

import type { DeviceProfile } from './devices/device-profile';
import { buildFabrics } from './devices/fabrics';
import { applyDismissals } from './findings/dismissals';
import { findFindings } from './findings/find-findings';
import { EMPTY_MEMORY, type HomeState } from './home-state';
import { identifyDevices } from './identify-devices';
import type { ReconciledRecords } from './reconcile-records';
import type { DeviceHistory } from './scoring/device-history';
import { gradeMesh } from './scoring/mesh-grades';
import { computeHomeScore, scoreDevices } from './scoring/score-devices';
import { buildTopology } from './topology/build-topology';

export interface AnalysisInput extends ReconciledRecords {
  previous: HomeState | null;
  decisions: HomeDecisions;
  header: Pick<Scan, 'id' | 'startedAt' | 'finishedAt' | 'status' | 'sourcesOk' | 'sourceStatuses'>;
  certifications: CertificationList;
  /** Keep the previous matches and links of unchanged devices. The result is the same either way. */
  incremental: boolean;
  getHistory: (profile: DeviceProfile, previous: DeviceHistory | undefined) => DeviceHistory;
}

export interface AnalysisResult {
  state: HomeState;
  rematchedRecordCount: number;
  relinkedDeviceCount: number;
}

function collectFormerNames(
  previous: ScanReport | undefined,
  devices: Device[],
): Record<string, string> {
  const devicesById = indexDevices(devices);
  const names = Object.entries(previous?.formerDeviceNames ?? {}).filter(
    ([id]) => !devicesById.has(id),
  );
  previous?.devices.forEach(({ id, displayName, unidentified }) => {
    if (!unidentified && !devicesById.has(id)) names.push([id, displayName]);
  });
  return Object.fromEntries(names);
}

/** Runs matching, history, topology, scores and findings. The caller adds the change events. */
export async function analyzeRecords(
  input: AnalysisInput,
  checkpoint: Checkpoint,
): Promise<AnalysisResult> {
  const { previous, decisions, header, records, previousById, incremental } = input;
  const now = header.finishedAt;
  const memory = previous?.memory ?? EMPTY_MEMORY;

  const canReuseMatches =
    incremental && isDeepEqual(decisions.matches, previous?.decisions.matches);
  const identified = await identifyDevices(
    {
      records,
      previousById,
      storedRecords: previous?.report.sourceRecords ?? [],
      memory: canReuseMatches ? memory : { ...memory, matches: [] },
      decisions,
      now,
    },
    checkpoint,
  );
  const { profiles } = identified;
  await checkpoint();

  const historiesById = indexBy(memory.histories, (history) => history.deviceId);
  const trackedDevices = profiles.map((profile) => {
    const { device } = profile;
    const history = input.getHistory(profile, historiesById.get(device.id));
    device.createdAt = history.createdAt;
    device.lastSeenAt = history.lastSeenAt;
    device.reachable = history.observations.at(-1) ?? null;
    device.observed = history.observed;
    return { device, history };
  });
  await checkpoint();

  const previousTopology = previous && {
    report: previous.report,
    linkMemory: incremental ? memory.linkMemory : null,
  };
  const topology = buildTopology(profiles, decisions.routerLabels, now, previousTopology);
  const { devices, links, routes, networks, routerGraph, linkMemory } = topology;
  await checkpoint();

  const deviceScores = scoreDevices(header.id, trackedDevices, input.certifications);
  const mesh = { devices, sourceRecords: records, deviceScores, links, routes, networks };
  await checkpoint();

  const findings = findFindings({ ...mesh, routerGraph });
  const dismissals = applyDismissals(findings, decisions.dismissals, decisions.mutedDeviceIds);
  const report: ScanReport = {
    scan: {
      ...header,
      ...gradeMesh(topology),
      homeScore: computeHomeScore(deviceScores),
      certificationListDate: input.certifications.date,
    },
    ...mesh,
    fabrics: buildFabrics(profiles),
    changeEvents: [],
    findings,
    formerDeviceNames: collectFormerNames(previous?.report, devices),
  };
  const histories = trackedDevices.map(({ history }) => history);
  return {
    state: {
      report,
      // A partial scan can hide a finding for once, which must not end its dismissal.
      decisions: header.status === 'complete' ? { ...decisions, dismissals } : decisions,
      memory: { ...memory, ...identified.memory, histories, linkMemory },
    },
    rematchedRecordCount: identified.rematchedRecordCount,
    relinkedDeviceCount: topology.relinkedDeviceCount,
  };
}
