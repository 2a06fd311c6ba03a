import { longPress } from '../support/app';
import { getButton } from '../support/controls';
import { expect, test } from '../support/scenes';
import { urls } from '../support/servers';
import { getChannelRow, getTeamChatTab, openChannel, sendTeamMessage } from '../support/teamChat';
import {
  chooseMessageAction,
  getBubble,
  getComposerInput,
  openConversation,
  sendText,
} from '../support/thread';

test('team chat list and threads', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await getTeamChatTab(page).click();
  await expect(getChannelRow(page, 'Reception')).toBeVisible();
  await capture('team-chat', { small: true });

  await openChannel(page, 'Reception');
  await getComposerInput(page).fill('Yes, give her 15:00');
  await expect(getBubble(page, 'can we fit her in')).toBeVisible();
  await capture('team-thread', { small: true });
  await getComposerInput(page).fill('Yes, give her 15:00 @b');
  await capture('team-thread-mention');
  await getButton(page, 'Members').click();
  await capture('team-thread-members');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await openChannel(page, 'Finn Walsh');
  await expect(getBubble(page, 'My keys')).toBeVisible();
  await capture('team-thread-archived');
});

test('team chat search and forwards', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.supervisor);
  await getTeamChatTab(page).click();
  const searchField = page.getByRole('searchbox', { name: 'Search channels and people' });
  await searchField.fill('zz');
  await capture('team-chat-no-match');
  await searchField.fill('re');
  await capture('team-chat-search');

  await openChannel(page, 'Ana Reis');
  await expect(getBubble(page, 'Forwarded from Tom Becker')).toBeVisible();
  await capture('team-thread-forward', { small: true });
  await longPress(getBubble(page, 'Could you show this'));
  await capture('team-thread-menu');
});

test('team chat in the forward picker', async ({ page, app, demo, capture }) => {
  await app.signIn(demo.admin);
  await openConversation(page, 'Marina Costa');
  await chooseMessageAction(getBubble(page, 'Friday is perfect'), 'Forward');
  await expect(page.getByRole('checkbox', { name: 'Team channel' })).toBeVisible();
  await capture('team-chat-forward-picker');
});

test('team chat unsent messages and long names', async ({ page, app, company, capture }) => {
  const name = 'Maximiliane von Hohenzollern-Sigmaringen';
  const colleague = await company.createUser(name, 'agent', []);
  await sendTeamMessage(
    colleague,
    'general',
    'The rota is at https://example.com/rota. '.repeat(3),
  );
  await app.signIn(company.agent);
  await openChannel(page, name);
  await capture('team-thread-empty');
  await getComposerInput(page).fill('Could we swap on Friday?');
  await getButton(page, 'Back').click();

  await openChannel(page, 'General');
  await expect(getBubble(page, 'The rota')).toBeVisible();
  const refusal = { status: 404, json: { code: 'not_found', detail: '', parameters: {} } };
  await page.route(`${urls.api}/team-channels/*/messages`, (route) => route.fulfill(refusal));
  await sendText(page, 'Thanks!');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await app.goOffline();
  await sendText(page, 'On my way');
  await expect(page.getByRole('alert').filter({ hasText: 'Couldn’t send' })).toBeHidden();
  await capture('team-thread-unsent', { small: true });
  await getButton(page, 'Back').click();
  await capture('team-chat-offline');
});

test('team chat loading', async ({ page, app, demo, capture }) => {
  await page.route(`${urls.api}/team-channels`, () => undefined);
  await app.signIn(demo.agent);
  await getTeamChatTab(page).click();
  await capture('team-chat-loading');
});

test('team chat errors', async ({ page, app, demo, capture }) => {
  await page.route(`${urls.api}/team-channels`, (route) => route.fulfill({ status: 500 }));
  await page.route(`${urls.api}/team-channels/*/messages*`, () => undefined);
  await app.signIn(demo.agent);
  await getTeamChatTab(page).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('team-chat-error');

  await page.unroute(`${urls.api}/team-channels`);
  await app.launch();
  await openChannel(page, 'General');
  await capture('team-thread-loading');
});
