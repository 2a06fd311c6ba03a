import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { buildConversation, buildMessage, USER_ID } from './factories';
import type { FakePhone } from './fakePhone';
import type { ServerData } from './fakeServer/coreRoutes';
import { createFakeServer, type FakeServer } from './fakeServer/createFakeServer';
import { renderSignedIn } from './render';
import type { Conversation } from '../src/api/conversations';
import type { Message } from '../src/api/messages';
import { ConversationScreen } from '../src/screens/conversation/ConversationScreen';

export const CONVERSATION_ID = buildConversation().id;

export function buildInbound(body: string, fields: Partial<Message> = {}): Message {
  return buildMessage({ conversation_id: CONVERSATION_ID, body, ...fields });
}

export function buildOutbound(body: string, fields: Partial<Message> = {}): Message {
  return buildInbound(body, { direction: 'out', author_id: USER_ID, status: 'sent', ...fields });
}

export function createConversationServer(
  seed: Partial<ServerData> = {},
  conversationFields: Partial<Conversation> = {},
): FakeServer {
  const conversation = buildConversation({ id: CONVERSATION_ID, ...conversationFields });
  return createFakeServer({
    conversations: [conversation],
    messages: [buildInbound('Hello')],
    ...seed,
  });
}

type Options = { messageId?: string; phone?: FakePhone };

export async function renderConversation(server: FakeServer, { messageId, phone }: Options = {}) {
  const route = { params: { conversationId: CONVERSATION_ID, messageId } };
  const context = await renderSignedIn(<ConversationScreen route={route} />, server, phone);
  await screen.findAllByRole('article');
  return context;
}

/** A bubble's name is "Sender: text, time, status". */
export function findBubble(name: RegExp) {
  return screen.findByLabelText(name);
}

export function getComposerInput() {
  return screen.getByLabelText(/^(Message|Internal note)$/);
}

export async function typeText(text: string): Promise<void> {
  await fireEventAsync.changeText(getComposerInput(), text);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function sendText(text: string): Promise<void> {
  await typeText(text);
  await pressButton(/^(Send|Add note|Save)$/);
}

export async function confirmDeletion(): Promise<void> {
  await screen.findByText('Delete this message?');
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)!);
}

/** "React" opens the long-press menu. */
export async function runBubbleAction(name: RegExp, actionName: string): Promise<void> {
  const bubble = await findBubble(name);
  await fireEventAsync(bubble, 'accessibilityAction', { nativeEvent: { actionName } });
}

export async function listBubbleActions(name: RegExp): Promise<string[]> {
  const actions: { label?: string }[] = (await findBubble(name)).props.accessibilityActions;
  return actions.flatMap(({ label }) => label ?? []);
}

export function publishMessage(server: FakeServer, message: Message): Promise<void> {
  return act(async () => server.publishEvent({ type: 'message.updated', data: message }));
}
