import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createPlatformServices } from '@/src/platform/services';

const services = createPlatformServices();

registerRootComponent(() => createElement(App, { services }));
