import { waitForPasswordLink } from './support/accounts';
import type { App } from './support/app';
import { openMoreCard } from './support/controls';
import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/inbox';
import { PASSWORD } from './support/users';

const NEW_PASSWORD = 'battery staple';

async function choosePassword({ page }: App, url: string): Promise<void> {
  await page.goto(url);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByLabel('Repeat password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByRole('heading', { name: 'Password saved' })).toBeVisible();
}

async function expectSignIn({ page, launch }: App, email: string): Promise<void> {
  await launch();
  await submitSignIn(page, email, NEW_PASSWORD);
  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
}

test('a disabled user is signed out with the reason', async ({ app, otherApp, page, company }) => {
  await otherApp.signIn(company.agent);
  await expect(otherApp.page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
  await app.signIn(company.admin);
  await openMoreCard(page, 'Team admin');

  await page.getByRole('button', { name: company.agent.name }).click();
  await page.getByRole('button', { name: 'Disable user' }).click();
  await page.getByRole('button', { name: 'Disable', exact: true }).click();

  await expect(otherApp.page.getByRole('alert')).toContainText('User disabled');
  await expect(otherApp.page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByRole('button', { name: `Enable ${company.agent.name}` })).toBeVisible();
});

test('a promotion takes effect without signing in again', async ({ app, page, company }) => {
  await app.signIn(company.agent);
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText('Agent · Lumen Dental')).toBeVisible();

  const params = { path: { user_id: company.agent.id } };
  await company.admin.api.PATCH('/users/{user_id}', { params, body: { role: 'admin' } });

  await expect(page.getByRole('button', { name: 'Team admin' })).toBeVisible();
});

test('a demotion closes Team admin', async ({ app, page, company }) => {
  const user = await company.createUser('Iris Moreno', 'admin');
  await app.signIn(user);
  await openMoreCard(page, 'Team admin');
  await expect(page.getByRole('tab', { name: 'Queues' })).toBeVisible();

  const params = { path: { user_id: user.id } };
  await company.admin.api.PATCH('/users/{user_id}', { params, body: { role: 'agent' } });

  await expect(page.getByText('Agent · Lumen Dental')).toBeVisible();
  await expect(page.getByText('Team admin')).toBeHidden();
});

test('leaving a queue removes its conversations from the inbox', async ({
  app,
  page,
  company,
  customer,
}) => {
  await customer.sendMessage('Are you open today?');
  await app.signIn(company.agent);
  await page.getByRole('tab', { name: 'Queue' }).click();
  await expect(page.getByText('Are you open today?')).toBeVisible();

  const params = { path: { user_id: company.agent.id } };
  await company.admin.api.PATCH('/users/{user_id}', { params, body: { queue_ids: [] } });

  await expect(page.getByText('Are you open today?')).toBeHidden();
});

test('a reset link arrives by e-mail and works once', async ({ app, page, company }) => {
  await app.launch();
  await page.getByLabel('E-mail').fill(company.agent.email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();

  const url = await waitForPasswordLink(company.agent.email);
  await choosePassword(app, url);

  await page.goto(url);
  await expect(page.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
  await expectSignIn(app, company.agent.email);
});

test('an invited user chooses a password and signs in', async ({
  app,
  otherApp,
  page,
  company,
}) => {
  const email = `iris@${company.id}.example`;
  await app.signIn(company.admin);
  await openMoreCard(page, 'Team admin');
  await page.getByRole('button', { name: 'New user' }).click();
  await page.getByLabel('Name').fill('Iris Moreno');
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Create user' }).click();
  await expect(page.getByText('E-mail on its way')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Invited')).toBeVisible();

  await choosePassword(otherApp, await waitForPasswordLink(email));

  await expectSignIn(otherApp, email);
  await expect(page.getByText('Invited')).toBeHidden();
});

test('a password changed in Settings works after signing out', async ({ app, page, company }) => {
  await app.signIn(company.agent);
  await openMoreCard(page, 'Settings');
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Welcome back')).toBeVisible();
  await expectSignIn(app, company.agent.email);
});
