import { act, screen } from '@testing-library/react-native';

import {
  buildInbound,
  buildOutbound,
  createConversationServer,
  findBubble,
  publishMessage,
  renderConversation,
  sendText,
  typeText,
} from '../../../test/conversationScreen';
import { buildUser } from '../../../test/factories';
import { defineRoute } from '../../../test/fakeServer/defineRoute';
import type { DisplayedMessage } from '../../hooks/thread/useThreadContext';

const DEFAULT_PAGE_SIZE = 40;

const mockRenderedBodies = new Set<string>();

jest.mock('../../components/bubble/MessageBubble', () => {
  const { Profiler } = jest.requireActual('react');
  const { MessageBubble } = jest.requireActual('../../components/bubble/MessageBubble');
  return {
    MessageBubble: (props: DisplayedMessage) => (
      <Profiler id={props.message.body} onRender={(body: string) => mockRenderedBodies.add(body)}>
        <MessageBubble {...props} />
      </Profiler>
    ),
  };
});

async function renderThread() {
  const ben = buildUser({ name: 'Ben Cole' });
  const question = buildInbound('Question');
  const answer = buildOutbound('Answer');
  const messages = [question, answer, buildInbound('Thanks')];
  const server = createConversationServer({ messages, colleagues: [ben] });
  const { phone } = await renderConversation(server);
  await findBubble(/Question/);
  expect([...mockRenderedBodies]).toEqual(expect.arrayContaining(['Question', 'Answer', 'Thanks']));
  mockRenderedBodies.clear();
  return { server, phone, answer, ben };
}

async function measureOpeningCost(messageCount: number) {
  const messages = Array.from({ length: messageCount }, (_, index) => {
    return buildInbound(`Message ${index + 1}`, { sequence_number: index + 1 });
  }).reverse();
  const server = createConversationServer({}, { last_sequence_number: messageCount });
  let fetchedCount = 0;
  server.addRoutes([
    defineRoute('get', '/conversations/{conversation_id}/messages', ({ query }) => {
      const start = Number(query.get('cursor'));
      const end = start + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
      const items = messages.slice(start, end);
      fetchedCount += items.length;
      const next_cursor = end < messageCount ? String(end) : null;
      return { items, events: [], next_cursor, previous_cursor: null };
    }),
  ]);
  mockRenderedBodies.clear();
  await renderConversation(server);
  await findBubble(new RegExp(`Message ${messageCount},`));
  await screen.unmountAsync();
  return { fetchedCount, renderedCount: mockRenderedBodies.size };
}

test('opening 10,000 messages fetches and renders as many as opening 50', async () => {
  const shortThreadCost = await measureOpeningCost(50);
  const longThreadCost = await measureOpeningCost(10_000);

  expect(shortThreadCost.renderedCount).toBeGreaterThan(0);
  expect(longThreadCost).toEqual(shortThreadCost);
});

test('a keystroke renders no bubble', async () => {
  await renderThread();

  await typeText('H');
  await typeText('Hi');

  expect(mockRenderedBodies).toEqual(new Set());
});

test('a status change renders only its bubble', async () => {
  const { server, answer } = await renderThread();

  await publishMessage(server, { ...answer, version: 2, status: 'read' });

  await findBubble(/Answer.*Read$/);
  expect(mockRenderedBodies).toEqual(new Set(['Answer']));
});

test('a new message, with its conversation and presence updates, renders only its run', async () => {
  const { server, ben } = await renderThread();
  const conversation = { ...server.data.conversations[0]!, version: 2, unread: 1 };

  server.publishEvent({ type: 'presence', data: { ...ben, version: 2, availability: 'away' } });
  server.publishEvent({ type: 'conversation.updated', data: conversation });
  await publishMessage(server, buildInbound('Goodbye'));

  await findBubble(/Goodbye/);
  expect(mockRenderedBodies).toEqual(new Set(['Thanks', 'Goodbye']));
});

test('queueing a message renders only it and its neighbor', async () => {
  const { phone } = await renderThread();
  await act(async () => phone.setAirplaneMode(true));
  await sendText('One');
  await sendText('Two');
  await findBubble(/Two/);
  mockRenderedBodies.clear();

  await sendText('Three');

  await findBubble(/Three/);
  expect(mockRenderedBodies).toEqual(new Set(['Two', 'Three']));
});
