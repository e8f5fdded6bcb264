import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { colors } from '@/src/design-system/colors';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const TRACK_COLORS = { false: colors.unknown, true: colors.accent };

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // A native switch reads only the first, and a web one only the second.
          accessibilityLabel={rowProps.title}
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={TRACK_COLORS}
          thumbColor={colors.textStrong}
          ios_backgroundColor={colors.unknown}
        />
      }
    />
  );
}
