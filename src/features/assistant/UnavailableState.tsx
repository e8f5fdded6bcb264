import type { ReactNode } from 'react';

import { UNAVAILABLE_TEXTS, type UnavailableReason } from '@/lib/wording/assistant';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import type { IconName } from '@/src/components/ui/Icon';
import { colors } from '@/src/design-system/colors';

const APPEARANCES: Record<UnavailableReason, { icon: IconName; isTemporary: boolean }> = {
  device_not_eligible: { icon: 'cpu', isTemporary: false },
  system_too_old: { icon: 'smartphone', isTemporary: false },
  not_enabled: { icon: 'toggle-left', isTemporary: true },
  model_not_ready: { icon: 'download-cloud', isTemporary: true },
  platform_unsupported: { icon: 'shield', isTemporary: false },
  check_failed: { icon: 'alert-circle', isTemporary: true },
};

interface UnavailableStateProps {
  reason: UnavailableReason;
  onCheckAgain: () => void;
}

export function UnavailableState({ reason, onCheckAgain }: UnavailableStateProps): ReactNode {
  const { icon, isTemporary } = APPEARANCES[reason];
  return (
    <EmptyState icon={icon} color={colors.information} {...UNAVAILABLE_TEXTS[reason]}>
      {isTemporary && (
        <Button label="Check again" icon="refresh-cw" weight="secondary" onPress={onCheckAgain} />
      )}
    </EmptyState>
  );
}
