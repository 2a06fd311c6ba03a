import { act, screen, userEvent } from '@testing-library/react-native';

import { UnsentScreen } from './UnsentScreen';
import { buildConversation } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { buildErrorResponse } from '../../../test/fakeServer/defineRoute';
import { renderSignedIn } from '../../../test/render';
import { enqueueMessage, getBodies } from '../../../test/runtimeHelpers';

/** A refused message, and a resolve that waits behind it. */
async function renderWithFailedMessage() {
  const conversation = buildConversation();
  const server = createFakeServer({ conversations: [conversation] });
  const { runtime } = await renderSignedIn(<UnsentScreen />, server);
  server.failNextRequest(/POST .*messages/, buildErrorResponse(400, 'window_closed'));
  const payload = { conversationId: conversation.id, body: {} };
  await act(() => enqueueMessage(runtime, conversation.id, 'See you'));
  await act(() => runtime.sender.enqueueOperation({ type: 'resolveConversation', payload }));
  await screen.findByText(/Waits until you retry or delete/);
  return server;
}

const getDeleteButtons = () => screen.getAllByRole('button', { name: 'Delete' });

test('sends a failed message on retry', async () => {
  const server = await renderWithFailedMessage();

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(getBodies(server.data.messages)).toEqual(['See you']);
});

test('sends the waiting resolve once the failed message is deleted', async () => {
  const server = await renderWithFailedMessage();

  await userEvent.press(getDeleteButtons()[0]!);
  expect(screen.getByText('Delete without sending?')).toBeOnTheScreen();
  // The dialog's button follows that of its card.
  await userEvent.press(getDeleteButtons()[1]!);

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(server.data).toMatchObject({ messages: [], conversations: [{ status: 'resolved' }] });
});
