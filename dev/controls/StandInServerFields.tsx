import type { Services } from '@/lib/model/services';
import { saveCredentials } from '@/src/store/home-assistant-config';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { SelectField } from './fields';
import { homeControls } from './home-controls';
import { CONTROL_PATH, SERVER_MODES, TEST_TOKEN } from '../home-assistant/stand-in-config';

export function StandInServerFields({
  services,
  url,
}: {
  services: Services;
  url: string;
}): ReactNode {
  const { scenario, serverMode } = useStore(homeControls);

  useEffect(() => {
    const body = JSON.stringify({ scenario, mode: serverMode });
    fetch(url + CONTROL_PATH, { method: 'POST', body }).catch(console.warn);
  }, [url, scenario, serverMode]);

  return (
    <fieldset>
      <legend>Stand-in server</legend>
      <p>
        At <code>{url}</code> with token <code>{TEST_TOKEN}</code>
      </p>
      <SelectField
        label="Behaviour"
        value={serverMode}
        options={SERVER_MODES}
        onChange={(mode) => homeControls.setState({ serverMode: mode })}
      />
      <button onClick={() => void saveCredentials(services, { url, token: TEST_TOKEN })}>
        Use it
      </button>
    </fieldset>
  );
}
