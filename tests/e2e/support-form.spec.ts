import { version } from '@/package.json';

import { expect, test } from './support/fixtures';

async function openSupport(app, { entitlement = 'premium', home = {} } = {}) {
  await app.launchAndScan({ subscription: { entitlement }, home });
  await app.openTab('Settings');
  await app.pressButton(/^Priority support/);
}

async function fillForm(app) {
  await app.getField('Subject').fill('Sensor drops');
  await app.getField('Message').fill('Every night.');
}

test('leads a non-subscriber to the paywall', async ({ app }) => {
  await openSupport(app, { entitlement: 'free' });

  await expect(app.getByTestId('paywall')).toBeVisible();
  await expect(app.getField('Message')).toHaveCount(0);
});

test('shows an error beside each empty field', async ({ app, page }) => {
  await openSupport(app);
  await app.pressButton('Compose mail');

  await expect(page.getByRole('alert')).toHaveText([/Enter a subject/, /Describe what/]);
});

test('composes a mail with the app version and an anonymized report', async ({ app }) => {
  await openSupport(app);
  await fillForm(app);
  await app.getSwitch('Anonymized report').click();
  const { bytes } = await app.captureShare('Compose mail');

  expect(JSON.parse(bytes.toString())).toMatchObject({
    recipient: 'support@hopsight.example',
    body: `Every night.\n\nHopsight ${version} on iOS`,
    attachment: { content: expect.stringContaining('"displayName": "Device-001"') },
  });
});

test('uses the share sheet in a build without an address', async ({ app }) => {
  await openSupport(app, { home: { supportEmail: null } });
  await fillForm(app);

  expect((await app.captureShare('Share message')).bytes.toString()).toContain('Every night.');
});

test('asks before discarding typed text', async ({ app }) => {
  await openSupport(app);
  await fillForm(app);
  await app.goBack();
  await app.pressButton('Keep editing');

  await expect(app.getField('Message')).toHaveValue('Every night.');
});

test('closes without a question once the mail is composed', async ({ app }) => {
  await openSupport(app);
  await fillForm(app);
  await app.captureShare('Compose mail');
  await app.goBack();

  await expect(app.getTab('Settings')).toBeVisible();
});
