import { addLocalDays, formatLocalDate } from '../../src/lib/localDates';
import { createAgenda, fillPicker, getAppointmentBlock, openAgenda } from '../support/agenda';
import { expect, test } from '../support/fixtures';

test('a confirmed appointment moved to tomorrow shows as rescheduled at its new time', async ({
  app,
  page,
  company,
  customer,
}) => {
  const agenda = await createAgenda(company, customer);
  const tomorrow = addLocalDays(agenda.today, 1);
  await agenda.bookAppointment({ dayOffset: 0, status: 'confirmed' });
  await app.signIn(company.agent);
  await openAgenda(page);

  await getAppointmentBlock(page, 'Confirmed').click();
  await page.getByRole('button', { name: 'Reschedule' }).click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('button', { name: 'Time, 14:30' }).click();
  await fillPicker(page, '10:15');
  await page.getByRole('button', { name: /^Move to/ }).click();

  await expect(getAppointmentBlock(page, 'Rescheduled', '10:15–10:45')).toBeInViewport();
  await expect(
    page.getByRole('tab', { name: formatLocalDate(tomorrow, 'EEEE d MMMM'), selected: true }),
  ).toBeVisible();
  await expect
    .poll(agenda.listAppointments)
    .toMatchObject([{ status: 'rescheduled', date: tomorrow, time: '10:15' }]);
});
