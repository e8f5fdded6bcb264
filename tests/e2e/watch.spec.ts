import type { AppDriver } from '@/dev/browser/app-driver';
import { MINUTE_MS } from '@/lib/model/time';

import { createScenarioControls } from './support/default-home';
import { expect, test } from './support/fixtures';
import { setAppState } from './support/history';
import { listSeriousViolations } from './support/layout-checks';

async function runNextRound(app: AppDriver, homeControls: object) {
  await app.setControls('home', homeControls);
  await app.page.clock.fastForward(MINUTE_MS);
}

test.beforeEach(async ({ app }) => {
  await app.page.clock.install({ time: '2027-01-06T12:00Z' });
  await app.launchAndScan({
    home: createScenarioControls([]),
    subscription: { entitlement: 'premium' },
  });
  await app.pressButton(/^Watch/);
  await app.pressButton('Start watching');
  await expect(app.getField('Checks: 1')).toBeVisible();
});

test('Watch saves no round in which nothing changed', async ({ app }) => {
  await runNextRound(app, {});
  await expect(app.getField('Checks: 2')).toBeVisible();
  await app.goBack();
  await app.pressButton(/^Digest/);
  await expect(app.getText('this one has only 1')).toBeVisible();
});

test('Watch catches a fault that comes and goes', async ({ app }) => {
  await runNextRound(app, createScenarioControls(['router_down']));
  await expect(app.getByTestId('watch-round')).toContainText(['went offline']);
  await runNextRound(app, createScenarioControls([]));
  await expect(app.getByTestId('watch-round')).toContainText(['back online', 'went offline']);
  expect(await listSeriousViolations(app.page)).toEqual([]);

  await app.goBack();
  await expect(app.getByTestId('what-changed')).toContainText('are back online');
});

test('Watch does not count a round that no source answered', async ({ app }) => {
  await runNextRound(app, { atHome: false });
  await expect(app.getText('No source answered the last check.')).toBeVisible();
  await expect(app.getField('Checks: 1')).toBeVisible();
});

test('Watch pauses in the background and resumes on return', async ({ app }) => {
  await setAppState(app.page, 'background');
  await runNextRound(app, {});
  await expect(app.getButton('Start watching')).toBeVisible();
  await setAppState(app.page, 'active');
  await expect(app.getField('Checks: 2')).toBeVisible();
});

test('Watch stops when its screen closes', async ({ app }) => {
  await app.goBack();
  await app.waitForHome();
  await runNextRound(app, createScenarioControls(['router_down']));
  await app.waitForHome();
  await expect(app.getByTestId('what-changed')).toContainText('No device has joined');
});
