import type { FindingDismissal } from '@/lib/model/decisions';
import type { Finding } from '@/lib/model/finding';
import type { FindingEvidence } from '@/lib/model/finding-evidence';
import { listUnique } from '@/lib/util/collections';

export function listConcernedIds(finding: Finding): string[] {
  return listUnique([...finding.culpritDeviceIds, ...finding.affectedDeviceIds]);
}

/** Leaves out readings that differ in every scan, such as RSSI and error rates. */
function summarizeEvidence(evidence: FindingEvidence): unknown {
  switch (evidence.kind) {
    case 'link':
      return [evidence.fromDeviceId, evidence.toDeviceId, evidence.lqi];
    case 'busy_channel':
    case 'last_parent':
    case 'battery':
      return evidence.kind;
    default:
      return evidence;
  }
}

export function createDismissal(finding: Finding): FindingDismissal {
  const { severity, culpritDeviceIds, evidence } = finding;
  return {
    findingId: finding.id,
    fingerprint: JSON.stringify([
      severity,
      [...culpritDeviceIds].sort(),
      evidence.map(summarizeEvidence),
    ]),
  };
}

/** Sets `dismissed` on each finding, and returns the dismissals that still apply. */
export function applyDismissals(
  findings: readonly Finding[],
  dismissals: readonly FindingDismissal[],
  mutedDeviceIds: readonly string[],
): FindingDismissal[] {
  const fingerprintsById = new Map(
    dismissals.map(({ findingId, fingerprint }) => [findingId, fingerprint]),
  );
  const mutedIds = new Set(mutedDeviceIds);
  const validDismissals: FindingDismissal[] = [];
  for (const finding of findings) {
    const dismissal = fingerprintsById.has(finding.id) ? createDismissal(finding) : null;
    const isDismissed =
      dismissal !== null && dismissal.fingerprint === fingerprintsById.get(finding.id);
    if (isDismissed) validDismissals.push(dismissal);
    const concernedIds = mutedIds.size > 0 ? listConcernedIds(finding) : [];
    finding.dismissed =
      isDismissed || (concernedIds.length > 0 && concernedIds.every((id) => mutedIds.has(id)));
  }
  return validDismissals;
}
