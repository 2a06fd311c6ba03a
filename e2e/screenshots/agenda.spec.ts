import type { Page } from '@playwright/test';

import { createAgenda, fillPicker, openAgenda } from '../support/agenda';
import { expect, test } from '../support/scenes';
import { urls } from '../support/servers';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

test('agenda views', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.admin);
  await openAgenda(page);
  await getButton(page, /^Tom Becker, 14:00/).waitFor();
  await capture('agenda-day', { small: true });

  await getButton(page, 'Book 08:30').evaluate((slot) => slot.scrollIntoView());
  await capture('agenda-morning');

  await page.getByRole('radio', { name: 'Week' }).click();
  await page.getByRole('heading', { name: /^Today/ }).waitFor();
  await capture('agenda-week', { small: true });
});

test('appointment form', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.admin);
  await openAgenda(page);
  await getButton(page, 'New appointment').click();
  await getButton(page, 'Book appointment').click();
  await page.getByText('Choose a contact.').waitFor();
  await capture('agenda-form-errors');

  await getButton(page, /^Contact,/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Amara Nwosu/ })
    .click();
  await getButton(page, /^Professional,/).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Dr. Yang' }).click();
  await getButton(page, /^Time,/).click();
  await page.getByLabel('Time picker').waitFor();
  await capture('agenda-time-picker');
  await fillPicker(page, '17:00');
  await getButton(page, 'Save anyway').waitFor();
  await capture('agenda-form-overlap', { small: true });
});

test('appointment in a conversation and on the contact', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.admin);
  await getButton(page, /Marina Costa/).click();
  await getButton(page, /^Next appointment/).waitFor();
  await capture('agenda-conversation', { small: true });

  await getButton(page, /^Next appointment/).click();
  await getButton(page, 'Ask to confirm').click({ trial: true });
  await capture('agenda-sheet', { small: true });

  await getButton(page, 'Ask to confirm').click();
  await getButton(page, 'Send now').click({ trial: true });
  await capture('agenda-ask-to-confirm');

  await getButton(page, 'Close').click();
  await getButton(page, /^Next appointment/).click();
  await getButton(page, 'Reschedule').click();
  await page.getByRole('radio', { name: 'A week later' }).click();
  await capture('agenda-reschedule', { small: true });

  await getButton(page, 'Close').click();
  await getButton(page, /^Next appointment/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Marina Costa/ })
    .click();
  await getButton(page, /Aligner scan/).waitFor();
  await capture('agenda-contact');
});

test('long text and a sent request', async ({ app, page, company, customer, capture }) => {
  const agenda = await createAgenda(company, customer);
  const { id, date } = await agenda.bookAppointment({ dayOffset: 2 });
  await agenda.bookAppointment({ dayOffset: 2, status: 'confirmed' });
  await agenda.bookAppointment({ dayOffset: 2, status: 'cancelled' });
  const { api } = company.agent;
  const params = { path: { appointment_id: id } };
  const notes = 'Nervous about scans, so allow extra time and explain each step first. '.repeat(3);
  await api.PATCH('/appointments/{appointment_id}', { params, body: { notes, duration_min: 90 } });
  await api.POST('/appointments/{appointment_id}/request-confirmation', { params, body: {} });
  await company.admin.api.PATCH('/company', { body: { timezone: 'Europe/Berlin' } });
  await app.signIn(company.agent);
  await openAgenda(page, date);
  await getButton(page, /Pending$/).waitFor();
  await capture('agenda-crowded');

  await getButton(page, /Pending$/).click();
  await getButton(page, 'Edit').click({ trial: true });
  await capture('agenda-sheet-long');

  await getButton(page, 'Cancel appointment').click();
  await getButton(page, 'Keep it').click({ trial: true });
  await capture('agenda-cancel');
});

test('agenda without data', async ({ app, page, emptyCompany, capture }) => {
  const appointmentRequests = `${urls.api}/appointments?*`;
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(appointmentRequests, (route) =>
    failure.then(() => route.fulfill({ status: 500 })),
  );
  await app.signIn(emptyCompany.admin);
  await openAgenda(page);
  await capture('agenda-loading');

  failRequests();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('agenda-error');

  await page.unroute(appointmentRequests);
  await app.launch();
  await openAgenda(page);
  await page.getByText('No professionals yet').waitFor();
  await capture('agenda-empty');

  await app.goOffline();
  await openAgenda(page, '2031-09-17');
  await capture('agenda-offline', { small: true });
});
