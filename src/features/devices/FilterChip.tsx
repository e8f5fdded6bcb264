import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/src/components/ui/Chip';
import { Sheet } from '@/src/components/ui/Sheet';
import { layout } from '@/src/design-system/layout';

interface FilterChipProps<Value> {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function FilterChip<Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectOption = (option: Value | null): void => {
    onChange(option);
    setIsOpen(false);
  };
  return (
    <>
      <Chip
        label={value === null ? label : getOptionLabel(value)}
        selected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={`Filter by ${label.toLowerCase()}`} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label} style={layout.wrappingRow}>
            {[null, ...options].map((option) => (
              <Chip
                key={option}
                role="radio"
                label={option === null ? 'Any' : getOptionLabel(option)}
                selected={option === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
