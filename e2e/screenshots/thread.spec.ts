import { longPress } from '../support/app';
import { selectTab } from '../support/inbox';
import { expect, test } from '../support/scenes';
import { urls } from '../support/servers';
import {
  chooseMessageAction,
  closeSheet,
  getBubble,
  getComposerInput,
  openConversation,
  sendText,
} from '../support/thread';

test('thread and its overlays', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await openConversation(page, 'Marina Costa');
  const editedBubble = getBubble(page, 'Edited locally only');
  await expect(editedBubble).toBeVisible();

  await longPress(editedBubble);
  await capture('thread-menu');
  await page.getByRole('button', { name: 'More reactions' }).click();
  await expect(page.getByRole('heading', { name: 'React' })).toBeVisible();
  await capture('thread-emoji-picker');
  await page.getByRole('tab', { name: 'Food' }).click();
  await expect(page.getByText('🍇')).toBeInViewport();
  await capture('thread-emoji-category');
  await closeSheet(page);

  await page.getByRole('button', { name: 'Reactions: ❤️' }).click();
  await capture('thread-reactions');
  await closeSheet(page);

  await chooseMessageAction(editedBubble, 'See original');
  await capture('thread-original');
  await closeSheet(page);
  await capture('thread', { small: true });
});

test('composer modes', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await openConversation(page, 'Marina Costa');

  await chooseMessageAction(getBubble(page, 'Edited locally only'), 'Edit');
  await capture('composer-edit');
  await page.getByRole('button', { name: 'Cancel editing' }).click();

  await chooseMessageAction(getBubble(page, 'Friday is perfect'), 'Reply');
  await getComposerInput(page).fill('Booked! See you on Friday.');
  await capture('composer-reply');
  await getComposerInput(page).fill('This reply goes on and on. '.repeat(153));
  await capture('composer-too-long');

  await chooseMessageAction(getBubble(page, 'Internal note').last(), 'Reply');
  await getComposerInput(page).fill('');
  await capture('composer-note-reply');
  await page.getByRole('button', { name: 'Cancel reply' }).click();
  await getComposerInput(page).fill('@Grace please draft the plan. Thanks for the tip, @Be');
  await capture('composer-note', { small: true });
});

test('closed window, failed message and far quote', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await openConversation(page, 'Aisha Khan');
  await getComposerInput(page).fill('Does 13:00 work for you?');
  await capture('thread-window-closed');

  await page.getByRole('button', { name: 'Back' }).click();
  await openConversation(page, 'Noah Park');
  await expect(getBubble(page, 'Not sent')).toBeVisible();
  await capture('thread-failed');
  await page.getByRole('button', { name: 'Go to quoted message' }).last().click();
  await expect(page.getByTestId('message-highlight')).toBeVisible();
  await capture('thread-quote-source');
});

test('kinds of text', async ({ page, app, otherApp, company, customer, capture }) => {
  await customer.sendMessage(
    'I have a few questions about the treatment plan you sent me. '.repeat(12),
  );
  await customer.deleteMessage(await customer.sendMessage('Wrong chat'));
  await customer.sendMessage('*Bold*, _italic_, ~struck~, `code` and www.example.com/prices.');
  await customer.sendMessage('😍🦷');
  await customer.sendMessage(null, {
    type: 'location',
    location: { latitude: 37.79, longitude: -122.4, name: 'Union Square' },
  });
  await customer.sendMessage(null, {
    type: 'contact_card',
    contact_card: { name: 'Rui Costa', phones: ['+1 415 555 0199'] },
  });
  for (const [phone, user] of [
    [app, company.agent],
    [otherApp, company.colleague],
  ] as const) {
    await phone.signIn(user);
    await selectTab(phone.page, 'Queue');
    await openConversation(phone.page, customer.name);
  }

  await getComposerInput(otherApp.page).fill('Hello');
  await expect(page.getByText('Cleo is typing')).toBeVisible();
  await customer.sendMessage('Are you there?');
  await expect(page.getByRole('button', { name: '1 new message' })).toBeVisible();
  await capture('thread-long-text');
  await page.getByRole('button', { name: 'Jump to latest' }).click();
  await expect(getBubble(page, /Contact|Rui/)).toBeInViewport();
  await capture('thread-formats');
});

test('unsent messages', async ({ page, app, company, customer, capture }) => {
  await customer.startConversation(
    'Hello! My insurer needs a copy of my last invoice.',
    company.agent,
  );
  await app.signIn(company.agent);
  await openConversation(page, customer.name);
  await sendText(page, 'Hi Marina! Is that the cleaning on 14 December?');
  await customer.waitForMessage('Hi Marina');

  const json = {
    code: 'already_claimed',
    detail: '',
    field: null,
    parameters: { assignee_name: 'Cleo Diaz' },
  };
  const messagesUrl = `${urls.api}/conversations/*/messages`;
  await page.route(messagesUrl, (route) => route.fulfill({ status: 409, json }));
  await sendText(page, 'I can help with that.');
  await expect(getBubble(page, 'Not sent')).toBeVisible();
  await page.route(messagesUrl, (route) => route.fulfill({ status: 503 }));
  await sendText(page, 'The invoice is on its way.');
  await expect(getBubble(page, 'Still trying')).toBeVisible();
  await app.goOffline();
  await sendText(page, 'It lists the treatment codes your insurer will ask for.');
  await capture('thread-unsent', { small: true });
});

test('loading, error, offline and lost access', async ({
  page,
  app,
  company,
  customer,
  capture,
}) => {
  const conversation = await customer.startConversation('Hello', company.agent);
  const messagesUrl = `${urls.api}/conversations/*/messages*`;
  await page.route(messagesUrl, (route) => route.fulfill({ status: 500 }));
  await app.signIn(company.agent);
  await openConversation(page, customer.name);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('thread-error');

  await page.route(messagesUrl, () => undefined);
  await page.getByRole('button', { name: 'Try again' }).click();
  await capture('thread-loading');

  await app.goOffline();
  await app.launch();
  await openConversation(page, customer.name);
  await capture('thread-offline');

  await app.goOnline();
  await company.admin.api.POST('/conversations/{conversation_id}/transfer', {
    params: { path: { conversation_id: conversation.id } },
    body: { queue_id: (await company.createQueue('Billing')).id },
  });
  await expect(page.getByText('No longer available')).toBeVisible();
  await capture('thread-unavailable');
});

test('empty and resolved threads', async ({ page, app, company, customer, capture }) => {
  await customer.startConversation('Thanks, that’s all!', company.agent);
  const messagesUrl = `${urls.api}/conversations/*/messages*`;
  const json = { items: [], events: [], next_cursor: null, previous_cursor: null };
  await page.route(messagesUrl, (route) => route.fulfill({ json }));
  await app.signIn(company.agent);
  await openConversation(page, customer.name);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await capture('thread-empty');

  await page.unroute(messagesUrl);
  await app.launch();
  await openConversation(page, customer.name);
  await page.getByRole('button', { name: 'Resolve', exact: true }).click();
  await expect(page.getByText(/^Resolved by/)).toBeVisible();
  await capture('thread-resolved');
});
