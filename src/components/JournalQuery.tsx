import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

type QueryData<Queries extends readonly UseQueryResult[]> = {
  [Index in keyof Queries]: Queries[Index] extends UseQueryResult<infer Data> ? Data : never;
};

interface Props<Queries extends readonly UseQueryResult[]> {
  queries: Queries;
  skeletonHeights: readonly number[];
  children: (...data: QueryData<Queries>) => ReactNode;
}

/** Renders `children` with the data of local journal queries, or their loading or error state. */
export function JournalQuery<const Queries extends readonly UseQueryResult[]>({
  queries,
  skeletonHeights,
  children,
}: Props<Queries>) {
  const failedQueries = queries.filter(query => query.isError);
  if (failedQueries.length > 0) {
    return (
      <ErrorState
        icon="book-alert-outline"
        title="Your journal didn’t open"
        message="Part of it couldn’t be read on this phone. Nothing has been changed or removed."
        onRetry={() => failedQueries.forEach(query => void query.refetch())}
      />
    );
  }
  if (queries.some(query => query.isPending)) return <Skeleton cardHeights={skeletonHeights} />;
  return children(...(queries.map(query => query.data) as QueryData<Queries>));
}
