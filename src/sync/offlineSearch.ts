import type { QueryClient } from '@tanstack/react-query';

import { getCachedConversations } from './cachedRecords';
import type { Conversation } from '../api/conversations';
import type { MessagePreview, Thread } from '../api/messages';
import { flattenPages } from '../api/pages';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import { matchesPhone } from '../lib/phones';
import { findMatchRange } from '../lib/searchText';

const EXCERPT_CONTEXT_LENGTH = 16;

/** Matches the contact's name and phone and the cached messages, as GET /conversations?q= does. */
export function searchCachedConversations(queryClient: QueryClient, query: string): Conversation[] {
  return getCachedConversations(queryClient).flatMap((conversation) => {
    const { name, phone } = conversation.contact;
    const match = findMessageMatch(getCachedMessages(queryClient, conversation), query);
    const isMatch = match || findMatchRange(name, query) || matchesPhone(phone, query);
    return isMatch ? { ...conversation, search_match: match } : [];
  });
}

type SearchableMessage = Pick<MessagePreview, 'id' | 'body'>;

/** Newest first. */
function getCachedMessages(
  queryClient: QueryClient,
  conversation: Conversation,
): SearchableMessage[] {
  const messages = queryClient
    .getQueriesData<Thread>({ queryKey: [...queryKeys.thread, conversation.id] })
    .flatMap(([, thread]) => (thread ? flattenPages(thread) : []))
    .filter((message) => message.sequence_number !== null)
    .sort((first, second) => (second.sequence_number ?? 0) - (first.sequence_number ?? 0));
  return conversation.last_message ? [conversation.last_message, ...messages] : messages;
}

function findMessageMatch(
  messages: SearchableMessage[],
  query: string,
): Schemas['SearchMatch'] | null {
  for (const { id, body } of messages) {
    const line = body?.replace(/\s+/g, ' ') ?? '';
    const range = findMatchRange(line, query);
    if (range) return { message_id: id, excerpt: buildExcerpt(line, range[0]) };
  }
  return null;
}

function buildExcerpt(line: string, matchIndex: number): string {
  if (matchIndex <= EXCERPT_CONTEXT_LENGTH) return line;
  const wordIndex = line.indexOf(' ', matchIndex - EXCERPT_CONTEXT_LENGTH) + 1;
  return `…${line.slice(wordIndex > 0 ? Math.min(wordIndex, matchIndex) : matchIndex)}`;
}
