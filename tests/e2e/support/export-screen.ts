import type { AppDriver } from '@/dev/browser/app-driver';

export async function openExport(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButton(/^Export/);
}

export async function chooseOption(app: AppDriver, name: string) {
  await app.page.getByRole('radio', { name }).click();
}

export async function shareExport(app: AppDriver) {
  const { name, bytes } = await app.captureShare('Share');
  return { name, text: bytes.toString('utf8') };
}
