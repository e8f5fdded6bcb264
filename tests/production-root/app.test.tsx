import { beforeAll, expect, it, jest } from '@jest/globals';
import { StackActions } from '@react-navigation/native';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { ScanRunner } from '@/lib/scan/scan-runner';
import { navigationRef } from '@/src/navigation/routes';

const mockEvaluatedModules: string[] = [];
jest.mock('three', () => {
  mockEvaluatedModules.push('three');
  return jest.requireActual('three');
});
jest.mock('@/assets/certifications.json', () => {
  mockEvaluatedModules.push('certifications');
  return jest.requireActual('@/assets/certifications.json');
});

const SCREEN_FAILURE_TEXT = 'This screen hit a problem';

/** Screens ignore the parameters that they do not take. */
const ROUTE_PARAMS = { deviceId: 'd1', findingId: 'none', snapshotId: 'none', topic: 'score' };

let Root;

configure({ asyncUtilTimeout: 30_000 });

beforeAll(async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  await import('@/index');
  Root = registerComponent.mock.calls.findLast(([name]) => name === 'main')[1]();
});

async function launchApp() {
  render(<Root />);
  const firstScanButton = await screen.findByText(/^Start first scan$|^Scanned /);
  return firstScanButton.props.children === 'Start first scan' ? firstScanButton : null;
}

async function launchWithScan() {
  const firstScanButton = await launchApp();
  if (firstScanButton) fireEvent.press(firstScanButton);
  await screen.findByTestId('scan-summary');
}

/** No native layout runs here, so views that wait for their size are given one. */
async function layOutViews() {
  const event = {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
    persist: jest.fn(),
  };
  const views = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onLayout,
  );
  await act(async () => views.forEach((view) => view.props.onLayout(event)));
}

it('evaluates neither three nor the certification list at launch', async () => {
  await launchApp();
  expect(mockEvaluatedModules).toEqual([]);
});

it('scans through the native modules', async () => {
  await launchWithScan();
  expect(screen.getByText('No network is split')).toBeTruthy();
});

it('opens the stored home once when the tree mounts again', async () => {
  await launchWithScan();
  screen.unmount();
  const openHome = jest.spyOn(ScanRunner, 'openHome');
  await launchWithScan();
  await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
  expect(openHome).not.toHaveBeenCalled();
});

it('shows a dialog and takes its answer', async () => {
  await launchWithScan();
  await act(async () => navigationRef.navigate('Tabs', { screen: 'Settings' }));
  await act(async () => fireEvent.press(screen.getByText('Delete all data')));
  await act(async () => fireEvent.press(screen.getByLabelText('Close')));
  expect(screen.queryByLabelText('Close')).toBeNull();
});

it.each(['Home', 'Devices', 'Map', 'Assistant', 'Settings'])('opens the %s tab', async (name) => {
  await launchWithScan();
  await act(async () => navigationRef.navigate('Tabs', { screen: name }));
  await layOutViews();
  expect([
    navigationRef.getCurrentRoute().name,
    screen.queryAllByText(SCREEN_FAILURE_TEXT).length,
  ]).toEqual([name, 0]);
});

it.each(['2D', '3D', 'Tree', 'Fabrics'])('opens the %s map view', async (name) => {
  await launchWithScan();
  await act(async () => navigationRef.navigate('Tabs', { screen: 'Map' }));
  await act(async () => fireEvent.press(screen.getByRole('radio', { name })));
  await layOutViews();
  expect(screen.getByRole('radio', { name, checked: true })).toBeTruthy();
});

it('opens every screen of the root stack', async () => {
  await launchWithScan();
  for (const name of navigationRef.getRootState().routeNames) {
    await act(async () => navigationRef.dispatch(StackActions.push(name, ROUTE_PARAMS)));
    await layOutViews();
    expect([
      navigationRef.getRootState().routes.at(-1).name,
      screen.queryAllByText(SCREEN_FAILURE_TEXT).length,
    ]).toEqual([name, 0]);
    await act(async () => navigationRef.goBack());
  }
});

it('keeps the app running when one screen throws', async () => {
  await launchWithScan();
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  await act(async () => navigationRef.dispatch(StackActions.push('DeviceDetail', undefined)));
  errorLog.mockRestore();
  expect(screen.getByText(SCREEN_FAILURE_TEXT)).toBeTruthy();

  await act(async () => navigationRef.goBack());
  expect(screen.getByTestId('scan-summary')).toBeTruthy();
});
