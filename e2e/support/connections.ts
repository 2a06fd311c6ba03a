import type { Page } from '@playwright/test';

import { callSimulator } from './servers';

export async function openConnections(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Connections/ }).click();
}

export async function openNewConnection(page: Page, channelName: string): Promise<void> {
  await page.getByRole('button', { name: 'Add connection' }).click();
  await page.getByRole('button', { name: new RegExp(`^${channelName}`) }).click();
}

export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
}

export function raiseConnectionError(connection: { id: string }): Promise<void> {
  return callSimulator('POST', `/simulator/connections/${connection.id}/error`);
}
