import type { SupportChannel } from '@/lib/export/support-request';
import type { AppInfo } from '@/lib/model/services';

const PLATFORM_LABELS: Record<AppInfo['platform'], string> = { ios: 'iOS', android: 'Android' };

export function describeAppVersion({ version, platform }: AppInfo): string {
  return `Hopsight ${version} on ${PLATFORM_LABELS[platform]}`;
}

/** One line, since the subject becomes a mail header. */
export function formatSupportSubject(subject: string): string {
  return `Hopsight priority support: ${subject.replace(/\s+/g, ' ').trim()}`;
}

export function formatSupportBody(message: string, appInfo: AppInfo): string {
  return `${message.trim()}\n\n${describeAppVersion(appInfo)}`;
}

export function formatSupportText(recipient: string | null, subject: string, body: string): string {
  return [...(recipient === null ? [] : [`To: ${recipient}`]), subject, body].join('\n\n');
}

/** Neither the mail app nor the share sheet reliably says whether the message was sent. */
export function describeSupportHandover(channel: SupportChannel, recipient: string | null): string {
  if (channel === 'mail')
    return 'Handed to your mail app. The answer comes to the address you send it from.';
  return recipient === null
    ? 'Handed to the share sheet. Your text stays here in case you need it again.'
    : `This phone has no mail account, so the share sheet opened instead. Send your message to ${recipient}.`;
}
