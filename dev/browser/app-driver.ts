import { readFile } from 'node:fs/promises';

import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

import { TEST_TOKEN } from '@/dev/home-assistant/stand-in-config';

/** Values of the dev controls, by control store name. */
export type Controls = Record<string, object>;

/** Drives the browser preview as a user would. Locators see only the screen in front. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Launches a fresh install. */
  async launchApp(controls: Controls = {}): Promise<void> {
    await this.page.addInitScript(
      (stores) => {
        for (const [name, state] of Object.entries(stores)) {
          localStorage[`hopsight-controls:${name}`] ??= JSON.stringify({ state, version: 0 });
        }
      },
      { ...controls, home: { latencyMs: 0, ...controls.home } },
    );
    await this.page.goto('/');
    await expect(this.getButton('Start first scan').or(this.getTab('Home'))).toBeVisible({
      timeout: 90_000,
    });
  }

  async launchAndScan(controls: Controls = {}, homeAssistantUrl?: string): Promise<void> {
    await this.launchApp(controls);
    if (homeAssistantUrl) await this.connectHomeAssistant(homeAssistantUrl);
    await this.pressButton('Start first scan');
    await this.waitForHome();
  }

  async setControls(name: string, change: object): Promise<void> {
    await this.page.evaluate(
      (args) => globalThis.hopsightControls?.[args.name]?.setState(args.change),
      { name, change },
    );
  }

  private getFrontElements(): Locator {
    return this.page.locator(':visible:not([aria-hidden="true"] *)');
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).and(this.getFrontElements());
  }

  getByTestId(testId: string): Locator {
    return this.page.getByTestId(testId).and(this.getFrontElements());
  }

  /** A string must be the whole accessible name. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string | RegExp): Locator {
    return this.page.getByLabel(label, { exact: true }).and(this.getFrontElements());
  }

  getSwitch(name: string): Locator {
    return this.page.getByRole('switch', { name });
  }

  getTab(name: string): Locator {
    return this.page.getByRole('tab', { name });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.getTab(name).click();
  }

  async goBack(): Promise<void> {
    await this.page
      .getByRole('link', { name: /back/i })
      .or(this.page.getByRole('button', { name: /back$/i }))
      .click();
  }

  async waitForHome(): Promise<void> {
    await expect(this.getByTestId('scan-summary')).toBeVisible();
    await expect(this.page.getByText('Scanning', { exact: true })).toHaveCount(0);
  }

  async rescanHome(): Promise<void> {
    await this.openTab('Home');
    await this.pressButton('Scan');
    await this.waitForHome();
  }

  async openDevice(name: string): Promise<void> {
    await this.openTab('Devices');
    await this.getField(/^Search by name/).fill(name);
    await this.page
      .getByRole('button', { name: `${name},` })
      .first()
      .click();
    await expect(this.page.getByRole('heading', { name, exact: true })).toBeVisible();
  }

  /** From Onboarding or Settings. */
  async openFiles(files: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton(/^Open a diagnostics file/);
    await (await chooser).setFiles(files);
  }

  /** From Onboarding. */
  async connectHomeAssistant(url: string): Promise<void> {
    await this.pressButton('Connect Home Assistant');
    await this.getField('Address').fill(url);
    await this.getField('Token').fill(TEST_TOKEN);
    await this.pressButton('Save');
    await expect(this.getButton('Home Assistant is connected')).toBeVisible();
  }

  /** Presses a button that shares something, and returns the download that stands in for the share sheet. */
  async captureShare(buttonName: string | RegExp): Promise<{ name: string; bytes: Buffer }> {
    const pendingDownload = this.page.waitForEvent('download');
    await this.pressButton(buttonName);
    const download = await pendingDownload;
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}
