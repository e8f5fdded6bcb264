import type { ComponentType } from 'react';

import { App } from '@/app/App';

import { ControlPanel } from './controls/ControlPanel';
import { seedHistory } from './history/seed-history';
import { createPreviewServices } from './stand-ins/preview-services';

export async function createPreview(): Promise<ComponentType> {
  const services = createPreviewServices();
  await seedHistory(services);
  return function Preview() {
    return (
      <>
        <App services={services} />
        <ControlPanel services={services} />
      </>
    );
  };
}
