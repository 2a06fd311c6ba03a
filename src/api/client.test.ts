import { createApiClient, REQUEST_TIMEOUT_MS } from './client';
import { NetworkError } from './errors';

test('times out when the body neither ends nor reacts to the abort', async () => {
  const response = { status: 200, headers: new Headers(), text: () => new Promise(jest.fn()) };
  const client = createApiClient({ fetch: async () => response, serverUrl: 'https://inbox.test' });

  const result = client.GET('/tags').catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toBeInstanceOf(NetworkError);
});
