import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { Button } from '../../ui/Button';

type Props = { query: UseInfiniteQueryResult };

export function NextPageFooter({ query }: Props) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={getLabel(query)}
      variant="plain"
      hue="blue"
      size="medium"
      isBusy={query.isFetching}
      isDisabled={query.isPaused}
      onPress={() => void query.fetchNextPage()}
    />
  );
}

function getLabel({ isPaused, isFetchNextPageError }: UseInfiniteQueryResult): string {
  if (isPaused) return 'Connect to see more';
  return isFetchNextPageError ? 'Couldn’t load more. Try again' : 'Show more';
}
