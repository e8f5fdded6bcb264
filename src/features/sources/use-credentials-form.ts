import { useState } from 'react';
import { useController, type UseControllerReturn, useForm } from 'react-hook-form';

import type { SourceIssue } from '@/lib/model/source-issue';
import type { ClientConfig } from '@/lib/sources/home-assistant/client-config';
import { parseAddress, parseToken } from '@/lib/sources/home-assistant/credentials';
import { readInstance } from '@/lib/sources/home-assistant/read-instance';
import type { ReadStep } from '@/lib/sources/home-assistant/step-runner';
import { ADDRESS_PROBLEM_TEXTS, TOKEN_PROBLEM_TEXTS } from '@/lib/wording/home-assistant';
import { useDiscardConfirmation } from '@/src/hooks/use-discard-confirmation';
import { type TaskState, useTask } from '@/src/hooks/use-task';
import { useAppNavigation } from '@/src/navigation/routes';
import { useDialogStore } from '@/src/store/dialog-store';
import {
  loadClientConfig,
  removeCredentials,
  saveCredentials,
} from '@/src/store/home-assistant-config';
import { useHomeStore } from '@/src/store/home-store';
import { useServices } from '@/src/store/services-context';
import { useSetting } from '@/src/store/settings-store';

interface FormValues {
  address: string;
  token: string;
}

/** Null for a step that passed. A step that has not ended is absent. */
export type StepResults = Partial<Record<ReadStep, SourceIssue | null>>;

export interface CredentialsForm {
  address: UseControllerReturn<FormValues, 'address'>;
  token: UseControllerReturn<FormValues, 'token'>;
  /** The stored token applies to the address as typed. */
  hasStoredToken: boolean;
  testState: TaskState<unknown>;
  stepResults: StepResults;
  testConnection: () => void;
  saveConnection: () => void;
  removeConnection: () => void;
}

function validateAddress(text: string): string | undefined {
  const { problem } = parseAddress(text);
  return problem ? ADDRESS_PROBLEM_TEXTS[problem] : undefined;
}

function validateToken(
  { address, token }: FormValues,
  storedUrl: string | null,
): string | undefined {
  const { problem } = parseToken(token);
  if (problem !== 'empty' || storedUrl === null)
    return problem ? TOKEN_PROBLEM_TEXTS[problem] : undefined;
  return parseAddress(address).value === storedUrl
    ? undefined
    : 'The address has changed, so enter the token again.';
}

export function useCredentialsForm(): CredentialsForm {
  const services = useServices();
  const navigation = useAppNavigation();
  const [storedUrl] = useSetting('haUrl');
  const { showDialog, showError } = useDialogStore((state) => state);
  const forgetRecords = useHomeStore((state) => state.forgetRecords);
  const { state: testState, runTask, resetTask } = useTask<unknown>();
  const [stepResults, setStepResults] = useState<StepResults>({});

  const { control, handleSubmit } = useForm<FormValues>({
    defaultValues: { address: storedUrl ?? '', token: '' },
  });
  const address = useController({
    control,
    name: 'address',
    rules: { validate: validateAddress, onChange: resetTask },
  });
  const token = useController({
    control,
    name: 'token',
    rules: { validate: (_token, values) => validateToken(values, storedUrl), onChange: resetTask },
  });
  const markFormSaved = useDiscardConfirmation(
    address.fieldState.isDirty || token.fieldState.isDirty,
  );

  const submitForm = (action: (config: ClientConfig) => Promise<void> | void): void => {
    handleSubmit(async (values) => {
      await action(
        await loadClientConfig(
          services,
          parseAddress(values.address).value ?? '',
          parseToken(values.token).value,
        ),
      );
    })().catch(showError);
  };
  const closeForm = (): void => {
    markFormSaved();
    navigation.goBack();
  };
  const runTest = (config: ClientConfig): void => {
    setStepResults({});
    runTask((signal) =>
      readInstance(config, signal, {
        onStep: (step, issue) =>
          setStepResults((results) => ({ ...results, [step]: results[step] ?? issue })),
      }),
    );
  };
  const confirmRemoval = async (): Promise<void> => {
    const choice = await showDialog<'keep_devices' | 'forget_devices'>({
      title: 'Remove Home Assistant?',
      message:
        'The address and token are deleted from this phone. Its devices stay in your scans, marked as stale, unless you forget them too.',
      choices: [
        { label: 'Remove Home Assistant', value: 'keep_devices', weight: 'destructive' },
        {
          label: 'Remove it and forget its devices',
          value: 'forget_devices',
          weight: 'destructive',
        },
      ],
    });
    if (choice === null) return;
    await removeCredentials(services);
    if (choice === 'forget_devices')
      await forgetRecords(({ channel }) => channel === 'home_assistant');
    closeForm();
  };

  return {
    address,
    token,
    hasStoredToken: storedUrl !== null && parseAddress(address.field.value).value === storedUrl,
    testState,
    stepResults,
    testConnection: () => submitForm(runTest),
    saveConnection: () => submitForm((config) => saveCredentials(services, config).then(closeForm)),
    removeConnection: () => void confirmRemoval().catch(showError),
  };
}
