import { disableAutoDismiss } from './support/app';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { attachFiles, buildPdf, buildPhoto } from './support/media';
import { getBanner, signInWithNotifications } from './support/notifications';
import { getChannelRow, getTeamChatTab, openChannel, sendTeamMessage } from './support/teamChat';
import {
  chooseMessageAction,
  getBubble,
  getComposerInput,
  openConversation,
  sendText,
} from './support/thread';

test('two colleagues exchange direct messages and a document', async ({
  page,
  app,
  otherApp,
  company,
}) => {
  await app.signIn(company.agent);
  await otherApp.signIn(company.colleague);
  await getTeamChatTab(page).click();
  await getButton(page, 'New direct message').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cleo Diaz' }).click();
  await sendText(page, 'Do you have the invoice?');

  await expect(getTeamChatTab(otherApp.page)).toHaveAccessibleName('Team chat, 1 unread');
  await openChannel(otherApp.page, 'Bea Novak');
  await expect(getBubble(otherApp.page, 'Bea Novak: Do you have the invoice?')).toBeVisible();
  await attachFiles(otherApp.page, 'Document', buildPdf());
  await expect(otherApp.page.getByText('Invoice-2041.pdf')).toBeVisible();
  await sendText(otherApp.page, 'Here it is');

  await expect(getBubble(page, 'Cleo Diaz: Here it is')).toBeVisible();
  await expect(page.getByText('Invoice-2041.pdf')).toBeVisible();
});

test('a mention marks the channel for the colleague', async ({ page, app, otherApp, company }) => {
  await app.signIn(company.agent);
  await otherApp.signIn(company.colleague);
  await getTeamChatTab(otherApp.page).click();
  await openChannel(page, 'Reception');

  await getComposerInput(page).fill('Over to you @cl');
  await page.getByText('Cleo Diaz').filter({ visible: true }).click();
  await getButton(page, 'Send').click();

  await expect(getChannelRow(otherApp.page, 'Reception')).toHaveAccessibleName(
    /Bea: Over to you @Cleo Mentions you 1/,
  );
});

test('reading on one phone clears the badge on another', async ({
  page,
  app,
  otherApp,
  company,
}) => {
  await sendTeamMessage(company.admin, 'general', 'We close early today');
  await app.signIn(company.agent);
  await otherApp.signIn(company.agent);
  await expect(getTeamChatTab(otherApp.page)).toHaveAccessibleName('Team chat, 1 unread');

  await openChannel(page, 'General');

  await expect(getTeamChatTab(otherApp.page)).toHaveAccessibleName('Team chat');
});

test('a message and a draft written offline survive a restart', async ({
  page,
  app,
  otherApp,
  company,
}) => {
  await sendTeamMessage(company.admin, 'general', 'Who is in early?');
  await app.signIn(company.agent);
  await openChannel(page, 'General');
  await otherApp.signIn(company.colleague);
  await openChannel(otherApp.page, 'General');
  await app.waitForPrefetch();
  await app.goOffline();
  await sendText(page, 'On my way');
  await getComposerInput(page).fill('One more thing');

  await app.launch();
  await openChannel(page, 'General');
  await expect(getBubble(page, 'Who is in early?')).toBeVisible();
  await expect(getBubble(page, /On my way.*Queued/)).toBeVisible();
  await expect(getComposerInput(page)).toHaveValue('One more thing');
  await app.goOnline();

  await expect(getBubble(otherApp.page, 'Bea Novak: On my way')).toHaveCount(1);
});

test('a forwarded photo names its source and is erased with the contact', async ({
  page,
  app,
  otherApp,
  company,
  customer,
}) => {
  await customer.startConversation('Hello', company.agent);
  await customer.sendFile('image', buildPhoto(), 'My X-ray');
  await app.signIn(company.agent);
  await otherApp.signIn(company.colleague);
  await openChannel(otherApp.page, 'General');
  await openConversation(page, 'Marina Costa');
  await expect(getButton(page, 'Open photo')).toBeVisible();

  await chooseMessageAction(page.getByLabel('Message history').getByText('My X-ray'), 'Forward');
  await page.getByRole('checkbox', { name: 'General' }).click();
  await getButton(page, 'Forward message').click();

  await expect(getBubble(otherApp.page, 'My X-ray, Forwarded from Marina Costa')).toBeVisible();
  const { contact_id } = await customer.getConversation();
  await company.admin.api.DELETE('/contacts/{contact_id}', { params: { path: { contact_id } } });
  await expect(otherApp.page.getByText('This forwarded message was deleted')).toBeVisible();
});

test('scrolling up loads messages beyond the first page', async ({ page, app, company }) => {
  await sendTeamMessage(company.admin, 'general', 'The first message');
  const bodies = Array.from({ length: 105 }, (_, index) => `Update ${index}`);
  await Promise.all(bodies.map((body) => sendTeamMessage(company.admin, 'general', body)));
  await app.signIn(company.agent);
  await openChannel(page, 'General');
  await page.getByLabel('Message history').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(getBubble(page, 'The first message')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('only a chat that is not on screen shows a banner', async ({ page, app, company }) => {
  await signInWithNotifications(app, company.agent);
  await disableAutoDismiss(page);
  await openChannel(page, 'Reception');
  await sendTeamMessage(company.admin, `queue:${company.queue.id}`, 'Room 2 is ready');
  await expect(getBubble(page, 'Room 2 is ready')).toBeVisible();
  expect(await getBanner(page).count()).toBe(0);

  await sendTeamMessage(company.admin, 'general', 'Lunch is here');
  await getBanner(page).filter({ hasText: 'Ana Reis in General' }).click();

  await expect(getBubble(page, 'Lunch is here')).toBeVisible();
});

test('leaving a queue closes its open channel and keeps the draft', async ({
  page,
  app,
  company,
}) => {
  await app.signIn(company.agent);
  await openChannel(page, 'Reception');
  await getComposerInput(page).fill('Half a thought');

  await company.admin.api.PATCH('/users/{user_id}', {
    params: { path: { user_id: company.agent.id } },
    body: { queue_ids: [] },
  });

  await expect(page.getByText('No longer available')).toBeVisible();
  await expect(getButton(page, 'Copy my draft')).toBeVisible();
});
