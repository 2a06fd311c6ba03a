import { renderAsync, screen, userEvent } from '@testing-library/react-native';

import { RootNavigator } from './RootNavigator';
import { buildConversation } from '../../test/factories';
import { createFakePhone } from '../../test/fakePhone';
import { createFakeServer } from '../../test/fakeServer/createFakeServer';
import { AppProviders } from '../providers/AppProviders';

test('a link that launches the app opens its conversation above Inbox', async () => {
  const conversation = buildConversation();
  const phone = createFakePhone(createFakeServer({ conversations: [conversation] }), {
    subscribeToLinks: (listener) => {
      listener(`ansero://conversations/${conversation.id}`);
      return () => undefined;
    },
  });
  await renderAsync(
    <AppProviders context={await phone.launchSignedIn()}>
      <RootNavigator />
    </AppProviders>,
  );
  expect(await screen.findByLabelText('Conversation actions')).toBeOnTheScreen();

  await userEvent.press(screen.getByLabelText('Back'));

  expect(screen.getByRole('tab', { name: 'Inbox', selected: true })).toBeOnTheScreen();
});
