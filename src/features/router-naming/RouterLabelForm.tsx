import { type ReactNode, useState } from 'react';

import { listAssociationCandidates } from '@/lib/analysis/topology/router-labels';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { TextField } from '@/src/components/ui/TextField';
import type { DeviceInReport } from '@/src/hooks/use-device';
import { useDiscardConfirmation } from '@/src/hooks/use-discard-confirmation';
import { useAppNavigation } from '@/src/navigation/routes';
import { useHomeStore } from '@/src/store/home-store';

import { type LabelChoice, useSaveLabel } from './use-save-label';

const MAX_NAME_LENGTH = 60;

export function RouterLabelForm(router: DeviceInReport): ReactNode {
  const { report, device } = router;
  const navigation = useAppNavigation();
  const saveLabel = useSaveLabel();
  const savedName = useHomeStore(
    (state) =>
      state.decisions.routerLabels.find(
        (label) => label.extAddress === device.hardwareKeys.extAddress,
      )?.name ?? '',
  );
  const [name, setName] = useState(savedName);
  const markFormSaved = useDiscardConfirmation(name.trim() !== savedName);
  const borderRouters = listAssociationCandidates(report, device);

  const submitChoice = async (choice: LabelChoice): Promise<void> => {
    if (!(await saveLabel(router, choice))) return;
    markFormSaved();
    navigation.popTo('DeviceDetail', { deviceId: choice.borderRouterDeviceId ?? device.id });
  };
  const submitName = (): void =>
    void submitChoice({ name: name.trim() || null, borderRouterDeviceId: null });
  return (
    <>
      {borderRouters.length > 0 && (
        <Card title="Is it a border router?">
          <AppText>
            These hide their radio address. Tying one to this router turns estimated paths into
            measured ones.
          </AppText>
          {borderRouters.map(({ id, displayName }) => (
            <Button
              key={id}
              label={`It is ${displayName}`}
              weight="secondary"
              onPress={() => void submitChoice({ name: null, borderRouterDeviceId: id })}
            />
          ))}
        </Card>
      )}
      <Card title="Give it a name">
        <TextField
          label="Name"
          placeholder="Hall bulb"
          value={name}
          onChangeText={setName}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
          onSubmitEditing={submitName}
        />
        <Button label="Save name" disabled={name.trim() === savedName} onPress={submitName} />
      </Card>
    </>
  );
}
