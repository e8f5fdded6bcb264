import type { SourceKind } from '@/lib/model/record';
import type { SourceState, SourceStatus } from '@/lib/model/source';
import type { SourceIssue, SourceIssueCode } from '@/lib/model/source-issue';
import { MAX_INPUT_MEGABYTES, MAX_NESTING_DEPTH } from '@/lib/sources/json/limits';
import { listUnique } from '@/lib/util/collections';

import { formatCount } from './format';

/** A source's name, for use inside a sentence. */
export const CONTROLLER_NAMES: Record<SourceKind, string> = {
  home: 'Apple Home',
  matter: 'this phone',
  home_assistant: 'Home Assistant',
};

export const SOURCE_STATE_LABELS: Record<SourceState, string> = {
  ok: 'Done',
  partial: 'Partial',
  not_available: 'Not available',
  not_allowed: 'Not allowed',
  skipped: 'Skipped',
};

export function describeSourceState({ channel, state, answered }: SourceStatus): string {
  return channel === 'file' && !answered ? 'Not opened' : SOURCE_STATE_LABELS[state];
}

interface IssueParts {
  file: string;
  count: number;
  statusCode: number | undefined;
  fieldPath: string | undefined;
}

const STATUS_HINTS = new Map<number | undefined, string>([
  [403, ' It may have banned this phone after failed logins.'],
  [404, ' Check the address and port.'],
  [503, ' It may be restarting.'],
]);

function describeDamagedExport(file: string, cause: string): string {
  return `${file} is a damaged Hopsight export: ${cause}. Ask the sender to export it again.`;
}

const ISSUE_TEXTS: Record<SourceIssueCode, string | ((parts: IssueParts) => string)> = {
  file_empty: ({ file }) => `${file} is empty.`,
  file_truncated: ({ file }) => `${file} is cut off before its end. Download it again.`,
  file_not_json: ({ file }) =>
    `${file} is not valid JSON in UTF-8. Use the file just as Home Assistant saved it, or a Hopsight export in JSON.`,
  file_foreign: ({ file }) =>
    `${file} is not a Matter diagnostics file. Download one from Home Assistant's Matter integration.`,
  file_no_nodes: ({ file }) => `${file} holds no readable Matter device.`,
  file_too_large: ({ file }) => `${file} is too large: the limit is ${MAX_INPUT_MEGABYTES} MB.`,
  file_too_deep: ({ file }) =>
    `${file} is nested more than ${MAX_NESTING_DEPTH} levels deep, which no diagnostics file is.`,
  file_unreadable: ({ file }) => `${file} could not be found or read.`,
  nodes_malformed: ({ count }) =>
    `${formatCount(count, 'malformed device was', 'malformed devices were')} skipped.`,
  addresses_rounded: ({ file }) =>
    `${file} has addresses rounded by another tool, so its links were joined by their nearest match.`,
  export_newer_version: ({ file }) =>
    `${file} was exported by a newer version of Hopsight. Update the app to open it.`,
  export_damaged: ({ file, fieldPath }) =>
    describeDamagedExport(file, `“${fieldPath}” is missing or invalid`),
  export_duplicate_id: ({ file, fieldPath }) =>
    describeDamagedExport(file, `“${fieldPath}” lists the same entry twice`),
  export_dangling_id: ({ file, fieldPath }) =>
    describeDamagedExport(file, `“${fieldPath}” refers to something that is not in the file`),
  export_with_other_files: ({ file }) =>
    `${file} was skipped: a Hopsight export cannot be combined with other files. Open it on its own.`,
  local_only: 'Local-only mode is on, so Home Assistant was not contacted.',
  token_missing: 'No token is stored for this address. Enter it again in Settings.',
  token_rejected: 'Token rejected. Create a new long-lived token in your Home Assistant profile.',
  insecure_public_host:
    'Hopsight does not send your token over plain HTTP to a public address. Use https://.',
  timeout: 'Home Assistant did not answer within 8 seconds.',
  connection_failed:
    'Could not connect to Home Assistant. Check the address and its port (often :8123), or try its IP address. An iPhone must also allow Hopsight on the local network.',
  connection_lost: 'The connection to Home Assistant dropped before its reply was complete.',
  http_status: ({ statusCode }) =>
    `Home Assistant refused with status ${statusCode}.${STATUS_HINTS.get(statusCode) ?? ''}`,
  redirected:
    'The address redirects elsewhere, and your token was not sent on. Enter the final address.',
  login_page:
    "The address answered with a web page, probably a proxy's login page. Use an address that reaches Home Assistant directly.",
  websocket_blocked:
    'Home Assistant answers, but its WebSocket is blocked. Allow WebSocket connections in your proxy.',
  reply_too_large: `Home Assistant's reply is too large: the limit is ${MAX_INPUT_MEGABYTES} MB.`,
  reply_unexpected:
    'The server gave a reply that Hopsight cannot read. Check that the address is Home Assistant.',
  not_admin:
    'This token gives names and availability only. An admin token would add links, signal, mesh grades and border routers.',
  matter_not_loaded:
    "Home Assistant's Matter integration is not loaded. Check that its Matter Server is running.",
  matter_not_installed: 'Home Assistant has no Matter integration set up.',
  router_discovery_failed:
    'Home Assistant could not list border routers. Check that its Thread integration is set up.',
  refresh_unsupported:
    'This Home Assistant cannot re-read link tables. Update it and its Matter Server.',
  home_permission_denied:
    'Hopsight is not allowed to read your home. You can allow it in the system settings.',
  no_home: 'The Home app has no such home. Choose one in Settings.',
  local_network_denied:
    'Hopsight is not allowed on the local network, so it cannot find border routers. You can allow it in the system settings.',
  reads_refused: 'The system refused to read some devices. They are not counted as offline.',
  thread_diagnostics_refused:
    'The system does not pass on Thread diagnostics, so links and signal are missing. Home Assistant or a diagnostics file adds them.',
  interrupted:
    'Hopsight went to the background during the scan, so no device was counted as offline.',
  away_from_home: 'This phone does not seem to be on your home network.',
  source_failed: 'This source did not finish. Try scanning again.',
};

export function describeSourceIssue({
  code,
  fileName,
  count = 0,
  statusCode,
  fieldPath,
}: SourceIssue): string {
  const text = ISSUE_TEXTS[code];
  return typeof text === 'string'
    ? text
    : text({ file: fileName ? `“${fileName}”` : 'The file', count, statusCode, fieldPath });
}

export function describeSourceIssues(statuses: readonly SourceStatus[]): string[] {
  return listUnique(statuses.flatMap((status) => status.issues.map(describeSourceIssue)));
}
