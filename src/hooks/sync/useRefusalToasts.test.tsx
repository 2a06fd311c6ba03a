import { act, screen } from '@testing-library/react-native';

import { useRefusalToasts } from './useRefusalToasts';
import { CONVERSATION_ID, createConversationServer } from '../../../test/conversationScreen';
import { buildErrorResponse } from '../../../test/fakeServer/defineRoute';
import { renderSignedIn } from '../../../test/render';
import { enqueueMessage } from '../../../test/runtimeHelpers';
import { getConversationQuery } from '../../api/conversations';

function RefusalToasts() {
  useRefusalToasts();
  return null;
}

test('names the contact and the reason when a queued write is refused', async () => {
  const server = createConversationServer();
  const { runtime } = await renderSignedIn(<RefusalToasts />, server);
  await runtime.catchUp();
  await runtime.queryClient.fetchQuery(getConversationQuery(runtime.client, CONVERSATION_ID));
  server.failNextRequest(/^POST .*\/messages$/, buildErrorResponse(409, 'window_closed'));

  await act(() => enqueueMessage(runtime, CONVERSATION_ID, 'Hello'));

  expect(await screen.findByText('Marina Costa: The 24-hour window has closed.')).toBeOnTheScreen();
});
