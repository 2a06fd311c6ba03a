import { disableAutoDismiss } from './support/app';
import { openMoreCard } from './support/controls';
import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/inbox';
import {
  enableNotifications,
  getBanner,
  getSystemNotification,
  launchFromPush,
  listPushes,
  setForeground,
  signInWithNotifications,
  waitForRegistration,
} from './support/notifications';
import { callSimulator } from './support/servers';
import { sendTeamMessage } from './support/teamChat';
import { getBubble } from './support/thread';

test('a banner opens its conversation above Inbox', async ({ page, app, company, customer }) => {
  await signInWithNotifications(app, company.agent);
  await disableAutoDismiss(page);
  await openMoreCard(page, 'Settings');

  await customer.sendMessage('Are you open?');
  await getBanner(page).filter({ hasText: 'Are you open?' }).click();

  await expect(getBubble(page, 'Are you open?')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Queue 1' })).toBeVisible();
});

test('a team message’s banner opens its channel', async ({ page, app, company }) => {
  await signInWithNotifications(app, company.agent);
  await disableAutoDismiss(page);

  await sendTeamMessage(company.colleague, 'general', 'Lunch?');
  await getBanner(page).filter({ hasText: 'Cleo Diaz in General' }).click();

  await expect(getBubble(page, 'Lunch?')).toBeVisible();
});

test('a broken connection’s banner opens the connection', async ({ page, app, company }) => {
  await signInWithNotifications(app, company.admin);
  await disableAutoDismiss(page);

  await callSimulator('POST', `/simulator/connections/${company.connection.id}/error`);
  await getBanner(page).filter({ hasText: 'Main line needs attention' }).click();

  await expect(page.getByRole('button', { name: 'Reconnect' })).toBeVisible();
});

test('a cold start from a push opens the conversation, and the next start Inbox', async ({
  page,
  app,
  company,
  customer,
}) => {
  await signInWithNotifications(app, company.agent);
  await customer.sendMessage('Are you open?');

  await launchFromPush(page);
  await expect(getBubble(page, 'Are you open?')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Queue 1' })).toBeVisible();
});

test('a shared phone keeps no push of its previous user', async ({
  page,
  app,
  company,
  customer,
}) => {
  await customer.startConversation('Hello', company.agent);
  await signInWithNotifications(app, company.agent);
  await setForeground(page, false);
  await customer.sendMessage('For Bea');
  await expect(getSystemNotification(page, customer.name)).toBeVisible();
  await setForeground(page, true);

  await openMoreCard(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await Promise.all([waitForRegistration(page), submitSignIn(page, company.colleague.email)]);
  await customer.sendMessage('For Bea again');
  await company.createCustomer('Noah Park').sendMessage('For the queue');

  await expect(getSystemNotification(page, customer.name)).toBeHidden();
  await expect
    .poll(() => listPushes(page))
    .toMatchObject([{ body: 'For Bea' }, { body: 'For the queue' }]);
});

test('allowing blocked notifications starts pushes', async ({ page, app, company, customer }) => {
  await enableNotifications(page, 'denied');
  await app.signIn(company.agent);
  await openMoreCard(page, 'Settings');

  await Promise.all([waitForRegistration(page), page.getByText('Open settings').click()]);
  await customer.sendMessage('Are you open?');

  await expect(page.getByText('Blocked on this phone')).toBeHidden();
  await expect.poll(() => listPushes(page)).toHaveLength(1);
});
