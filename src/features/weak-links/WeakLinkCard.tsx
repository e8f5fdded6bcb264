import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { WeakLink, WeakLinkGroup } from '@/lib/analysis/topology/weak-links';
import type { ScanReport } from '@/lib/model/scan';
import { getDeviceName } from '@/lib/wording/device-names';
import {
  describeLinkDependents,
  describeLinkMetrics,
  describeWeakLinkSuggestion,
  WEAK_LINK_GROUP_LABELS,
} from '@/lib/wording/links';
import { SignalReadout } from '@/src/components/mesh/SignalReadout';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { Pill } from '@/src/components/ui/Pill';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { useAppNavigation } from '@/src/navigation/routes';

const GROUP_COLORS: Record<WeakLinkGroup, string> = {
  harmful_in_use: colors.error,
  in_use: colors.information,
  spare: colors.unknownText,
  last_known: colors.unknownText,
};

export function WeakLinkCard({
  report,
  weakLink,
}: {
  report: ScanReport;
  weakLink: WeakLink;
}): ReactNode {
  const navigation = useAppNavigation();
  const { link, group, fartherDeviceId } = weakLink;
  return (
    <Card
      testID="weak-link"
      tone={group === 'harmful_in_use' ? 'warning' : 'neutral'}
      onPress={() =>
        navigation.push('DeviceDetail', { deviceId: fartherDeviceId ?? link.fromDeviceId })
      }
    >
      <AppText variant="strong">
        {getDeviceName(report, link.fromDeviceId)} → {getDeviceName(report, link.toDeviceId)}
      </AppText>
      <View style={[layout.wrappingRow, layout.spread]}>
        <SignalReadout metrics={link} />
        <Pill label={WEAK_LINK_GROUP_LABELS[group]} color={GROUP_COLORS[group]} />
      </View>
      <AppText>{describeWeakLinkSuggestion(report, weakLink)}</AppText>
      <View>
        <AppText variant="detail">{describeLinkDependents(report, weakLink)}</AppText>
        <AppText variant="detail">{describeLinkMetrics(link)}</AppText>
      </View>
    </Card>
  );
}
