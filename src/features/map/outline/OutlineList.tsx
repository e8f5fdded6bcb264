import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { OutlineEntry } from '@/lib/map/outline/outline';
import type { GlossaryKey } from '@/lib/wording/glossary';
import { AppText } from '@/src/components/ui/AppText';
import { TermButtons } from '@/src/components/ui/TermButtons';
import { VirtualList } from '@/src/components/ui/VirtualList';

import { getOutlineMetrics } from './outline-metrics';
import { OutlinePage, PAGE_ROW_COUNT } from './OutlinePage';
import { useFolding } from './use-folding';
import type { MapFonts } from '../drawing/fonts';

interface OutlineListProps {
  entries: readonly OutlineEntry[];
  fonts: MapFonts;
  introduction: string;
  terms: readonly GlossaryKey[];
}

/** A collapsible outline. Skia draws its branches and symbols. */
export function OutlineList({ entries, fonts, introduction, terms }: OutlineListProps): ReactNode {
  const metrics = getOutlineMetrics(entries, useWindowDimensions());
  const { rows, animation, toggleRow } = useFolding(entries);
  const firstRows = rows.filter(({ index }) => index % PAGE_ROW_COUNT === 0);
  return (
    <VirtualList
      data={firstRows}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <View>
          <AppText variant="detail">{introduction}</AppText>
          <TermButtons terms={terms} />
        </View>
      }
      renderItem={({ item }) => (
        <OutlinePage
          rows={rows}
          firstIndex={item.index}
          fonts={fonts}
          metrics={metrics}
          animation={animation}
          onToggle={toggleRow}
        />
      )}
    />
  );
}
