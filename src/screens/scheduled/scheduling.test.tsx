import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildConversation } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { buildErrorResponse } from '../../../test/fakeServer/defineRoute';
import { renderSignedIn } from '../../../test/render';
import { ConversationScreen } from '../conversation/ConversationScreen';

async function renderInScheduleMode() {
  const conversation = buildConversation();
  const server = createFakeServer({ conversations: [conversation] });
  const route = { params: { conversationId: conversation.id } };
  await renderSignedIn(<ConversationScreen route={route} />, server);
  await pressButton('Send later');
  await pressButton(/^Schedule for/);
  await userEvent.paste(await screen.findByLabelText('Message'), 'See you soon');
  return server;
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('a time picked before writing schedules the reply', async () => {
  const { data } = await renderInScheduleMode();

  await pressButton('Send');

  await waitFor(() => expect(data.messages).toMatchObject([{ scheduled_for: expect.any(String) }]));
});

test('a note is never scheduled', async () => {
  const { data } = await renderInScheduleMode();

  await pressButton('Note');
  await pressButton('Add note');

  await waitFor(() =>
    expect(data.messages).toMatchObject([{ direction: 'note', scheduled_for: null }]),
  );
});

test('a message refused for its time is sent again with a new one', async () => {
  const server = await renderInScheduleMode();
  server.failNextRequest(/^POST .*messages$/, buildErrorResponse(400, 'invalid_schedule'));
  await pressButton('Send');
  await screen.findByText(/^Not sent/);

  await userEvent.press(screen.getByText('See you soon'));
  await pressButton('Tomorrow morning');
  await pressButton(/^Schedule for/);

  await waitFor(() => expect(server.data.messages).toMatchObject([{ body: 'See you soon' }]));
});
