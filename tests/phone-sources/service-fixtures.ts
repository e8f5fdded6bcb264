import { hex } from '@scure/base';

import { encodeTxtRecord } from '@/dev/stand-ins/phone/encode-txt-record';
import { SERVICE_TYPE } from '@/lib/sources/mdns/discovery-bridge';

export const HUB_HOST = { hostName: 'Kitchen.local.', addresses: ['c0a80114'] };

export function createService(type, txtValues, overrides = {}) {
  return { type, name: 'Kitchen', txtHex: encodeTxtRecord(txtValues), ...HUB_HOST, ...overrides };
}

export function createRouterService(txtValues = {}, overrides = {}) {
  const defaults = { vn: 'Apple Inc.', mn: 'BorderRouter', xa: hex.decode('1122334455667788') };
  return createService(SERVICE_TYPE.borderRouter, { ...defaults, ...txtValues }, overrides);
}

export function createMatterService(overrides = {}) {
  return {
    type: SERVICE_TYPE.matter,
    name: '87E1B004E235A130-0000000000000008',
    hostName: '4CEBD6000001.local.',
    addresses: ['c0a80130'],
    txtHex: '',
    ...overrides,
  };
}
