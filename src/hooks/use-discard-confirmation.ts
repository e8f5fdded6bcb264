import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAppNavigation } from '@/src/navigation/routes';
import { useDialogStore } from '@/src/store/dialog-store';

/** Asks before a screen with unsaved text closes. Call the returned function once the text is saved. */
export function useDiscardConfirmation(hasUnsavedText: boolean): () => void {
  const navigation = useAppNavigation();
  const showDialog = useDialogStore((state) => state.showDialog);
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    if (isSavedRef.current) return navigation.dispatch(data.action);
    void showDialog({
      title: 'Discard what you typed?',
      message: 'It has not been saved.',
      choices: [
        { label: 'Keep editing', value: false },
        { label: 'Discard', value: true, weight: 'destructive' },
      ],
    }).then((shouldDiscard) => shouldDiscard && navigation.dispatch(data.action));
  });

  return () => {
    isSavedRef.current = true;
  };
}
