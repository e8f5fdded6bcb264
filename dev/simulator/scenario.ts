import { createSimulatedHome, type HomeOptions } from './create-home';
import { FAULT_KINDS, type FaultKind, type InjectedFault, injectFault } from './faults';
import { createRandom } from './random';
import type { SimulatedHome } from './types';

/** A serialisable description of a home, shared by the preview and the stand-in server. */
export interface Scenario extends HomeOptions {
  faults: FaultKind[];
}

export const DEFAULT_SCENARIO: Scenario = {
  seed: 7,
  deviceCount: 40,
  hiddenBorderRouter: false,
  faults: ['router_down', 'weak_link_in_use', 'flapping', 'fabric_table_full'],
};

export function buildScenarioHome(scenario: Scenario): SimulatedHome {
  const home = createSimulatedHome(scenario);
  const injectedFaults: InjectedFault[] = [];
  for (const kind of scenario.faults) {
    // Each fault has its own seed, so that switching one off leaves the others where they were.
    home.random = createRandom(scenario.seed * FAULT_KINDS.length + FAULT_KINDS.indexOf(kind));
    const fault = injectFault(home, kind, injectedFaults);
    if (fault) injectedFaults.push(fault);
  }
  return home;
}
