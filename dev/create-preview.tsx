import { App } from '@/app/App';
import { getHomeStore } from '@/src/store/home-store';
import type { ComponentType } from 'react';

import { ControlPanel } from './controls/ControlPanel';
import { seedHistory } from './history/seed-history';
import { createPreviewServices } from './stand-ins/preview-services';

export async function createPreview(): Promise<ComponentType> {
  const services = createPreviewServices();
  await seedHistory(services);
  // The map benchmark puts new scans into an open map through this store.
  globalThis.hopsightControls = {
    ...globalThis.hopsightControls,
    homeStore: getHomeStore(services),
  };
  return function Preview() {
    return (
      <>
        <App services={services} />
        <ControlPanel services={services} />
      </>
    );
  };
}
