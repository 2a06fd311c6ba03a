import { expect } from '@playwright/test';

import { listCapturedMessages } from './capturedMessages';

export async function waitForPasswordLink(email: string): Promise<string> {
  await expect.poll(() => listCapturedMessages(email)).toHaveLength(1);
  const [mail] = await listCapturedMessages(email);
  return String(mail?.body.match(/http\S+/));
}
