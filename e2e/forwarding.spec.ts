import { buildExpiredDraft } from './support/compose';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { buildPhoto, listReceivedMimeTypes } from './support/media';
import { chooseMessageAction, openConversation } from './support/thread';

test('a photo is forwarded to the conversations whose window is open', async ({
  page,
  app,
  company,
  customer,
}) => {
  const recipients = [company.createCustomer('Tom Becker'), company.createCustomer('Sara Lind')];
  for (const recipient of recipients) await recipient.startConversation('Hi', company.agent);
  await company
    .createCustomer('Aisha Khan')
    .startConversation('Hi', company.agent, buildExpiredDraft());
  await customer.sendFile('image', buildPhoto(), 'Where to park');
  await customer.startConversation('Hello', company.agent);
  await app.signIn(company.agent);
  await openConversation(page, customer.name);
  await expect(page.getByRole('button', { name: 'Open photo' })).toBeVisible();

  await chooseMessageAction(page.getByText('Where to park').last(), 'Forward');
  await expect(page.getByRole('checkbox', { name: /Aisha Khan.*Window closed/ })).toBeDisabled();
  for (const { name } of recipients) await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Forward message').click();

  for (const recipient of recipients) {
    await recipient.waitForMessage('Where to park');
    expect(await listReceivedMimeTypes(recipient)).toEqual(['image/jpeg']);
  }
});
