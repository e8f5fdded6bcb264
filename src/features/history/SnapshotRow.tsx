import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Snapshot } from '@/lib/model/snapshot';
import type { HomeDocuments } from '@/lib/storage/home-repository';
import { renameSnapshot } from '@/lib/storage/snapshot-repository';
import { formatCount, formatDateTime, joinDetails } from '@/lib/wording/format';
import { GradeBadge } from '@/src/components/mesh/GradeBadge';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { Sheet } from '@/src/components/ui/Sheet';
import { Touchable } from '@/src/components/ui/Touchable';
import { layout } from '@/src/design-system/layout';
import { useCanUseFeature } from '@/src/hooks/use-feature';

import { SnapshotActions } from './SnapshotActions';
import { SnapshotNameForm } from './SnapshotNameForm';

interface SnapshotRowProps {
  documents: HomeDocuments;
  snapshot: Snapshot;
}

export function SnapshotRow({ documents, snapshot }: SnapshotRowProps): ReactNode {
  const canEdit = useCanUseFeature('edit_snapshots');
  const [sheetContent, setSheetContent] = useState<'actions' | 'rename' | null>(null);
  const [typedName, setTypedName] = useState(snapshot.name);
  const closeSheet = (): void => setSheetContent(null);
  return (
    <>
      <Touchable
        testID="snapshot-row"
        style={layout.row}
        onPress={() => setSheetContent('actions')}
      >
        <GradeBadge grade={snapshot.meshGrade} />
        <View style={layout.fill}>
          <AppText variant="strong">{snapshot.name}</AppText>
          <AppText variant="detail">{formatDateTime(snapshot.scannedAt)}</AppText>
          <AppText variant="detail">
            {joinDetails([
              snapshot.homeScore !== null && `Score ${snapshot.homeScore}`,
              formatCount(snapshot.deviceCount, 'device'),
            ])}
          </AppText>
        </View>
        <Icon name="more-horizontal" />
      </Touchable>
      {sheetContent && (
        <Sheet title={snapshot.name} onClose={closeSheet}>
          {sheetContent === 'rename' && canEdit ? (
            <SnapshotNameForm
              name={typedName}
              onChangeName={setTypedName}
              onSave={(name) => renameSnapshot(documents, snapshot.id, name).then(closeSheet)}
            />
          ) : (
            <SnapshotActions
              documents={documents}
              snapshot={snapshot}
              onRename={() => setSheetContent('rename')}
              onClose={closeSheet}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
