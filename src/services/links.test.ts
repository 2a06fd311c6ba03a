import { Linking } from 'react-native';

import { createLinkSubscriber } from './links';

test('keeps the launch link for the first listener only', async () => {
  const initialUrl = Promise.resolve('ansero://conversations/1');
  jest.spyOn(Linking, 'getInitialURL').mockReturnValue(initialUrl);
  const subscribeToLinks = createLinkSubscriber();
  await initialUrl;
  const urls: string[] = [];

  const unsubscribe = subscribeToLinks((url) => urls.push(url));
  unsubscribe();
  subscribeToLinks((url) => urls.push(url));

  expect(urls).toEqual(['ansero://conversations/1']);
});
