import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { chooseTile } from '../support/media';
import { openConversation } from '../support/thread';

test('the builder rejects a fourth button', async ({ page, app, company, customer }) => {
  await customer.startConversation('Hello', company.agent);
  await app.signIn(company.agent);
  await openConversation(page, customer.name);
  await chooseTile(page, 'Interactive');
  await getButton(page, 'Add button').click();
  await getButton(page, 'Add button').click();

  await getButton(page, 'Add button').click();

  await expect(page.getByText('Up to 3 buttons')).toBeVisible();
  await expect(page.getByRole('textbox', { name: /^Button \d$/ })).toHaveCount(3);
});
