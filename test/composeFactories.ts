import { addHours } from 'date-fns';
import { randomUUID } from 'expo-crypto';

import { buildMessage, CONNECTION_ID, USER_ID } from './factories';
import type { Message } from '../src/api/messages';
import type { Template, TemplateVariable } from '../src/api/templates';

export function buildVariable(component: 'header' | 'body', name: string): TemplateVariable {
  return { key: `${component}_${name}`, component, name, button_index: null, example: null };
}

export function buildTemplate(fields: Partial<Template> = {}): Template {
  return {
    id: randomUUID(),
    connection_id: CONNECTION_ID,
    name: 'welcome',
    language: 'en_US',
    approval: 'approved',
    is_supported: true,
    header_text: null,
    header_media_type: null,
    body: 'Hello',
    footer: null,
    buttons: [],
    variables: [],
    variable_count: fields.variables?.length ?? 0,
    ...fields,
  };
}

export function buildScheduledMessage(conversationId: string, delayHours = 1): Message {
  return buildMessage({
    conversation_id: conversationId,
    direction: 'out',
    author_id: USER_ID,
    body: 'See you soon',
    status: 'scheduled',
    sequence_number: null,
    scheduled_for: addHours(new Date(), delayHours).toISOString(),
  });
}
