import type { ReactNode } from 'react';
import { View } from 'react-native';

import { canSimulateUnplug } from '@/lib/analysis/compare/what-if';
import { isRouter } from '@/lib/model/device';
import { describeReachability, describeRole } from '@/lib/wording/devices';
import { joinDetails } from '@/lib/wording/format';
import { getReachabilityColor } from '@/src/components/mesh/device-appearance';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Pill } from '@/src/components/ui/Pill';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import type { DeviceInReport } from '@/src/hooks/use-device';
import { useAppNavigation } from '@/src/navigation/routes';
import { useIsReadOnly } from '@/src/store/home-store';

export function DeviceHeader({ device }: DeviceInReport): ReactNode {
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  const deviceId = device.id;
  const canBeNamed =
    device.unidentified &&
    isRouter(device) &&
    device.hardwareKeys.extAddress !== null &&
    !isReadOnly;
  return (
    <View style={layout.stack}>
      <View>
        <AppText variant="title" role="heading">
          {device.displayName}
        </AppText>
        <AppText variant="detail">
          {device.unidentified
            ? 'Your devices hear it, but no source knows what it is. It may belong to another ecosystem.'
            : joinDetails([device.room, device.vendorName, device.modelName])}
        </AppText>
      </View>
      <View style={layout.wrappingRow}>
        {!device.unidentified && (
          <Pill label={describeReachability(device)} color={getReachabilityColor(device)} />
        )}
        <Pill label={describeRole(device)} color={colors.information} />
        {device.battery?.isLow && <Pill label="Low battery" color={colors.caution} />}
        {device.muted && <Pill label="Muted" />}
      </View>
      <View style={layout.wrappingRow}>
        {canBeNamed && (
          <Button
            grow
            label="Name this router"
            icon="edit-2"
            onPress={() => navigation.navigate('NameRouter', { deviceId })}
          />
        )}
        <Button
          grow
          label="Show on map"
          icon="map"
          weight="secondary"
          onPress={() =>
            navigation.popTo('Tabs', { screen: 'Map', params: { focusDeviceId: deviceId } })
          }
        />
        {canSimulateUnplug(device) && (
          <Button
            grow
            label="What if I unplug this?"
            icon="power"
            weight="secondary"
            onPress={() => navigation.push('WhatIf', { deviceId })}
          />
        )}
      </View>
    </View>
  );
}
