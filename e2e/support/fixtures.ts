import { test as base, type BrowserContext, expect } from '@playwright/test';

import { type App, installApp } from './app';
import { type Company, createCompany, createEmptyCompany, type EmptyCompany } from './company';
import type { Customer } from './customer';
import { getBubble, openConversation } from './thread';

type Fixtures = {
  /** The app in `page`. */
  app: App;
  /** The app on a second phone. */
  otherApp: App;
  /** A new company with four users, the queue Reception and a WhatsApp connection. */
  company: Company;
  /** A new company with only its admin. */
  emptyCompany: EmptyCompany;
  /** Marina Costa, who has not yet written to `company`. */
  customer: Customer;
  /** `customer` writes `text`, and `company.agent` is assigned, signs in and opens the thread. */
  openNewConversation: (text: string) => Promise<void>;
};

export const test = base.extend<Fixtures>({
  context: async ({ context }, provide) => {
    await expectNoPageError(context, () => provide(context));
  },
  app: async ({ page }, provide) => provide(await installApp(page)),
  otherApp: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const app = await installApp(await context.newPage());
    await expectNoPageError(context, () => provide(app));
    await context.close();
  },
  company: async ({ timezoneId }, provide) => provide(await createCompany(timezoneId)),
  emptyCompany: async ({ timezoneId }, provide) => provide(await createEmptyCompany(timezoneId)),
  customer: ({ company }, provide) => provide(company.createCustomer('Marina Costa')),
  openNewConversation: ({ page, app, company, customer }, provide) =>
    provide(async (text) => {
      await customer.startConversation(text, company.agent);
      await app.signIn(company.agent);
      await openConversation(page, customer.name);
      await expect(getBubble(page, text)).toBeVisible();
    }),
});

async function expectNoPageError(context: BrowserContext, runTest: () => Promise<void>) {
  const errors: string[] = [];
  context.on('weberror', (webError) =>
    errors.push(webError.error().stack || webError.error().message),
  );
  await runTest();
  expect(errors, 'uncaught page errors').toEqual([]);
}

export { expect };
