import { expect, test } from './support/fixtures';
import {
  applyFilters,
  getRow,
  getRows,
  searchInbox,
  selectRowAction,
  selectTab,
  swipeLeft,
} from './support/inbox';

test('finds a contact without accents', async ({ page, app, company, customer }) => {
  await company.createCustomer('João Pereira').sendMessage('Hello');
  await customer.sendMessage('Hello');
  await app.signIn(company.agent);

  await searchInbox(page, 'joao');
  await expect(getRows(page)).toHaveText([/João Pereira/]);
});

test('finds a contact by a punctuated phone', async ({ page, app, company, customer }) => {
  await company.createCustomer('João Pereira').sendMessage('Hello');
  await customer.sendMessage('Hello');
  await app.signIn(company.agent);

  await searchInbox(page, customer.id.replace(/\+1(\d{3})(\d{3})/, '($1) $2-'));
  await expect(getRows(page)).toHaveText([/Marina Costa.*\+1 628/]);
});

test('opens a search result at the matching message', async ({ page, app, company, customer }) => {
  await customer.sendMessage('My policy number is 4471');
  for (let index = 0; index < 25; index += 1) await customer.sendMessage(`Message ${index}`);
  await app.signIn(company.agent);

  await searchInbox(page, 'policy');
  await getRow(page, 'My policy number').click();

  await expect(page.getByRole('article', { name: /policy number/ })).toBeInViewport();
});

test('reaches a resolved conversation through the filters', async ({
  page,
  app,
  company,
  customer,
}) => {
  await customer.startConversation('Hello', company.agent);
  await company.createCustomer('Tom Becker').startConversation('Hello', company.agent);
  await app.signIn(company.agent);

  await swipeLeft(getRow(page, 'Tom Becker'));
  await page.getByRole('button', { name: 'Resolve' }).click();
  await expect(getRows(page)).toHaveText([/Marina Costa/]);

  await applyFilters(page, ['Resolved', 'WhatsApp']);
  await expect(getRows(page)).toHaveText([/Tom Becker.*Resolved/]);

  await page.getByRole('button', { name: 'Remove Resolved' }).click();
  await expect(getRows(page)).toHaveText([/Marina Costa/]);
});

test('loads the next page at the end of the list', async ({ page, app, company, customer }) => {
  const customers = Array.from({ length: 40 }, (_, index) =>
    company.createCustomer(`Guest ${index}`),
  );
  await Promise.all(customers.map((guest) => guest.sendMessage('Hello')));
  await customer.sendMessage('Hello');
  await app.signIn(company.agent);
  await selectTab(page, 'Queue');
  await getRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getRow(page, customer.name)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('tells the slower of two agents who claimed the conversation', async ({
  app,
  otherApp,
  company,
  customer,
}) => {
  await customer.sendMessage('Hello');
  await Promise.all([app.signIn(company.agent), otherApp.signIn(company.colleague)]);
  // Claiming offline guarantees that neither phone has heard of the other's claim.
  for (const { page, goOffline } of [app, otherApp]) {
    await selectTab(page, 'Queue');
    await expect(getRow(page, customer.name)).toBeVisible();
    await goOffline();
    await selectRowAction(page, customer.name, 'Assign to me');
    await expect(page.getByRole('tab', { name: 'Mine 1' })).toBeVisible();
  }

  await Promise.all([app.goOnline(), otherApp.goOnline()]);

  const outcomes = [
    { assignee: company.agent, assignedApp: app, refusedApp: otherApp },
    { assignee: company.colleague, assignedApp: otherApp, refusedApp: app },
  ];
  const { assignee, assignedApp, refusedApp } = await Promise.any(
    outcomes.map(async (outcome) => {
      await outcome.refusedApp.page
        .getByText(`${outcome.assignee.name} has already taken`)
        .waitFor();
      return outcome;
    }),
  );
  expect(await customer.getConversation()).toMatchObject({
    status: 'open',
    assignee_id: assignee.id,
  });
  await expect(refusedApp.page.getByRole('tab', { name: 'Mine 0' })).toBeVisible();
  await expect(assignedApp.page.getByRole('tab', { name: 'Mine 1' })).toBeVisible();
});
