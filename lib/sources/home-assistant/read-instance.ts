import type { RecordKind } from '@/lib/model/record';
import type { FetchOptions, SourceResult } from '@/lib/model/source';
import { SourceError } from '@/lib/model/source-issue';

import { fetchAvailabilityHistory } from './availability-history';
import { fetchBorderRouters } from './border-routers';
import type { ClientConfig } from './client-config';
import { downloadDiagnostics, downloadStates, verifyToken } from './downloads';
import { buildHomeKitRecords } from './homekit-records';
import { joinMatterRecords } from './matter-records';
import { sendRefreshCommand } from './refresh-link-tables';
import { type EntityStates, fetchRegistry } from './registry';
import { configEntriesSchema, currentUserSchema } from './reply-schemas';
import { CommandError, SocketClient } from './socket-client';
import { type StepListener, StepRunner } from './step-runner';

export interface ReadOptions extends Pick<FetchOptions, 'historyRange' | 'refreshLinkTables'> {
  onStep?: StepListener;
}

const NO_STATES: EntityStates = new Map();

async function verifyAdmin(socket: SocketClient): Promise<true> {
  const user = await socket.sendCommand({ type: 'auth/current_user' }, currentUserSchema);
  if (!user.is_admin) throw new SourceError({ code: 'not_admin' });
  return true;
}

async function findMatterEntryId(socket: SocketClient): Promise<string> {
  const entries = await socket.sendCommand({ type: 'config_entries/get' }, configEntriesSchema);
  const matterEntries = entries.filter((entry) => entry.domain === 'matter');
  const loadedEntry = matterEntries.find((entry) => entry.state === 'loaded');
  if (loadedEntry) return loadedEntry.entry_id;
  throw new SourceError({
    code: matterEntries.length > 0 ? 'matter_not_loaded' : 'matter_not_installed',
  });
}

function rethrowAsDiscoveryFailure(error: unknown): never {
  throw error instanceof CommandError
    ? new SourceError({ code: 'router_discovery_failed' })
    : error;
}

/** One after the other, so that a token that is rejected midway fails only once. */
async function runDownloads(
  config: ClientConfig,
  matterEntryId: string | null,
  steps: StepRunner,
  signal: AbortSignal,
): Promise<{ states: EntityStates; dump: SourceResult | null }> {
  const states = (await steps.runOptional('states', downloadStates(config, signal))) ?? NO_STATES;
  const isHostSilent = states === NO_STATES && steps.issues.some(({ code }) => code === 'timeout');
  if (matterEntryId === null || isHostSilent) return { states, dump: null };
  return {
    states,
    dump: await steps.runOptional(
      'diagnostics',
      downloadDiagnostics(config, matterEntryId, signal),
    ),
  };
}

async function runSteps(
  config: ClientConfig,
  signal: AbortSignal,
  options: ReadOptions,
): Promise<SourceResult> {
  const steps = new StepRunner(options.onStep);
  await steps.runRequired('token', verifyToken(config, signal));
  const socket = await steps.runRequired('websocket', SocketClient.openSocket(config, signal));
  // An admin-only URL answers other users with 401, which counts as a failed login.
  const isAdmin = await steps.runOptional('admin', verifyAdmin(socket));
  const pendingRouters = isAdmin
    ? steps.runOptional(
        'routers',
        fetchBorderRouters(socket, config.discoveryDurationMs).catch(rethrowAsDiscoveryFailure),
      )
    : null;
  // Older servers cannot refresh, and then the scan reads their cache as usual.
  if (isAdmin && options.refreshLinkTables) await sendRefreshCommand(socket).catch(() => undefined);
  const entryId = await steps.runOptional('matter', findMatterEntryId(socket));
  // Both at once, so that a host that falls silent costs one timeout.
  const [{ rows, isComplete }, { states, dump }] = await Promise.all([
    fetchRegistry(socket, steps),
    runDownloads(config, isAdmin && entryId, steps, signal),
  ]);

  // While the integration is not loaded, its entities are unavailable whatever the devices do.
  const matter = joinMatterRecords(dump, rows, entryId ? states : NO_STATES);
  const joinedRecords = [...matter.joinedRecords, ...buildHomeKitRecords(rows, states)];
  // Users can turn the recorder off, so missing history is not an issue.
  const availability =
    entryId && isComplete && options.historyRange
      ? await fetchAvailabilityHistory(socket, joinedRecords, states, options.historyRange).catch(
          () => null,
        )
      : null;
  const routers = await pendingRouters;

  const records = [
    ...joinedRecords.map(({ record }) => (isComplete ? record : { ...record, incomplete: true })),
    ...(routers ?? []),
  ];
  if (records.length === 0 && steps.issues[0]) throw new SourceError(steps.issues[0]);
  const listedKinds: RecordKind[] = isComplete ? ['accessory'] : [];
  if (dump || (entryId && isComplete && !isAdmin)) listedKinds.push(...matter.listedKinds);
  if (routers) listedKinds.push('border_router');
  return { records, listedKinds, issues: steps.issues, availability: availability ?? undefined };
}

/** Reads everything that a scan needs. Rejects with a `SourceError` when nothing could be read. */
export function readInstance(
  config: ClientConfig,
  signal: AbortSignal,
  options: ReadOptions = {},
): Promise<SourceResult> {
  return config.gate.runTask(signal, (taskSignal) => runSteps(config, taskSignal, options));
}
