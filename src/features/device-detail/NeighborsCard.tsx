import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { compareSignalStrength } from '@/lib/analysis/topology/link-quality';
import { groupLinksByReporter, groupLinksByTarget } from '@/lib/model/report-index';
import type { Link } from '@/lib/model/topology';
import { getDeviceName } from '@/lib/wording/device-names';
import { joinDetails } from '@/lib/wording/format';
import { describeLinkMetrics } from '@/lib/wording/links';
import { SignalReadout } from '@/src/components/mesh/SignalReadout';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { TermButtons } from '@/src/components/ui/TermButtons';
import { Touchable } from '@/src/components/ui/Touchable';
import { layout } from '@/src/design-system/layout';
import type { DeviceInReport } from '@/src/hooks/use-device';
import { useAppNavigation } from '@/src/navigation/routes';

const COLLAPSED_ROW_COUNT = 4;

/** One link per neighbour, strongest first: the device's own row, or else the neighbour's. */
function listNeighbors({ report, device }: DeviceInReport): [neighborId: string, link: Link][] {
  const linksByNeighbor = new Map<string, Link>();
  groupLinksByTarget(report.links)
    .get(device.id)
    ?.forEach((link) => linksByNeighbor.set(link.fromDeviceId, link));
  groupLinksByReporter(report.links)
    .get(device.id)
    ?.forEach((link) => linksByNeighbor.set(link.toDeviceId, link));
  return [...linksByNeighbor].sort(([, first], [, second]) => compareSignalStrength(first, second));
}

export function NeighborsCard({ report, device }: DeviceInReport): ReactNode {
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (device.networkId === null) return null;
  const neighbors = listNeighbors({ report, device });
  const visibleNeighbors = isExpanded ? neighbors : neighbors.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card title="Neighbours" testID="neighbors">
      {neighbors.length === 0 && (
        <AppText>It publishes no links, and no other device lists it.</AppText>
      )}
      {visibleNeighbors.map(([deviceId, link]) => (
        <Touchable
          key={deviceId}
          onPress={() => navigation.push('DeviceDetail', { deviceId })}
          style={layout.row}
        >
          <View style={layout.fill}>
            <AppText variant="strong">{getDeviceName(report, deviceId)}</AppText>
            <SignalReadout metrics={link} />
            <AppText variant="detail">
              {joinDetails([
                describeLinkMetrics(link),
                link.fromDeviceId === deviceId && 'measured by the neighbour',
                link.lastKnown && 'last known',
              ])}
            </AppText>
          </View>
          <Icon name="chevron-right" />
        </Touchable>
      ))}
      {neighbors.length > visibleNeighbors.length && (
        <Button
          weight="plain"
          label={`Show all ${neighbors.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {neighbors.length > 0 && <TermButtons terms={['rssi', 'lqi', 'frameErrors']} />}
    </Card>
  );
}
