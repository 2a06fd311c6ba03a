import { buildExpiredDraft } from '../support/compose';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getComposerInput, openConversation } from '../support/thread';

test('after 25 hours Send is disabled and templates are offered', async ({
  page,
  app,
  company,
  customer,
}) => {
  await customer.startConversation('Hello', company.agent, buildExpiredDraft());
  await app.signIn(company.agent);
  await openConversation(page, customer.name);

  await getComposerInput(page).fill('Does 13:00 work for you?');

  await expect(getButton(page, 'Send')).toBeDisabled();
  await getButton(page, 'Choose template').click();
  await expect(page.getByRole('button', { name: 'Follow up visit' })).toBeVisible();
});
