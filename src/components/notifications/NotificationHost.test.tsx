import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NotificationHost } from './NotificationHost';
import { defineRoute } from '../../../test/fakeServer/defineRoute';
import { createTeamChatServer } from '../../../test/fakeServer/teamChatRoutes';
import {
  BANNER_LABEL,
  conversation,
  createDevices,
  emitNotification,
  notification,
  pushMessage,
} from '../../../test/notifications';
import { renderSignedIn } from '../../../test/render';
import { buildTeamChannel } from '../../../test/teamChatFactories';
import { buildPushMessage } from '../../api/notifications';
import { OptionSheet } from '../../ui/OptionSheet';

async function renderHost({ server, phone } = createDevices()) {
  return { server, ...(await renderSignedIn(<NotificationHost />, server, phone)) };
}

test('a push and its socket event show one banner', async () => {
  const { server, phone } = await renderHost();
  await act(async () => phone.push.receivePush(pushMessage));
  await userEvent.press(screen.getByLabelText('Dismiss notification'));

  await emitNotification(server);

  expect(screen.queryByLabelText(BANNER_LABEL)).not.toBeOnTheScreen();
});

test('on Android, an open sheet shows a copy of the banner that it covers', async () => {
  const { server } = createDevices();
  await renderSignedIn(
    <NotificationHost>
      <OptionSheet isOpen title="Tags" options={[]} onClose={() => undefined} />
    </NotificationHost>,
    server,
  );

  await emitNotification(server);

  expect(screen.getAllByLabelText(BANNER_LABEL)).toHaveLength(Platform.OS === 'android' ? 2 : 1);
});

test('no banner appears with notifications switched off', async () => {
  const { server, preferences } = await renderHost();
  await act(async () => preferences.setState({ areNotificationsEnabled: false }));

  await emitNotification(server);

  expect(screen.queryByLabelText(BANNER_LABEL)).not.toBeOnTheScreen();
});

test('a push for the previous user of the phone is ignored', async () => {
  const { phone } = await renderHost();

  await act(async () => phone.push.receivePush(buildPushMessage(notification, 'previous-user')));

  expect(screen.queryByLabelText(BANNER_LABEL)).not.toBeOnTheScreen();
});

test.each([
  { has_push_gateway: false, expected: [pushMessage] },
  { has_push_gateway: true, expected: [] },
])(
  'a socket event in the background is presented only without a relay: $has_push_gateway',
  async ({ has_push_gateway, expected }) => {
    const { server, phone } = createDevices();
    server.addRoutes([defineRoute('put', '/me/device-token', () => ({ has_push_gateway }))]);
    const { runtime } = await renderHost({ server, phone });
    await waitFor(() => expect(runtime.queryClient.isMutating()).toBe(0));
    await act(async () => phone.setForeground(false));

    await emitNotification(server);

    expect(phone.push.state.delivered).toEqual(expected);
  },
);

test('the permission prompt appears at the first launch only', async () => {
  const devices = createDevices();
  await renderHost(devices);
  await screen.unmountAsync();

  await renderHost(devices);

  expect(devices.phone.push.state.promptCount).toBe(1);
});

test('switching notifications off removes the registered token', async () => {
  const { server, preferences } = await renderHost();

  await act(async () => preferences.setState({ areNotificationsEnabled: false }));

  await waitFor(() =>
    expect(server.requests.filter(({ line }) => line.endsWith('/device-token'))).toMatchObject([
      { line: 'PUT /me/device-token', body: { token: 'device-token', platform: 'android' } },
      { line: 'DELETE /me/device-token' },
    ]),
  );
});

test('the app icon counts unread conversations and team chats', async () => {
  const channel = buildTeamChannel({}, { read_sequence_number: 0, unread_sequence_numbers: [1] });
  const server = createTeamChatServer([channel], {
    conversations: [{ ...conversation, unread: 1 }],
  });

  const { phone } = await renderSignedIn(<NotificationHost />, server);

  await waitFor(() => expect(phone.push.state.badgeCount).toBe(2));
});
