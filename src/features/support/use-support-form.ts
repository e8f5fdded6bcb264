import { useController, type UseControllerReturn, useForm } from 'react-hook-form';

import { composeSupportRequest, type SupportChannel } from '@/lib/export/support-request';
import { useDiscardConfirmation } from '@/src/hooks/use-discard-confirmation';
import { type TaskState, useTask } from '@/src/hooks/use-task';
import { useHomeStore } from '@/src/store/home-store';
import { useServices } from '@/src/store/services-context';

interface FormValues {
  subject: string;
  message: string;
  attachReport: boolean;
}

export interface SupportFormState {
  subject: UseControllerReturn<FormValues, 'subject'>;
  message: UseControllerReturn<FormValues, 'message'>;
  attachReport: UseControllerReturn<FormValues, 'attachReport'>;
  hasReport: boolean;
  submitState: TaskState<SupportChannel>;
  submitForm: () => void;
}

export function useSupportForm(): SupportFormState {
  const services = useServices();
  // Never the viewed scan, which may be someone else's home.
  const latestReport = useHomeStore((state) => state.latestReport);
  const { state: submitState, runTask } = useTask<SupportChannel>();

  const { control, handleSubmit, reset } = useForm<FormValues>({
    defaultValues: { subject: '', message: '', attachReport: false },
  });
  const subject = useController({
    control,
    name: 'subject',
    rules: { validate: (text) => text.trim() !== '' || 'Enter a subject.' },
  });
  const message = useController({
    control,
    name: 'message',
    rules: { validate: (text) => text.trim() !== '' || 'Describe what you need help with.' },
  });
  const attachReport = useController({ control, name: 'attachReport' });
  useDiscardConfirmation(subject.fieldState.isDirty || message.fieldState.isDirty);

  const composeRequest = async (values: FormValues): Promise<SupportChannel> => {
    const channel = await composeSupportRequest(services, {
      subject: values.subject,
      message: values.message,
      report: values.attachReport ? latestReport : null,
    });
    // The text stays, since the user may have cancelled the draft, but no longer counts as unsaved.
    reset(values);
    return channel;
  };

  return {
    subject,
    message,
    attachReport,
    hasReport: latestReport !== null,
    submitState,
    submitForm: () => void handleSubmit((values) => runTask(() => composeRequest(values)))(),
  };
}
