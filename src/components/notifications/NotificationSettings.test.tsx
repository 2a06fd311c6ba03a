import { act, screen, userEvent } from '@testing-library/react-native';

import { NotificationSettings } from './NotificationSettings';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { renderSignedIn } from '../../../test/render';

async function renderWithDeniedPermission() {
  const app = await renderSignedIn(<NotificationSettings />, createFakeServer());
  app.phone.push.state.hasPermission = false;
  await act(async () => app.preferences.setState({ wasPushPermissionRequested: true }));
  await screen.findByText('Blocked on this phone');
  return app;
}

test('the denied-permission banner opens the system settings', async () => {
  const { phone } = await renderWithDeniedPermission();

  await userEvent.press(screen.getByText('Open settings'));

  expect(phone.push.state.areSettingsOpen).toBe(true);
});

test('the banner disappears on returning with the permission granted', async () => {
  const { phone } = await renderWithDeniedPermission();

  phone.push.state.hasPermission = true;
  await act(async () => phone.setForeground(true));

  expect(screen.queryByText('Blocked on this phone')).not.toBeOnTheScreen();
});

test('the switch keeps its value after a restart', async () => {
  const { phone } = await renderSignedIn(<NotificationSettings />, createFakeServer());

  await userEvent.press(screen.getByRole('switch', { name: 'Notifications', checked: true }));
  await screen.unmountAsync();

  const { preferences } = await phone.launchApp();
  expect(preferences.getState().areNotificationsEnabled).toBe(false);
});
