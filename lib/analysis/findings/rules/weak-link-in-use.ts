import type { Finding } from '@/lib/model/finding';
import type { FindingEvidence } from '@/lib/model/finding-evidence';
import type { Link } from '@/lib/model/topology';
import { groupBy, listUnique } from '@/lib/util/collections';

import { hasWeakLqi, hasWeakSignal, isLosingMessages } from '../../topology/link-quality';
import { findFartherEnd, listCurrentDependentIds } from '../../topology/weak-links';
import { createFinding, type FindingContext, type FindingRule } from '../finding-context';
import { isFallbackRoute, isRouteUncertain } from '../route-uncertainty';

function createLinkEvidence(link: Link): FindingEvidence {
  const { fromDeviceId, toDeviceId, avgRssi, lqi, lqiOut, messageErrorRate } = link;
  return { kind: 'link', fromDeviceId, toDeviceId, avgRssi, lqi, lqiOut, messageErrorRate };
}

function isMarginal(link: Link): boolean {
  return link.lqiOut === 1 || (link.weak && hasWeakSignal(link));
}

function isUnexplainedDegradation(
  { explainedMessageLossIds }: FindingContext,
  link: Link,
): boolean {
  const isLossExplained =
    explainedMessageLossIds.has(link.fromDeviceId) || explainedMessageLossIds.has(link.toDeviceId);
  return hasWeakLqi(link) || (isLosingMessages(link) && !isLossExplained);
}

export const findWeakLinksInUse: FindingRule = (context) => {
  const suspectLinks = context.links.filter(
    (link) => !link.lastKnown && (isMarginal(link) || isLosingMessages(link)),
  );
  const findings: Finding[] = [];
  const marginalLinks = new Map<string, Link>();
  groupBy(suspectLinks, (link) => findFartherEnd(context.routes, link)).forEach(
    (links, deviceId) => {
      const harmfulLinks = links.filter((link) => isUnexplainedDegradation(context, link));
      if (
        harmfulLinks.length === 0 ||
        (context.offlineDevices.length > 0 && isFallbackRoute(context, deviceId))
      ) {
        const marginalLink = links.find(isMarginal);
        if (marginalLink) marginalLinks.set(deviceId, marginalLink);
        return;
      }
      const isUncertain = isRouteUncertain(context, deviceId);
      const affectedDeviceIds = listCurrentDependentIds(context, deviceId);
      if (!isUncertain)
        [deviceId, ...affectedDeviceIds].forEach((id) => context.explainedDropIds.add(id));
      findings.push(
        createFinding('weak_link_in_use', isUncertain ? 'warning' : 'problem', {
          culpritDeviceIds: [deviceId],
          affectedDeviceIds,
          evidence: [
            ...harmfulLinks.map(createLinkEvidence),
            ...(isUncertain ? [{ kind: 'route_estimated' } as const] : []),
          ],
        }),
      );
    },
  );

  if (marginalLinks.size > 0) {
    const culpritDeviceIds = [...marginalLinks.keys()];
    findings.push(
      createFinding('weak_link_in_use', 'warning', {
        subject: 'marginal',
        culpritDeviceIds,
        affectedDeviceIds: listUnique(
          culpritDeviceIds.flatMap((id) => listCurrentDependentIds(context, id)),
        ),
        evidence: [...marginalLinks.values()].map(createLinkEvidence),
      }),
    );
  }
  return findings;
};
