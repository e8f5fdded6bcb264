import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { indexProblemKinds } from '@/lib/analysis/scoring/attention';
import type { Device } from '@/lib/model/device';
import { indexScores } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import { describeReachability, describeRole } from '@/lib/wording/devices';
import { CULPRIT_LABELS } from '@/lib/wording/findings';
import { joinDetails } from '@/lib/wording/format';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { radius } from '@/src/design-system/radius';
import { spacing } from '@/src/design-system/spacing';
import { useAppNavigation } from '@/src/navigation/routes';

import { getReachabilityColor } from './device-appearance';
import { GradeBadge } from './GradeBadge';
import { AppText } from '../ui/AppText';
import { Dot } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';

interface DeviceRowProps {
  report: ScanReport;
  device: Device;
  /** Replaces the role and room. */
  detail?: string;
  /** For a row that is not inside a card. */
  outlined?: boolean;
  /** Opens Device Detail by default. */
  onPress?: () => void;
}

export function DeviceRow({
  report,
  device,
  detail,
  outlined,
  onPress,
}: DeviceRowProps): ReactNode {
  const navigation = useAppNavigation();
  const score = indexScores(report.deviceScores).get(device.id);
  const isStale = device.reachable !== null && !device.observed;
  const subtitle =
    detail ??
    joinDetails([
      describeRole(device),
      device.isBorderRouter && device.modelName,
      device.room,
      device.muted && 'Muted',
      isStale && 'Stale',
    ]);
  const problemKind = indexProblemKinds(report.findings).get(device.id);
  const problem =
    device.reachable !== false && problemKind ? CULPRIT_LABELS[problemKind] : undefined;
  const spokenScore = score?.grade ? `score ${score.score}, grade ${score.grade}` : 'no score';
  return (
    <Touchable
      testID="device-row"
      aria-label={`${device.displayName}, ${describeReachability(device)}, ${joinDetails([problem, subtitle])}, ${spokenScore}`}
      onPress={onPress ?? (() => navigation.push('DeviceDetail', { deviceId: device.id }))}
      style={[layout.row, outlined && styles.outlined]}
    >
      <Dot color={problem ? colors.caution : getReachabilityColor(device)} />
      <View style={layout.fill}>
        <AppText variant="strong">{device.displayName}</AppText>
        <AppText variant="detail">
          {device.reachable === false && (
            <AppText variant="label" color={colors.error}>
              Offline ·{' '}
            </AppText>
          )}
          {problem !== undefined && (
            <AppText variant="label" color={colors.caution}>
              {problem} ·{' '}
            </AppText>
          )}
          {subtitle}
        </AppText>
      </View>
      <View style={styles.score}>
        <GradeBadge grade={score?.grade} size={30} />
        {score?.grade && <AppText variant="caption">{score.score}</AppText>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outlined: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  score: { alignItems: 'center', gap: 2 },
});
