import { openSettings } from 'expo-linking';
import * as MailComposer from 'expo-mail-composer';

import type { SystemAccess } from '@/lib/model/services';

import { writeOutgoingFile } from './temporary-files';

export const system: SystemAccess = {
  openSettings,
  async composeMail({ recipient, subject, body, attachment }) {
    if (!(await MailComposer.isAvailableAsync())) return false;
    const attachments = attachment ? [writeOutgoingFile(attachment)] : undefined;
    await MailComposer.composeAsync({ recipients: [recipient], subject, body, attachments });
    return true;
  },
};
