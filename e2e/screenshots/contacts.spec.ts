import { createContact, openContacts } from '../support/crm';
import { expect, test } from '../support/scenes';

test('contact list and form', async ({ app, page, demo, capture }) => {
  await openContacts(app, demo.admin);
  await expect(page.getByRole('button', { name: 'Aisha Khan' })).toBeVisible();
  await capture('contacts', { small: true });
  await page.getByRole('searchbox').fill('Marina Lopes');
  await expect(page.getByText('No matches')).toBeVisible();
  await capture('contacts-no-match');

  await page.getByRole('button', { name: 'Add a contact' }).click();
  await page.getByRole('textbox', { name: 'Phone' }).fill('(415) 555-0142');
  await page.getByRole('button', { name: 'Add contact' }).click();
  await expect(page.getByText('Open this contact')).toBeVisible();
  await capture('contact-form-duplicate');
});

test('contact of a conversation', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.admin);
  await page.getByRole('button', { name: 'Marina Costa' }).click();
  await expect(page.getByRole('button', { name: 'Open deal' })).toBeVisible();
  await capture('conversation-contact-strip', { small: true });

  await page.getByRole('heading', { name: 'Marina Costa' }).click();
  await expect(page.getByRole('button', { name: 'Resolved' })).toBeVisible();
  await capture('contact', { small: true });
  await page.getByRole('button', { name: 'Change photo' }).click();
  await page.getByRole('button', { name: 'Remove photo' }).click({ trial: true });
  await capture('contact-photo');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: 'Delete contact' }).scrollIntoViewIfNeeded();
  await capture('contact-scrolled');

  await page.getByRole('button', { name: 'Delete contact' }).click();
  await expect(page.getByText('This also deletes')).toBeVisible();
  await capture('contact-delete');
  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await page.getByRole('button', { name: 'Message', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Main line' })).toBeInViewport({ ratio: 1 });
  await capture('contact-channels');
});

test('contact offline', async ({ app, page, demo, capture }) => {
  await openContacts(app, demo.admin);
  await expect(page.getByRole('button', { name: 'Aisha Khan' })).toBeVisible();
  await app.goOffline();
  await page.getByRole('searchbox').fill('hohen');
  await page.getByRole('button', { name: 'Maximiliane' }).click();
  await capture('contact-offline', { small: true });
});

test('contact list states', async ({ app, page, company, capture }) => {
  await openContacts(app, company.agent);
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await capture('contacts-empty');

  await page.route('**/contacts?*', () => undefined);
  await openContacts(app, company.colleague);
  await capture('contacts-loading');

  await page.route('**/contacts?*', (route) => route.fulfill({ status: 500 }));
  await openContacts(app, company.supervisor);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('contacts-error');
});

test('refused contact', async ({ app, page, company, capture }) => {
  await Promise.all([page.waitForResponse('**/pipeline-stages'), openContacts(app, company.agent)]);
  await page.getByRole('button', { name: 'Add a contact' }).click();
  await app.goOffline();
  await createContact(company.colleague, 'Marina Costa', '+14155550142');
  await page.getByRole('textbox', { name: 'Name' }).fill('Marina');
  await page.getByRole('textbox', { name: 'Phone' }).fill('(415) 555-0142');
  await page.getByRole('button', { name: 'Add contact' }).click();
  await page.getByRole('button', { name: 'New deal' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Two implants');
  await page.getByRole('textbox', { name: 'Value' }).fill('6200');
  await page.getByRole('button', { name: 'Create deal' }).click();
  await expect(page.getByRole('button', { name: 'Create deal' })).toBeHidden();
  await page.getByRole('button', { name: '2 queued' }).click();
  await app.goOnline();
  await expect(page.getByRole('button', { name: 'Use Marina Costa' })).toBeVisible();
  await capture('contact-refused', { small: true });
});
