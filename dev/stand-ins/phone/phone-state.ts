import type { SimulatedHome } from '@/dev/simulator/types';

export interface SimulatedPhoneState {
  home: SimulatedHome;
  homePermission: boolean;
  localNetworkPermission: boolean;
  threadDiagnosticsAllowed: boolean;
  /** When false, no accessory answers and discovery finds another household's devices. */
  atHome: boolean;
  hasSecondHome: boolean;
  /** The time that one device takes to answer. With 0, no reply waits for a timer. */
  latencyMs: number;
}

export const PHONE_AT_HOME: Omit<SimulatedPhoneState, 'home'> = {
  homePermission: true,
  localNetworkPermission: true,
  threadDiagnosticsAllowed: true,
  atHome: true,
  hasSecondHome: false,
  latencyMs: 0,
};

export async function simulateLatency(latencyMs: number): Promise<void> {
  if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
}
