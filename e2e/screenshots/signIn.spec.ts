import { submitSignIn } from '../support/inbox';
import { expect, test } from '../support/scenes';

test('sign-in', async ({ page, app, capture }) => {
  await app.launch();
  await expect(page.getByText('Welcome back')).toBeVisible();
  await capture('sign-in', { small: true });

  await submitSignIn(page, 'ana@lumendental.example', 'wrong-password');
  await expect(page.getByText('Invalid credentials')).toBeVisible();
  await capture('sign-in-error');

  await page.getByRole('button', { name: 'Change server' }).click();
  await page.getByLabel('Server address').fill('not an address');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Enter an address')).toBeVisible();
  await capture('sign-in-server');
});
