import { getScheduleButton, pickSendTime } from '../support/compose';
import { fillFields, getButton, openMoreCard } from '../support/controls';
import { chooseTile } from '../support/media';
import { expect, test } from '../support/scenes';
import { urls } from '../support/servers';
import {
  chooseMessageAction,
  getBubble,
  getComposerInput,
  openConversation,
} from '../support/thread';

test('templates', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await openConversation(page, 'Aisha Khan');
  await expect(page.getByText('Template · Follow up visit')).toBeVisible();
  await capture('template-thread', { small: true });
  await getButton(page, 'Choose template').click();
  await expect(page.getByText('Whitening offer')).toBeAttached();
  await capture('template-picker', { small: true });
  await page.getByRole('searchbox', { name: 'Search templates' }).fill('zebra');
  await capture('template-no-match');
  await page.getByRole('searchbox', { name: 'Search templates' }).fill('invoice');
  await page.getByRole('button', { name: 'Invoice ready' }).click();
  await fillFields(page, { 'Invoice number (heading)': '2041', 'First name': 'Aisha' });
  await capture('template-form', { small: true });
});

test('composer tools', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await openConversation(page, 'Marina Costa');
  await getComposerInput(page).fill('/');
  await expect(page.getByText('/address')).toBeVisible();
  await capture('quick-reply-suggestions');
  await chooseTile(page, 'Quick reply');
  await capture('quick-reply-sheet');
  await page.getByRole('dialog').getByRole('button', { name: '/hello' }).click();
  await getButton(page, 'Send later').click();
  await capture('schedule-sheet');
  await getButton(page, 'Pick a date and time').click();
  await pickSendTime(page, demo.admin, new Date());
  await expect(getScheduleButton(page)).toBeDisabled();
  await capture('schedule-too-soon', { small: true });
  await getButton(page, 'Close').click();
  await expect(getScheduleButton(page)).toBeHidden();
  await getComposerInput(page).clear();
  await chooseTile(page, 'Schedule');
  await getScheduleButton(page).click();
  await expect(getScheduleButton(page)).toBeHidden();
  await capture('schedule-mode');
  await getButton(page, 'Turn off scheduling').click();

  await chooseTile(page, 'Interactive');
  await getButton(page, 'Add button').click();
  await fillFields(page, {
    Message: 'Does Friday at 14:30 with Dr. Okafor still work for you?',
    'Button 1': 'Yes, confirm',
    'Button 2': 'Pick another time',
  });
  await capture('interactive-buttons', { small: true });
  await page.getByRole('radio', { name: 'List' }).click();
  await fillFields(page, { 'Row 2': 'Pick another time next week' });
  await capture('interactive-list');
  await getButton(page, 'Choose').click();
  await capture('interactive-rows');
});

test('forwarding', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await openConversation(page, 'Marina Costa');
  await chooseMessageAction(getBubble(page, 'Friday is perfect'), 'Forward');
  await page.getByRole('checkbox', { name: 'Tom Becker' }).click();
  await capture('forward', { small: true });
});

test('scheduled messages and quick replies', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await openMoreCard(page, 'Quick replies');
  await expect(page.getByText('/hello')).toBeVisible();
  await capture('quick-replies');
  await page.getByText('/hello').click();
  await capture('quick-reply-form');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await openMoreCard(page, 'Scheduled');
  await expect(page.getByText('by Bea')).toBeVisible();
  await capture('scheduled', { small: true });
  await getButton(page, 'Edit time').last().click();
  await capture('scheduled-edit', { small: true });
  await getButton(page, 'Cancel message').click();
  await getButton(page, 'Keep it').click();
  await app.goOffline();
  await expect(page.getByText('These still send on time')).toBeVisible();
  await capture('scheduled-offline');
});

test('scheduled messages and quick replies without data', async ({
  page,
  app,
  company,
  capture,
}) => {
  await page.route(`${urls.api}/scheduled-messages*`, (route) => route.fulfill({ status: 500 }));
  await app.signIn(company.agent);
  await openMoreCard(page, 'Quick replies');
  await expect(page.getByText('No quick replies yet')).toBeVisible();
  await capture('quick-replies-empty');
  await getButton(page, 'Back').click();
  await openMoreCard(page, 'Scheduled');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('scheduled-error');
  await page.unroute(`${urls.api}/scheduled-messages*`);
  await getButton(page, 'Try again').click();
  await expect(page.getByText('No scheduled messages')).toBeVisible();
  await capture('scheduled-empty');
});
