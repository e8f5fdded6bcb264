import type { RecordKind } from '@/lib/model/record';
import type { FetchOptions, SourceResult } from '@/lib/model/source';
import { getSourceIssue, SourceError, type SourceIssue } from '@/lib/model/source-issue';

import { fetchAvailabilityHistory } from './availability-history';
import { fetchBorderRouters } from './border-routers';
import type { ClientConfig } from './client-config';
import { downloadDiagnostics, downloadStates, verifyToken } from './downloads';
import { buildHomeKitRecords } from './homekit-records';
import { joinMatterRecords } from './matter-records';
import { sendRefreshCommand } from './refresh-link-tables';
import { type EntityStates, fetchRegistryRows } from './registry';
import { configEntriesSchema, currentUserSchema } from './reply-schemas';
import { CommandError, SocketClient } from './socket-client';

export const READ_STEPS = [
  'token',
  'websocket',
  'admin',
  'registry',
  'states',
  'matter',
  'diagnostics',
  'routers',
] as const;
export type ReadStep = (typeof READ_STEPS)[number];

export interface ReadOptions extends Pick<FetchOptions, 'historyRange' | 'refreshLinkTables'> {
  /** Called as each step ends, with null on success. */
  onStep?: (step: ReadStep, issue: SourceIssue | null) => void;
}

const NO_STATES: EntityStates = new Map();

/** Reports each step, and collects the issues of those that a scan can do without. */
class StepRunner {
  readonly issues: SourceIssue[] = [];

  constructor(private readonly onStep: ReadOptions['onStep']) {}

  async runRequired<Result>(step: ReadStep, task: Promise<Result>): Promise<Result> {
    try {
      const result = await task;
      this.onStep?.(step, null);
      return result;
    } catch (error) {
      if (error instanceof SourceError) this.onStep?.(step, error.issue);
      throw error;
    }
  }

  async runOptional<Result>(step: ReadStep, task: Promise<Result>): Promise<Result | null> {
    try {
      return await this.runRequired(step, task);
    } catch (error) {
      const issue = getSourceIssue(error);
      // Each further request with a rejected token would count towards a ban.
      if (issue.code === 'token_rejected') throw error;
      if (!this.issues.some(({ code }) => code === issue.code)) this.issues.push(issue);
      return null;
    }
  }
}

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
  const rows = await steps.runRequired('registry', fetchRegistryRows(socket));
  const states = (await steps.runOptional('states', downloadStates(config, signal))) ?? NO_STATES;
  const entryId = await steps.runOptional('matter', findMatterEntryId(socket));
  const dump =
    isAdmin && entryId
      ? await steps.runOptional('diagnostics', downloadDiagnostics(config, entryId, signal))
      : null;

  // While the integration is not loaded, its entities are unavailable whatever the devices do.
  const matter = joinMatterRecords(dump, rows, entryId ? states : NO_STATES);
  const joinedRecords = [...matter.joinedRecords, ...buildHomeKitRecords(rows, states)];
  // Users can turn the recorder off, so missing history is not an issue.
  const availability =
    entryId && options.historyRange
      ? await fetchAvailabilityHistory(socket, joinedRecords, states, options.historyRange).catch(
          () => null,
        )
      : null;
  const routers = await pendingRouters;

  const listedKinds: RecordKind[] = ['accessory'];
  if (matter.isFullListing && entryId && (dump || !isAdmin)) listedKinds.push('node', 'bridged');
  if (routers) listedKinds.push('border_router');
  return {
    records: [...joinedRecords.map(({ record }) => record), ...(routers ?? [])],
    listedKinds,
    issues: steps.issues,
    availability: availability ?? undefined,
  };
}

/** Reads everything that a scan needs. Rejects with a `SourceError` when nothing could be read. */
export function readInstance(
  config: ClientConfig,
  signal: AbortSignal,
  options: ReadOptions = {},
): Promise<SourceResult> {
  return config.gate.runTask(signal, (taskSignal) => runSteps(config, taskSignal, options));
}
