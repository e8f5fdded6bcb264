import type { AppDriver } from '@/dev/browser/app-driver';

type InspectScreen = (screenName: string) => Promise<void>;

const TOOL_NAMES = [
  'Weak Links',
  'Matching Review',
  'Export',
  'Watch',
  'History',
  'Digest',
  'Priority support',
  'Home Assistant',
];

/** Visits the tabs, and every screen that Settings leads to. */
export async function visitMainScreens(app: AppDriver, inspectScreen: InspectScreen) {
  for (const tabName of ['Home', 'Devices', 'Map', 'Assistant', 'Settings']) {
    await app.openTab(tabName);
    await inspectScreen(tabName);
  }
  for (const toolName of TOOL_NAMES) {
    await app.pressButton(new RegExp(`^${toolName}`));
    await inspectScreen(toolName);
    await app.goBack();
  }
}

/** Visits the screens that need a scan with links and findings. */
export async function visitDetailScreens(app: AppDriver, inspectScreen: InspectScreen) {
  const visitScreen = async (buttonName: string | RegExp, screenName: string) => {
    await app.pressButton(buttonName);
    await inspectScreen(screenName);
    await app.goBack();
  };

  await app.openTab('Map');
  for (const viewName of ['3D', 'Tree', 'Fabrics']) {
    await app.page.getByRole('radio', { name: viewName }).click();
    await inspectScreen(`Map ${viewName}`);
  }

  await app.openTab('Home');
  await visitScreen(/^All findings/, 'Findings');
  await app.waitForHome();
  await app.getByTestId('finding-card').click();
  await inspectScreen('Finding');
  await app.pressButton('Check my fix');
  await app.getButton('Done').waitFor();
  await inspectScreen('Check my fix');
  await app.goBack();

  await app.pressButton(/^Weak Links/);
  await app.getByTestId('weak-link').first().click();
  await inspectScreen('Device');
  await visitScreen('Merge with…', 'Merge');
  await app
    .getByTestId('protocol-path')
    .getByRole('button', { name: /Unknown router/ })
    .click();
  await visitScreen('Name this router', 'Name router');
  await visitScreen('What if I unplug this?', 'What if');
}
