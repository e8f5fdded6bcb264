import { expect, test } from './support/fixtures';

test('a merge survives a rescan and can be undone', async ({ app }) => {
  await app.launchAndScan({ home: { phoneData: 'same_name' } });
  await app.pressButton(/^Matching Review/);
  await app.pressButton('Merge');
  await app.goBack();
  await app.rescanHome();
  await expect(app.getButton('Devices: 1')).toBeVisible();

  await app.pressButton(/^Matching Review/);
  await app.pressButton('Undo');
  await expect(app.getByTestId('review-record')).toHaveCount(2);
});

test('"Keep separate" empties the review', async ({ app }) => {
  await app.launchAndScan({ home: { phoneData: 'same_name' } });
  await app.pressButton(/^Matching Review/);
  await app.pressButton('Keep separate');
  await expect(app.getText('Nothing to review')).toBeVisible();
});

test('"Split match" makes two devices that survive a rescan', async ({ app }) => {
  await app.launchAndScan({ home: { phoneData: 'shared_address' } });
  await app.openDevice('Desk Lamp');
  await app.pressButton('Split match');
  await app.pressButton('Home Assistant: Office light');
  await app.goBack();
  await app.rescanHome();
  await expect(app.getButton('Devices: 2')).toBeVisible();
});

test('"Merge with…" merges a device with one picked from the list', async ({ app }) => {
  await app.launchAndScan({ home: { phoneData: 'two_partitions' } });
  await app.openDevice('Desk Lamp');
  await app.pressButton('Merge with…');
  await app.pressButton(/^Hall Plug,/);
  await app.pressButton('Merge');
  await expect(app.getText('Merged: Desk Lamp and Hall Plug')).toBeVisible();
});
