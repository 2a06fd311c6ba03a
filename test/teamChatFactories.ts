import { randomUUID } from 'node:crypto';

import { buildUser, COMPANY_ID } from './factories';
import { GENERAL_KEY, type TeamChannelSummary, type TeamMessage } from '../src/api/teamChat';

export const BEN = buildUser({ name: 'Ben Cole' });

export function buildTeamMessage(fields: Partial<TeamMessage> = {}): TeamMessage {
  return {
    id: randomUUID(),
    version: 1,
    company_id: COMPANY_ID,
    channel_key: GENERAL_KEY,
    sequence_number: 1,
    author_id: BEN.id,
    created_at: new Date().toISOString(),
    body: 'Hello',
    media_url: null,
    media: null,
    mention_ids: [],
    source: null,
    is_erased: false,
    ...fields,
  };
}

/** A channel whose only message has been read. */
export function buildTeamChannel(
  messageFields: Partial<TeamMessage> = {},
  fields: Partial<TeamChannelSummary> = {},
): TeamChannelSummary {
  const message = buildTeamMessage(messageFields);
  return {
    key: message.channel_key,
    queue_name: null,
    last_message: message,
    read_sequence_number: 1,
    unread_sequence_numbers: [],
    mention_sequence_number: 0,
    ...fields,
  };
}
