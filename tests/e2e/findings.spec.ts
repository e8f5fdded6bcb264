import {
  createScenarioControls,
  OFFLINE_ROUTER,
  FLAPPING_SENSOR,
  LAMP,
  LEADER,
} from './support/default-home';
import { expect, test } from './support/fixtures';

const HOME_ASSISTANT_ONLY = { home: { phoneData: 'none' } };

test('Home leads with the unreachable router as one problem', async ({ app, homeAssistant }) => {
  await app.launchAndScan(HOME_ASSISTANT_ONLY, homeAssistant.url);
  await expect(app.getByTestId('finding-card')).toContainText(
    `${OFFLINE_ROUTER.name} is offline and took 2 devices with it`,
  );
  await app.getByTestId('finding-card').click();
  await expect(app.getByTestId('affected').getByTestId('device-row')).toHaveCount(2);
});

test("Device Detail shows the first scan's week of availability", async ({
  app,
  homeAssistant,
}) => {
  await app.launchAndScan(HOME_ASSISTANT_ONLY, homeAssistant.url);
  await app.openDevice(FLAPPING_SENSOR.name);
  await expect(app.getByTestId('availability')).toContainText(
    `Offline ${FLAPPING_SENSOR.outages.length} times`,
  );
});

test('a dismissed finding leaves Home', async ({ app }) => {
  await app.launchAndScan({ home: createScenarioControls(['weak_link_in_use']) });
  await app.pressButton(/has a poor connection/);
  await app.pressButton('Dismiss');
  await app.goBack();
  await expect(app.getByTestId('finding-card')).not.toContainText('has a poor connection');
});

test('a muted device leaves "Needs attention"', async ({ app }) => {
  await app.launchAndScan({ home: createScenarioControls(['device_offline']) });
  await app.getByTestId('needs-attention').getByTestId('device-row').click();
  await app.getSwitch('Mute this device').click();
  await app.goBack();
  await expect(app.getField('Need attention: 0')).toBeVisible();
});

test('"Check my fix" says the same, and fixed once the link is repaired', async ({ app, page }) => {
  await app.launchAndScan({ home: createScenarioControls(['weak_link_in_use']) });
  await app.getByTestId('finding-card').click();
  await app.pressButton('Check my fix');
  await expect(page.getByRole('heading', { name: 'The same' })).toBeVisible();

  await app.setControls('home', createScenarioControls([]));
  await app.pressButton('Check again');
  await expect(page.getByRole('heading', { name: 'Fixed' })).toBeVisible();
});

test('"Check my fix" does not call an unrefreshed cache the same', async ({
  app,
  page,
  homeAssistant,
}) => {
  homeAssistant.state.mode = 'no_topology_command';
  await app.launchAndScan(HOME_ASSISTANT_ONLY, homeAssistant.url);
  await app.pressButton(/^All findings/);
  await app.pressButton(/has a poor connection/);
  await app.pressButton('Check my fix');
  await expect(page.getByRole('heading', { name: 'Could not tell' })).toBeVisible();
});

test('an unidentified router can be named', async ({ app, page }) => {
  await app.launchAndScan({ home: createScenarioControls([], { hiddenBorderRouter: true }) });
  await app.openDevice(LAMP.name);
  await app
    .getByTestId('protocol-path')
    .getByRole('button', { name: /Unknown router/ })
    .click();
  await app.pressButton('Name this router');
  await app.getField('Name').fill('Porch bulb');
  await app.pressButton('Save name');
  await expect(page.getByRole('heading', { name: 'Porch bulb', exact: true })).toBeVisible();
});

test('a hidden leader is tied to its radio on a proposal', async ({ app }) => {
  await app.launchAndScan({ home: createScenarioControls([], { hiddenBorderRouter: true }) });
  await app.openDevice(LEADER.name);
  await app.pressButton(`Yes, it is ${LEADER.name}`);
  await expect(app.getByTestId('neighbors')).toContainText('dBm');
});
