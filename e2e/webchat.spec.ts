import { expect, test } from './support/fixtures';
import { selectTab } from './support/inbox';
import { buildPhoto } from './support/media';
import { createNetworkControl } from './support/network';
import { urls } from './support/servers';
import {
  chooseMessageAction,
  getBubble,
  getComposerInput,
  openConversation,
  sendText,
} from './support/thread';
import {
  attachWidgetFiles,
  chooseWidgetAction,
  getLauncher,
  openWebsite,
  startChat,
} from './support/webchat';

test('a visitor and an agent talk in two pages', async ({ page, otherApp, company }) => {
  const agentPage = otherApp.page;
  await openWebsite(page, company);
  await getLauncher(page).click();
  await page.getByLabel('Your name').fill('Emma Rossi');
  await sendText(page, 'Are you open today?');
  await otherApp.signIn(company.agent);
  await selectTab(agentPage, 'Queue');
  await openConversation(agentPage, 'Emma Rossi');

  await getComposerInput(agentPage).fill('Until');
  await expect(page.getByRole('img', { name: 'Lumen Dental is typing' })).toBeVisible();
  await sendText(agentPage, 'Until 18:00');
  await expect(getBubble(page, 'Bea: Until 18:00')).toBeVisible();
  await expect(getBubble(page, /^You: Are you open today.*Read$/)).toBeVisible();

  await chooseMessageAction(getBubble(agentPage, /Until 18:00.*read/i), 'Edit');
  await sendText(agentPage, 'Until 19:00');
  await expect(getBubble(page, 'Bea: Until 19:00')).toContainText('Edited');

  await chooseWidgetAction(getBubble(page, 'Bea: Until 19:00'), 'React with 🙏');
  await expect(agentPage.getByText('🙏')).toBeVisible();
  await chooseWidgetAction(getBubble(page, 'Bea: Until 19:00'), 'Reply');
  await getComposerInput(page).fill('See');
  await expect(agentPage.getByText('Emma Rossi is typing')).toBeVisible();
  await sendText(page, 'See you at 5');
  await chooseWidgetAction(getBubble(page, 'You: See you at 5'), 'Edit');
  await sendText(page, 'See you at 6');
  await expect(getBubble(agentPage, 'See you at 6')).toContainText('Until 19:00');
});

test('a note and its typing never reach the visitor', async ({ page, otherApp, company }) => {
  const frames: string[] = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
  );
  await openWebsite(page, company);
  await getLauncher(page).click();
  const agent = await startChat(page, company);
  await agent.sendMessage({ body: 'One moment' });
  await otherApp.signIn(company.agent);
  await openConversation(otherApp.page, 'Website visitor');

  await otherApp.page.getByRole('button', { name: 'Note', exact: true }).click();
  await sendText(otherApp.page, 'Owes us $200');
  await expect.poll(agent.listMessages).toHaveLength(3);
  await agent.sendMessage({ body: 'Found it' });

  await expect(getBubble(page, 'Found it')).toBeVisible();
  expect(frames.join()).toContain('Found it');
  expect(frames.join()).not.toMatch(/Owes|typing/);
  await page.reload();
  await getLauncher(page).click();
  await expect(page.getByRole('article')).toHaveText([/Hello/, /One moment/, /Found it/]);
});

test('unsent messages survive a reload and are sent once, in order', async ({ page, company }) => {
  const network = await createNetworkControl(page);
  await openWebsite(page, company);
  await getLauncher(page).click();
  const agent = await startChat(page, company);

  await network.goOffline();
  await sendText(page, 'First');
  await agent.sendMessage({ body: 'Missed' });
  await expect(page.getByText('You’re offline')).toBeVisible();
  await network.goOnline();
  await expect(getBubble(page, 'Missed')).toBeVisible();
  await expect(getBubble(page, /First.*Delivered$/)).toBeVisible();

  await page.route(`${urls.api}/webchat/connections/*/messages`, async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort('connectionreset');
  });
  await sendText(page, 'Second');
  await sendText(page, 'Third');
  await page.reload();
  await getLauncher(page).click();

  await expect(getBubble(page, /Third.*Sending$/)).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(getBubble(page, /Third.*Delivered$/)).toBeVisible();
  const bodies = (await agent.listMessages()).map(({ body }) => body);
  expect(bodies).toEqual(['Hello', 'Missed', 'First', 'Second', 'Third']);
});

test('a site that is not allowed shows no widget', async ({ page, company }) => {
  const refusal = page.waitForEvent('console', (message) =>
    message.text().includes('allowed_origins'),
  );

  await openWebsite(page, company, 'https://www.lumendental.example');

  await refusal;
  await expect(getLauncher(page)).toHaveCount(0);
});

