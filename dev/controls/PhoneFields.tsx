import { DAY_MS } from '@/lib/model/time';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { CheckboxField, SelectField } from './fields';
import { homeControls } from './home-controls';

const SWITCH_LABELS = [
  ['homePermission', 'Home permission'],
  ['localNetworkPermission', 'Local network permission'],
  ['threadDiagnosticsAllowed', 'Thread diagnostics pass'],
  ['atHome', 'On the home network'],
  ['hasSecondHome', 'A second home'],
  ['diskFull', 'Disk full'],
] as const;

export function PhoneFields(): ReactNode {
  const controls = useStore(homeControls);
  return (
    <fieldset>
      <legend>Phone</legend>
      <SelectField
        label="Platform"
        value={controls.platform}
        options={['ios', 'android']}
        onChange={(platform) => {
          homeControls.setState({ platform });
          location.reload();
        }}
      />
      <SelectField
        label="Clock, days ahead"
        value={controls.clockOffsetMs / DAY_MS}
        options={[-10, -1, 0, 0.5, 1, 4, 7, 10, 30]}
        onChange={(days) => homeControls.setState({ clockOffsetMs: days * DAY_MS })}
      />
      {SWITCH_LABELS.map(([key, label]) => (
        <CheckboxField
          key={key}
          label={label}
          value={controls[key]}
          onChange={(value) => homeControls.setState({ [key]: value })}
        />
      ))}
    </fieldset>
  );
}
