import type { ReactNode } from 'react';

import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { colors } from '@/src/design-system/colors';
import { useAppNavigation } from '@/src/navigation/routes';
import { useIsReadOnly } from '@/src/store/home-store';

import { useScanLauncher } from '../scan/use-scan-launcher';

export function UncheckedDevicesCard({ title }: { title: string }): ReactNode {
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  const { launchFileImport } = useScanLauncher();
  return (
    <Card tone="neutral" testID="unchecked-devices">
      <ListRow
        icon="help-circle"
        iconColor={colors.information}
        title={title}
        detail="The rest were found, but not tested, so they are in no score. Home Assistant or its diagnostics file can tell more."
      />
      {!isReadOnly && (
        <>
          <Button
            label="Connect Home Assistant"
            weight="secondary"
            onPress={() => navigation.navigate('Sources')}
          />
          <Button label="Open a diagnostics file" weight="plain" onPress={launchFileImport} />
        </>
      )}
    </Card>
  );
}
