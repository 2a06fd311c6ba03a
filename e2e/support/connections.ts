import type { Page } from '@playwright/test';

import { openMoreCard } from './controls';
import { callSimulator } from './servers';
import type { TestUser } from './users';
import { unwrapResponse } from '../../src/api/client';

export async function openConnections(page: Page): Promise<void> {
  await openMoreCard(page, /^Connections/);
}

export async function openNewConnection(page: Page, channelName: string): Promise<void> {
  await page.getByRole('button', { name: 'Add connection' }).click();
  await page.getByRole('button', { name: new RegExp(`^${channelName}`) }).click();
}

export function raiseConnectionError(connection: { id: string }): Promise<void> {
  return callSimulator('POST', `/simulator/connections/${connection.id}/error`);
}

export async function scanQrCode(admin: TestUser, connectionLabel: string): Promise<void> {
  const { items } = unwrapResponse(await admin.api.GET('/connections'));
  const connection = items.find(({ label }) => label === connectionLabel);
  await callSimulator('POST', `/e2e/connections/${connection?.id}/qr-scan`);
}
