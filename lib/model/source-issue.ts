export const SOURCE_ISSUE_CODES = [
  // Files, and Home Assistant's diagnostics download.
  'file_empty',
  'file_truncated',
  'file_not_json',
  'file_foreign',
  'file_no_nodes',
  'file_too_large',
  'file_too_deep',
  'file_unreadable',
  'nodes_malformed',
  'addresses_rounded',
  // Hopsight's own JSON export.
  'export_newer_version',
  'export_damaged',
  'export_duplicate_id',
  'export_dangling_id',
  'export_with_other_files',
  // Home Assistant.
  'local_only',
  'token_missing',
  'token_rejected',
  'insecure_public_host',
  'timeout',
  'connection_failed',
  'connection_lost',
  'http_status',
  'redirected',
  'login_page',
  'websocket_blocked',
  'reply_too_large',
  'reply_unexpected',
  'not_admin',
  'matter_not_loaded',
  'matter_not_installed',
  'router_discovery_failed',
  'refresh_unsupported',
  // The phone's own sources.
  'home_permission_denied',
  'no_home',
  'local_network_denied',
  'reads_refused',
  'thread_diagnostics_refused',
  'interrupted',
  'away_from_home',
  'source_failed',
] as const;
export type SourceIssueCode = (typeof SOURCE_ISSUE_CODES)[number];

/** A failure or limitation of a source, as data. It never holds a token or a server's text. */
export interface SourceIssue {
  code: SourceIssueCode;
  statusCode?: number;
  count?: number;
  fileName?: string;
  /** Where an export is invalid, such as `devices.3.transport`. */
  fieldPath?: string;
}

/** Thrown when a source can give nothing. */
export class SourceError extends Error {
  constructor(readonly issue: SourceIssue) {
    super(`Source failed with code=${issue.code}`);
    this.name = 'SourceError';
  }
}

export function getSourceIssue(error: unknown): SourceIssue {
  return error instanceof SourceError ? error.issue : { code: 'source_failed' };
}
