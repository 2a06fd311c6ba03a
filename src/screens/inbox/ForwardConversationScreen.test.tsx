import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ForwardConversationScreen } from './ForwardConversationScreen';
import { buildConversation, buildUser } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { renderSignedIn } from '../../../test/render';

const colleague = buildUser({ name: 'Ben Cole' });

async function renderWithNote(note: string) {
  const conversation = buildConversation();
  const server = createFakeServer({ conversations: [conversation], colleagues: [colleague] });
  await renderSignedIn(<ForwardConversationScreen route={{ params: { conversation } }} />, server);
  await userEvent.paste(screen.getByLabelText('Note (optional)'), note);
  return () => server.requests.filter(({ line }) => line.startsWith('POST /conversations'));
}

test('sends the note before the hand-over', async () => {
  const listWrites = await renderWithNote('Wants instalments');

  await userEvent.press(await screen.findByRole('radio', { name: /Ben Cole/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Forward' }));

  await waitFor(() =>
    expect(listWrites()).toMatchObject([
      { body: { direction: 'note', body: 'Wants instalments' } },
      { body: { assignee_id: colleague.id } },
    ]),
  );
});

test('asks for a recipient and keeps the note', async () => {
  const listWrites = await renderWithNote('Wants instalments');

  await userEvent.press(screen.getByRole('button', { name: 'Forward' }));

  expect(await screen.findByText('Choose a colleague or a queue.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Wants instalments');
  expect(listWrites()).toEqual([]);
});
