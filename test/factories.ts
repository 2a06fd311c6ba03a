// Each factory builds a valid record, so a test passes only the values that it depends on.

import { randomUUID } from 'node:crypto';

import type { Company } from '../src/api/company';
import type { Connection } from '../src/api/connections';
import type { Conversation } from '../src/api/conversations';
import type { Message } from '../src/api/messages';
import type { Queue } from '../src/api/queues';
import type { Schemas } from '../src/api/types';
import type { User } from '../src/api/users';

export const COMPANY_ID = randomUUID();
export const CONNECTION_ID = randomUUID();
export const QUEUE_ID = randomUUID();
/** The signed-in user. */
export const USER_ID = randomUUID();

export function buildCompany(fields: Partial<Company> = {}): Company {
  return {
    id: COMPANY_ID,
    name: 'Lumen Dental',
    timezone: 'UTC',
    currency: 'USD',
    country_code: 'US',
    created_at: new Date().toISOString(),
    ...fields,
  };
}

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    version: 1,
    company_id: COMPANY_ID,
    email: 'ana@example.com',
    name: 'Ana Reis',
    photo_url: null,
    role: 'agent',
    queue_ids: [QUEUE_ID],
    availability: 'online',
    active: true,
    has_password: true,
    last_seen_at: new Date().toISOString(),
    ...fields,
  };
}

export function buildQueue(fields: Partial<Queue> = {}): Queue {
  return { id: randomUUID(), company_id: COMPANY_ID, name: 'Reception', ...fields };
}

export function buildConnection(fields: Partial<Connection> = {}): Connection {
  return {
    id: CONNECTION_ID,
    version: 1,
    company_id: COMPANY_ID,
    channel: 'whatsapp_official',
    label: 'Main line',
    external_id: '1001',
    handle: '+1 415-555-0100',
    status: 'connected',
    error: null,
    last_event_at: null,
    default_queue_id: QUEUE_ID,
    is_rating_enabled: true,
    allowed_origins: [],
    capabilities: {
      reply_window_hours: 24,
      max_text_length: 4096,
      max_text_bytes: null,
      max_caption_length: 1024,
      can_start_conversation: true,
      can_edit: false,
      edit_window_minutes: null,
      can_react: true,
      has_templates: true,
      has_buttons: true,
      has_lists: true,
      media_rules: [],
    },
    ...fields,
  };
}

export function buildContactSummary(
  fields: Partial<Schemas['ContactSummary']> = {},
): Schemas['ContactSummary'] {
  return {
    id: randomUUID(),
    version: 1,
    name: 'Marina Costa',
    phone: '+14155550142',
    formatted_phone: '+1 415-555-0142',
    photo_url: null,
    ...fields,
  };
}

/** An open WhatsApp conversation of the signed-in user, with the reply window open. */
export function buildConversation(fields: Partial<Conversation> = {}): Conversation {
  const contact = fields.contact ?? buildContactSummary();
  return {
    id: randomUUID(),
    version: 1,
    company_id: COMPANY_ID,
    contact_id: contact.id,
    contact,
    connection_id: CONNECTION_ID,
    channel: 'whatsapp_official',
    queue_id: QUEUE_ID,
    assignee_id: USER_ID,
    status: 'open',
    waiting_since: null,
    tag_ids: [],
    unread: 0,
    is_unanswered: false,
    last_message: null,
    last_message_at: new Date().toISOString(),
    last_customer_message_at: new Date().toISOString(),
    last_sequence_number: 0,
    last_inbound_sequence_number: 0,
    first_response_at: null,
    resolved_at: null,
    rating: null,
    search_match: null,
    ...fields,
  };
}

let lastSequenceNumber = 0;

/** An inbound text message that follows every message built before it. */
export function buildMessage(fields: Partial<Message> & Pick<Message, 'conversation_id'>): Message {
  const id = fields.id ?? randomUUID();
  lastSequenceNumber += 1;
  return {
    id,
    version: 1,
    client_id: id,
    sequence_number: lastSequenceNumber,
    direction: 'in',
    type: 'text',
    author_id: null,
    is_automatic: false,
    is_forwarded: false,
    created_at: new Date().toISOString(),
    body: 'Hello',
    media_url: null,
    media: null,
    reply_to_id: null,
    reply_to: null,
    template_name: null,
    template: null,
    interactive: null,
    details: null,
    mention_ids: [],
    reactions: [],
    edited_at: null,
    is_edit_local: false,
    delivered_body: null,
    deleted_at: null,
    status: 'received',
    external_id: null,
    scheduled_for: null,
    failure_code: null,
    failure_reason: null,
    ...fields,
  };
}
