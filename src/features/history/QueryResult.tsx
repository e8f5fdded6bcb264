import type { ReactNode } from 'react';

import { describeError } from '@/lib/wording/errors';
import { Button } from '@/src/components/ui/Button';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { LoadingState } from '@/src/components/ui/LoadingState';

import type { HistoryQuery } from './use-history-query';

interface QueryResultProps<Value> {
  query: HistoryQuery<Value>;
  children?: (value: Value) => ReactNode;
}

/** A query's value, or else its loading or error state. */
export function QueryResult<Value>({ query, children }: QueryResultProps<Value>): ReactNode {
  if (query.status === 'loading') return <LoadingState message="Reading your history" />;
  if (query.status === 'loaded') return children?.(query.value);
  return (
    <>
      <InlineMessage tone="error" text={describeError(query.error)} />
      <Button label="Try again" weight="secondary" onPress={query.reload} />
    </>
  );
}
