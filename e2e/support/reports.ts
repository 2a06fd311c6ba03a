import type { Page } from '@playwright/test';

export async function openReports(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Reports/ }).click();
}
