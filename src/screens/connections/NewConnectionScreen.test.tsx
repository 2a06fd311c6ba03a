import { screen, userEvent } from '@testing-library/react-native';

import { NewConnectionScreen } from './NewConnectionScreen';
import { createConnectionServer } from '../../../test/fakeServer/connectionRoutes';
import { buildErrorResponse } from '../../../test/fakeServer/defineRoute';
import { renderSignedIn } from '../../../test/render';
import type { Channel } from '../../api/connections';

async function renderForm(channel: Channel) {
  const server = createConnectionServer([]);
  await renderSignedIn(<NewConnectionScreen route={{ params: { channel } }} />, server);
  return server;
}

async function fillFields(values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await userEvent.paste(screen.getByLabelText(label), value);
  }
}

test('shows the channel’s reason and keeps the form filled in', async () => {
  const server = await renderForm('messenger');
  const parameters = { reason: 'the access token is not for this Page' };
  server.failNextRequest(
    /POST \/connections/,
    buildErrorResponse(400, 'channel_rejected', { parameters }),
  );
  await fillFields({
    'Page ID': '2048',
    'Access token': 'token',
    'App secret': 'secret',
    Name: 'Page',
  });

  await userEvent.press(screen.getByRole('button', { name: 'Check and connect' }));

  expect(await screen.findByText('The access token is not for this Page.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Access token')).toHaveDisplayValue('token');
});

test('reports every invalid field at once', async () => {
  await renderForm('messenger');
  await fillFields({ 'Page ID': 'Lumen Dental', 'Access token': 'Bearer token' });

  await userEvent.press(screen.getByRole('button', { name: 'Check and connect' }));

  expect(await screen.findByText('An ID has only digits.')).toBeOnTheScreen();
  expect(screen.getByText('Copy it again, without spaces or other text.')).toBeOnTheScreen();
  expect(screen.getByText('Paste this from your Meta app.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test.each(['*.lumen.example', '<lumen.example>'])('names the invalid address %s', async (site) => {
  await renderForm('webchat');
  await fillFields({ Name: 'Chat', Websites: `clínica.example, ${site}` });

  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText(`“${site}” isn’t a website address.`)).toBeOnTheScreen();
});
