import { openMoreCard } from './support/controls';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, page, emptyCompany }) => {
  await app.signIn(emptyCompany.admin);
  await openMoreCard(page, 'Team admin');
});

test('a new stage can be moved to the front', async ({ page }) => {
  await page.getByRole('tab', { name: 'Stages' }).click();
  await page.getByRole('button', { name: 'New stage' }).click();
  await page.getByLabel('Name').fill('Lead');
  await page.getByRole('button', { name: 'Create stage' }).click();

  await page.getByRole('button', { name: 'Move Lead up' }).click();

  await expect(page.getByRole('button', { name: 'In progress' })).toContainText(['Lead', 'New']);
});

test('a time zone is found by its city and saved', async ({ page, emptyCompany }) => {
  await page.getByRole('button', { name: 'Company settings' }).click();
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByRole('searchbox').fill('são paulo');
  await page.getByRole('radio', { name: 'Sao Paulo' }).click();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Company settings saved')).toBeVisible();
  const { data: company } = await emptyCompany.admin.api.GET('/company');
  expect(company?.timezone).toBe('America/Sao_Paulo');
});
