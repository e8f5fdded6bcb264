import type { ReactNode } from 'react';

import { describeAppVersion, describeSupportHandover } from '@/lib/wording/support';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { ListRow } from '@/src/components/ui/ListRow';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { TextField } from '@/src/components/ui/TextField';
import { useServices } from '@/src/store/services-context';

import { useSupportForm } from './use-support-form';

const MAX_SUBJECT_LENGTH = 120;

export function SupportForm(): ReactNode {
  const { appInfo } = useServices();
  const { supportEmail } = appInfo;
  const { subject, message, attachReport, hasReport, submitState, submitForm } = useSupportForm();
  return (
    <>
      <AppText>
        {supportEmail === null
          ? 'Tell us what is wrong, then choose the app to send it with.'
          : `Tell us what is wrong. You can read the mail to ${supportEmail} before you send it.`}
      </AppText>
      <Card>
        <TextField
          label="Subject"
          placeholder="A sensor keeps going offline"
          maxLength={MAX_SUBJECT_LENGTH}
          value={subject.field.value}
          onChangeText={subject.field.onChange}
          error={subject.fieldState.error?.message}
        />
        <TextField
          label="Message"
          placeholder="What happened, and what have you tried?"
          multiline
          value={message.field.value}
          onChangeText={message.field.onChange}
          error={message.fieldState.error?.message}
        />
      </Card>
      <Card title="Sent with your message">
        <ListRow icon="info" title="App version" detail={describeAppVersion(appInfo)} />
        <SwitchRow
          icon="paperclip"
          title="Anonymized report"
          detail={
            hasReport
              ? 'Your latest scan, without your names, rooms or addresses'
              : 'Run a scan first to attach one'
          }
          disabled={!hasReport}
          value={attachReport.field.value}
          onChange={attachReport.field.onChange}
        />
      </Card>
      {submitState.status === 'failed' && (
        <InlineMessage
          tone="error"
          text="The message could not be prepared. Your text is still here, so please try again."
        />
      )}
      {submitState.status === 'succeeded' && (
        <InlineMessage
          tone="success"
          text={describeSupportHandover(submitState.result, supportEmail)}
        />
      )}
      <Button
        label={supportEmail === null ? 'Share message' : 'Compose mail'}
        icon={supportEmail === null ? 'share' : 'mail'}
        busy={submitState.status === 'running'}
        onPress={submitForm}
      />
    </>
  );
}
