import { randomUUID } from 'node:crypto';

import { unwrapResponse } from '../../src/api/client';
import { openMoreCard } from '../support/controls';
import {
  enableNotifications,
  getBanner,
  getSystemNotification,
  setForeground,
  signInWithNotifications,
} from '../support/notifications';
import { expect, test } from '../support/scenes';
import { callSimulator } from '../support/servers';

test('a mention', async ({ app, page, demo, capture }) => {
  await signInWithNotifications(app, demo.admin);
  const { api } = demo.supervisor;
  const query = { tab: 'all', q: 'Emma Rossi' } as const;
  const [conversation] = unwrapResponse(
    await api.GET('/conversations', { params: { query } }),
  ).items;

  await api.POST('/conversations/{conversation_id}/messages', {
    params: { path: { conversation_id: String(conversation?.id) } },
    body: {
      client_id: randomUUID(),
      direction: 'note',
      body: '@Ana can you check her invoice?',
      mention_ids: [demo.admin.id],
    },
  });

  await expect(getBanner(page)).toBeVisible();
  await capture('notification-mention');
});

test('banners and a push', async ({ app, page, company, customer, capture }) => {
  await signInWithNotifications(app, company.agent);
  await company
    .createCustomer('Maximiliane von Hohenberg-Lichtenstein')
    .sendMessage('Good morning, I would like to move my appointment. '.repeat(4));
  await expect(getBanner(page)).toBeVisible();
  await capture('notification-long', { small: true });

  await setForeground(page, false);
  await customer.sendMessage('Can I book for Friday?');
  await expect(getSystemNotification(page, customer.name)).toBeVisible();
  await expect(getBanner(page)).toBeHidden();
  await capture('notification-push');
});

test('a broken connection', async ({ app, page, company, capture }) => {
  await signInWithNotifications(app, company.supervisor);
  await callSimulator('POST', `/simulator/connections/${company.connection.id}/error`);
  await expect(getBanner(page)).toBeVisible();
  await capture('notification-connection');
});

test('notification settings', async ({ app, page, company, capture }) => {
  await enableNotifications(page, 'denied');
  await app.signIn(company.agent);
  await openMoreCard(page, 'Settings');
  await expect(page.getByText('Blocked on this phone')).toBeVisible();
  await capture('notification-blocked', { small: true });

  await app.goOffline();
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await capture('notification-off');
});
