import { waitForPasswordLink } from '../support/accounts';
import { openMoreCard } from '../support/controls';
import { expect, test } from '../support/scenes';

test('more and settings', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.admin);
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText('3 queues')).toBeVisible();
  await capture('more', { small: true });
  await page.getByRole('button', { name: 'Settings' }).click();
  await capture('settings', { small: true });

  await page.getByRole('button', { name: demo.admin.name }).click();
  await capture('settings-profile');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill('not my password');
  await page.getByLabel('New password').fill('battery staple');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByText('isn’t your current password')).toBeVisible();
  await capture('settings-password');
});

test('an agent offline', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.agent);
  await page.getByRole('tab', { name: 'More' }).click();
  await capture('more-agent');
  await app.goOffline();
  await openMoreCard(page, 'Settings');
  await page.getByRole('button', { name: 'Theme' }).click();
  await capture('settings-theme');
  await page.getByRole('radio', { name: 'System' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await capture('settings-sign-out');
});

test('password reset', async ({ app, page, company, capture }) => {
  await app.launch();
  await page.getByLabel('E-mail').fill(company.agent.email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await capture('reset-request', { small: true });
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await capture('reset-sent');

  const url = await waitForPasswordLink(company.agent.email);
  await page.goto(url);
  for (const [name, password] of Object.entries({ error: '12345678', saved: 'battery staple' })) {
    await page.getByLabel('New password').fill(password);
    await page.getByLabel('Repeat password').fill(password);
    await page.getByRole('button', { name: 'Save password' }).click();
    await capture(`reset-page-${name}`);
  }
  await page.goto(url);
  await capture('reset-page-expired');
});
