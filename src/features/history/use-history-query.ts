import { startOfHour } from 'date-fns/startOfHour';
import { useEffect, useEffectEvent, useReducer, useState } from 'react';

import type { Timestamp } from '@/lib/model/time';
import type { HomeDocuments } from '@/lib/storage/home-repository';
import { useNow } from '@/src/hooks/use-now';
import { useHomeStore } from '@/src/store/home-store';

type QueryState<Value> =
  { status: 'loading' } | { status: 'loaded'; value: Value } | { status: 'failed'; error: unknown };

export type HistoryQuery<Value> = QueryState<Value> & { reload: () => void };

/**
 * Reads from the stored home, and again after each commit, each hour and each change of `queryKey`,
 * which must cover all else that `loadValue` depends on. The last value stays while the next loads.
 */
export function useHistoryQuery<Value>(
  queryKey: string,
  loadValue: (documents: HomeDocuments, now: Timestamp) => Promise<Value>,
): HistoryQuery<Value> {
  const documents = useHomeStore((state) => state.runner?.documents);
  const now = useNow();
  const currentHour = startOfHour(now).getTime();
  const [reloadCount, reload] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<{ documents: HomeDocuments; state: QueryState<Value> }>();
  const runQuery = useEffectEvent((source: HomeDocuments) => loadValue(source, now));

  useEffect(() => documents?.subscribeToCommits(reload), [documents]);
  useEffect(() => {
    if (!documents) return;
    let isCurrent = true;
    runQuery(documents).then(
      (value) => isCurrent && setResult({ documents, state: { status: 'loaded', value } }),
      (error: unknown) => isCurrent && setResult({ documents, state: { status: 'failed', error } }),
    );
    return () => {
      isCurrent = false;
    };
  }, [documents, queryKey, currentHour, reloadCount]);

  // Device ids from the previously selected home mean other devices in this one.
  return result && result.documents === documents
    ? { ...result.state, reload }
    : { status: 'loading', reload };
}
