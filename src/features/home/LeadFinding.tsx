import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ScanReport } from '@/lib/model/scan';
import { describeUncheckedDevices } from '@/lib/wording/scan-coverage';
import { FindingCard } from '@/src/components/mesh/FindingCard';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { useAppNavigation } from '@/src/navigation/routes';

import { UncheckedDevicesCard } from './UncheckedDevicesCard';

export function LeadFinding({ report }: { report: ScanReport }): ReactNode {
  const navigation = useAppNavigation();
  const { findings, devices } = report;
  const firstFinding = findings.find((finding) => !finding.dismissed);
  const hasDismissed = findings.some((finding) => finding.dismissed);
  const uncheckedText = describeUncheckedDevices(report);
  if (devices.length === 0) {
    return (
      <Card tone="warning">
        <ListRow
          title="No devices found"
          detail="Check that this phone is on your home Wi-Fi, or connect Home Assistant in Settings."
        />
      </Card>
    );
  }
  return (
    <View style={layout.stack}>
      {uncheckedText === null && (!firstFinding || firstFinding.severity === 'note') && (
        <Card>
          <ListRow
            icon={hasDismissed ? 'bell-off' : 'check-circle'}
            iconColor={hasDismissed ? colors.unknownText : undefined}
            title={hasDismissed ? 'No new problems' : 'No problems found'}
          />
        </Card>
      )}
      {firstFinding && <FindingCard report={report} finding={firstFinding} />}
      {(findings.length > 1 || hasDismissed) && (
        <Button
          label={`All findings (${findings.length})`}
          weight="secondary"
          onPress={() => navigation.navigate('Findings')}
        />
      )}
      {uncheckedText !== null && <UncheckedDevicesCard title={uncheckedText} />}
    </View>
  );
}
