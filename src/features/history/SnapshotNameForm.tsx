import type { ReactNode } from 'react';

import { MAX_SNAPSHOT_NAME_LENGTH } from '@/lib/model/snapshot';
import { describeError } from '@/lib/wording/errors';
import { Button } from '@/src/components/ui/Button';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { TextField } from '@/src/components/ui/TextField';
import { useTask } from '@/src/hooks/use-task';

interface SnapshotNameFormProps {
  /** Held outside the sheet, so that typed text is still there when it is opened again. */
  name: string;
  onChangeName: (name: string) => void;
  /** Gets the trimmed name. A rejection is shown in the form. */
  onSave: (name: string) => Promise<void>;
}

export function SnapshotNameForm({ name, onChangeName, onSave }: SnapshotNameFormProps): ReactNode {
  const { state, runTask } = useTask();
  const isEmpty = name.trim() === '';
  const submitName = (): void => {
    if (!isEmpty) runTask(() => onSave(name.trim()));
  };
  return (
    <>
      <TextField
        label="Name"
        value={name}
        onChangeText={onChangeName}
        error={isEmpty ? 'Give the snapshot a name.' : undefined}
        maxLength={MAX_SNAPSHOT_NAME_LENGTH}
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      {state.status === 'failed' && (
        <InlineMessage tone="error" text={describeError(state.error)} />
      )}
      <Button
        label="Save"
        disabled={isEmpty}
        busy={state.status === 'running'}
        onPress={submitName}
      />
    </>
  );
}
