import { openMoreCard } from '../support/controls';
import { expect, test } from '../support/scenes';

const LONG_NAME = 'Maria Aparecida dos Santos Albuquerque de Oliveira Figueiredo';

test('users', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.admin);
  await openMoreCard(page, 'Team admin');
  await expect(page.getByText('Finn Walsh')).toBeVisible();
  await capture('admin-users', { small: true });

  await page.getByRole('button', { name: 'Bea Novak' }).click();
  await page.getByRole('button', { name: 'Disable user' }).scrollIntoViewIfNeeded();
  await capture('admin-user-edit');
  await page.getByRole('button', { name: 'Send a password link' }).click();
  await expect(page.getByText('Share link')).toBeVisible();
  await capture('admin-password-link', { small: true });
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Disable user' }).click();
  await capture('admin-user-disable');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'New user' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Iris Moreno');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('iris@lumendental');
  await page.getByRole('checkbox', { name: 'Reception' }).click();
  await page.getByRole('button', { name: 'Create user' }).click();
  await capture('admin-user-new', { small: true });
});

test('queues, tags, stages and professionals', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.admin);
  await openMoreCard(page, 'Team admin');
  const rowNamesByTab = { tags: 'Urgent', stages: /^Won/, professionals: 'Dr.', queues: 'Sales' };
  for (const [tab, rowName] of Object.entries(rowNamesByTab)) {
    await page.getByRole('tab', { name: tab }).click();
    const row = page.getByRole('button', { name: rowName }).first();
    await expect(row).toBeVisible();
    await capture(`admin-${tab}`, { small: true });
    await row.click();
    await capture(`admin-${tab}-form`, { small: true });
    await page.getByRole('button', { name: 'Close' }).click();
  }

  await page.getByRole('button', { name: 'Sales' }).click();
  await page.getByRole('button', { name: 'Delete queue' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('This queue is in use')).toBeVisible();
  await capture('admin-queue-in-use');
});

test('company settings', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.admin);
  await openMoreCard(page, 'Team admin');
  await page.route('**/company/region-options', (route) => route.fulfill({ status: 503 }));
  await page.getByRole('button', { name: 'Company settings' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('admin-company-error');
  await page.unroute('**/company/region-options');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('button', { name: 'Time zone' })).toBeVisible();
  await capture('admin-company');
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByRole('searchbox').fill('brazil');
  await capture('admin-time-zones');
});

test('loading', async ({ app, page, demo, capture }) => {
  await page.route('**/{professionals,company/region-options}', () => undefined);
  await app.signIn(demo.admin);
  await openMoreCard(page, 'Team admin');
  await page.getByRole('tab', { name: 'Professionals' }).click();
  await capture('admin-loading');
  await page.getByRole('button', { name: 'Company settings' }).click();
  await capture('admin-company-loading');
});

test('empty, long text, no match and offline', async ({ app, page, emptyCompany, capture }) => {
  await app.signIn(emptyCompany.admin);
  const queue = await emptyCompany.createQueue('Orthodontics, implants and follow-up care');
  await expect(page.getByText('1 of 4 done')).toBeVisible();
  await capture('admin-checklist', { small: true });

  await emptyCompany.createUser(LONG_NAME, 'agent', [queue]);
  await emptyCompany.createUser('Dev Patel', 'agent');
  const body = {
    name: LONG_NAME,
    email: `maria@${emptyCompany.id}.example`,
    role: 'supervisor',
  } as const;
  await emptyCompany.admin.api.POST('/users', { body });
  await openMoreCard(page, 'Team admin');
  await expect(page.getByText('Invited')).toBeVisible();
  await capture('admin-long-text', { small: true });
  await page.getByRole('tab', { name: 'Tags' }).click();
  await capture('admin-empty');

  await page.getByRole('tab', { name: 'Queues' }).click();
  await app.goOffline();
  await expect(page.getByText('need a connection')).toBeVisible();
  await capture('admin-offline');
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('billing');
  await capture('admin-no-match');
});
