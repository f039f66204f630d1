import type { UseQueryResult } from '@tanstack/react-query';

import { describeError } from '../hooks/useApi';
import { useIsOnline } from '../hooks/useIsOnline';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface Props {
  query: UseQueryResult;
  skeletonHeights: readonly number[];
}

/** The loading, offline or error state of a server query that has no data yet. */
export function ServerQueryState({ query, skeletonHeights }: Props) {
  const isOnline = useIsOnline();
  if (!query.isError) return <Skeleton cardHeights={skeletonHeights} />;
  const retryQuery = () => void query.refetch();
  if (isOnline) return <ErrorState message={describeError(query.error)} onRetry={retryQuery} />;
  return (
    <ErrorState
      icon="cloud-off-outline"
      title="You’re offline"
      message="This needs a connection. Your journal still works."
      onRetry={retryQuery}
    />
  );
}
