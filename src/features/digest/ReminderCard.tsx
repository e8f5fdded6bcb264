import type { ReactNode } from 'react';

import { describeError } from '@/lib/wording/errors';
import { Card } from '@/src/components/ui/Card';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { useTask } from '@/src/hooks/use-task';
import { useServices } from '@/src/store/services-context';
import { useSettingsStore } from '@/src/store/settings-store';

import { OpenSettingsButton } from '../scan/OpenSettingsButton';

export function ReminderCard(): ReactNode {
  const { reminders } = useServices();
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const { state, runTask } = useTask<'saved' | 'denied'>();

  const switchReminder = async (digestReminder: boolean): Promise<'saved' | 'denied'> => {
    if (digestReminder && !(await reminders.requestPermission())) return 'denied';
    await updateSettings({ digestReminder });
    return 'saved';
  };
  return (
    <Card>
      <SwitchRow
        icon="bell"
        title="Sunday reminder"
        detail="At 18:00, with your week so far"
        value={settings.digestReminder}
        onChange={(value) => runTask(() => switchReminder(value))}
      />
      {state.status === 'failed' && (
        <InlineMessage tone="error" text={describeError(state.error)} />
      )}
      {state.status === 'succeeded' && state.result === 'denied' && (
        <>
          <InlineMessage
            tone="caution"
            text="Notifications are turned off for Hopsight. Allow them in the system settings, then switch this on again."
          />
          <OpenSettingsButton weight="secondary" />
        </>
      )}
    </Card>
  );
}
