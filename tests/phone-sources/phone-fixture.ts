import { createSimulatedHome } from '@/dev/simulator/create-home';
import { PHONE_AT_HOME } from '@/dev/stand-ins/phone/phone-state';
import { createSimulatedHomeBridge } from '@/dev/stand-ins/phone/simulated-home-bridge';
import { DEFAULT_READ_TIMINGS } from '@/lib/sources/phone/read-limits';

export const TIMINGS = { ...DEFAULT_READ_TIMINGS, reachabilityDelayMs: 0 };

export function createPhoneFixture(stateOverrides = {}) {
  const state = {
    home: createSimulatedHome({ seed: 3, deviceCount: 80 }),
    ...PHONE_AT_HOME,
    ...stateOverrides,
  };
  const findDevice = (role) =>
    state.home.devices.find(
      (device) => device.role === role && device.product && device.publishesDiagnostics,
    );
  return { state, findDevice, bridge: createSimulatedHomeBridge(() => state) };
}

export function fetchResult(source, options = {}) {
  return source.fetchRecords(new AbortController().signal, options);
}

export function getDecimalNodeId(device) {
  return BigInt(`0x${device.appleNodeId}`).toString();
}

export function findRecord(result, device) {
  const keySuffix = [device.appleNodeId, device.endpoint].filter(Boolean).join('-');
  return result.records.find((record) =>
    record.rawKeys.matterNodeKeys.some((key) => key.endsWith(keySuffix)),
  );
}
