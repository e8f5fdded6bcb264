import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { DeviceFilter } from '@/lib/analysis/devices/filter-devices';
import { GRADES } from '@/lib/model/grade';
import { TRANSPORTS } from '@/lib/model/record';
import { THREAD_ROLES } from '@/lib/model/thread';
import { ROLE_LABELS, TRANSPORT_LABELS } from '@/lib/wording/labels';
import { Chip } from '@/src/components/ui/Chip';
import { SearchField } from '@/src/components/ui/SearchField';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';

import { FilterChip } from './FilterChip';

interface DeviceFilterBarProps {
  filter: DeviceFilter;
  onChange: (filter: DeviceFilter) => void;
}

export function DeviceFilterBar({ filter, onChange }: DeviceFilterBarProps): ReactNode {
  return (
    <View style={layout.column}>
      <View style={styles.search}>
        <SearchField
          label="Search by name or room"
          query={filter.query}
          onChange={(query) => onChange({ ...filter, query })}
        />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <FilterChip
          label="Transport"
          options={TRANSPORTS}
          getOptionLabel={(transport) => TRANSPORT_LABELS[transport]}
          value={filter.transport}
          onChange={(transport) => onChange({ ...filter, transport })}
        />
        <FilterChip
          label="Role"
          options={THREAD_ROLES}
          getOptionLabel={(role) => ROLE_LABELS[role]}
          value={filter.role}
          onChange={(role) => onChange({ ...filter, role })}
        />
        <FilterChip
          label="Grade"
          options={GRADES}
          getOptionLabel={(grade) => `Grade ${grade}`}
          value={filter.grade}
          onChange={(grade) => onChange({ ...filter, grade })}
        />
        <Chip
          role="checkbox"
          label="Unmatched"
          selected={filter.unmatchedOnly}
          onPress={() => onChange({ ...filter, unmatchedOnly: !filter.unmatchedOnly })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
