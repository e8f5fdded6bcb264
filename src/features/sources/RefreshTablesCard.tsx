import { type ReactNode, useState } from 'react';

import {
  REFRESH_DURATION_MS,
  refreshLinkTables,
} from '@/lib/sources/home-assistant/refresh-link-tables';
import { describeError } from '@/lib/wording/errors';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { KeepAwake } from '@/src/components/ui/KeepAwake';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { useNow } from '@/src/hooks/use-now';
import { useTask } from '@/src/hooks/use-task';
import { loadClientConfig } from '@/src/store/home-assistant-config';
import { useServices } from '@/src/store/services-context';

import { useScanLauncher } from '../scan/use-scan-launcher';

const PROGRESS_INTERVAL_MS = 500;

/** The server reports no progress, so the bar shows how much of its time limit has passed. */
function RefreshProgress(): ReactNode {
  const now = useNow(PROGRESS_INTERVAL_MS);
  const [startedAt] = useState(now);
  return (
    <ProgressBar
      label="Re-reading link tables"
      fraction={(now - startedAt) / REFRESH_DURATION_MS}
    />
  );
}

export function RefreshTablesCard({ url }: { url: string }): ReactNode {
  const services = useServices();
  const { launchScan } = useScanLauncher();
  const { state, runTask, resetTask } = useTask();
  const startRefresh = (): void =>
    runTask(async (signal) => refreshLinkTables(await loadClientConfig(services, url), signal));
  return (
    <Card title="Link tables">
      <AppText variant="detail">
        Home Assistant keeps each device&apos;s links for a day or longer. Re-reading asks the
        devices again, and takes up to 30 seconds.
      </AppText>
      {state.status === 'running' ? (
        <>
          <KeepAwake />
          <RefreshProgress />
          <Button label="Cancel" weight="secondary" onPress={resetTask} />
        </>
      ) : (
        <Button
          label="Re-read link tables"
          icon="download-cloud"
          weight="secondary"
          onPress={startRefresh}
        />
      )}
      {state.status === 'failed' && (
        <InlineMessage tone="error" text={describeError(state.error)} />
      )}
      {state.status === 'succeeded' && (
        <>
          <InlineMessage
            tone="success"
            text="Home Assistant has asked its reachable devices again. Scan to see the result."
          />
          <Button label="Scan now" onPress={launchScan} />
        </>
      )}
    </Card>
  );
}
