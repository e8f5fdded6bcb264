import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ExportFormat } from '@/lib/export/create-export-file';
import { EXPORT_FORMAT_HINTS } from '@/lib/wording/exports';
import { AppText } from '@/src/components/ui/AppText';
import { Chip } from '@/src/components/ui/Chip';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { layout } from '@/src/design-system/layout';

const FILE_TYPE_OPTIONS = [
  { value: 'markdown', label: 'Markdown' },
  { value: 'devices_csv', label: 'CSV' },
  { value: 'json', label: 'JSON' },
] as const;

const CSV_TABLE_OPTIONS = [
  { value: 'devices_csv', label: 'Devices table' },
  { value: 'links_csv', label: 'Links table' },
] as const;

interface FormatPickerProps {
  format: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatPicker({ format, onChange }: FormatPickerProps): ReactNode {
  const isCsv = CSV_TABLE_OPTIONS.some(({ value }) => value === format);
  return (
    <>
      <SegmentedControl
        label="Format"
        options={FILE_TYPE_OPTIONS}
        value={isCsv ? 'devices_csv' : format}
        onChange={onChange}
      />
      {isCsv && (
        <View role="radiogroup" aria-label="Table" style={layout.wrappingRow}>
          {CSV_TABLE_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              selected={value === format}
              onPress={() => onChange(value)}
            />
          ))}
        </View>
      )}
      <AppText variant="detail">{EXPORT_FORMAT_HINTS[format]}</AppText>
    </>
  );
}
