import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createConversationServer,
  pressButton,
  renderConversation,
  typeText,
} from '../../../test/conversationScreen';
import { buildErrorResponse } from '../../../test/fakeServer/defineRoute';

async function renderInScheduleMode() {
  const server = createConversationServer();
  await renderConversation(server);
  await pressButton('Send later');
  await pressButton(/^Schedule for/);
  await typeText('See you soon');
  return server;
}

test('a time picked before writing schedules the reply', async () => {
  const { data } = await renderInScheduleMode();

  await pressButton('Send');

  await waitFor(() =>
    expect(data.messages.at(-1)).toMatchObject({ scheduled_for: expect.any(String) }),
  );
});

test('a note is never scheduled', async () => {
  const { data } = await renderInScheduleMode();

  await pressButton('Note');
  await pressButton('Add note');

  await waitFor(() =>
    expect(data.messages.at(-1)).toMatchObject({ direction: 'note', scheduled_for: null }),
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

  await waitFor(() => expect(server.data.messages.at(-1)).toMatchObject({ body: 'See you soon' }));
});
