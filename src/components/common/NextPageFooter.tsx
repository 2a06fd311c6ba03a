import { Button } from '../../ui/Button';

type PagedQuery = {
  hasNextPage: boolean;
  isFetching: boolean;
  isPaused: boolean;
  fetchNextPage: () => Promise<unknown>;
};

type Props = { query: PagedQuery };

export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}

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
      onPress={() => loadNextPage(query)}
    />
  );
}
