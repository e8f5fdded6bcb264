import type { CertificationBasis } from '@/lib/model/certification';
import type { Device, FabricSlots } from '@/lib/model/device';
import type { BatteryStatus } from '@/lib/model/record';
import type { Availability, ScoreEvidence } from '@/lib/model/score';

import { formatCount, formatDuration, formatTimes } from './format';
import { ROLE_LABELS, TRANSPORT_LABELS } from './labels';

export function describeRole(device: Device): string {
  const { threadRole } = device;
  if (device.possibleBorderRouter) return 'Possible border router';
  if (device.isBorderRouter && threadRole !== 'border_router')
    return `Border router · ${ROLE_LABELS[threadRole]}`;
  if (threadRole !== 'none') return ROLE_LABELS[threadRole];
  if (device.bridgeDeviceId) return 'Bridged device';
  return device.transport === 'other'
    ? 'Role not reported'
    : `${TRANSPORT_LABELS[device.transport]} device`;
}

export function describeReachability({ reachable, observed }: Device): string {
  if (reachable === null) return 'Not checked';
  if (observed) return reachable ? 'Online' : 'Offline';
  return reachable ? 'Online when last checked' : 'Offline when last checked';
}

export function describeBattery({ percent, isLow }: BatteryStatus): string {
  if (percent === null) return isLow ? 'low' : 'fine';
  return isLow ? `${percent}%, low` : `${percent}%`;
}

export function describeFabricSlots({
  usedCount,
  supportedCount,
  visibleCount,
}: FabricSlots): string {
  if (usedCount === null) return `${formatCount(visibleCount, 'fabric')} visible`;
  const used =
    supportedCount === null
      ? `${formatCount(usedCount, 'slot')} used`
      : `${usedCount} of ${supportedCount} slots used`;
  return visibleCount < usedCount ? `${used}, ${visibleCount} visible` : used;
}

export function describeStabilityEvidence(evidence: ScoreEvidence): string[] {
  const { observations, dropTimes, roleChangeCount, rebootCount, detachCount, parentChangeCount } =
    evidence;
  if (observations.length === 0) return ['No source has checked this device'];
  const lines: string[] = [];
  if (dropTimes.length > 0) lines.push(`Dropped out ${formatTimes(dropTimes.length)} in 7 days`);
  if (roleChangeCount > 0)
    lines.push(`Changed Thread role ${formatTimes(roleChangeCount)} in 7 days`);
  if (lines.length === 0)
    lines.push(
      observations.includes(true)
        ? 'No drops or role changes seen in 7 days'
        : 'Offline throughout, so no drop was counted',
    );
  if (rebootCount > 0) lines.push(`Restarted ${formatTimes(rebootCount)}, by its own count`);
  if (detachCount > 0) lines.push(`Lost the mesh ${formatTimes(detachCount)}, by its own count`);
  if (parentChangeCount > 0)
    lines.push(`Changed parent ${formatTimes(parentChangeCount)}, by its own count`);
  return lines;
}

export function describeReachabilityEvidence({ observations }: ScoreEvidence): string {
  if (observations.length === 0) return 'No scan has tested whether it answers';
  return `Reachable in ${observations.filter(Boolean).length} of ${formatCount(observations.length, 'scan')}`;
}

export function describeAvailability({ start, end, outages }: Availability): string {
  const period = `in the ${formatDuration(end - start)} that Home Assistant recorded, its own restarts aside.`;
  if (outages.length === 0) return `Never offline ${period}`;
  const offlineMs = outages.reduce(
    (total, outage) => total + (outage.end ?? end) - Math.max(outage.start, start),
    0,
  );
  return `Offline ${formatTimes(outages.length)}, for ${formatDuration(offlineMs)} in all, ${period}`;
}

export function describeCertificationEvidence(
  basis: CertificationBasis,
  listDate: string | null,
): string {
  switch (basis) {
    case 'listed':
      return `Certified in the Matter ledger of ${listDate}`;
    case 'revoked':
      return `Certification revoked in the Matter ledger of ${listDate}`;
    case 'test_vendor':
      return 'Uses a test vendor id, which certified products never do';
    case 'not_listed':
      return `No entry in the Matter ledger of ${listDate}, which does not mean that it is uncertified`;
    case 'no_product_id':
      return 'No source gave a Matter product id to look up';
    case 'no_list':
      return 'This build of Hopsight has no certification list';
  }
}

export function describeScoreEvidence(evidence: ScoreEvidence, listDate: string | null): string[] {
  return [
    ...describeStabilityEvidence(evidence),
    describeReachabilityEvidence(evidence),
    describeCertificationEvidence(evidence.certificationBasis, listDate),
  ];
}
