import type { ReactNode } from 'react';

import { useDialogStore } from '@/src/store/dialog-store';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Shows the dialog store's current question or message. */
export function DialogHost(): ReactNode {
  const dialog = useDialogStore((state) => state.dialog);
  const closeDialog = useDialogStore((state) => state.closeDialog);
  if (!dialog) return null;
  return (
    <Sheet title={dialog.title} onClose={() => closeDialog(null)}>
      <AppText>{dialog.message}</AppText>
      {dialog.choices.map((choice, index) => (
        <Button
          key={index}
          label={choice.label}
          weight={choice.weight ?? 'secondary'}
          onPress={() => closeDialog(index)}
        />
      ))}
    </Sheet>
  );
}
