import { expect, test } from '../support/fixtures';
import { selectTab } from '../support/inbox';
import { getBubble, openConversation } from '../support/thread';

// The conversation is left waiting, so only viewing it can have stored its history on the phone.
test('a viewed conversation opens offline with its history', async ({
  page,
  app,
  company,
  customer,
}) => {
  await customer.sendMessage('Hello');
  await customer.sendMessage('Is Friday free?');
  await app.signIn(company.agent);
  await selectTab(page, 'Queue');
  await openConversation(page, customer.name);
  const bubbles = getBubble(page, /Hello|Is Friday free/);
  await expect(bubbles).toHaveCount(2);
  await page.getByRole('button', { name: 'Back' }).click();
  await app.waitForPrefetch();

  await app.goOffline();
  await openConversation(page, customer.name);
  await expect(bubbles).toHaveCount(2);

  await app.launch();
  await selectTab(page, 'Queue');
  await openConversation(page, customer.name);
  await expect(bubbles).toHaveCount(2);
});
