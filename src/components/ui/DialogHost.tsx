import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useDialogStore } from '@/src/store/dialog-store';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetContent, type SheetProps } from './SheetContent';

/** iOS refuses a modal while a sheet or picker is presented, and an overlay presents nothing. */
function OverlaySheet(props: SheetProps): ReactNode {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <SheetContent {...props} />
    </FullWindowOverlay>
  );
}

const DialogSheet = Platform.OS === 'ios' ? OverlaySheet : Sheet;

/** Shows the dialog store's current question or message. */
export function DialogHost(): ReactNode {
  const dialog = useDialogStore((state) => state.dialog);
  const closeDialog = useDialogStore((state) => state.closeDialog);
  if (!dialog) return null;
  return (
    <DialogSheet title={dialog.title} onClose={() => closeDialog(null)}>
      <AppText>{dialog.message}</AppText>
      {dialog.choices.map((choice, index) => (
        <Button
          key={index}
          label={choice.label}
          weight={choice.weight ?? 'secondary'}
          onPress={() => closeDialog(index)}
        />
      ))}
    </DialogSheet>
  );
}
