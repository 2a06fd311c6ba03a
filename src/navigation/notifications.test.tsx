import { act, renderAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import { RootNavigator } from './RootNavigator';
import { USER_ID } from '../../test/factories';
import {
  BANNER_LABEL,
  conversation,
  createDevices,
  emitNotification,
  notification,
  pushMessage,
} from '../../test/notifications';
import { buildPushMessage } from '../api/notifications';
import { AppProviders } from '../providers/AppProviders';

const CONVERSATION_LABEL = 'Conversation actions';

async function launchApp({ server, phone } = createDevices()) {
  const context = await phone.launchSignedIn();
  await renderAsync(
    <AppProviders context={context}>
      <RootNavigator />
    </AppProviders>,
  );
  await waitFor(() => expect(context.runtime.queryClient.isFetching()).toBe(0));
  return { server, phone, ...context };
}

test('a banner opens its conversation', async () => {
  const { server } = await launchApp();
  await emitNotification(server);

  await userEvent.press(screen.getByLabelText(BANNER_LABEL));

  expect(await screen.findByLabelText(CONVERSATION_LABEL)).toBeOnTheScreen();
  expect(screen.queryByLabelText(BANNER_LABEL)).not.toBeOnTheScreen();
});

test('a banner over an edited form opens its conversation once the edit is discarded', async () => {
  const { server } = await launchApp();
  await userEvent.press(screen.getByText('More'));
  await userEvent.press(screen.getByText('Settings'));
  await userEvent.press(screen.getByText('Change password'));
  await userEvent.paste(screen.getByLabelText('New password'), 'battery staple');
  await emitNotification(server);

  await userEvent.press(screen.getByLabelText(BANNER_LABEL));
  expect(screen.queryByLabelText(CONVERSATION_LABEL)).not.toBeOnTheScreen();
  await userEvent.press(await screen.findByText('Discard'));

  expect(await screen.findByLabelText(CONVERSATION_LABEL)).toBeOnTheScreen();
});

test('the conversation on screen gets no banner', async () => {
  const { server } = await launchApp();
  await userEvent.press(await screen.findByText(conversation.contact.name));

  await emitNotification(server);

  expect(screen.queryByLabelText(BANNER_LABEL)).not.toBeOnTheScreen();
});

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
  const { phone, auth } = await launchApp(createDevices({ unread: 1 }));
  phone.push.state.delivered = [pushMessage];
  expect(phone.push.state.badgeCount).toBe(1);

  await act(auth.signOut);

  expect(phone.push.state).toMatchObject({ badgeCount: 0, delivered: [] });
});
