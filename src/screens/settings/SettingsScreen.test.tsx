import { act, screen, userEvent } from '@testing-library/react-native';

import { SettingsScreen } from './SettingsScreen';
import { buildConversation } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { renderSignedIn } from '../../../test/render';
import { enqueueMessage } from '../../../test/runtimeHelpers';

const user = userEvent.setup();

async function renderWithUnsentChange() {
  const context = await renderSignedIn(<SettingsScreen />, createFakeServer());
  await screen.findByText(/KB in use/);
  await act(async () => {
    context.phone.setAirplaneMode(true);
    await enqueueMessage(context.runtime, buildConversation().id, 'Hello');
  });
  return context;
}

test('signing out warns about what is unsent', async () => {
  await renderWithUnsentChange();

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText(/1 message or change hasn’t been sent/)).toBeOnTheScreen();
});

test('clearing saved data keeps what is unsent', async () => {
  await renderWithUnsentChange();

  await user.press(screen.getByRole('button', { name: 'Clear' }));
  await user.press(await screen.findByRole('button', { name: 'Clear data' }));

  expect(await screen.findByText('Nothing saved')).toBeOnTheScreen();
  expect(screen.getByText('1 item not sent yet')).toBeOnTheScreen();
});

test.each([
  [/Theme/, 'Dark', { theme: 'dark' }],
  [/Offline cache size/, '50 MB', { cacheLimitMb: 50 }],
])('stores the choice for %s', async (rowName, optionName, expectedPreferences) => {
  const { preferences } = await renderSignedIn(<SettingsScreen />, createFakeServer());

  await user.press(screen.getByRole('button', { name: rowName }));
  await user.press(await screen.findByRole('radio', { name: optionName }));

  expect(preferences.getState()).toMatchObject(expectedPreferences);
});
