import { buildScenarioHome, DEFAULT_SCENARIO } from '@/dev/simulator/scenario';

const { devices } = buildScenarioHome(DEFAULT_SCENARIO);

export const OFFLINE_ROUTER = devices.find((device) => device.role === 'router' && !device.online);
export const FLAPPING_SENSOR = devices.find((device) => device.outages.length >= 4);
export const LAMP = devices.find((device) => device.product?.noun === 'Lamp' && device.online);
export const LEADER = devices[0];

/** The default home with other faults, as a value of the `home` controls. */
export function createScenarioControls(faults: string[], change = {}) {
  return { scenario: { ...DEFAULT_SCENARIO, faults, ...change } };
}
