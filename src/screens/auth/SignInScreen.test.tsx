import { createStaticNavigation } from '@react-navigation/native';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';

import { createFakePhone } from '../../../test/fakePhone';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { buildErrorResponse, defineRoute } from '../../../test/fakeServer/defineRoute';
import { SignedOutStack } from '../../navigation/SignedOutStack';
import { AppProviders } from '../../providers/AppProviders';
import type { Services } from '../../services/Services';

const Navigation = createStaticNavigation(SignedOutStack);

async function renderSignedOut(services?: Partial<Services>) {
  const server = createFakeServer();
  const context = await createFakePhone(server, services).launchApp();
  await renderAsync(
    <AppProviders context={context}>
      <Navigation />
    </AppProviders>,
  );
  return { server, ...context };
}

async function submitServerAddress(address: string) {
  await userEvent.paste(screen.getByLabelText('Server address'), address);
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

test.each([
  [401, 'invalid_credentials', /^Invalid credentials/],
  [403, 'user_disabled', /^User disabled/],
] as const)('explains status %d and keeps the e-mail address', async (status, code, expected) => {
  const { server } = await renderSignedOut();
  server.failNextRequest(/login/, buildErrorResponse(status, code));

  await userEvent.paste(screen.getByLabelText('E-mail'), 'ana@example.com');
  await userEvent.type(screen.getByLabelText('Password'), 'secret', { submitEditing: true });

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
});

test('marks empty fields without a request', async () => {
  const { server } = await renderSignedOut();

  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('Enter your e-mail address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('asks for the server address first when the build has none', async () => {
  const { server, preferences } = await renderSignedOut({ defaultServerUrl: '' });
  server.addRoutes([defineRoute('get', '/health', () => ({ status: 'ok' }))]);

  await submitServerAddress(' Inbox.Example.test/ ');

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  expect(preferences.getState().serverUrl).toBe('https://inbox.example.test');
});

test('keeps the saved address when the new one does not answer', async () => {
  const { server, preferences } = await renderSignedOut();
  server.setReachable(false);

  await userEvent.press(screen.getByRole('button', { name: 'Change server' }));
  await submitServerAddress('typo.example.test');

  expect(await screen.findByText(/No Ansero server answered/)).toBeOnTheScreen();
  expect(preferences.getState().serverUrl).toBe('https://ansero.test');
});
