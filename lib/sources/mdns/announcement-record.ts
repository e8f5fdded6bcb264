import { createRecord, formatMatterNodeKey, type ObservedRecord } from '@/lib/model/record';
import { EMPTY_THREAD_DIAGNOSTICS } from '@/lib/model/thread';
import { omitZeroAddress } from '@/lib/sources/matter/attribute-values';
import type { FabricMembership } from '@/lib/sources/matter/decode-fabrics';
import { findFirstValue, listUnique } from '@/lib/util/collections';

import type { BorderRouterLookup } from './decode-meshcop';
import type { RawService } from './discovery-bridge';
import { getHostLabel } from './group-by-host';

/** The compressed fabric id and the node id. */
const INSTANCE_NAME = /^([0-9a-f]{16})-([0-9a-f]{16})$/;
/** A Thread node's host name is its extended address. Other nodes use a 12-digit MAC address. */
const THREAD_HOST_LABEL = /^[0-9a-f]{16}$/;
/** 112233, the Matter SDK's default for a controller, which Home Assistant's server uses. */
const DEFAULT_CONTROLLER_NODE_ID = '000000000001b669';

function listMemberships(hostServices: RawService[]): FabricMembership[] {
  const instanceNames = listUnique(hostServices.map((service) => service.name.toLowerCase()));
  return instanceNames.sort().flatMap((instanceName) => {
    const [, fabricScope, nodeId] = INSTANCE_NAME.exec(instanceName) ?? [];
    return fabricScope && nodeId ? [{ fabricScope, nodeId }] : [];
  });
}

/** One record for the `_matter._tcp` instances of one host, which has one per fabric. */
export function createAnnouncementRecord(
  hostServices: RawService[],
  findBorderRouter: BorderRouterLookup,
): ObservedRecord | null {
  const memberships = listMemberships(hostServices).filter(
    ({ nodeId }) => nodeId !== DEFAULT_CONTROLLER_NODE_ID,
  );
  const matterNodeKeys = memberships.map(({ fabricScope, nodeId }) =>
    formatMatterNodeKey(fabricScope, nodeId),
  );
  const [firstNodeKey] = matterNodeKeys;
  if (!firstNodeKey) return null;

  const hostLabel = findFirstValue(hostServices, getHostLabel);
  const extAddress = THREAD_HOST_LABEL.test(hostLabel ?? '') ? omitZeroAddress(hostLabel) : null;
  const addresses = hostServices.flatMap((service) => service.addresses);
  const borderRouter = findFirstValue(addresses, findBorderRouter);
  const isThreadNode = extAddress !== null || borderRouter !== null;
  const extPanId = borderRouter?.thread.extPanId ?? null;
  const fabricIds = listUnique(memberships.map((membership) => membership.fabricScope));

  // `reachable` stays null: border routers answer for an unreachable node until its lease expires.
  return createRecord('discovery', 'announcement', hostLabel ?? firstNodeKey, {
    rawKeys: { extAddress, matterNodeKeys },
    transport: isThreadNode ? 'thread' : null,
    thread: isThreadNode ? { ...EMPTY_THREAD_DIAGNOSTICS, extPanId } : null,
    fabricTable: {
      entries: fabricIds.map((id) => ({ id, fabricIndex: null, vendorId: null, label: null })),
      usedSlotCount: null,
      supportedSlotCount: null,
    },
  });
}
