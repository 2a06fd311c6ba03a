import { createAgenda, getAppointmentBlock, openAgenda } from './support/agenda';
import { expect, test } from './support/fixtures';

test('a free slot booked on one phone appears on a colleague’s', async ({
  app,
  page,
  otherApp,
  company,
  customer,
}) => {
  await createAgenda(company, customer);
  await Promise.all([app.signIn(company.agent), otherApp.signIn(company.colleague)]);
  await Promise.all([openAgenda(page), openAgenda(otherApp.page)]);

  await page.getByRole('button', { name: 'Book 14:30' }).click();
  await page.getByRole('button', { name: /^Contact,/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Marina Costa/ })
    .click();
  await page.getByRole('button', { name: 'Book appointment' }).click();

  await expect(getAppointmentBlock(page, 'Pending')).toBeInViewport();
  await expect(getAppointmentBlock(otherApp.page, 'Pending')).toBeVisible();
});

test('today’s agenda opens and takes a change offline without having been opened', async ({
  app,
  page,
  company,
  customer,
}) => {
  const agenda = await createAgenda(company, customer);
  await agenda.bookAppointment({ dayOffset: 0 });
  await app.signIn(company.agent);
  await app.waitForPrefetch();
  await app.goOffline();
  await openAgenda(page);

  await getAppointmentBlock(page, 'Pending').click();
  await page.getByRole('button', { name: 'Cancel appointment' }).click();
  await page.getByRole('button', { name: 'Yes, cancel' }).click();
  await expect(getAppointmentBlock(page, 'Cancelled')).toBeVisible();
  await app.launch();
  await openAgenda(page);
  await expect(getAppointmentBlock(page, 'Cancelled')).toBeVisible();
  await app.goOnline();

  await expect.poll(agenda.listAppointments).toMatchObject([{ status: 'cancelled' }]);
});

test('an appointment is deleted from its form, unsaved input included', async ({
  app,
  page,
  company,
  customer,
}) => {
  const agenda = await createAgenda(company, customer);
  await agenda.bookAppointment({ dayOffset: 0 });
  await app.signIn(company.agent);
  await openAgenda(page);

  await getAppointmentBlock(page, 'Pending').click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Notes').fill('Booked by mistake');
  await page.getByRole('button', { name: 'Delete appointment' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect.poll(agenda.listAppointments).toEqual([]);
  await expect(page.getByRole('button', { name: 'Book 14:30' })).toBeVisible();
  await expect(getAppointmentBlock(page, 'Pending')).toBeHidden();
});

test('an appointment booked from a conversation shows in its header', async ({
  app,
  page,
  company,
  customer,
}) => {
  await createAgenda(company, customer);
  await app.signIn(company.agent);
  await page.getByRole('button', { name: /Marina Costa/ }).click();

  await page.getByRole('button', { name: 'Conversation actions' }).click();
  await page.getByRole('button', { name: 'Book appointment' }).click();
  await page.getByRole('button', { name: /^Professional,/ }).click();
  await page.getByRole('radio', { name: 'Dr. Okafor' }).click();
  await page.getByRole('button', { name: 'Book appointment' }).click();

  await expect(page.getByRole('button', { name: /^Next appointment/ })).toBeVisible();
});

test('swiping the dates to the left shows the next week', async ({
  app,
  page,
  company,
  customer,
}) => {
  const agenda = await createAgenda(company, customer);
  await agenda.bookAppointment({ dayOffset: 7 });
  await app.signIn(company.agent);
  await openAgenda(page);
  const dates = page.getByRole('tablist', { name: 'Dates' }).getByRole('tab');

  await dates.last().dragTo(dates.nth(3), { steps: 8 });

  await expect(getAppointmentBlock(page, 'Pending')).toBeInViewport();
});
