import type { ScanReport } from '@/lib/model/scan';
import type { Services } from '@/lib/model/services';
import { formatSupportBody, formatSupportSubject, formatSupportText } from '@/lib/wording/support';

import { createExportFile, type ExportFile } from './create-export-file';

export interface SupportRequest {
  subject: string;
  message: string;
  /** Always anonymized before it is attached. */
  report: ScanReport | null;
}

export type SupportChannel = 'mail' | 'share_sheet';

/** Opens a mail draft, or the share sheet when the build has no address or the phone no mail account. */
export async function composeSupportRequest(
  services: Pick<Services, 'appInfo' | 'crypto' | 'files' | 'system'>,
  request: SupportRequest,
): Promise<SupportChannel> {
  const { appInfo, files, system } = services;
  const recipient = appInfo.supportEmail;
  const subject = formatSupportSubject(request.subject);
  const body = formatSupportBody(request.message, appInfo);
  const createAttachment = (supportMessage?: string): ExportFile | null =>
    request.report &&
    createExportFile(
      request.report,
      { format: 'json', anonymized: true, supportMessage },
      services.crypto.getRandomBytes,
    );

  if (recipient !== null) {
    const draft = { recipient, subject, body, attachment: createAttachment() };
    if (await system.composeMail(draft)) return 'mail';
  }
  // The share sheet takes a file or a text, not both, so the text goes inside the report.
  const text = formatSupportText(recipient, subject, body);
  const attachment = createAttachment(text);
  await (attachment ? files.shareFile(attachment) : files.shareText(text));
  return 'share_sheet';
}
