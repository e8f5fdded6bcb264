import type { Page } from '@playwright/test';

import type { PastScan } from '@/dev/history/past-scans';
import type { FaultKind } from '@/dev/simulator/faults';
import { buildScenarioHome, DEFAULT_SCENARIO } from '@/dev/simulator/scenario';
import { DAY_MS } from '@/lib/model/time';

export function createPastScan(daysAgo: number, ...faults: FaultKind[]): PastScan {
  return { at: Date.now() - daysAgo * DAY_MS, faults };
}

/** The names of the devices of the default home that `fault` takes offline. */
export function listOfflineNames(fault: FaultKind) {
  const { devices } = buildScenarioHome({ ...DEFAULT_SCENARIO, faults: [fault] });
  return devices.filter((device) => !device.online).map((device) => device.name);
}

/** React Native for Web derives `AppState` from the page's visibility. */
export function setAppState(page: Page, appState: 'active' | 'background') {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    appState === 'active' ? 'visible' : 'hidden',
  );
}

export async function returnToForeground(page: Page) {
  await setAppState(page, 'background');
  await setAppState(page, 'active');
}
