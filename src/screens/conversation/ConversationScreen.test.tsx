import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  buildInbound,
  buildOutbound,
  CONVERSATION_ID,
  createConversationServer,
  findBubble,
  listBubbleActions,
  pressButton,
  publishMessage,
  renderConversation,
  typeText,
} from '../../../test/conversationScreen';
import { buildUser } from '../../../test/factories';
import { defineRoute } from '../../../test/fakeServer/defineRoute';
import { listRequestBodies } from '../../../test/fakeServer/requests';
import { buildMessagePreview } from '../../api/messages';

const ben = buildUser({ name: 'Ben Cole' });

describe('messages', () => {
  test('shows a message that arrives while the thread is open', async () => {
    const server = createConversationServer();
    await renderConversation(server);

    await publishMessage(server, buildInbound('Are you there?'));

    expect(await findBubble(/^Marina Costa: Are you there\?/)).toBeOnTheScreen();
  });

  test('names the teammate who wrote a reply', async () => {
    const messages = [buildOutbound('On it', { author_id: ben.id })];
    await renderConversation(createConversationServer({ messages, colleagues: [ben] }));

    expect(await screen.findByText(/^Ben · \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test.each([
    ['Forwarded', { is_forwarded: true }],
    ['Automatic message', { is_automatic: true, author_id: null }],
  ])('labels a message as %s', async (label, fields) => {
    await renderConversation(createConversationServer({ messages: [buildOutbound('Hi', fields)] }));

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  test('hides the text of a deleted message', async () => {
    const messages = [buildInbound('Secret', { deleted_at: new Date().toISOString() })];
    await renderConversation(createConversationServer({ messages }));

    expect(screen.queryByText('Secret')).toBeNull();
  });

  test('offers no action for a deleted message', async () => {
    const messages = [buildInbound('Secret', { deleted_at: new Date().toISOString() })];

    await renderConversation(createConversationServer({ messages }));

    expect(await listBubbleActions(/Message deleted/)).toEqual([]);
  });

  test('shows the end of a long message only after "Read more"', async () => {
    const messages = [buildInbound(`${'Line\n'.repeat(20)}The end`)];
    await renderConversation(createConversationServer({ messages }));
    expect(screen.queryByText(/The end/)).toBeNull();

    await pressButton('Read more');

    expect(screen.getByText(/The end/)).toBeOnTheScreen();
  });

  test('opens a pressed link', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderConversation(
      createConversationServer({ messages: [buildInbound('See www.example.com.')] }),
    );

    await fireEventAsync.press(screen.getByRole('link'));

    expect(openUrl).toHaveBeenCalledWith('https://www.example.com');
  });

  test('describes a conversation event with its actor', async () => {
    const event = {
      id: 'event',
      conversation_id: CONVERSATION_ID,
      sequence_number: 0,
      type: 'transferred',
      actor_id: ben.id,
      subject_name: 'Billing',
      rating: null,
      created_at: new Date().toISOString(),
    } as const;
    await renderConversation(
      createConversationServer({ conversationEvents: [event], colleagues: [ben] }),
    );

    expect(await screen.findByText(/^Transferred to Billing by Ben/)).toBeOnTheScreen();
  });
});

describe('going to a message that is not loaded', () => {
  const source = buildInbound('Old question');

  function createPagedServer() {
    const reply = buildOutbound('Late answer', { reply_to: buildMessagePreview(source) });
    const server = createConversationServer();
    server.addRoutes([
      defineRoute('get', '/conversations/{conversation_id}/messages', ({ query }) => ({
        items: [query.get('around') === source.id ? source : reply],
        events: [],
        next_cursor: null,
        previous_cursor: null,
      })),
    ]);
    return server;
  }

  test('opens at the linked message and highlights it', async () => {
    await renderConversation(createPagedServer(), { messageId: source.id });

    expect(screen.getByTestId('message-highlight')).toBeOnTheScreen();
    expect(await findBubble(/^Marina Costa: Old question/)).toBeOnTheScreen();
  });

  test('loads the source of a pressed quote', async () => {
    await renderConversation(createPagedServer());

    await pressButton('Go to quoted message');

    expect(await findBubble(/^Marina Costa: Old question/)).toBeOnTheScreen();
  });

  test('stays on the latest messages and says why when offline', async () => {
    const { phone } = await renderConversation(createPagedServer());
    await act(async () => phone.setAirplaneMode(true));

    await pressButton('Go to quoted message');

    expect(await screen.findByText('Couldn’t go to that message')).toBeOnTheScreen();
    expect(await findBubble(/Late answer/)).toBeOnTheScreen();
  });
});

describe('unread messages', () => {
  test('keeps the divider after marking the conversation as read', async () => {
    const server = createConversationServer({}, { unread: 1, last_sequence_number: 7 });
    await renderConversation(server);

    await waitFor(() =>
      expect(listRequestBodies(server, /\/read$/)).toEqual([{ last_seen_sequence_number: 7 }]),
    );
    expect(screen.getByText('1 unread message')).toBeOnTheScreen();
  });

  test('marks as read only once the app is in the foreground', async () => {
    const server = createConversationServer();
    const { phone, runtime } = await renderConversation(server);
    await act(async () => phone.setForeground(false));
    const data = { ...server.data.conversations[0]!, version: 2, unread: 1 };
    server.publishEvent({ type: 'conversation.updated', data });
    await publishMessage(server, buildInbound('Anyone?'));
    await findBubble(/Anyone/);
    expect([
      ...runtime.queue.store.getState().items,
      ...listRequestBodies(server, /\/read$/),
    ]).toEqual([]);

    await act(async () => phone.setForeground(true));

    await waitFor(() => expect(server.data.conversations[0]?.unread).toBe(0));
  });
});

test('shows a colleague who is typing', async () => {
  const server = createConversationServer({ colleagues: [ben] });
  await renderConversation(server);
  const data = { conversation_id: CONVERSATION_ID, user_id: ben.id, state: 'typing' } as const;

  await act(async () => server.socket.emitFrame({ type: 'conversation.activity', data }));

  expect(await screen.findByText('Ben is typing')).toBeOnTheScreen();
});

test('hides the thread and offers the draft when access is lost', async () => {
  const server = createConversationServer();
  await renderConversation(server);
  await typeText('Half a reply');
  const data = { entity_type: 'conversation.updated', id: CONVERSATION_ID } as const;

  await act(async () => server.publishEvent({ type: 'entity.removed', data }));

  expect(await screen.findByRole('button', { name: 'Copy my draft' })).toBeOnTheScreen();
  expect(screen.queryByRole('article')).toBeNull();
});

test('shows the thread again when access returns', async () => {
  const server = createConversationServer();
  await renderConversation(server);
  const conversation = { ...server.data.conversations[0]!, version: 3 };
  const data = { entity_type: 'conversation.updated', id: CONVERSATION_ID } as const;
  await act(async () => server.publishEvent({ type: 'entity.removed', data }));
  await screen.findByText('No longer available');

  await act(async () => server.publishEvent({ type: 'conversation.updated', data: conversation }));

  expect(await findBubble(/Hello/)).toBeOnTheScreen();
});
