import { openConnections, raiseConnectionError } from '../support/connections';
import { expect, test } from '../support/fixtures';

test('an error event shows in Connections with its text', async ({ page, app, company }) => {
  await app.signIn(company.supervisor);
  await openConnections(page);
  const row = page.getByRole('button', { name: /^Main line.*WhatsApp official/ });
  await expect(row).toContainText('Connected');

  await raiseConnectionError(company.connection);

  await expect(row).toContainText('Error');
  await expect(row.locator('..')).toContainText(
    'Meta has disabled this WhatsApp Business account.',
  );
});
