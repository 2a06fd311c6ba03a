import { expect, test } from '@playwright/test';

import { callSimulator } from './servers';
import type { TestUser } from './users';
import { unwrapResponse } from '../../src/api/client';
import type { Schemas } from '../../src/api/types';

type Sender = 'customer' | 'company';

/** A message as the customer's own app shows it. `id` is the channel's id. */
type ChatMessage = {
  id: string;
  sender: Sender;
  type: string;
  body: string | null;
  reply_to_id: string | null;
  options: { id: string; title: string }[];
  media_url: string | null;
  reactions: Partial<Record<Sender, string>>;
  is_edited: boolean;
  is_read: boolean;
};

type Draft = {
  type?: Schemas['MessageType'];
  reply_to_id?: string;
  option_id?: string;
  file_id?: string;
  location?: Partial<Schemas['Location']>;
  contact_card?: Schemas['ContactCard'];
  referral?: Partial<Schemas['Referral']>;
  sent_at?: Date;
};

export type Customer = ReturnType<typeof createCustomer>;

let customerCount = 0;

/** A valid phone number that no other customer of the run has. */
function allocateDigits(): string {
  customerCount += 1;
  return String(16_285_550_100 + test.info().workerIndex * 10_000 + customerCount);
}

/** The customer acts through the channel's signed webhooks and reads what its fake received. */
export function createCustomer(
  name: string,
  connection: Schemas['ConnectionRead'],
  admin: TestUser,
) {
  const digits = allocateDigits();
  const id = connection.channel.startsWith('whatsapp') ? `+${digits}` : digits;
  const path = `/simulator/connections/${connection.id}/customers/${id}/messages`;

  function sendMessage(body: string | null, draft: Draft = {}): Promise<ChatMessage> {
    return callSimulator('POST', path, { customer_name: name, body, ...draft });
  }

  async function sendFile(type: Schemas['MessageType'], file: File, caption: string | null = null) {
    const form = new FormData();
    form.append('file', file);
    const upload = await callSimulator<{ id: string }>('POST', '/files', form);
    return sendMessage(caption, { type, file_id: upload.id });
  }

  function chooseOption(prompt: ChatMessage, title: string): Promise<ChatMessage> {
    const option = prompt.options.find((candidate) => candidate.title === title);
    if (!option) throw new Error(`message ${prompt.id} has no option with title "${title}"`);
    return sendMessage(title, { option_id: option.id, reply_to_id: prompt.id });
  }

  function listMessages(): Promise<ChatMessage[]> {
    return callSimulator('GET', path);
  }

  async function listReceivedMessages(): Promise<ChatMessage[]> {
    return (await listMessages()).filter((message) => message.sender === 'company');
  }

  async function listReceivedTexts(): Promise<(string | null)[]> {
    return (await listReceivedMessages()).map((message) => message.body);
  }

  /** Returns the latest received message whose body contains `text`. */
  async function waitForMessage(text: string): Promise<ChatMessage> {
    await expect.poll(listReceivedTexts).toContainEqual(expect.stringContaining(text));
    return (await listReceivedMessages()).findLast((message) => message.body?.includes(text))!;
  }

  async function findConversation(): Promise<Schemas['ConversationRead'] | undefined> {
    const params = { query: { tab: 'all', q: name } } as const;
    const { items } = unwrapResponse(await admin.api.GET('/conversations', { params }));
    return items.find((item) => item.connection_id === connection.id);
  }

  /** On Instagram and Messenger, the server fetches the name after the first message. */
  async function getConversation(): Promise<Schemas['ConversationRead']> {
    await expect.poll(findConversation, `conversation of "${name}"`).toBeDefined();
    return (await findConversation())!;
  }

  /** Sends a message and assigns the resulting conversation. */
  async function startConversation(body: string, assignee: TestUser, draft: Draft = {}) {
    await sendMessage(body, draft);
    const params = { path: { conversation_id: (await getConversation()).id } };
    const request = { params, body: { assignee_id: assignee.id } };
    return unwrapResponse(await admin.api.POST('/conversations/{conversation_id}/assign', request));
  }

  return {
    id,
    name,
    sendMessage,
    sendFile,
    chooseOption,
    editMessage: (message: ChatMessage, body: string) =>
      callSimulator('PATCH', `${path}/${message.id}`, { body }),
    deleteMessage: (message: ChatMessage) => callSimulator('DELETE', `${path}/${message.id}`),
    reactToMessage: (message: ChatMessage, emoji: string | null) =>
      callSimulator('PUT', `${path}/${message.id}/reaction`, { emoji }),
    listMessages,
    listReceivedMessages,
    listReceivedTexts,
    waitForMessage,
    getConversation,
    startConversation,
  };
}
