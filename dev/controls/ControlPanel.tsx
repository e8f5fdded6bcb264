import type { Services } from '@/lib/model/services';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AssistantFields } from './AssistantFields';
import { HomeFields } from './HomeFields';
import { PhoneFields } from './PhoneFields';
import { StandInServerFields } from './StandInServerFields';
import { SubscriptionFields } from './SubscriptionFields';

/** Matches the media query in preview.css. */
const MIN_WINDOW_WIDTH = 900;

/** Set by `npm run dev`. */
const STAND_IN_URL = process.env.EXPO_PUBLIC_STAND_IN_URL;

export function ControlPanel({ services }: { services: Services }): ReactNode {
  if (useWindowDimensions().width < MIN_WINDOW_WIDTH) return null;
  return (
    <aside className="control-panel">
      <h2>Dev controls</h2>
      <HomeFields />
      <PhoneFields />
      {STAND_IN_URL && <StandInServerFields services={services} url={STAND_IN_URL} />}
      <SubscriptionFields services={services} />
      <AssistantFields />
    </aside>
  );
}
