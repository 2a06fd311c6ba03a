import { expect, type Locator, type Page } from '@playwright/test';

import { type App, startPress } from './app';
import { openMoreCard } from './controls';
import type { TestUser } from './users';
import { unwrapResponse } from '../../src/api/client';

export async function createContact({ api }: TestUser, name = 'Marina Costa', phone?: string) {
  return unwrapResponse(await api.POST('/contacts', { body: { name, phone } }));
}

/** A deal in the first stage, owned by `owner`. */
export async function createDeal(owner: TestUser, title = 'Clear aligners') {
  const contact = await createContact(owner);
  const [stage] = unwrapResponse(await owner.api.GET('/pipeline-stages')).items;
  const body = { contact_id: contact.id, stage_id: stage!.id, title, value: '4800' };
  return unwrapResponse(await owner.api.POST('/deals', { body }));
}

export async function fetchDeal({ api }: TestUser, dealId: string) {
  return unwrapResponse(
    await api.GET('/deals/{deal_id}', { params: { path: { deal_id: dealId } } }),
  );
}

export async function openPipeline(app: App, user: TestUser): Promise<void> {
  await app.signIn(user);
  await app.page.getByRole('tab', { name: 'Pipeline' }).click();
}

export async function openContacts(app: App, user: TestUser): Promise<void> {
  await app.signIn(user);
  await openMoreCard(app.page, /^Contacts/);
}

export function getColumn(page: Page, stageName: string): Locator {
  return page.getByRole('group', { name: `${stageName} stage` });
}

export function getDealCard(page: Page, stageName: string, title = 'Clear aligners'): Locator {
  return getColumn(page, stageName).getByRole('button', { name: `${title},` });
}

/** Holds the card until its copy follows the pointer. The mouse button stays down. */
export async function startCardDrag(page: Page, stageName: string, title: string): Promise<void> {
  await startPress(getDealCard(page, stageName, title));
  await expect(page.getByText(title, { exact: true })).toHaveCount(2);
}
