import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/inbox';

test('signs in after a wrong password', async ({ page, app, emptyCompany }) => {
  const { email } = emptyCompany.admin;
  await app.launch();
  await submitSignIn(page, email, 'wrong-password');
  await expect(page.getByRole('alert')).toContainText('Invalid credentials');

  await submitSignIn(page, ` ${email.toUpperCase()} `);
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('stays signed in after a restart', async ({ page, app, emptyCompany }) => {
  await app.launch();
  await submitSignIn(page, emptyCompany.admin.email);
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();

  await app.launch();

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('tells a disabled user why they cannot sign in', async ({ page, app, company }) => {
  const params = { path: { user_id: company.agent.id } };
  await company.admin.api.PATCH('/users/{user_id}', { params, body: { active: false } });
  await app.launch();

  await submitSignIn(page, company.agent.email);

  await expect(page.getByRole('alert')).toContainText('User disabled');
});
