import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { assistantControls, ENGINE_BEHAVIORS } from './assistant-controls';
import { SelectField } from './fields';

export function AssistantFields(): ReactNode {
  const { availability, behavior, voiceSummary } = useStore(assistantControls);
  return (
    <fieldset>
      <legend>On-device model</legend>
      <SelectField
        label="Availability"
        value={availability}
        options={[
          'available',
          'device_not_eligible',
          'system_too_old',
          'not_enabled',
          'model_not_ready',
          'platform_unsupported',
        ]}
        onChange={(value) => assistantControls.setState({ availability: value })}
      />
      <SelectField
        label="Replies"
        value={behavior}
        options={ENGINE_BEHAVIORS}
        onChange={(value) => assistantControls.setState({ behavior: value })}
      />
      <p>Availability is read each time that the tab opens.</p>
      <details>
        <summary>Voice summary</summary>
        <p>{voiceSummary ? Object.values(voiceSummary.answers).join(' ') : 'None is stored.'}</p>
      </details>
    </fieldset>
  );
}
