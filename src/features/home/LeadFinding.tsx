import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ScanReport } from '@/lib/model/scan';
import { FindingCard } from '@/src/components/mesh/FindingCard';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { layout } from '@/src/design-system/layout';
import { useAppNavigation } from '@/src/navigation/routes';

export function LeadFinding({ report }: { report: ScanReport }): ReactNode {
  const navigation = useAppNavigation();
  const { findings, devices } = report;
  const firstFinding = findings.find((finding) => !finding.dismissed);
  const hasDismissed = findings.some((finding) => finding.dismissed);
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
      {(!firstFinding || firstFinding.severity === 'note') && (
        <Card>
          <ListRow
            icon="check-circle"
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
    </View>
  );
}
