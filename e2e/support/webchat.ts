import { expect, type Locator, type Page } from '@playwright/test';

import type { Company } from './company';
import { getButton } from './controls';
import { pickFiles } from './media';
import { urls } from './servers';
import { getBubble, sendText } from './thread';
import { unwrapResponse } from '../../src/api/client';
import type { Schemas } from '../../src/api/types';

/** Opens the demo website with a new web chat connection of `company`. */
export async function openWebsite(page: Page, company: Company, allowedOrigin = urls.simulator) {
  const connection = unwrapResponse(
    await company.admin.api.POST('/connections', {
      body: {
        channel: 'webchat',
        label: 'Website chat',
        default_queue_id: company.queue.id,
        allowed_origins: [allowedOrigin],
      },
    }),
  );
  await page.goto(`${urls.simulator}/website?connection_id=${connection.id}`);
}

export function getLauncher(page: Page): Locator {
  return page.getByRole('button', { name: /^Open chat/ });
}

/** Sends the visitor's first message. Returns what the agent can do through the API. */
export async function startChat(page: Page, company: Company, text = 'Hello') {
  await sendText(page, text);
  await expect(getBubble(page, /Delivered$/)).toBeVisible();
  const { api } = company.agent;
  const { items } = unwrapResponse(await api.GET('/conversations'));
  const params = { path: { conversation_id: items[0]!.id } };
  const messagesPath = '/conversations/{conversation_id}/messages';

  async function sendMessage(fields: Partial<Schemas['MessageCreate']>): Promise<void> {
    await api.POST(messagesPath, { params, body: { client_id: crypto.randomUUID(), ...fields } });
  }

  return {
    sendMessage,
    async sendFile(type: Schemas['MediaRead']['type'], file: File) {
      const form = new FormData();
      form.append('file', file);
      const request = {
        params: { query: { type } },
        body: { file: '' },
        bodySerializer: () => form,
      };
      const media = unwrapResponse(await api.POST('/media', request));
      await sendMessage({ type, media_id: media.id });
    },
    /** Oldest first. */
    async listMessages() {
      return unwrapResponse(await api.GET(messagesPath, { params })).items.reverse();
    },
    async requestRating() {
      const body = { request_rating: true };
      await api.POST('/conversations/{conversation_id}/resolve', { params, body });
    },
    async getConversation() {
      return unwrapResponse(await api.GET('/conversations/{conversation_id}', { params }));
    },
  };
}

export async function chooseWidgetAction(bubble: Locator, name: string): Promise<void> {
  await bubble.getByRole('button', { name: 'Message actions' }).click();
  await bubble.getByRole('button', { name, exact: true }).click();
}

export function attachWidgetFiles(page: Page, ...files: File[]): Promise<void> {
  return pickFiles(page, () => getButton(page, 'Attach a file').click(), files);
}
