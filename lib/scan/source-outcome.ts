import type { SourceChannel } from '@/lib/model/record';
import type { SourceOutcome, SourceResult, SourceState } from '@/lib/model/source';
import type { SourceIssue, SourceIssueCode } from '@/lib/model/source-issue';
import type { FileContents } from '@/lib/sources/files/read-files';
import { listUnique } from '@/lib/util/collections';

/** Every other issue makes its source partial. */
const STATE_BY_ISSUE: Partial<Record<SourceIssueCode, SourceState>> = {
  addresses_rounded: 'ok',
  home_permission_denied: 'not_allowed',
  local_network_denied: 'not_allowed',
  no_home: 'not_available',
  local_only: 'skipped',
  away_from_home: 'skipped',
};

export function createAnsweredOutcome(channel: SourceChannel, result: SourceResult): SourceOutcome {
  const { records, issues } = result;
  const state = issues.every((issue) => STATE_BY_ISSUE[issue.code] === 'ok') ? 'ok' : 'partial';
  return {
    status: { channel, state, answered: true, recordCount: records.length, issues },
    result,
  };
}

/** Without an issue, the source is one that this phone does not have. */
export function createUnansweredOutcome(
  channel: SourceChannel,
  ...issues: SourceIssue[]
): SourceOutcome {
  const state = issues[0] ? (STATE_BY_ISSUE[issues[0].code] ?? 'partial') : 'not_available';
  return { status: { channel, state, answered: false, recordCount: 0, issues }, result: null };
}

/** Several files are one scan. */
export function createFileOutcome({ diagnosticsFiles, rejections }: FileContents): SourceOutcome {
  if (diagnosticsFiles.length === 0) return createUnansweredOutcome('file', ...rejections);
  return createAnsweredOutcome('file', {
    records: diagnosticsFiles.flatMap((file) => file.records),
    listedKinds: listUnique(diagnosticsFiles.flatMap((file) => file.listedKinds)),
    issues: [...rejections, ...diagnosticsFiles.flatMap((file) => file.issues)],
  });
}
