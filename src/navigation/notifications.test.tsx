import { act, renderAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import { RootNavigator } from './RootNavigator';
import { buildConversation, USER_ID } from '../../test/factories';
import { createFakePhone } from '../../test/fakePhone';
import { createFakeServer } from '../../test/fakeServer/createFakeServer';
import { defineRoute } from '../../test/fakeServer/defineRoute';
import { buildPushMessage } from '../api/notifications';
import type { Schemas } from '../api/types';
import { AppProviders } from '../providers/AppProviders';

const BANNER_LABEL = 'Notification, Marina Costa: Are you open?';
const CONVERSATION_LABEL = 'Conversation actions';

const conversation = buildConversation({ assignee_id: USER_ID, status: 'open', unread: 1 });
const notification: Schemas['NotificationRead'] = {
  id: 'notification-1',
  kind: 'message',
  title: 'Marina Costa',
  body: 'Are you open?',
  person_name: 'Marina Costa',
  photo_url: null,
  channel: 'whatsapp_official',
  conversation_id: conversation.id,
  message_id: null,
  connection_id: null,
  channel_key: null,
};
const pushMessage = buildPushMessage(notification, USER_ID);

function createDevices() {
  const server = createFakeServer({ conversations: [conversation] });
  return { server, phone: createFakePhone(server) };
}

async function launchApp({ server, phone } = createDevices()) {
  const context = await phone.launchSignedIn();
  await renderAsync(
    <AppProviders context={context}>
      <RootNavigator />
    </AppProviders>,
  );
  await waitFor(() => expect(context.runtime.queryClient.isFetching()).toBe(0));
  const emitNotification = () =>
    act(async () => server.socket.emitFrame({ type: 'notification.new', data: notification }));
  return { server, phone, emitNotification, ...context };
}

describe('in the foreground', () => {
  test('a banner opens its conversation', async () => {
    const { emitNotification } = await launchApp();
    await emitNotification();

    await userEvent.press(screen.getByLabelText(BANNER_LABEL));

    expect(await screen.findByLabelText(CONVERSATION_LABEL)).toBeOnTheScreen();
    expect(screen.queryByLabelText(BANNER_LABEL)).not.toBeOnTheScreen();
  });

  test('a push and its socket event show one banner', async () => {
    const { phone, emitNotification } = await launchApp();
    await act(async () => phone.push.receivePush(pushMessage));
    await userEvent.press(screen.getByLabelText('Dismiss notification'));

    await emitNotification();

    expect(screen.queryByLabelText(BANNER_LABEL)).not.toBeOnTheScreen();
  });

  test('the conversation on screen gets no banner', async () => {
    const { emitNotification } = await launchApp();
    await userEvent.press(await screen.findByText(conversation.contact.name));

    await emitNotification();

    expect(screen.queryByLabelText(BANNER_LABEL)).not.toBeOnTheScreen();
  });

  test('no banner appears with notifications switched off', async () => {
    const { preferences, emitNotification } = await launchApp();
    await act(async () => preferences.setState({ areNotificationsEnabled: false }));

    await emitNotification();

    expect(screen.queryByLabelText(BANNER_LABEL)).not.toBeOnTheScreen();
  });

  test('a push for the previous user of the phone is ignored', async () => {
    const { phone } = await launchApp();

    await act(async () => phone.push.receivePush(buildPushMessage(notification, 'previous-user')));

    expect(screen.queryByLabelText(BANNER_LABEL)).not.toBeOnTheScreen();
  });
});

test.each([
  { has_push_gateway: false, expected: [pushMessage] },
  { has_push_gateway: true, expected: [] },
])(
  'a socket event in the background is presented only without a relay: $has_push_gateway',
  async ({ has_push_gateway, expected }) => {
    const devices = createDevices();
    devices.server.addRoutes([
      defineRoute('put', '/me/device-token', () => ({ has_push_gateway })),
    ]);
    const { phone, emitNotification } = await launchApp(devices);
    await act(async () => phone.setForeground(false));

    await emitNotification();

    expect(phone.push.state.delivered).toEqual(expected);
  },
);

test('a tap that launches the app opens its conversation only at that launch', async () => {
  const devices = createDevices();
  devices.phone.push.tapNotification(pushMessage);
  await launchApp(devices);
  expect(await screen.findByLabelText(CONVERSATION_LABEL)).toBeOnTheScreen();
  await screen.unmountAsync();

  devices.phone.push.tapNotification(pushMessage);
  await launchApp(devices);

  expect(screen.getByRole('tab', { name: /^Inbox/, selected: true })).toBeOnTheScreen();
});

test('opening a conversation removes only its delivered notifications', async () => {
  const { phone } = await launchApp();
  const otherMessage = buildPushMessage({ ...notification, conversation_id: 'other' }, USER_ID);
  phone.push.state.delivered = [pushMessage, otherMessage];

  await userEvent.press(await screen.findByText(conversation.contact.name));

  expect(phone.push.state.delivered).toEqual([otherMessage]);
});

test('signing out removes the badge and all delivered notifications', async () => {
  const { phone, auth } = await launchApp();
  phone.push.state.delivered = [pushMessage];
  expect(phone.push.state.badgeCount).toBe(1);

  await act(auth.signOut);

  expect(phone.push.state).toMatchObject({ badgeCount: 0, delivered: [] });
});

test('the permission prompt appears at the first launch only', async () => {
  const devices = createDevices();
  await launchApp(devices);
  await screen.unmountAsync();

  await launchApp(devices);

  expect(devices.phone.push.state.promptCount).toBe(1);
});

test('switching notifications off removes the registered token', async () => {
  const { server, preferences } = await launchApp();

  await act(async () => preferences.setState({ areNotificationsEnabled: false }));

  await waitFor(() =>
    expect(server.requests.filter(({ line }) => line.endsWith('/device-token'))).toMatchObject([
      { line: 'PUT /me/device-token', body: { token: 'device-token', platform: 'android' } },
      { line: 'DELETE /me/device-token' },
    ]),
  );
});
