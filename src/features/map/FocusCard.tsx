import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { listDeviceFindings } from '@/lib/map/findings';
import type { MapFocus } from '@/lib/map/scene';
import type { ScanReport } from '@/lib/model/scan';
import { describePath } from '@/lib/wording/map';
import { DeviceRow } from '@/src/components/mesh/DeviceRow';
import { Card } from '@/src/components/ui/Card';
import { IconButton } from '@/src/components/ui/IconButton';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';
import { useAppNavigation } from '@/src/navigation/routes';

import { FindingRow } from './FindingRow';

interface FocusCardProps {
  report: ScanReport;
  focus: MapFocus;
  onClose: () => void;
}

/** The device in focus with its path and the findings that concern it, or the finding in focus. */
export function FocusCard({ report, focus, onClose }: FocusCardProps): ReactNode {
  const navigation = useAppNavigation();
  const findings =
    focus.kind === 'device' ? listDeviceFindings(report, focus.device.id) : [focus.finding];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.scrollArea}
      contentContainerStyle={[layout.column, styles.content]}
    >
      <Card
        testID="map-focus"
        tone={findings.length > 0 ? 'warning' : 'accent'}
        style={styles.card}
      >
        <View aria-live="polite" style={[layout.fill, styles.rows]}>
          {focus.kind === 'device' && (
            <DeviceRow
              report={report}
              device={focus.device}
              detail={describePath(report, focus.device)}
            />
          )}
          {findings.map((finding) => (
            <FindingRow
              key={finding.id}
              report={report}
              finding={finding}
              onPress={() => navigation.navigate('FindingDetail', { findingId: finding.id })}
            />
          ))}
        </View>
        <IconButton icon="x" label="Clear the highlight" onPress={onClose} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollArea: { flexGrow: 0, maxHeight: '32%' },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 0,
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
  },
  rows: { gap: spacing.sm },
});
