import { CancelledError } from '@/lib/util/cancellation';
import { describeError } from '@/lib/wording/errors';
import type { ButtonWeight } from '@/src/components/ui/Button';

import { defineStore } from './define-store';

export interface Dialog<Value> {
  title: string;
  message: string;
  choices: readonly { label: string; value: Value; weight?: ButtonWeight }[];
}

interface DialogState {
  dialog: Dialog<unknown> | null;
  /** Resolves to the chosen value, or to null when the dialog is closed or replaced. */
  showDialog: <Value>(dialog: Dialog<Value>) => Promise<Value | null>;
  closeDialog: (choiceIndex: number | null) => void;
  /** Tells the user that an action failed. For use as a promise's rejection handler. */
  showError: (error: unknown) => void;
}

export const [getDialogStore, useDialogStore] = defineStore<DialogState>(() => (set, get) => {
  let resolveChoice: ((choiceIndex: number | null) => void) | null = null;
  return {
    dialog: null,
    showDialog: (dialog) =>
      new Promise((resolve) => {
        resolveChoice?.(null);
        resolveChoice = (choiceIndex) => resolve(dialog.choices[choiceIndex ?? -1]?.value ?? null);
        set({ dialog });
      }),
    closeDialog: (choiceIndex) => {
      resolveChoice?.(choiceIndex);
      set({ dialog: null });
    },
    showError: (error) => {
      if (error instanceof CancelledError) return;
      void get().showDialog({
        title: 'That did not work',
        message: describeError(error),
        choices: [],
      });
    },
  };
});
