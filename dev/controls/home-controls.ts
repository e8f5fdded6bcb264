import { createControlStore } from './create-control-store';
import type { ServerMode } from '../home-assistant/stand-in-config';
import { DEFAULT_SCENARIO, type Scenario } from '../simulator/scenario';
import { PHONE_AT_HOME, type SimulatedPhoneState } from '../stand-ins/phone/phone-state';
import type { SeededRecordSet } from '../stand-ins/seeded-sources';

export interface HomeControls extends Omit<SimulatedPhoneState, 'home'> {
  /** What the phone's sources read. `none` shows a real file or Home Assistant alone. Read at launch. */
  phoneData: 'simulated' | 'none' | SeededRecordSet;
  /** Read at launch. */
  platform: 'ios' | 'android';
  scenario: Scenario;
  serverMode: ServerMode;
  clockOffsetMs: number;
  diskFull: boolean;
  /** Read at launch. */
  supportEmail: string | null;
}

export const homeControls = createControlStore<HomeControls>('home', {
  phoneData: 'simulated',
  platform: 'ios',
  scenario: DEFAULT_SCENARIO,
  serverMode: 'admin',
  ...PHONE_AT_HOME,
  latencyMs: 15,
  clockOffsetMs: 0,
  diskFull: false,
  supportEmail: 'support@hopsight.example',
});
