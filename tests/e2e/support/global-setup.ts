import type { AddressInfo } from 'node:net';

import { startPreviewServer } from '@/scripts/preview-server';

/** Builds and serves the preview, unless PREVIEW_URL names one that is already running. */
export default async function setUpPreview() {
  if (process.env.PREVIEW_URL) return undefined;
  const server = await startPreviewServer(0);
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close();
}
