import type { Page } from '@playwright/test';

import type { Company } from './company';
import type { Customer } from './customer';
import { unwrapResponse } from '../../src/api/client';
import type { Schemas } from '../../src/api/types';
import { addLocalDays, type LocalDate } from '../../src/lib/localDates';
import { convertToInstant, convertToLocal } from '../../src/lib/timeZones';

type Booking = { dayOffset: number; status?: Schemas['AppointmentStatus'] };

/** Adds Dr. Okafor, and gives `customer` an open conversation with the company's agent. */
export async function createAgenda(company: Company, customer: Customer) {
  const { api } = company.admin;
  const { timezone } = unwrapResponse(await api.GET('/company'));
  const professional = unwrapResponse(
    await api.POST('/professionals', { body: { name: 'Dr. Okafor' } }),
  );
  const conversation = await customer.startConversation('Can I book a scan?', company.agent);
  const today = convertToLocal(Date.now(), timezone).date;

  /** Books the customer from 14:30 to 15:00. */
  async function bookAppointment({ dayOffset, status }: Booking) {
    const date = addLocalDays(today, dayOffset);
    const start = convertToInstant({ date, time: '14:30' }, timezone).toISOString();
    const body = {
      contact_id: conversation.contact_id,
      professional_id: professional.id,
      start,
      duration_min: 30,
      status,
    };
    return { ...unwrapResponse(await api.POST('/appointments', { body })), date };
  }

  async function listAppointments() {
    const { items } = unwrapResponse(await api.GET('/appointments'));
    return items.map((item) => ({ ...item, ...convertToLocal(item.start, timezone) }));
  }

  return { today, conversation, bookAppointment, listAppointments };
}

export async function openAgenda(page: Page, date?: LocalDate): Promise<void> {
  await page.getByRole('tab', { name: 'Agenda' }).click();
  if (!date) return;
  await page
    .getByRole('button')
    .filter({ has: page.getByRole('heading') })
    .click();
  await fillPicker(page, date);
}

/** Enters a `yyyy-MM-dd` or `HH:mm` value in the open date or time picker. */
export async function fillPicker(page: Page, value: string): Promise<void> {
  const input = page.getByLabel(/^(Date|Time) picker$/);
  await input.fill(value);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await input.waitFor({ state: 'detached' });
}

export function getAppointmentBlock(page: Page, status: string, timeRange = '14:30–15:00') {
  return page.getByRole('button', { name: `Marina Costa, ${timeRange}, Dr. Okafor, ${status}` });
}
