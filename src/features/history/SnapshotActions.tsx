import { type ReactNode, useState } from 'react';

import type { Snapshot } from '@/lib/model/snapshot';
import type { HomeDocuments } from '@/lib/storage/home-repository';
import { deleteSnapshot, loadSnapshotReport } from '@/lib/storage/snapshot-repository';
import { assertNotAborted } from '@/lib/util/cancellation';
import { describeError } from '@/lib/wording/errors';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { ListRow } from '@/src/components/ui/ListRow';
import { colors } from '@/src/design-system/colors';
import { useCanUseFeature } from '@/src/hooks/use-feature';
import { useTask } from '@/src/hooks/use-task';
import { useAppNavigation } from '@/src/navigation/routes';
import { useHomeStore } from '@/src/store/home-store';

interface SnapshotActionsProps {
  documents: HomeDocuments;
  snapshot: Snapshot;
  onRename: () => void;
  onClose: () => void;
}

export function SnapshotActions({
  documents,
  snapshot,
  onRename,
  onClose,
}: SnapshotActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const canEdit = useCanUseFeature('edit_snapshots');
  const setViewedScan = useHomeStore((state) => state.setViewedScan);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { state, runTask } = useTask();

  const openSnapshot = async (signal: AbortSignal): Promise<void> => {
    const report = await loadSnapshotReport(documents, snapshot.id);
    assertNotAborted(signal);
    onClose();
    navigation.popTo('Tabs', { screen: 'Home' });
    setViewedScan({ kind: 'snapshot', title: snapshot.name, report });
  };
  const openScreen = (name: 'SnapshotComparison' | 'Export'): void => {
    onClose();
    navigation.navigate(name, { snapshotId: snapshot.id });
  };

  const errorMessage = state.status === 'failed' && (
    <InlineMessage tone="error" text={describeError(state.error)} />
  );
  if (canEdit && isConfirmingDeletion) {
    return (
      <>
        <AppText>Delete this snapshot? This cannot be undone.</AppText>
        {errorMessage}
        <Button label="Keep it" weight="secondary" onPress={() => setIsConfirmingDeletion(false)} />
        <Button
          label="Delete snapshot"
          weight="destructive"
          busy={state.status === 'running'}
          onPress={() => runTask(() => deleteSnapshot(documents, snapshot.id))}
        />
      </>
    );
  }
  return (
    <>
      {errorMessage}
      <ListRow icon="eye" title="Open" onPress={() => runTask(openSnapshot)} />
      <ListRow
        icon="columns"
        title="Compare with now"
        onPress={() => openScreen('SnapshotComparison')}
      />
      <ListRow icon="share" title="Export" onPress={() => openScreen('Export')} />
      {canEdit && (
        <>
          <ListRow icon="edit-2" title="Rename" onPress={onRename} />
          <ListRow
            icon="trash-2"
            iconColor={colors.error}
            title="Delete"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </>
      )}
    </>
  );
}
