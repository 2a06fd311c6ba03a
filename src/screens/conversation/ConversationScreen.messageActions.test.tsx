import { act, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import {
  buildInbound,
  buildOutbound,
  createConversationServer,
  findBubble,
  getComposerInput,
  listBubbleActions,
  pressButton,
  renderConversation,
  runBubbleAction,
  sendText,
  typeText,
} from '../../../test/conversationScreen';
import { buildConnection, buildUser, USER_ID } from '../../../test/factories';
import { listRequestBodies } from '../../../test/fakeServer/requests';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const ben = buildUser({ name: 'Ben Cole' });

test('copies the text of a message', async () => {
  await renderConversation(createConversationServer());

  await runBubbleAction(/Hello/, 'Copy');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Hello');
});

describe('editing', () => {
  const createServer = (seed = {}) =>
    createConversationServer({ messages: [buildOutbound('At 14:00')], ...seed });

  test('is offered for own messages only', async () => {
    const messages = [
      buildInbound('Hers'),
      buildOutbound('His', { author_id: ben.id }),
      buildOutbound('Mine'),
    ];
    await renderConversation(createServer({ messages }));

    expect(await listBubbleActions(/: Hers/)).not.toContain('Edit');
    expect(await listBubbleActions(/: His/)).not.toContain('Edit');
    expect(await listBubbleActions(/: Mine/)).toContain('Edit');
  });

  test('saves the new text', async () => {
    await renderConversation(createServer());
    await runBubbleAction(/At 14:00/, 'Edit');

    await sendText('At 14:30');

    expect(await findBubble(/At 14:30, Edited/)).toBeOnTheScreen();
  });

  test('restores the draft after saving', async () => {
    await renderConversation(createServer());
    await typeText('My draft');
    await runBubbleAction(/At 14:00/, 'Edit');

    await sendText('At 14:30');

    await waitFor(() => expect(getComposerInput()).toHaveDisplayValue('My draft'));
  });

  test('keeps a changed edit when the user starts a reply', async () => {
    await renderConversation(createServer());
    await runBubbleAction(/At 14:00/, 'Edit');
    await typeText('At 14:3');

    await runBubbleAction(/At 14:00/, 'Reply');

    expect(await screen.findByText('Save or cancel your edit first')).toBeOnTheScreen();
    expect(getComposerInput()).toHaveDisplayValue('At 14:3');
  });

  test.each([
    [false, 1],
    [true, 0],
  ])(
    'with can_edit %s, shows %i warning that the customer keeps the old text',
    async (canEdit, count) => {
      const capabilities = { ...buildConnection().capabilities, can_edit: canEdit };
      await renderConversation(createServer({ connections: [buildConnection({ capabilities })] }));

      await runBubbleAction(/At 14:00/, 'Edit');

      expect(screen.queryAllByText(/Marina Costa won’t see this change/)).toHaveLength(count);
    },
  );

  test('keeps the received text viewable after a local edit made offline', async () => {
    const { phone } = await renderConversation(createServer());
    await act(async () => phone.setAirplaneMode(true));
    await runBubbleAction(/At 14:00/, 'Edit');
    await sendText('At 14:30');

    await runBubbleAction(/At 14:30, Edited locally only/, 'See original');

    expect(await screen.findByText('At 14:00')).toBeOnTheScreen();
  });
});

describe('reactions', () => {
  const reactions = [
    { emoji: '👍', user_id: USER_ID },
    { emoji: '🎉', user_id: ben.id },
  ];
  const createServer = () =>
    createConversationServer({
      messages: [buildInbound('Thanks', { reactions })],
      colleagues: [ben],
    });

  test.each([
    ['React with 🙏', '🙏'],
    ['Remove 👍', null],
  ])('"%s" sets the reaction to %s', async (label, emoji) => {
    const server = createServer();
    await renderConversation(server);

    await runBubbleAction(/Thanks/, 'React');
    await pressButton(label);

    await waitFor(() => expect(listRequestBodies(server, /reaction$/)).toEqual([{ emoji }]));
  });

  test('lists who reacted', async () => {
    await renderConversation(createServer());

    await pressButton('Reactions: 👍 🎉');

    expect(await screen.findByText('Ben Cole')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Tap to remove/ })).toBeOnTheScreen();
  });
});
