import { createSimulatedHome } from '@/dev/simulator/create-home';
import { injectFault } from '@/dev/simulator/faults';
import { scanSimulatedHome } from '@/dev/simulator/scan-simulated-home';
import { listCurrentDependentIds } from '@/lib/analysis/topology/weak-links';
import { buildContext } from '@/lib/assistant/context/build-context';
import { interpretQuestion } from '@/lib/assistant/question/interpret-question';
import { indexRoutes } from '@/lib/model/report-index';

/** The second scan of a home with seven injected faults, and the devices that questions refer to. */
export async function scanFaultyHome(deviceCount: number, seed = 7) {
  const home = createSimulatedHome({ seed, deviceCount });
  const faults = [];
  const addFault = (kind) => {
    const fault = injectFault(home, kind, faults);
    faults.push(fault);
    return fault.culprits[0].name;
  };

  // Only a first scan reads availability history.
  const flapping = addFault('flapping');
  const firstState = await scanSimulatedHome(home);
  const culpritNames = {
    flapping,
    downRouter: addFault('router_down'),
    weak: addFault('weak_link_in_use'),
    offline: addFault('device_offline'),
    rebooting: addFault('rebooting'),
    interfered: addFault('interference'),
    fullSlots: addFault('fabric_table_full'),
  };
  const state = await scanSimulatedHome(home, firstState);
  const { report } = state;

  const healthyDevices = report.devices.filter(
    (device) =>
      device.reachable &&
      indexRoutes(report.routes).get(device.id)?.hopCount > 0 &&
      !Object.values(culpritNames).includes(device.displayName),
  );
  const devices = {
    ...Object.fromEntries(
      Object.entries(culpritNames).map(([role, name]) => [
        role,
        report.devices.find((device) => device.displayName === name),
      ]),
    ),
    sensor: healthyDevices.find((device) => device.battery),
    router: healthyDevices.find((device) => listCurrentDependentIds(report, device.id).length > 0),
    hub: report.devices.find((device) => device.isBorderRouter),
  };
  return { state, report, firstReport: firstState.report, devices };
}

export function renameDevice(report, deviceId, displayName) {
  const devices = report.devices.map((device) =>
    device.id === deviceId ? { ...device, displayName } : device,
  );
  return { ...report, devices };
}

export function buildQuestionContext(report, question) {
  return buildContext(report, question, interpretQuestion(report, question, null));
}
