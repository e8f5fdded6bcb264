import type { ReactNode } from 'react';

import { buildFeedEntries } from '@/lib/history/feed-entries';
import type { ScanReport } from '@/lib/model/scan';
import { buildChangeRow } from '@/lib/storage/change-log';
import { describeEmptyFeed } from '@/lib/wording/feed-entries';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { useAppNavigation } from '@/src/navigation/routes';
import { useIsReadOnly } from '@/src/store/home-store';

import { HiddenChangesPrompt } from './HiddenChangesPrompt';
import { LatestEntries } from './LatestEntries';
import { useChangeFeed } from './use-change-feed';
import { QueryResult } from '../history/QueryResult';

const MAX_ENTRY_COUNT = 4;

function StoredChanges({ report }: { report: ScanReport }): ReactNode {
  const navigation = useAppNavigation();
  const query = useChangeFeed();
  return (
    <QueryResult query={query}>
      {(feed) => (
        <>
          <LatestEntries
            report={report}
            entries={feed.entries.slice(0, MAX_ENTRY_COUNT)}
            emptyText={describeEmptyFeed(feed)}
          />
          {feed.hasHiddenChanges && <HiddenChangesPrompt />}
          {feed.entries.length > 0 && (
            <Button
              label="See all changes"
              weight="plain"
              onPress={() => navigation.navigate('Changes')}
            />
          )}
        </>
      )}
    </QueryResult>
  );
}

export function WhatChangedCard({ report }: { report: ScanReport }): ReactNode {
  const isReadOnly = useIsReadOnly();
  return (
    <Card title="What changed" testID="what-changed">
      {isReadOnly ? (
        <LatestEntries
          report={report}
          entries={buildFeedEntries([buildChangeRow(report)])}
          emptyText="This scan recorded no changes."
        />
      ) : (
        <StoredChanges report={report} />
      )}
    </Card>
  );
}
