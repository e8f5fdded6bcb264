import type { HomeSummary } from '@/lib/model/services';
import { CLUSTER } from '@/lib/sources/matter/attribute-ids';
import { type AttributeTree, readUint64Hex } from '@/lib/sources/matter/attribute-values';
import type { AttributeRequest, HomeBridge, NativeError } from '@/lib/sources/phone/home-bridge';
import { MATTER_TIMEOUT_ERROR } from '@/lib/sources/phone/read-outcome';
import { indexBy } from '@/lib/util/collections';

import { createSimulatedHome } from '@/dev/simulator/create-home';
import {
  buildNodeAttributes,
  listMatterNodes,
  type PairedDevice,
} from '@/dev/simulator/node-attributes';
import type { SimulatedHome } from '@/dev/simulator/types';

import { buildAttributeReply } from './attribute-reply';
import { listSimulatedAccessories } from './listed-accessories';
import { type SimulatedPhoneState, simulateLatency } from './phone-state';

export const FIRST_HOME: HomeSummary = {
  id: '6F1C2A90-3B7D-4E55-9C08-51D2E7A4B601',
  name: 'My Home',
};
export const SECOND_HOME: HomeSummary = {
  id: 'B84E07D3-92AF-4C16-8D7B-0A63F5C9E202',
  name: 'Lake Cabin',
};
const SECOND_HOME_OPTIONS = { seed: 9002, deviceCount: 8 };

export const GENERAL_MATTER_ERROR: NativeError = { domain: 'MTRErrorDomain', code: 1 };

export function createSimulatedHomeBridge(getState: () => SimulatedPhoneState): HomeBridge {
  /** Null for a node that does not answer. Rendering a tree for every read would dominate a scan. */
  const treesByNodeId = new Map<string, AttributeTree | null>();
  let listedNodesById = new Map<string, PairedDevice>();

  function getHome(homeId: string): SimulatedHome {
    return homeId === SECOND_HOME.id ? createSimulatedHome(SECOND_HOME_OPTIONS) : getState().home;
  }

  function renderNode({ homeId, nodeId }: AttributeRequest): AttributeTree | null {
    const home = getHome(homeId);
    const device = listedNodesById.get(readUint64Hex(nodeId) ?? '');
    return device?.online && getState().atHome ? buildNodeAttributes(home, device, 'phone') : null;
  }

  return {
    requestAuthorization: () => Promise.resolve(getState().homePermission),
    listHomes: () =>
      Promise.resolve(getState().hasSecondHome ? [FIRST_HOME, SECOND_HOME] : [FIRST_HOME]),
    async listAccessories(homeId) {
      await simulateLatency(getState().latencyMs);
      const home = getHome(homeId);
      listedNodesById = indexBy(listMatterNodes(home), (node) => node.appleNodeId);
      return listSimulatedAccessories(home, getState().atHome);
    },
    // Every simulated accessory is a Matter one, and those have no Thread characteristics.
    readCharacteristic: () => Promise.resolve(null),
    async readAttributes(request) {
      // Each pass over a node starts with Basic Information.
      if (request.clusterId === CLUSTER.basicInformation || !treesByNodeId.has(request.nodeId)) {
        await simulateLatency(getState().latencyMs);
        treesByNodeId.set(request.nodeId, renderNode(request));
      }
      const tree = treesByNodeId.get(request.nodeId);
      if (!tree) return { attributes: {}, error: MATTER_TIMEOUT_ERROR };
      if (request.clusterId === CLUSTER.threadDiagnostics && !getState().threadDiagnosticsAllowed) {
        return { attributes: {}, error: GENERAL_MATTER_ERROR };
      }
      return buildAttributeReply(tree, request);
    },
  };
}
