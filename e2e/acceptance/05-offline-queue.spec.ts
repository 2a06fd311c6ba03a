import { unwrapResponse } from '../../src/api/client';
import { expect, test } from '../support/fixtures';
import { getBubble, openConversation, sendText } from '../support/thread';

for (const hasRestart of [false, true]) {
  const title = `messages written offline are sent once and in order${hasRestart ? ' after a restart' : ''}`;

  test(title, async ({ page, app, company, customer }) => {
    const conversation = await customer.startConversation('Hello', company.agent);
    await app.signIn(company.agent);
    await openConversation(page, customer.name);
    await expect(getBubble(page, 'Hello')).toBeVisible();
    await app.waitForPrefetch();

    await app.goOffline();
    await sendText(page, 'First');
    await sendText(page, 'Second');
    await expect(getBubble(page, /Queued$/)).toHaveCount(2);
    if (hasRestart) {
      await app.launch();
      await openConversation(page, customer.name);
      await expect(getBubble(page, /Queued$/)).toHaveCount(2);
    }
    await app.goOnline();

    await expect(getBubble(page, /(Sent|Delivered|Read)$/)).toHaveCount(2);
    expect(await customer.listReceivedTexts()).toEqual(['First', 'Second']);
    const params = { path: { conversation_id: conversation.id } };
    const thread = unwrapResponse(
      await company.agent.api.GET('/conversations/{conversation_id}/messages', { params }),
    );
    expect(thread.items.map(({ body }) => body)).toEqual(['Second', 'First', 'Hello']);
  });
}
