import type { Locator, Page } from '@playwright/test';
import { addHours, subHours } from 'date-fns';

import { fillPicker } from './agenda';
import { getButton } from './controls';
import type { TestUser } from './users';
import { unwrapResponse } from '../../src/api/client';
import { convertToLocal } from '../../src/lib/timeZones';

/** A customer's draft that leaves the reply window closed. */
export const buildExpiredDraft = () => ({ sent_at: subHours(new Date(), 25) });

export async function openTemplate(page: Page, name: string): Promise<void> {
  await getButton(page, 'Choose template').click();
  await page.getByRole('button', { name }).click();
}

/** Enters `instant` in the schedule sheet's date and time fields. */
export async function pickSendTime(page: Page, user: TestUser, instant: Date): Promise<void> {
  const { timezone } = unwrapResponse(await user.api.GET('/company'));
  const { date, time } = convertToLocal(instant, timezone);
  for (const [label, value] of Object.entries({ Date: date, Time: time })) {
    await page.getByRole('button', { name: `${label}, ` }).click();
    await fillPicker(page, value);
  }
}

export function getScheduleButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Schedule for' });
}

export async function scheduleMessage(user: TestUser, conversationId: string, body: string) {
  const scheduled_for = addHours(new Date(), 2).toISOString();
  await user.api.POST('/conversations/{conversation_id}/messages', {
    params: { path: { conversation_id: conversationId } },
    body: { client_id: crypto.randomUUID(), body, scheduled_for },
  });
}

export async function listScheduledMessages(user: TestUser) {
  return unwrapResponse(await user.api.GET('/scheduled-messages')).items;
}