test.describe('in an open chat', () => {
  test.use({ viewport: { width: 1100, height: 800 } });

  test.beforeEach(async ({ page, company }) => {
    await openWebsite(page, company);
    await getLauncher(page).click();
  });

  test('the launcher counts replies until the keyboard reopens the chat', async ({
    page,
    company,
  }) => {
    const agent = await startChat(page, company);
    const getLastStatus = async () => (await agent.listMessages()).at(-1)?.status;
    await page.keyboard.press('Escape');

    await agent.sendMessage({ body: 'Hi' });
    await agent.sendMessage({ body: 'How can I help?' });

    await expect(getLauncher(page)).toHaveAccessibleName('Open chat, 2 unread');
    await expect.poll(getLastStatus).toBe('delivered');
    await page.keyboard.press('Enter');
    await expect(getComposerInput(page)).toBeFocused();
    await expect.poll(getLastStatus).toBe('read');
    await page.keyboard.press('Escape');
    await expect(getLauncher(page)).toHaveAccessibleName('Open chat');
  });

  test('a second tab joins the chat', async ({ page, company }) => {
    const secondTab = await page.context().newPage();
    await secondTab.goto(page.url());
    await getLauncher(secondTab).click();

    await startChat(page, company);

    await expect(getBubble(secondTab, 'You: Hello')).toBeVisible();
  });

  test('markup stays text', async ({ page, company }) => {
    const markup = '<img src=x><b>hi</b>';
    const agent = await startChat(page, company, markup);

    await agent.sendMessage({
      type: 'interactive',
      body: `${markup} javascript:void(0) https://lumendental.example/book.`,
      interactive: { kind: 'list', options: [{ title: markup, description: markup }] },
    });
    await page.getByRole('button', { name: markup }).click();

    const log = page.getByRole('log');
    await expect(log.getByRole('article')).toContainText([markup, markup, markup]);
    await expect(log.locator('img, b')).toHaveCount(0);
    await expect(log.getByRole('link')).toHaveAttribute('href', 'https://lumendental.example/book');
  });

  test('the page’s styles do not reach the widget', async ({ page }) => {
    await page.addStyleTag({ content: '* { text-transform: uppercase !important }' });

    await expect(page.getByText('How can we help?')).toHaveCSS('text-transform', 'none');
  });

  test('a refused file shows the reason and does not block the next', async ({ page, company }) => {
    const agent = await startChat(page, company);

    await attachWidgetFiles(page, new File([], 'empty.pdf'), buildPhoto());
    await page.keyboard.press('Enter');

    await expect(page.getByText('Not sent. This file is empty or damaged.')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Photo' })).not.toHaveJSProperty('naturalWidth', 0);
    await expect.poll(agent.listMessages).toMatchObject([{ type: 'text' }, { type: 'image' }]);
  });

  test('a refused text can be retried', async ({ page }) => {
    const refusal = { status: 403, json: { code: 'forbidden' } };
    await page.route(
      `${urls.api}/webchat/connections/*/messages`,
      (route) => route.fulfill(refusal),
      { times: 1 },
    );
    await sendText(page, 'Hello');

    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(getBubble(page, /Hello.*Delivered$/)).toBeVisible();
  });

  test('an invalid token is replaced by a new chat', async ({ page, company }) => {
    await startChat(page, company);
    await page.evaluate(() => {
      const key = Object.keys(localStorage).find((name) => name.endsWith(':token'));
      localStorage.setItem(key!, '"invalid"');
    });
    await page.reload();
    await getLauncher(page).click();
    await expect(page.getByLabel('Your name')).toBeVisible();

    await sendText(page, 'Hello again');

    await expect(getBubble(page, /Hello again.*Delivered$/)).toBeVisible();
  });

  test('a text over the limit stays in the composer', async ({ page }) => {
    await getComposerInput(page).fill('x'.repeat(4097));

    await page.keyboard.press('Enter');

    await expect(page.getByText('A message can have up to 4,096 characters.')).toBeVisible();
    await expect(getComposerInput(page)).toHaveValue('x'.repeat(4097));
  });

  test('earlier messages load on request', async ({ page, company }) => {
    const agent = await startChat(page, company);
    for (let index = 0; index < 40; index += 1) await agent.sendMessage({ body: `Step ${index}` });
    await expect(getBubble(page, 'Step 39')).toBeInViewport();
    await page.reload();
    await getLauncher(page).click();

    await page.getByRole('button', { name: 'Show earlier messages' }).click();

    await expect(page.getByRole('article')).toHaveCount(41);
    await expect(getBubble(page, 'Step 0')).toBeInViewport();
  });

  test('a star rates the conversation without reopening it', async ({ page, company }) => {
    const agent = await startChat(page, company);
    await agent.sendMessage({ body: 'You’re booked' });
    await agent.requestRating();

    await page.getByRole('button', { name: '4 stars' }).click();

    await expect.poll(agent.getConversation).toMatchObject({ rating: 4, status: 'resolved' });
  });
});
