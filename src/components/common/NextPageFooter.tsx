import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { Button } from '../../ui/Button';

type Props = { query: UseInfiniteQueryResult };

export function NextPageFooter({ query }: Props) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={query.isPaused ? 'Connect to see more' : 'Show more'}
      variant="plain"
      hue="blue"
      size="medium"
      isBusy={query.isFetching}
      isDisabled={query.isPaused}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
