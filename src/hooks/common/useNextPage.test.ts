import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { act, renderHookAsync } from '@testing-library/react-native';

import { useNextPage } from './useNextPage';

test('loads a page that was requested during a refetch once the refetch has ended', async () => {
  const fetchNextPage = jest.fn().mockResolvedValue(undefined);
  const query: object = { hasNextPage: true, fetchNextPage };
  const { result, rerenderAsync } = await renderHookAsync(
    (fetchStatus) => useNextPage({ ...query, fetchStatus } as UseInfiniteQueryResult, 30),
    { initialProps: 'fetching' },
  );
  await act(async () => result.current());
  expect(fetchNextPage).not.toHaveBeenCalled();

  await rerenderAsync('idle');

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
