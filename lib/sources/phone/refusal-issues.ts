import type { SourceIssue } from '@/lib/model/source-issue';
import { CLUSTER } from '@/lib/sources/matter/attribute-ids';

import type { NodeResult } from './node-records';

export function listRefusalIssues(results: NodeResult[]): SourceIssue[] {
  // An error for a node that Apple Home itself cannot reach says nothing about access.
  const nodeOutcomes = results
    .filter(({ plan }) => plan.isReachableInHomeKit)
    .map(({ reading }) => reading.outcomesByClusterId);
  const threadOutcomes = nodeOutcomes.map((outcomes) => outcomes.get(CLUSTER.threadDiagnostics));
  const isThreadRefusedEverywhere =
    threadOutcomes.includes('refused') && !threadOutcomes.includes('ok');
  const reportedClusterId = isThreadRefusedEverywhere ? CLUSTER.threadDiagnostics : null;
  const refusedNodeCount = nodeOutcomes.filter((outcomes) =>
    [...outcomes].some(
      ([clusterId, outcome]) => outcome === 'refused' && clusterId !== reportedClusterId,
    ),
  ).length;

  const issues: SourceIssue[] = [];
  if (refusedNodeCount > 0) issues.push({ code: 'reads_refused', count: refusedNodeCount });
  if (isThreadRefusedEverywhere) issues.push({ code: 'thread_diagnostics_refused' });
  return issues;
}
