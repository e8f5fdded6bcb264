import type { ReactNode } from 'react';

import { listSnapshots } from '@/lib/storage/snapshot-repository';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { PagedRows } from '@/src/components/ui/PagedRows';
import { useCanUseFeature } from '@/src/hooks/use-feature';
import { useHomeStore } from '@/src/store/home-store';

import { QueryResult } from './QueryResult';
import { SaveSnapshotButton } from './SaveSnapshotButton';
import { SnapshotRow } from './SnapshotRow';
import { useHistoryQuery } from './use-history-query';

/** Without Premium, renders only when snapshots remain from an earlier subscription. */
export function SnapshotsCard(): ReactNode {
  const canEdit = useCanUseFeature('edit_snapshots');
  const documents = useHomeStore((state) => state.runner?.documents);
  const latestReport = useHomeStore((state) => state.latestReport);
  const query = useHistoryQuery('snapshots', listSnapshots);
  const isEmpty = query.status === 'loaded' && query.value.length === 0;
  if (!documents || !latestReport) return null;
  if (!canEdit && (isEmpty || query.status === 'loading')) return null;
  return (
    <Card title="Snapshots" testID="snapshots">
      {isEmpty && (
        <AppText>
          Save the latest scan before you move or add a device, and compare afterwards.
        </AppText>
      )}
      <QueryResult query={query}>
        {(snapshots) => (
          <PagedRows
            items={snapshots}
            renderRow={(snapshot) => (
              <SnapshotRow key={snapshot.id} documents={documents} snapshot={snapshot} />
            )}
          />
        )}
      </QueryResult>
      {canEdit ? (
        <SaveSnapshotButton documents={documents} report={latestReport} />
      ) : (
        <InlineMessage text="Your subscription has ended. These still open and export, but are read-only." />
      )}
    </Card>
  );
}
