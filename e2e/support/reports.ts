import type { Page } from '@playwright/test';

import { openMoreCard } from './controls';

export async function openReports(page: Page): Promise<void> {
  await openMoreCard(page, /^Reports/);
}
