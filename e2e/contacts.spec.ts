import { createContact, createDeal, openContacts } from './support/crm';
import { expect, test } from './support/fixtures';
import { buildLogo, pickFiles } from './support/media';

test('a new contact opens with its phone in international format', async ({
  app,
  page,
  company,
}) => {
  await openContacts(app, company.agent);

  await page.getByRole('button', { name: 'Add a contact' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Tom Becker');
  await page.getByRole('textbox', { name: 'Phone' }).fill('(415) 555 0142');
  await page.getByRole('button', { name: 'Add contact' }).click();

  await expect(page.getByRole('button', { name: 'Call +1 415-555-0142' })).toBeVisible();
});

test('a duplicate phone offers the existing contact', async ({ app, page, company }) => {
  await createContact(company.agent, 'Marina Costa', '+14155550142');
  await openContacts(app, company.agent);
  await page.getByRole('button', { name: 'New contact' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Marina');
  await page.getByRole('textbox', { name: 'Phone' }).fill('415.555.0142');

  await page.getByRole('button', { name: 'Add contact' }).click();
  await page.getByRole('button', { name: 'Open this contact' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('heading', { name: 'Marina Costa' })).toBeVisible();
});

test('notes edited offline show at once and reach the server', async ({ app, page, company }) => {
  await createContact(company.agent);
  await openContacts(app, company.agent);
  await page.getByRole('button', { name: 'Marina Costa' }).click();
  await app.waitForPrefetch();
  await app.goOffline();

  await page.getByRole('button', { name: 'Add notes' }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Prefers afternoons');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('button', { name: 'Prefers afternoons' })).toBeVisible();
  await app.goOnline();
  await expect
    .poll(async () => (await company.agent.api.GET('/contacts')).data?.items)
    .toMatchObject([{ notes: 'Prefers afternoons' }]);
});

test('a chosen photo is saved on the contact', async ({ app, page, company }) => {
  await createContact(company.agent);
  await openContacts(app, company.agent);
  await page.getByRole('button', { name: 'Marina Costa' }).click();

  await page.getByRole('button', { name: 'Change photo' }).click();
  await pickFiles(page, () => page.getByText('Choose a photo').click(), [await buildLogo()]);

  await expect
    .poll(async () => (await company.agent.api.GET('/contacts')).data?.items)
    .toMatchObject([{ photo_url: expect.stringMatching(/^\/media\//) }]);
});

test('a conversation starts on the chosen connection', async ({ app, page, company }) => {
  const connection = await company.createConnection('whatsapp_official', 'Sales line');
  await createContact(company.agent, 'Tom Becker', '+14155550142');
  await app.signIn(company.agent);

  await page.getByRole('button', { name: 'New conversation' }).click();
  await page.getByRole('button', { name: 'Tom Becker' }).click();
  await page.getByRole('button', { name: 'Sales line' }).click();

  await expect(page.getByRole('button', { name: 'Conversation actions' })).toBeVisible();
  expect((await company.agent.api.GET('/conversations')).data?.items).toMatchObject([
    { connection_id: connection.id, assignee_id: company.agent.id },
  ]);
});

test('deleting a contact says what goes with it', async ({ app, page, company }) => {
  await createDeal(company.agent);
  await openContacts(app, company.agent);
  await page.getByRole('button', { name: 'Marina Costa' }).click();

  await page.getByRole('button', { name: 'Delete contact' }).click();
  await expect(page.getByText('This also deletes 1 deal')).toBeVisible();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No contacts yet')).toBeVisible();
});
