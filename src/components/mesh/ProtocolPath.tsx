import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSignalLevel } from '@/lib/analysis/topology/link-quality';
import type { PathHop } from '@/lib/analysis/topology/protocol-path';
import { describeRole } from '@/lib/wording/devices';
import { HOP_MEDIUM_LABELS } from '@/lib/wording/links';
import { colors, SIGNAL_COLORS } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { radius } from '@/src/design-system/radius';
import { useAppNavigation } from '@/src/navigation/routes';

import { getDeviceIcon, getReachabilityColor } from './device-appearance';
import { SignalReadout } from './SignalReadout';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Orb } from '../ui/Orb';

const ORB_SIZE = 40;

function PathNode({
  icon,
  color,
  ...rowProps
}: ListRowProps & { icon: IconName; color: string }): ReactNode {
  return (
    <View style={layout.row}>
      <Orb color={color} size={ORB_SIZE} glowing>
        <Icon name={icon} size={18} color={color} />
      </Orb>
      <View style={layout.fill}>
        <ListRow {...rowProps} />
      </View>
    </View>
  );
}

function PathEdge({ hop: { medium, signal } }: { hop: PathHop }): ReactNode {
  return (
    <View style={layout.row}>
      <View style={styles.beamColumn}>
        <View
          style={[
            styles.beam,
            { backgroundColor: signal ? SIGNAL_COLORS[getSignalLevel(signal)] : colors.unknown },
          ]}
        />
      </View>
      <View style={layout.fill}>
        {signal ? (
          <SignalReadout metrics={signal} />
        ) : (
          <AppText variant="detail">{HOP_MEDIUM_LABELS[medium]}</AppText>
        )}
      </View>
    </View>
  );
}

/** A device's way to the home network, hop by hop. */
export function ProtocolPath({ hops }: { hops: readonly PathHop[] }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <View testID="protocol-path">
      {hops.map((hop, index) => (
        <View key={hop.device.id}>
          <PathNode
            icon={getDeviceIcon(hop.device)}
            color={getReachabilityColor(hop.device)}
            title={hop.device.displayName}
            detail={describeRole(hop.device)}
            onPress={
              index === 0
                ? undefined
                : () => navigation.push('DeviceDetail', { deviceId: hop.device.id })
            }
          />
          <PathEdge hop={hop} />
        </View>
      ))}
      <PathNode icon="home" color={colors.information} title="Home network" />
    </View>
  );
}

const styles = StyleSheet.create({
  beamColumn: { width: ORB_SIZE, minHeight: 36, alignItems: 'center', alignSelf: 'stretch' },
  beam: { flex: 1, width: 3, borderRadius: radius.pill },
});
