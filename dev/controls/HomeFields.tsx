import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { CheckboxField, SelectField } from './fields';
import { homeControls } from './home-controls';
import { FAULT_KINDS } from '../simulator/faults';
import type { Scenario } from '../simulator/scenario';
import { SEEDED_RECORD_SETS } from '../stand-ins/seeded-sources';

export function HomeFields(): ReactNode {
  const { phoneData, scenario } = useStore(homeControls);
  const updateScenario = (change: Partial<Scenario>): void =>
    homeControls.setState({ scenario: { ...scenario, ...change } });
  return (
    <fieldset>
      <legend>Simulated home</legend>
      <SelectField
        label="Phone sees"
        value={phoneData}
        options={['simulated', 'none', ...SEEDED_RECORD_SETS]}
        onChange={(value) => {
          homeControls.setState({ phoneData: value });
          location.reload();
        }}
      />
      <SelectField
        label="Size"
        value={scenario.deviceCount}
        options={[15, 40, 70, 250, 1000]}
        onChange={(deviceCount) => updateScenario({ deviceCount })}
      />
      <SelectField
        label="Seed"
        value={scenario.seed}
        options={[1, 2, 3, 4, 5, 6, 7, 8]}
        onChange={(seed) => updateScenario({ seed })}
      />
      <CheckboxField
        label="Hidden border router"
        value={scenario.hiddenBorderRouter ?? false}
        onChange={(hiddenBorderRouter) => updateScenario({ hiddenBorderRouter })}
      />
      <p>
        Faults, seen by the next scan. border_router_down and rebooting need an earlier scan without
        them.
      </p>
      {FAULT_KINDS.map((kind) => (
        <CheckboxField
          key={kind}
          label={kind}
          value={scenario.faults.includes(kind)}
          onChange={(isOn) =>
            updateScenario({
              faults: scenario.faults.filter((other) => other !== kind).concat(isOn ? kind : []),
            })
          }
        />
      ))}
    </fieldset>
  );
}
