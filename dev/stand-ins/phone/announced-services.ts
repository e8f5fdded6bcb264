import { type RawService, SERVICE_TYPE } from '@/lib/sources/mdns/discovery-bridge';
import { hex } from '@scure/base';

import { listMatterNodes } from '@/dev/simulator/node-attributes';
import type { SimulatedDevice, SimulatedHome, SimulatedNetwork } from '@/dev/simulator/types';

import { encodeTxtRecord } from './encode-txt-record';

const STATE_BITMAP = { roleNotReported: '000001b1', router: '000005b1', leader: '000007b1' };
const LINK_LOCAL_PREFIX = 'fe80000000000000';

function getMeshPrefix(network: SimulatedNetwork): string {
  return `fd${network.extPanId.slice(0, 10)}0001`;
}

function getAddress({ network, borderRouter, extAddress }: SimulatedDevice): string {
  return (network && !borderRouter ? getMeshPrefix(network) : LINK_LOCAL_PREFIX) + extAddress;
}

function buildMatterService(device: SimulatedDevice, fabricId: string, nodeId: string): RawService {
  const isThreadHost = device.network !== null && device.borderRouter === null;
  const linkAddress = isThreadHost ? device.extAddress : device.extAddress.slice(4);
  return {
    type: SERVICE_TYPE.matter,
    name: `${fabricId}-${nodeId.padStart(16, '0')}`.toUpperCase(),
    hostName: `${linkAddress.toUpperCase()}.local.`,
    addresses: [getAddress(device)],
    txtHex: encodeTxtRecord({ SII: device.role === 'sleepy' ? '5000' : '800', SAI: '800' }),
  };
}

function buildBorderRouterServices(home: SimulatedHome, device: SimulatedDevice): RawService[] {
  const { borderRouter, network, name } = device;
  if (!borderRouter || !network || !device.online) return [];
  const { model, agentId } = borderRouter;
  const isApple = model.mediaService === 'airplay';
  const reportedState = device.leader === device ? STATE_BITMAP.leader : STATE_BITMAP.router;
  const host = { hostName: `${name.replaceAll(' ', '-')}.local.`, addresses: [getAddress(device)] };
  const meshcopTxt = encodeTxtRecord({
    rv: '1',
    tv: '1.3.0',
    vn: model.meshcopVendor,
    mn: model.meshcopModel,
    nn: network.name,
    xp: hex.decode(network.extPanId),
    xa: hex.decode(borderRouter.announcedAddress),
    id: hex.decode(agentId),
    sb: hex.decode(isApple ? reportedState : STATE_BITMAP.roleNotReported),
    pt: hex.decode(device.partitionId.toString(16).padStart(8, '0')),
    omr: hex.decode(`40${getMeshPrefix(network)}`),
  });
  const meshcop = { ...host, type: SERVICE_TYPE.borderRouter, name, txtHex: meshcopTxt };
  if (!isApple) {
    const txtHex = encodeTxtRecord({ id: agentId, md: model.mediaModel, fn: name });
    return [meshcop, { ...host, type: SERVICE_TYPE.cast, name: `Display-${agentId}`, txtHex }];
  }
  const txtHex = encodeTxtRecord({ model: model.mediaModel });
  return [
    meshcop,
    { ...host, type: SERVICE_TYPE.airPlay, name, txtHex },
    // A home hub also announces itself as a controller on its fabric.
    buildMatterService(device, home.appleFabric.compressedId, device.appleNodeId),
  ];
}

export function listAnnouncedServices(home: SimulatedHome): RawService[] {
  // A border router goes on announcing an offline Thread node until its lease expires.
  const nodes = listMatterNodes(home).filter((device) => device.online || device.network);
  return [
    ...home.devices.flatMap((device) => buildBorderRouterServices(home, device)),
    ...nodes.flatMap((device) => [
      buildMatterService(device, home.appleFabric.compressedId, device.appleNodeId),
      buildMatterService(device, home.homeAssistantFabric.compressedId, device.nodeId.toString(16)),
    ]),
  ];
}
