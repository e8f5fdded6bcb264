import { expect, it, vi } from 'vitest';

import { composeSupportRequest } from '@/lib/export/support-request';
import { nodeCrypto } from '@/scripts/node-services/crypto';

import { buildReport, readTextFiles } from './export-fixtures';

const SUPPORT_EMAIL = 'support@hopsight.example';
const REQUEST = { subject: 'Sensor drops', message: 'Every night.', report: null };
const report = await buildReport();

function createServices({ supportEmail = SUPPORT_EMAIL, hasMailAccount = true } = {}): any {
  return {
    appInfo: { platform: 'android', version: '2.3.4', supportEmail },
    crypto: nodeCrypto,
    files: { shareFile: vi.fn(), shareText: vi.fn() },
    system: { composeMail: vi.fn().mockResolvedValue(hasMailAccount) },
  };
}

async function composeDraft(requestOverrides) {
  const services = createServices();
  await composeSupportRequest(services, { ...REQUEST, ...requestOverrides });
  return services.system.composeMail.mock.lastCall[0];
}

it('composes a mail with the app version', async () => {
  expect(await composeDraft({})).toEqual({
    recipient: SUPPORT_EMAIL,
    subject: 'Hopsight priority support: Sensor drops',
    body: 'Every night.\n\nHopsight 2.3.4 on Android',
    attachment: null,
  });
});

it('keeps the subject to one header line', async () => {
  const { subject } = await composeDraft({ subject: 'Help\r\nBcc: other@host.example' });
  expect(subject).not.toMatch(/[\r\n]/);
});

it('anonymizes the attached report', async () => {
  const { attachment } = await composeDraft({ report });
  expect(JSON.parse(attachment.content).devices[0].displayName).toBe('Device-001');
});

it('uses the share sheet when the build has no address', async () => {
  const services = createServices({ supportEmail: null });
  expect(await composeSupportRequest(services, REQUEST)).toBe('share_sheet');
  expect(services.system.composeMail).not.toHaveBeenCalled();
  expect(services.files.shareText).toHaveBeenCalledWith(expect.stringContaining('Every night.'));
});

it('puts the address in the shared text when the phone has no mail account', async () => {
  const services = createServices({ hasMailAccount: false });
  await composeSupportRequest(services, REQUEST);
  expect(services.files.shareText).toHaveBeenCalledWith(expect.stringContaining(SUPPORT_EMAIL));
});

it('shares message and report as one file that opens as a scan', async () => {
  const services = createServices({ supportEmail: null });
  await composeSupportRequest(services, { ...REQUEST, report });
  const [{ name, content }] = services.files.shareFile.mock.lastCall;
  expect(JSON.parse(content).supportMessage).toContain('Every night.');
  expect((await readTextFiles({ [name]: content })).sharedReport.scan).toEqual(report.scan);
});
