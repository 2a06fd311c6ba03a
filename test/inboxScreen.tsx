import { screen } from '@testing-library/react-native';

import { buildContactSummary, buildConversation, buildMessage } from './factories';
import type { FakeServer } from './fakeServer/createFakeServer';
import { renderSignedIn } from './render';
import type { Conversation } from '../src/api/conversations';
import { buildMessagePreview } from '../src/api/messages';
import type { RequestedQuery } from '../src/hooks/inbox/useInboxQuery';
import { InboxScreen } from '../src/screens/inbox/InboxScreen';

export function renderInbox(server: FakeServer, query?: RequestedQuery) {
  return renderSignedIn(<InboxScreen route={{ params: { query } }} />, server);
}

export function buildRow(name: string, fields: Partial<Conversation> = {}): Conversation {
  const conversation = buildConversation({ contact: buildContactSummary({ name }) });
  const message = buildMessage({ conversation_id: conversation.id });
  return { ...conversation, last_message: buildMessagePreview(message), ...fields };
}

export function buildWaitingRow(name: string, minuteCount = 1): Conversation {
  const waitingSince = new Date(Date.now() - minuteCount * 60_000).toISOString();
  return buildRow(name, { status: 'waiting', assignee_id: null, waiting_since: waitingSince });
}

export function findRow(name: string) {
  return screen.findByRole('button', { name });
}
