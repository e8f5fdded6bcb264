import { type ReactNode, useState } from 'react';

import type { ScanReport } from '@/lib/model/scan';
import { describeAnonymizing } from '@/lib/wording/exports';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { SwitchRow } from '@/src/components/ui/SwitchRow';

import { AliasSheet } from './AliasSheet';

interface AnonymizeCardProps {
  report: ScanReport | null;
  anonymized: boolean;
  onChange: (anonymized: boolean) => void;
}

export function AnonymizeCard({ report, anonymized, onChange }: AnonymizeCardProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const description = describeAnonymizing(anonymized);
  return (
    <Card tone={anonymized ? 'accent' : 'warning'}>
      <SwitchRow
        icon={anonymized ? 'shield' : 'shield-off'}
        title="Anonymize"
        value={anonymized}
        onChange={onChange}
      />
      {anonymized ? (
        <>
          <AppText variant="detail">{description}</AppText>
          <Button
            label="Which device is which?"
            weight="plain"
            disabled={!report}
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      ) : (
        <InlineMessage tone="caution" text={description} />
      )}
      {isSheetOpen && report && (
        <AliasSheet report={report} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
