import { expect, test } from '../support/fixtures';
import { getBubble, openConversation, sendText } from '../support/thread';

const NOTE_YELLOW = 'rgb(254, 246, 199)';

test('a note is yellow and reaches no channel', async ({ page, app, company, customer }) => {
  await customer.startConversation('Hello', company.agent);
  await app.signIn(company.agent);
  await openConversation(page, customer.name);

  await page.getByRole('button', { name: 'Note', exact: true }).click();
  await sendText(page, 'She asked about instalments');

  const frame = getBubble(page, /^Internal note, You: She asked/).locator('> div');
  await expect(frame).toHaveCSS('background-color', NOTE_YELLOW);

  // Messages leave in order, so a note that had been sent would arrive before this reply.
  await page.getByRole('button', { name: 'Leave note mode' }).click();
  await sendText(page, 'Hi Marina');
  await expect.poll(customer.listReceivedTexts).toEqual(['Hi Marina']);
});
