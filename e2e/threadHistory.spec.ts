import { randomUUID } from 'node:crypto';

import type { Company } from './support/company';
import type { Customer } from './support/customer';
import { expect, test } from './support/fixtures';
import { getBubble, openConversation } from './support/thread';

const PAGE_SIZE = 40;

/** The agent has read everything, so the thread opens at its end. */
async function createLongThread({ agent }: Company, customer: Customer, noteCount: number) {
  const conversation = await customer.startConversation('The first question', agent);
  const params = { path: { conversation_id: conversation.id } };
  for (let number = 1; number <= noteCount; number += 1) {
    const body = { client_id: randomUUID(), direction: 'note', body: `Entry ${number}` } as const;
    await agent.api.POST('/conversations/{conversation_id}/messages', { params, body });
  }
  const body = { last_seen_sequence_number: conversation.last_sequence_number };
  await agent.api.POST('/conversations/{conversation_id}/read', { params, body });
}

test('a quote goes to its source 200 messages back', async ({ page, app, company, customer }) => {
  await createLongThread(company, customer, 200);
  const [source] = await customer.listMessages();
  await customer.sendMessage('Any news?', { reply_to_id: source?.id });
  await app.signIn(company.agent);
  await openConversation(page, customer.name);

  await page.getByRole('button', { name: 'Go to quoted message' }).click();
  await expect(getBubble(page, 'Marina Costa: The first question')).toBeInViewport();

  await page.getByRole('button', { name: 'Jump to latest' }).click();
  await expect(getBubble(page, 'Any news?')).toBeInViewport();
});

test('neither an older page nor a new message moves what is being read', async ({
  page,
  app,
  company,
  customer,
}) => {
  await createLongThread(company, customer, 80);
  await app.signIn(company.agent);
  await openConversation(page, customer.name);
  await expect(getBubble(page, 'Entry 80,')).toBeInViewport();
  let releasePage = () => {};
  const release = new Promise<void>((resolve) => (releasePage = resolve));
  await page.route(/messages\?cursor=/, (route) => release.then(() => route.continue()));
  const spinner = page.getByLabel('Loading earlier messages');
  await page.getByLabel('Message history').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    await expect(spinner).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  const oldestBubble = getBubble(page, `Entry ${80 - PAGE_SIZE + 1},`);
  await oldestBubble.hover();
  const box = await oldestBubble.boundingBox();

  releasePage();
  await expect(spinner).not.toBeInViewport();
  await customer.sendMessage('Are you there?');

  await expect(page.getByRole('button', { name: 'Jump to latest, 1 new message' })).toBeVisible();
  expect(await oldestBubble.boundingBox()).toEqual(box);
});
