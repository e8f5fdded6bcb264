import type { ReactNode } from 'react';

import { listOutcomeGroups } from '@/lib/map/what-if-scene';
import {
  describeNewRoute,
  describeOutcomeGroup,
  UNPLUG_OUTCOME_TEXTS,
} from '@/lib/wording/what-if';
import { DeviceListCard } from '@/src/components/mesh/DeviceListCard';
import { AppText } from '@/src/components/ui/AppText';

import type { WhatIfProps } from './what-if-props';

export function OutcomeLists({ report, result }: WhatIfProps): ReactNode {
  return listOutcomeGroups(result).map((group) => (
    <DeviceListCard
      key={group.outcome}
      testID={`what-if-${group.outcome}`}
      title={describeOutcomeGroup(group)}
      report={report}
      deviceIds={group.deviceIds}
      getDetail={
        group.outcome === 'rerouted'
          ? (device) => describeNewRoute(report, result, device.id)
          : undefined
      }
    >
      <AppText variant="detail">{UNPLUG_OUTCOME_TEXTS[group.outcome]}</AppText>
    </DeviceListCard>
  ));
}
