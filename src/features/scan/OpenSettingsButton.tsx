import type { ReactNode } from 'react';

import { Button, type ButtonWeight } from '@/src/components/ui/Button';
import { useDialogStore } from '@/src/store/dialog-store';
import { useServices } from '@/src/store/services-context';

export function OpenSettingsButton({ weight }: { weight?: ButtonWeight }): ReactNode {
  const { system } = useServices();
  const showError = useDialogStore((state) => state.showError);
  return (
    <Button
      label="Open Settings"
      icon="external-link"
      weight={weight}
      onPress={() => void system.openSettings().catch(showError)}
    />
  );
}
