import type { ComponentProps } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { ErrorView } from '../../ui/ErrorView';
import { LoadingView } from '../../ui/LoadingView';
import { OfflineView } from '../../ui/OfflineView';

type Props = ComponentProps<typeof LoadingView> & {
  query: { isPaused: boolean; error: Error | null; refetch: () => Promise<unknown> };
};

/** What a screen shows while its query has no data, cached or fetched. */
export function QueryFallback({ query, ...loadingProps }: Props) {
  if (query.isPaused) return <OfflineView />;
  if (query.error) {
    return (
      <ErrorView message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
    );
  }
  return <LoadingView {...loadingProps} />;
}
