import { test as base, expect } from '@playwright/test';

import { AppDriver } from '@/dev/browser/app-driver';
import { buildInstanceData } from '@/dev/home-assistant/instance-data';
import { type StandInServer, startStandInServer } from '@/dev/home-assistant/server';
import { buildScenarioHome, DEFAULT_SCENARIO } from '@/dev/simulator/scenario';

export { expect };

export const test = base.extend<{ app: AppDriver; homeAssistant: StandInServer }>({
  app: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },
  /** Serves the same home as the preview's default phone stand-ins. */
  homeAssistant: async ({}, provide) => {
    const server = await startStandInServer(buildInstanceData(buildScenarioHome(DEFAULT_SCENARIO)));
    await provide(server);
    await server.close();
  },
});
