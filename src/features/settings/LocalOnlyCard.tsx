import type { ReactNode } from 'react';

import { Card } from '@/src/components/ui/Card';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { useSetting } from '@/src/store/settings-store';

export function LocalOnlyCard(): ReactNode {
  const [localOnly, setLocalOnly] = useSetting('localOnly');
  return (
    <Card>
      <SwitchRow
        icon="shield"
        title="Local-only mode"
        detail={
          localOnly ? 'On. Home Assistant is not contacted.' : 'Use only what this phone sees.'
        }
        value={localOnly}
        onChange={setLocalOnly}
      />
    </Card>
  );
}
