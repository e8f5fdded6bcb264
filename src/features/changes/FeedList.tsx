import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChangeFeed } from '@/lib/history/change-feed';
import type { FeedEntry } from '@/lib/history/feed-entries';
import type { ScanReport } from '@/lib/model/scan';
import { formatDayHeading, formatTimeOfDay } from '@/lib/wording/calendar';
import { describeEmptyFeed } from '@/lib/wording/feed-entries';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { VirtualList } from '@/src/components/ui/VirtualList';
import { spacing } from '@/src/design-system/spacing';
import { useNow } from '@/src/hooks/use-now';

import { FeedEntryRow } from './FeedEntryRow';
import { HiddenChangesPrompt } from './HiddenChangesPrompt';

interface FeedListProps {
  report: ScanReport;
  feed: ChangeFeed;
  onLoadNextPage: () => void;
}

export function FeedList({ report, feed, onLoadNextPage }: FeedListProps): ReactNode {
  const now = useNow();

  const renderEntry = ({ item, index }: { item: FeedEntry; index: number }): ReactElement => {
    const previous = feed.entries[index - 1];
    const isFirstOfDay = !previous || !isSameDay(previous.updatedAt, item.updatedAt);
    return (
      <View>
        {isFirstOfDay && (
          <AppText
            variant="strong"
            role="heading"
            testID="feed-day"
            style={[styles.day, previous && styles.laterDay]}
          >
            {formatDayHeading(item.updatedAt, now)}
          </AppText>
        )}
        <Card tone="neutral" style={styles.entry}>
          <FeedEntryRow report={report} entry={item} timeText={formatTimeOfDay(item.updatedAt)} />
        </Card>
      </View>
    );
  };
  return (
    <VirtualList
      data={feed.entries}
      keyExtractor={(entry) => entry.id}
      renderItem={renderEntry}
      ListEmptyComponent={
        <EmptyState icon="check-circle" title="No changes" message={describeEmptyFeed(feed)} />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {feed.hasNextPage && (
            <Button label="Show older changes" weight="secondary" onPress={onLoadNextPage} />
          )}
          {feed.hasHiddenChanges && (
            <Card>
              <HiddenChangesPrompt />
            </Card>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
  laterDay: { paddingTop: spacing.md },
  entry: { paddingVertical: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.xl },
});
