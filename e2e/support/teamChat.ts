import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { ApiClient } from '../../src/api/client';

export function getTeamChatTab(page: Page): Locator {
  return page.getByRole('tab', { name: 'Team chat' });
}

export function getChannelRow(page: Page, name: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
}

export async function openChannel(page: Page, name: string): Promise<void> {
  await getTeamChatTab(page).click();
  await getChannelRow(page, name).click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function sendTeamMessage(
  author: { api: ApiClient },
  channelKey: string,
  body: string,
): Promise<void> {
  await author.api.POST('/team-channels/{channel_key}/messages', {
    params: { path: { channel_key: channelKey } },
    body: { client_id: randomUUID(), body },
  });
}
